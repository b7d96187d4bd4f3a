.row {
  display: flex;
  align-items: center;
  gap: var(--space-gap);
  min-height: var(--size-touch-target);
  cursor: pointer;

  & input {
    flex: none;
    width: 22px;
    height: 22px;
    accent-color: var(--color-primary);
  }
}
