.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  text-align: start;
}

.text {
  min-width: 0;
  overflow-wrap: anywhere;
}

.title {
  color: var(--text-strong);
  font: var(--font-label);
}

.detail {
  color: var(--text-hint);
  font: var(--font-meta);
}

.card {
  padding: 12px;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-box);
  background: var(--hover-fill);
}
