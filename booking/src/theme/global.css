:root {
  --width-narrow: 560px;
  --width-wide: 1040px;
  /* WCAG requires a contrast of 3:1 for the outline that identifies a field. */
  --color-control-border: color-mix(in srgb, var(--color-text-secondary) 80%, transparent);
  font-family: 'Inter Variable', 'Heebo Variable', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
  /* Keeps a focused control clear of the sticky action bar. */
  scroll-padding-block: 80px 120px;
}

:root:lang(he) {
  font-family: 'Heebo Variable', 'Inter Variable', system-ui, sans-serif;
}

*,
::before,
::after {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font-size: var(--font-body);
  line-height: 1.45;
  overflow-wrap: anywhere;
}

#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

h1 {
  font-size: var(--font-title);
  line-height: 1.2;
  letter-spacing: -0.015em;
}

h2 {
  font-size: var(--font-control);
  font-weight: 600;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

fieldset,
legend {
  padding: 0;
  border: 0;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  touch-action: manipulation;
}

svg {
  flex: none;
}

[tabindex='-1'] {
  outline: none;
}

:where(:focus-visible),
label:has(> .overlay-input:focus-visible) {
  outline: 2px solid var(--color-focus, var(--color-text));
  outline-offset: 2px;
}

/* A native radio button or checkbox that covers its label and is drawn by it. */
.overlay-input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;

  &:disabled {
    cursor: default;
  }
}

.stack {
  display: grid;
  gap: var(--space-gap);
}

.secondary {
  color: var(--color-text-secondary);
}

.caption {
  color: var(--color-text-secondary);
  font-size: var(--font-caption);
}

.tabular {
  font-variant-numeric: tabular-nums;
}

.button-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: var(--space-small);
}

/* Content that a wide screen shows in the page's second column. */
.narrow-only {
  @media (width >= 900px) {
    display: none;
  }
}

[dir='rtl'] .mirrored {
  scale: -1 1;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
