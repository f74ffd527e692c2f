* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
:root {
  color-scheme: light dark;
}

body {
  max-width: 1360px;
  margin: 0 auto;
  padding: 24px;
  background: var(--page);
  color: var(--textStrong);
  font:
    14px/20px 'Inter Variable',
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
}

nav {
  margin-left: auto;
}

h1 {
  font-size: 22px;
  line-height: 28px;
  letter-spacing: -0.4px;
}

h2 {
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

ul {
  list-style: none;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

section,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

section {
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
}

section > h2 + .hint {
  margin-top: -10px;
}

.wide {
  grid-column: 1 / -1;
}

.column {
  display: contents;
}

@media (width >= 880px) {
  main {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (width >= 1280px) {
  main {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }

  .column {
    display: grid;
    gap: 16px;
  }

  .clock {
    grid-column: 1 / -1;
  }
}

.row {
  display: flex;
  flex-flow: row wrap;
  align-items: end;
  gap: 8px;
}

.toolbar {
  align-items: center;
  gap: 12px 32px;

  .grow {
    flex-basis: 200px;
  }

  label {
    flex: 0 1 172px;
    width: 172px;
  }
}

.grow {
  flex: 1 1 104px;
  min-width: 0;
  overflow-wrap: anywhere;
}

.hint {
  color: var(--textHint);
  font-size: 13px;
  line-height: 18px;
}

.title {
  font-weight: 600;
}

.list > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px 0;

  & + li {
    border-top: 1px solid var(--hairline);
  }
}

.inbox {
  .list {
    flex: 1 0 240px;
    min-height: 0;
    overflow-y: auto;
  }

  summary {
    list-style: none;
    cursor: pointer;
  }

  pre {
    margin-top: 8px;
    color: var(--textBody);
    font: inherit;
    white-space: pre-wrap;
  }
}

ul > li.empty {
  display: flex;
  flex-direction: column;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 100%;
  padding: 32px;
  color: var(--textHint);
  text-align: center;

  .icon {
    font-size: 32px;
  }
}

#toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--fill);
  color: var(--foreground);
  font-weight: 600;
  box-shadow: 0 8px 24px rgb(11 12 18 / 16%);

  &:empty {
    visibility: hidden;
  }
}
