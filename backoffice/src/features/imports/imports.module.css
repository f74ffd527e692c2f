.stack {
  display: grid;
  gap: 8px;
}

.dropArea {
  position: relative;
  padding: 24px 20px;
  border: 1.5px dashed var(--control-border);
  border-radius: var(--radius-box);

  &:hover {
    background: var(--hover-fill);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--primary);
    outline-offset: -2px;
  }

  /* The input covers the area, so the browser handles both clicks and dropped files. */
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.lines {
  max-height: 280px;
  overflow-y: auto;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-box);

  li {
    display: flex;
    gap: 12px;
    padding: 10px 16px;
  }

  li + li {
    border-top: 1px solid var(--hairline);
  }

  strong {
    flex: none;
    min-width: 5.5rem;
  }

  code {
    color: var(--text-hint);
    font: var(--font-meta);
  }
}
