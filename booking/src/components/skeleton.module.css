.cards {
  display: grid;
  grid-auto-rows: 84px;
  gap: var(--space-gap);
}

.chips {
  display: grid;
  grid-auto-rows: var(--size-touch-target);
  grid-template-columns: repeat(4, 1fr);
  gap: var(--space-small);
}

.block {
  border-radius: var(--radius-card);
  background: var(--color-border);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
