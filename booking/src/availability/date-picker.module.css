.header {
  display: flex;
  align-items: center;
  margin-inline-end: -12px;

  & h2 {
    flex: 1;
  }

  & h2 + button {
    margin-inline-end: var(--space-tiny);
  }
}

.grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  row-gap: var(--space-tiny);
  text-align: center;
  white-space: nowrap;
}

.day {
  display: grid;
  align-content: center;
  min-height: var(--size-touch-target);
  padding-block: 7px;
  border-radius: var(--radius-card);

  &:has(:enabled:not(:checked)):hover {
    background: var(--color-surface);
    box-shadow: var(--shadow-card);
  }

  &:has(:disabled) {
    opacity: 0.45;
  }

  &:has(:checked) {
    background: var(--color-primary);

    & span {
      color: var(--color-on-primary);
    }
  }
}

.weekday {
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

.number {
  font-size: var(--font-control);
  font-weight: 600;
}

.unavailable .number {
  color: var(--color-text-secondary);
  font-weight: 400;
}

.unavailable:has(:enabled) .number {
  text-decoration: line-through;
}
