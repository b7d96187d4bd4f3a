.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-small);
  min-height: var(--size-control);
  padding: var(--space-small) var(--space-screen);
  border: 1px solid transparent;
  border-radius: var(--radius-card);
  font-size: var(--font-control);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  transition:
    filter 0.15s,
    scale 0.1s,
    background-color 0.15s;

  &:active {
    scale: 0.98;
  }

  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }

  @media (hover: hover) {
    &:hover {
      filter: brightness(0.94);
    }
  }
}

:global(.button-row) > .button {
  padding-inline: var(--space-small);
}

.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.secondary {
  border-color: var(--color-border);
  background: var(--color-surface);
}

.danger {
  background: var(--tone-background);
  color: var(--tone-text);
}

.tinted,
.text {
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  color: var(--color-primary);
  font-size: var(--font-body);
}

.tinted {
  min-width: 4rem;
  padding-inline: var(--space-gap);
  border-color: var(--color-primary-border);
  border-radius: var(--radius-chip);
  background: var(--color-primary-tint);

  /* The buttons of adjacent rows have one width where there is room. */
  @media (width >= 22.5rem) {
    min-width: 6rem;
  }
}

.text {
  padding: 0;

  &:disabled {
    color: var(--color-text-secondary);
    opacity: 1;
  }
}

.arrow {
  width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  padding: 0;
  border-radius: var(--radius-pill);

  @media (hover: hover) {
    &:hover {
      background: var(--color-surface-muted);
    }
  }
}

.spinner {
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-inline-end-color: transparent;
  border-radius: var(--radius-pill);
  animation: spin 0.7s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
