.container {
  position: relative;
  overflow-x: auto;
  container-type: inline-size;

  &[aria-busy='true'] tbody {
    opacity: 0.55;
    transition: opacity 150ms 200ms;
  }
}

.table {
  width: 100%;
  min-width: 660px;
  border-spacing: 0;

  /* A table that drops columns at every width does not need to scroll. */
  &:has(.small) {
    min-width: 0;
  }

  th,
  td {
    padding: 10px;
    text-align: start;

    &:first-child {
      padding-left: 20px;
    }

    &:last-child {
      padding-right: 20px;
    }
  }

  th {
    height: 42px;
    color: var(--text-hint);
    font: var(--font-tag);
    white-space: nowrap;
  }

  td {
    height: 46px;
    border-top: 1px solid var(--hairline);
    color: var(--text-body);
  }

  td a:not([data-row-link]) {
    font-weight: 500;
  }

  tbody tr {
    /* Safari does not make a positioned row the containing block of a RowLink; a transform does. */
    translate: 0;

    &:has([data-row-link]:hover) {
      background: var(--hover-fill);
    }
  }

  .number {
    font-variant-numeric: tabular-nums;
    text-align: end;
  }

  .center {
    text-align: center;
  }

  .actions:last-child {
    width: 1%;
    padding: 4px 12px 4px 0;
    line-height: 0;
    text-align: end;
    white-space: nowrap;

    > * {
      vertical-align: middle;
    }
  }
}

@container (width < 860px) {
  .large {
    display: none;
  }
}

@container (width < 700px) {
  .medium {
    display: none;
  }
}

@container (width < 520px) {
  .small {
    display: none;
  }
}
