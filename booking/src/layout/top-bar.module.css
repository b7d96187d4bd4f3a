.bar {
  display: grid;
  grid-template-columns: minmax(min-content, 1fr) auto minmax(min-content, 1fr);
  align-items: center;
  gap: var(--space-tiny);
  padding: var(--space-small) var(--page-gutter) 0;

  @media (width >= 900px) {
    row-gap: var(--space-gap);
    padding-top: var(--space-screen);
  }
}

.back {
  display: flex;
  margin-inline-start: -10px;
}

.name {
  overflow: hidden;
  font-size: var(--font-heading);
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.language {
  justify-self: end;
}

.progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 4px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-border);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    border-radius: var(--radius-pill);
    background: var(--color-accent);
  }

  &::-moz-progress-bar {
    background: var(--color-accent);
  }
}
