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
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 16px;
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
  flex-basis: 100%;
  margin-top: -8px;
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

@container (width < 660px) {
  .actions {
    flex-basis: 100%;
    order: 1;

    > * {
      flex-grow: 1;
    }
  }
}
