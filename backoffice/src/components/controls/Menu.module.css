.menu {
  z-index: 2;
  min-width: 232px;
  max-height: var(--radix-dropdown-menu-content-available-height);
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-box);
  outline: none;
  background: var(--card);
  box-shadow: var(--shadow-overlay);
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 8px 10px;
  border-radius: 8px;
  outline: none;
  color: var(--tone-foreground, var(--text-strong));
  font-weight: 500;
  cursor: pointer;

  &[data-highlighted] {
    background: var(--tone-fill, var(--brand-fill));
    color: var(--tone-foreground, var(--brand-foreground));
  }
}

.group:not(:last-child) {
  margin-bottom: 6px;
  padding-bottom: 6px;
  border-bottom: 1px solid var(--hairline);
}

.label {
  padding: 8px 10px 4px;
  color: var(--text-hint);
  font: var(--font-tag);
}

.indicator {
  margin-left: auto;
  color: var(--brand-foreground);
}
