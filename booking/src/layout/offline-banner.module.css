.banner {
  position: sticky;
  top: 0;
  z-index: 3;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-small);
  padding: var(--space-small);
  background: var(--tone-background);
  color: var(--tone-text);
  font-weight: 600;
}
