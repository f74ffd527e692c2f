.input {
  display: block;
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  outline-offset: -1px;
  background: var(--card);
  text-overflow: ellipsis;
  appearance: none;
  resize: none;

  &[aria-invalid='true'] {
    border-color: var(--danger-foreground);
    outline-color: var(--danger-foreground);
  }

  &[data-active='true'] {
    border-color: var(--brand-foreground);
    background: var(--brand-fill);
    color: var(--brand-foreground);
  }

  option {
    background: var(--card);
    color: var(--text-strong);
  }

  &[readonly] {
    background: var(--recessed);
  }

  /* Safari on a touch screen zooms into a field whose text is smaller. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}

.wrapper {
  position: relative;
  display: flex;
  align-items: center;
}

.adornment {
  position: absolute;
  color: var(--text-hint);
  pointer-events: none;
}

.search {
  composes: wrapper;
  min-width: 280px;

  .input {
    padding-left: 40px;

    &::-webkit-search-cancel-button {
      filter: grayscale(1);
      cursor: pointer;
    }
  }

  .adornment {
    left: 13px;
  }
}

.select {
  composes: wrapper;

  .input {
    padding-right: 34px;
    overflow: hidden;
    text-align: start;
    white-space: nowrap;
    cursor: pointer;
  }

  .adornment {
    right: 12px;
  }
}
