.header {
  --color-focus: var(--brand-text);
  --logo-size: 56px;
  display: grid;
  grid-template: 'logo language' 'text text' / 1fr auto;
  align-items: center;
  gap: 14px;
  padding: 24px var(--page-gutter) var(--space-screen);
  background: linear-gradient(135deg, var(--brand-start), var(--brand-end)) var(--brand-end);
  color: var(--brand-text);

  @media (width >= 900px) {
    --logo-size: 88px;
    grid-template: 'logo text language' / auto 1fr auto;
    gap: 24px;
    padding-block: 56px;
  }
}

.logo {
  display: grid;
  grid-area: logo;
  place-items: center;
  width: var(--logo-size);
  height: var(--logo-size);
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--brand-text);
  color: var(--brand-end);
  font-size: calc(var(--logo-size) * 0.38);
  font-weight: 600;

  & img {
    width: var(--logo-size);
    height: var(--logo-size);
    object-fit: cover;
  }
}

.text {
  display: flex;
  flex-wrap: wrap;
  grid-area: text;
  gap: var(--space-tiny) var(--space-screen);

  & h1 {
    width: 100%;
    margin-bottom: var(--space-tiny);
    font-size: clamp(1.75rem, 3.6vw, 2.5rem);
  }

  & p {
    display: flex;
    align-items: center;
    gap: 6px;
  }
}

.language {
  grid-area: language;
}
