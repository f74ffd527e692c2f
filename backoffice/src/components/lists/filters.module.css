.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;

  > :has(> [type='search']) {
    flex: 2 1 200px;
    min-width: 0;
    max-width: 400px;
  }

  > :has(> select, > [aria-haspopup]) {
    flex: 1 1 180px;
    min-width: 0;
    max-width: 232px;
  }
}

.popover {
  z-index: 2;
  display: grid;
  gap: 8px;
  width: 304px;
  padding: 10px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-box);
  background: var(--card);
  box-shadow: var(--shadow-overlay);
}

/* Four filters do not fit on one line, so the search field takes its own. */
@container (width < 860px) {
  .bar:has(> :nth-child(4)) > :first-child {
    flex-basis: 100%;
    max-width: none;
  }
}

@container (width < 520px) {
  .bar > :has(> select, > [aria-haspopup]) {
    flex-basis: 150px;
    max-width: none;
  }
}
