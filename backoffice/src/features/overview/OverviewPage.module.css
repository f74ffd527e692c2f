.cards,
.panels {
  display: grid;
  gap: 16px;
}

.cards {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

@container (width < 860px) {
  .attention {
    order: -1;
  }
}

@container (width >= 860px) {
  .cards {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  .panels {
    grid-template-columns: minmax(0, 1fr) max(360px, 36%);
  }

  .panels:not(.longList) .recent {
    grid-column: span 2;
  }

  .longList .attention {
    grid-row: span 2;
  }
}

.card {
  display: grid;
  align-content: start;
  padding: 16px 16px 16px 20px;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
  color: var(--text-body);
  font: var(--font-meta);

  &:hover {
    border-color: var(--control-border);
  }

  strong {
    color: var(--text-strong);
    font: var(--font-display);
    letter-spacing: -0.025em;
  }
}

.cardLabel {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  font: var(--font-body);
}

.stepButton {
  min-width: 9.5rem;
}
