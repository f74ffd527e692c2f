label {
  display: grid;
  gap: 4px;
  min-width: 0;
  color: var(--textBody);
  font-size: 13px;
  font-weight: 500;
}

:where(.row) > label {
  flex: 1 1 100px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;

  input {
    width: 18px;
    height: 18px;
    accent-color: var(--primary);
  }
}

input,
select,
button,
.button {
  height: 40px;
  padding: 0 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
  color: var(--textStrong);
  font:
    400 14px/20px 'Inter Variable',
    system-ui,
    sans-serif;
}

input,
select {
  width: 100%;
}

select {
  padding-right: 32px;
  appearance: none;
  background: conic-gradient(from -45deg at bottom, var(--textHint) 90deg, transparent 0) right 14px
    center / 10px 5px no-repeat var(--card);
}

::placeholder {
  color: var(--textHint);
}

:disabled {
  opacity: 0.5;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

button,
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 0 16px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    filter: brightness(0.96);
  }

  &:active {
    scale: 0.97;
  }
}

form button {
  background: var(--recessed);
}

.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}

.chip {
  height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  background: var(--card);
  font-size: 13px;
}

.tag {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}

.tag,
button[data-tone] {
  border-color: var(--border);
  background: var(--fill);
  color: var(--foreground);
}

.code {
  font-size: 17px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 1px;
}

.icon {
  flex: none;
  width: 1.1em;
  height: 1.1em;
  background: currentColor;
  mask-size: contain;
}
