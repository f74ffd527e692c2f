.digits {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.hint {
  color: var(--text-hint);
  font: var(--font-meta);
}

.truncated {
  display: -webkit-box;
  overflow: hidden;
  word-break: break-all;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}

.time {
  white-space: nowrap;
}

.wrapped {
  overflow-wrap: anywhere;
}
