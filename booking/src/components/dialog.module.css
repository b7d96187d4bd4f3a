.dialog {
  width: 100%;
  max-width: none;
  margin-top: auto;
  padding: 24px var(--space-screen);
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-surface);
  color: var(--color-text);
  font-size: var(--font-body);
  animation: rise 0.2s ease-out;

  &::backdrop {
    background: var(--color-backdrop);
  }

  & h2 {
    font-size: var(--font-heading);
  }

  @media (width >= 600px) {
    max-width: 420px;
    margin: auto;
    border-radius: var(--radius-sheet);
  }
}

@keyframes rise {
  from {
    translate: 0 32px;
  }
}
