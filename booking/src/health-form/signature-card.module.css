.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-block: -8px;
}

.pad {
  border-radius: var(--radius-chip);
  background:
    repeating-linear-gradient(90deg, var(--color-text-secondary) 0 3px, transparent 3px 7px) center
      bottom 28px / calc(100% - 32px) 1px no-repeat,
    var(--color-background);

  & canvas {
    display: block;
    width: 100%;
    height: 140px;
    cursor: crosshair;

    @media (prefers-color-scheme: dark) {
      filter: invert(1);
    }
  }
}
