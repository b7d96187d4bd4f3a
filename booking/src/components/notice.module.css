.notice {
  display: flex;
  gap: 10px;
  padding: var(--space-gap);
  border-radius: var(--radius-card);
  background: var(--tone-background);
  color: var(--tone-text);

  & svg {
    margin-top: 1px;
  }
}
