.row {
  display: flex;
  gap: 6px;
  margin-inline: calc(-1 * var(--space-screen));
  /* The block padding keeps the focus outline from being clipped. */
  padding: var(--space-tiny) var(--space-screen);
  overflow-x: auto;
  scroll-padding-inline: var(--space-screen);
  scrollbar-width: none;

  @media (width >= 600px) {
    flex-wrap: wrap;
  }
}
