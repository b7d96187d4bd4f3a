.field {
  position: relative;
  display: grid;
  align-content: start;
  gap: 6px;

  & label {
    font-weight: 500;
  }
}

.input {
  width: 100%;
  min-height: var(--size-control);
  padding-inline: 14px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  font-size: var(--input-font-size, var(--font-control));
  text-align: var(--input-text-align, start);
  appearance: none;
  --color-focus: var(--color-accent);

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--tone-accent);
    --color-focus: var(--tone-accent);
  }
}

/* A phone number reads left-to-right, yet lines up with its Hebrew label. */
[dir='rtl'] .input {
  text-align: var(--input-text-align, right);
}

select.input {
  padding-inline-end: 32px;
  text-overflow: ellipsis;
}

.chevron {
  position: absolute;
  inset-inline-end: 14px;
  bottom: 17px;
  pointer-events: none;
}

.error {
  color: color-mix(in srgb, var(--tone-text) 70%, var(--tone-accent));
  font-size: var(--font-caption);
  font-weight: 500;
}
