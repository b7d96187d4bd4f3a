.row {
  display: flex;
  align-items: center;
  gap: var(--space-gap);
  min-height: var(--size-touch-target);
  cursor: pointer;

  & input {
    flex: none;
    width: 22px;
    height: 22px;
    accent-color: var(--color-primary);
  }

  /* The browser's own unchecked control is a gray that clashes with the dark scheme. */
  & input:not(:checked) {
    border: 1.5px solid var(--color-control-border);
    border-radius: var(--space-tiny);
    background: var(--color-surface);
    appearance: none;

    &[type='radio'] {
      border-radius: var(--radius-pill);
    }
  }
}
