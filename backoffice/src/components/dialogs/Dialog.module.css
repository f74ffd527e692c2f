.overlay {
  position: fixed;
  inset: 0;
  z-index: 3;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  place-items: center;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--backdrop);
}

.dialog,
.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.dialog {
  position: relative;
  width: min(480px, 100%);
  padding: 24px;
  border: 1px solid var(--control-border);
  border-radius: 24px;
  outline: none;
  background: var(--card);
  box-shadow: var(--shadow-overlay);
  animation: enter 180ms ease-out;
}

.wide {
  width: min(660px, 100%);
}

/* A dialog over another one is narrower, so both remain recognizable. */
.overlay ~ .overlay .dialog {
  width: min(432px, 100%);
}

.header {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;

  h2 {
    padding-right: 36px;
    font: var(--font-title);
    font-size: 1.25rem;
    letter-spacing: -0.02em;
  }

  a {
    text-decoration: underline;
  }

  p {
    grid-column: 1 / -1;
    color: var(--text-body);
  }
}

.close {
  position: absolute;
  top: 24px;
  right: 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 12px;
  margin-top: 8px;

  > * {
    min-width: 88px;
  }
}

@keyframes enter {
  from {
    translate: 0 12px;
    scale: 0.98;
  }
}
