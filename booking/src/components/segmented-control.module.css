.control {
  display: flex;
  flex: 1 0 auto;
  padding: 3px;
  border-radius: var(--radius-card);
  background: var(--color-surface-muted);

  @media (width >= 600px) {
    flex-shrink: 1;
    flex-wrap: wrap;
  }
}

.segment {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--size-touch-target);
  padding-inline: 14px;
  border-radius: 10px;
  color: var(--color-text-on-muted);
  font-weight: 500;

  &:has(:checked) {
    background: var(--color-surface);
    box-shadow: var(--shadow-card);
    color: var(--color-text);
    font-weight: 600;
  }
}

.badge {
  flex: none;
  width: 1.5em;
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-size: var(--font-caption);
  line-height: 1.5;
  text-align: center;
}
