.choice {
  position: relative;
  isolation: isolate;
  transition:
    background-color 0.15s,
    border-color 0.15s,
    scale 0.1s;

  &:has(:enabled:active) {
    scale: 0.98;
  }

  @media (forced-colors: active) {
    &:has(:checked) {
      border: 3px solid Highlight;
    }
  }
}

.chip {
  display: grid;
  place-items: center;
  min-height: var(--size-touch-target);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-chip);
  background: var(--color-surface);
  font-variant-numeric: tabular-nums;
  font-weight: 500;

  @media (hover: hover) {
    &:hover {
      border-color: var(--color-accent);
    }
  }

  [aria-invalid='true'] > & {
    border-color: var(--tone-accent);
  }

  &:has(:checked) {
    border-color: var(--color-primary);
    background: var(--color-primary);
    color: var(--color-on-primary);
    font-weight: 600;
  }
}
