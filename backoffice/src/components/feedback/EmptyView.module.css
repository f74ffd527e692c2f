.view {
  display: grid;
  justify-items: center;
  margin-block: auto;
  padding: 48px 24px;
  text-align: center;

  strong {
    margin-top: 16px;
    font: var(--font-heading);
  }

  p {
    max-width: 420px;
    margin-top: 4px;
    color: var(--text-body);
    text-wrap: balance;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 20px;
}
