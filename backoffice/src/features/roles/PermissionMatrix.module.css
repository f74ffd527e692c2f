.roleHeading {
  padding-block: 6px;

  strong {
    display: block;
    margin-bottom: 2px;
    color: var(--text-strong);
    font: var(--font-label);
  }
}

.switch {
  position: relative;
  width: 44px;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: color-mix(in srgb, var(--text-hint) 55%, var(--card));
  vertical-align: middle;
  transition: background 150ms;

  /* Extends the touch target to 44 points. */
  &::before {
    content: '';
    position: absolute;
    inset: -9px;
  }

  &[data-state='checked'] {
    background: var(--primary);
  }
}

.thumb {
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--card);
  transition: translate 150ms;

  &[data-state='checked'] {
    translate: 18px;
  }
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 16px 20px;
  border-top: 1px solid var(--hairline);

  p {
    flex: 1 1 240px;
    color: var(--text-body);
  }
}
