.code {
  display: grid;
  justify-items: center;
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--hover-fill);

  /* A scanner needs a white quiet zone in both themes. */
  svg {
    padding: 20px;
    border-radius: var(--radius-box);
    background: white;
    shape-rendering: crispEdges;
  }

  code {
    margin-top: 12px;
    font: var(--font-display);
    letter-spacing: 0.06em;
  }
}
