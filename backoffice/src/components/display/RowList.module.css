.list {
  display: grid;
}

.multiColumnList {
  composes: list;
  flex: 1;
  grid-auto-rows: minmax(min-content, 68px);
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(350px, 50%)), 1fr));

  /* Completes the line above a last row that has one item. */
  .row:not(:last-child) {
    box-shadow: 0 1px var(--hairline);
  }
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 11px 20px;
  border-top: 1px solid var(--hairline);
  color: var(--text-hint);

  &:has(.link:hover) {
    background: var(--hover-fill);
  }
}

.link {
  color: var(--text-strong);
  outline: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible::after {
    border-radius: var(--radius-box);
    outline: 2px solid var(--primary);
    outline-offset: -4px;
  }
}

/* Controls that would squeeze the row's text move below it. */
@container (width < 520px) {
  .row {
    flex-wrap: wrap;

    > :first-child {
      flex-basis: 180px;
    }
  }
}
