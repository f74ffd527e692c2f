.layout {
  display: flex;
  min-height: 100dvh;
}

.skipLink {
  position: fixed;
  top: 16px;
  left: 12px;
  z-index: 4;
  padding: 14px 20px;
  border-radius: var(--radius-control);
  background: var(--card);

  &:not(:focus) {
    translate: 0 -100px;
  }
}

.sidebar,
.drawer {
  flex: none;
  width: 248px;
  border-right: 1px solid var(--hairline);
  background: var(--card);
}

.topBar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: none;
  align-items: center;
  gap: 8px;
  padding: 10px 14px;
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}

.content {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
  width: 100%;
  max-width: 1400px;
  margin-inline: auto;
  padding: 28px 32px 32px;
  outline: none;
  container-type: inline-size;
}

.drawerOverlay {
  position: fixed;
  inset: 0;
  z-index: 2;
  background: var(--backdrop);
}

.drawer {
  width: 280px;
  outline: none;
  animation: enter 260ms ease-out;
}

@keyframes enter {
  from {
    translate: -100%;
  }
}

@media (width < 1000px) {
  .layout {
    flex-direction: column;
  }

  .sidebar {
    display: none;
  }

  .topBar {
    display: flex;
  }

  .content {
    padding: 24px;
  }
}

@media (width < 568px) {
  .content {
    padding: 16px;
  }
}
