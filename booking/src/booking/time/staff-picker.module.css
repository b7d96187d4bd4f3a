.picker {
  display: grid;
  gap: var(--space-tiny);
}

.option {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-small);
  max-width: 14rem;
  min-height: var(--size-touch-target);
  padding-block: var(--space-tiny);
  padding-inline: 6px 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);

  @media (hover: hover) {
    &:hover {
      border-color: var(--color-accent);
    }
  }

  &:has(:checked) {
    border-color: var(--color-accent);
    background: var(--color-primary-tint);
    box-shadow: inset 0 0 0 1px var(--color-accent);

    & .avatar {
      background: var(--color-primary);
      color: var(--color-on-primary);
    }
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: var(--radius-pill);
  background: var(--color-surface-muted);
  color: var(--color-text-on-muted);
  font-size: var(--font-caption);
  font-weight: 600;
}

.text {
  display: grid;
  line-height: 1.2;
}

.name {
  font-weight: 600;
}

.price {
  color: var(--color-text-on-muted);
  font-size: var(--font-caption);
}
