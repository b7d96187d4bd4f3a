.service {
  display: grid;
  grid-template: 'text price mark' / 1fr auto auto;
  align-items: center;
  gap: 2px var(--space-gap);
  padding: var(--space-gap) 14px;
  border: 2px solid transparent;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  font-size: var(--font-control);

  @media (width < 22.5rem) {
    grid-template: 'text mark' 'price mark' / 1fr auto;
  }

  @media (hover: hover) {
    &:hover {
      border-color: var(--color-primary-border);
    }
  }

  &:has(:disabled) {
    opacity: 0.5;
  }

  &:has(:checked) {
    border-color: var(--color-accent);
    background: var(--color-primary-tint);

    & .terms {
      color: var(--color-text-on-muted);
    }

    & .mark {
      background: var(--color-primary);
      color: var(--color-on-primary);
    }
  }
}

.text {
  display: grid;
  grid-area: text;
}

.terms {
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

.price {
  grid-area: price;
}

.mark {
  display: grid;
  grid-area: mark;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);
  color: var(--color-text-on-muted);
}
