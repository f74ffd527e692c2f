/* The Latin subset covers Spanish and English. Other scripts use the system's font. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  --font-family: Inter, system-ui, sans-serif;
  --font-display: 700 1.75rem/2.125rem var(--font-family);
  --font-title: 700 1.375rem/1.75rem var(--font-family);
  --font-heading: 600 1.0625rem/1.375rem var(--font-family);
  --font-label: 600 0.875rem/1.25rem var(--font-family);
  --font-body: 400 0.875rem/1.25rem var(--font-family);
  --font-meta: 400 0.8125rem/1.125rem var(--font-family);
  --font-tag: 600 0.75rem/1rem var(--font-family);

  --radius-card: 20px;
  --radius-box: 14px;
  --radius-control: 10px;
  --radius-pill: 999px;
  --control-height: 40px;
  --control-border: color-mix(in srgb, var(--text-hint) 40%, var(--card));
  --hover-fill: color-mix(in srgb, var(--recessed) 55%, var(--card));

  --backdrop: color-mix(in srgb, var(--shade) 58%, transparent);
  --shadow-card: 0 4px 14px color-mix(in srgb, var(--shade) 5%, transparent);
  --shadow-overlay: 0 16px 48px color-mix(in srgb, var(--shade) 22%, transparent);
}

@media (pointer: coarse) {
  :root {
    --control-height: 44px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text-strong);
  font: var(--font-body);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

ul,
ol,
fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

a {
  color: var(--brand-foreground);
  font-weight: 600;
  text-decoration: none;
}

a:not([class]):hover {
  text-decoration: underline;
}

strong {
  font-weight: 600;
}

::placeholder {
  color: var(--text-hint);
  opacity: 1;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
