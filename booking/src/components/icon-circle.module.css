.circle {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-icon-circle);
  aspect-ratio: 1;
  border-radius: var(--radius-pill);
  background: var(--tone-background);
  color: var(--tone-text);
}

.large {
  width: 72px;
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--tone-background) 45%, transparent);
  animation: grow 0.35s cubic-bezier(0.3, 1.5, 0.6, 1);
}

@keyframes grow {
  from {
    scale: 0.6;
  }
}
