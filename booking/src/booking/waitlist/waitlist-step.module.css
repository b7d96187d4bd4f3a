.dates {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10.5rem, 1fr));
  gap: var(--space-gap);
  margin-bottom: var(--space-tiny);
}
