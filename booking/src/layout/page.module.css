.page {
  --page-width: var(--width-narrow);
  --page-gutter: max(var(--space-screen), (100vw - var(--page-width)) / 2);
  display: grid;
  grid-template-rows: auto 1fr;
  flex: 1;
}

.main {
  display: flex;
  flex-direction: column;
}

.content {
  display: grid;
  flex: 1;
  align-content: start;
  gap: var(--space-gap);
  padding: var(--space-card) var(--page-gutter);

  /* A sentence below the title belongs to the title, not to the form that follows. */
  & > h1 + p {
    margin-block: -6px var(--space-small);
  }

  & > form {
    margin-bottom: var(--space-tiny);
  }
}

.side {
  position: sticky;
  bottom: 0;
  z-index: 2;
  order: 1;

  /* With the keyboard open on a small phone, or at high zoom, a pinned bar would hide the form. */
  @media (height < 320px) {
    position: static;
  }
}

.aside {
  display: none;
}

.actions {
  display: grid;
  gap: var(--space-small);
  padding: var(--space-gap) var(--page-gutter) var(--space-card);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

.actionRow {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-small) var(--space-gap);

  & > :last-child {
    flex: 1 1 auto;
  }
}

.summary {
  display: grid;
  flex: 100 1 6rem;

  & strong {
    font-size: var(--font-control);
    line-height: 1.3;
  }

  & strong + span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (width >= 900px) {
  .main {
    display: grid;
    grid-template: 'content' 'side' 1fr 'footer' / 1fr;
    column-gap: 40px;
    padding: 32px var(--page-gutter) 0;
  }

  .content {
    grid-area: content;
    padding: 0 0 var(--space-tiny);
  }

  .side {
    display: grid;
    grid-area: side;
    align-self: start;
  }

  .footer {
    grid-area: footer;
    padding-top: var(--space-screen);
  }

  .aside {
    display: grid;
    gap: var(--space-gap);
  }

  .actions {
    margin-inline: -4px;
    padding: var(--space-gap) 4px var(--space-card);
    border: 0;
    background: var(--color-background);
  }

  .wide {
    --page-width: var(--width-wide);

    & .main {
      grid-template: 'content side' 1fr 'footer footer' / 1fr 360px;
    }

    & .side {
      top: 32px;
      bottom: auto;
    }

    & .summary {
      display: none;
    }
  }
}
