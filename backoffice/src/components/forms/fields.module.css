.field {
  display: grid;
  align-content: start;
  gap: 6px;
  min-width: 0;
}

.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px 12px;
}

.labelRow {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.label {
  font: var(--font-label);
}

legend.label {
  margin-bottom: 6px;
}

.hint {
  color: var(--text-hint);
  font: var(--font-meta);
}

.error {
  display: flex;
  gap: 6px;
  color: var(--danger-foreground);
  font: var(--font-meta);

  ion-icon {
    margin-top: 2px;
  }
}

.option {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 8px 12px;
  overflow-wrap: anywhere;
  cursor: pointer;

  input {
    flex: none;
    display: grid;
    width: 18px;
    height: 18px;
    border: 1.5px solid var(--text-hint);
    border-radius: 5px;
    background: var(--card);
    appearance: none;

    &:checked {
      border-color: var(--primary);
    }

    &[type='checkbox']:checked {
      background: var(--primary);

      &::before {
        content: '';
        background: var(--on-primary);
        clip-path: polygon(14% 52%, 24% 42%, 41% 59%, 77% 23%, 87% 33%, 41% 79%);
      }
    }

    &[type='radio'] {
      border-radius: 50%;

      &:checked {
        border-width: 5px;
      }
    }

    @media (forced-colors: active) {
      appearance: auto;
    }
  }

  &:hover {
    background: var(--hover-fill);
  }
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 8px;
}

.card {
  composes: option;
  align-items: flex-start;
  padding: 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-box);

  input {
    margin-top: 1px;
  }

  &:has(:checked) {
    border-color: var(--primary);
    background: var(--brand-fill);
  }
}

.checklist {
  max-height: 222px;
  overflow-y: auto;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);

  .option + .option {
    border-top: 1px solid var(--hairline);
  }
}

.selectAll {
  composes: option;
  background: var(--hover-fill);

  .hint {
    margin-left: auto;
  }
}
