.button {
  min-height: var(--size-touch-target);
  border-radius: var(--radius-pill);
  font-size: var(--font-caption);
  font-weight: 600;
  white-space: nowrap;

  &:active {
    opacity: 0.7;
  }

  & span {
    padding: 5px 10px;
    border: 1px solid color-mix(in srgb, currentColor 18%, transparent);
    border-radius: inherit;
    background: var(--tone-background);
    color: var(--tone-text);
  }
}
