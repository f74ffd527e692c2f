.day {
  display: grid;
  grid-template-columns: 4rem 1fr;
  align-items: center;
  padding-left: 6px;
}

.options {
  max-height: 320px;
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
