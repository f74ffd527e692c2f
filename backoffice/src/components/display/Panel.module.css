.panel {
  display: flex;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow-card);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px 20px 12px;

  h2 {
    font: var(--font-heading);
    letter-spacing: -0.01em;
  }

  p {
    margin-top: 2px;
    color: var(--text-hint);
    font: var(--font-meta);
  }
}

.body {
  display: grid;
  flex: 1;
  gap: 12px;
  padding: 16px 20px 20px;
}

.header + .body {
  padding-top: 0;
}
