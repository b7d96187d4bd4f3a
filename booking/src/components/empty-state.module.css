.state {
  display: grid;
  justify-items: center;
  gap: var(--space-screen);
  padding-block: var(--space-screen) var(--space-gap);
  text-align: center;
}

.text {
  display: grid;
  gap: 6px;
  max-width: 26rem;
  text-wrap: balance;

  & h2 {
    font-size: var(--font-heading);
  }
}

.actions {
  display: grid;
  gap: var(--space-small);
  width: min(100%, 20rem);
}
