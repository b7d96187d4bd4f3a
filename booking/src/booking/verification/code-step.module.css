.code {
  --input-font-size: 1.75rem;
  --input-text-align: center;
  padding-block: var(--space-gap);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: 0.5em;
  text-indent: 0.5em;
}
