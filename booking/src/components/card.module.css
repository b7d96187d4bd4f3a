.card {
  display: grid;
  gap: var(--space-gap);
  padding: var(--space-card);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-gap);

  & + & {
    padding-top: var(--space-gap);
    border-top: 1px solid var(--color-surface-muted);
  }
}

.text {
  display: grid;
  flex: 1 1 5rem;
  white-space: pre-line;
}

.value {
  display: flex;
  flex: none;
  margin-inline-start: auto;
  gap: var(--space-small);
  font-weight: 600;
}
