.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 22px;
  height: 100dvh;
  padding: 20px 12px 12px;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-inline: 8px;
  color: var(--text-hint);
  font: var(--font-meta);

  strong {
    color: var(--text-strong);
    font: var(--font-heading);
  }
}

.navigation {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 2px;
}

.link,
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  border-radius: var(--radius-control);
  outline-offset: -2px;
  color: var(--text-body);

  &:hover,
  &[aria-expanded='true'] {
    background: var(--hover-fill);
  }
}

.link {
  min-height: var(--control-height);
  padding-inline: 10px;

  &[aria-current] {
    background: var(--brand-fill);
    color: var(--brand-foreground);
  }
}

.account {
  padding: 8px;
}
