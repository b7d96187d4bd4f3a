.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: var(--space-card);
  padding-bottom: var(--space-tiny);
}

.link {
  min-height: var(--size-touch-target);
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
  text-decoration: underline;
  text-underline-offset: 2px;
}
