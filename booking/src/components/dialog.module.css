.dialog {
  width: 100%;
  max-width: none;
  max-height: 88dvh;
  margin-top: auto;
  padding: 0;
  overscroll-behavior: contain;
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
    max-width: 480px;
    margin: auto;
    border-radius: var(--radius-sheet);
  }
}

.body {
  composes: stack from global;
  padding: 24px var(--space-screen) 0;
}

.footer {
  position: sticky;
  bottom: 0;
  display: grid;
  padding: var(--space-gap) var(--space-screen) var(--space-screen);
  background: var(--color-surface);
}

@keyframes rise {
  from {
    translate: 0 32px;
  }
}
