.viewport {
  position: fixed;
  right: 24px;
  bottom: 24px;
  z-index: 2;
  width: min(400px, 100vw - 48px);
  outline: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 8px 10px 14px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-box);
  background: var(--card);
  box-shadow: var(--shadow-overlay);
  animation: enter 260ms ease-out;
}

@keyframes enter {
  from {
    translate: 0 24px;
  }
}
