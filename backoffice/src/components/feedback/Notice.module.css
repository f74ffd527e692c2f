.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid var(--tone-border);
  border-radius: var(--radius-box);
  background: var(--tone-fill);
  color: var(--tone-foreground);
  text-align: start;
}

.content {
  display: flex;
  flex: 1 1 240px;
  gap: 10px;
  overflow-wrap: anywhere;

  p {
    color: var(--text-body);
    font: var(--font-meta);
  }
}
