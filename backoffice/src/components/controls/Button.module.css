.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--fill);
  font: var(--font-label);
  white-space: nowrap;
  transition:
    background 120ms,
    scale 120ms;

  &:hover:not(:disabled),
  &[aria-expanded='true'] {
    background: color-mix(in srgb, currentColor 9%, var(--fill));
  }

  &:active:not(:disabled) {
    scale: 0.97;
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }

  &[aria-disabled] {
    cursor: progress;
  }
}

.primary {
  --fill: var(--primary);
  color: var(--on-primary);
}

.secondary {
  --fill: var(--card);
  border-color: var(--control-border);
  color: var(--text-strong);
}

.danger {
  --fill: var(--danger-foreground);
  color: var(--card);
}

.text {
  --fill: transparent;
  padding: 0 10px;
  color: var(--brand-foreground);
}

.plain {
  --fill: transparent;
  color: var(--text-body);
}

.square {
  width: var(--control-height);
  padding: 0;
}

.spinner {
  width: 1.1875rem;
  height: 1.1875rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  scale: 0.85;
  animation: rotate 700ms linear infinite;
}

@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
