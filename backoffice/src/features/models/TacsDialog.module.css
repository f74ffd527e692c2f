.scrollArea {
  display: grid;
  gap: 12px;
  /* Half of a row shows that the list scrolls. */
  max-height: min(50dvh, 404px);
  overflow-y: auto;
}

.tacs {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 8px;

  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-left: 12px;
    border-radius: var(--radius-control);
    background: var(--recessed);
    font-weight: 600;
  }

  button {
    outline-offset: -2px;
  }
}
