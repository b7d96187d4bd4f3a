.heading {
  margin-top: var(--space-gap);
}

.hours {
  padding-top: var(--space-gap);
  border-top: 1px solid var(--color-surface-muted);

  & summary {
    display: grid;
    min-height: var(--size-touch-target);
    cursor: pointer;

    &::-webkit-details-marker {
      display: none;
    }
  }

  & dl > div {
    display: flex;
    justify-content: space-between;
    margin-top: var(--space-small);
  }

  & [aria-current] {
    font-weight: 600;
  }

  &[open] .chevron {
    rotate: 180deg;
  }
}
