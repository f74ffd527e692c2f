.option {
  min-height: 36px;
  padding: 0 14px;
  font: var(--font-label);
  overflow-wrap: anywhere;

  @media (pointer: coarse) {
    min-height: var(--control-height);
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  .option {
    border: 1px solid var(--hairline);
    border-radius: var(--radius-pill);
    background: var(--card);

    &:hover {
      border-color: var(--control-border);
    }

    &[data-state='on'] {
      border-color: transparent;
      background: var(--text-strong);
      color: var(--card);
    }
  }
}

.segments {
  display: flex;
  flex: none;
  padding: 3px;
  border-radius: 12px;
  background: var(--recessed);

  .option {
    border: 1px solid transparent;
    border-radius: 9px;
    outline-offset: 0;
    color: var(--text-body);

    &[data-state='on'] {
      border-color: var(--tone-border, var(--control-border));
      background: var(--tone-fill, var(--card));
      color: var(--tone-foreground, var(--text-strong));
    }
  }
}
