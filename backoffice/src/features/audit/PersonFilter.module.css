.popover {
  z-index: 2;
  width: 320px;
  padding: 8px;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-box);
  background: var(--card);
  box-shadow: var(--shadow-overlay);
}

.options {
  max-height: 300px;
  margin-top: 8px;
  overflow-y: auto;

  > p {
    padding: 10px;
  }
}

.option {
  display: flex;
  align-items: center;
  width: 100%;
  min-height: var(--control-height);
  padding: 6px 10px;
  border-radius: 8px;
  outline-offset: -2px;

  &:hover {
    background: var(--brand-fill);
  }
}
