.parentLink {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 4px;
  min-height: var(--control-height);
  margin: -8px 0 -16px -3px;
  border-radius: var(--radius-control);
}

.header {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 2px 16px;

  @container (width < 640px) {
    grid-template-columns: 1fr;
    gap: 8px;
  }
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-height: var(--control-height);

  h1 {
    font: var(--font-display);
    letter-spacing: -0.025em;
    overflow-wrap: anywhere;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.description {
  grid-column: 1 / -1;
  color: var(--text-body);
  overflow-wrap: anywhere;
}

.columns,
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

@container (width >= 860px) {
  .columns {
    grid-template-columns: minmax(0, 5fr) minmax(0, 8fr);
  }
}
