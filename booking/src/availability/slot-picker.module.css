.groups {
  display: grid;
  gap: var(--space-card);
  --slot-width: max(3.75rem, 20%);

  @media (width >= 600px) {
    --slot-width: 6rem;
  }
}

.group legend {
  margin-bottom: 10px;
  font-size: var(--font-control);
  font-weight: 600;
}

.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--slot-width), 1fr));
  gap: var(--space-small);
}

.stretchedSlots {
  composes: slots;
  grid-template-columns: repeat(auto-fit, minmax(var(--slot-width), 1fr));

  &:has(> :only-child) {
    grid-template-columns: 1fr 1fr;
  }
}
