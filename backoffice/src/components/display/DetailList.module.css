.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
  padding: 13px 20px;
  border-top: 1px solid var(--hairline);

  dt {
    flex: none;
    color: var(--text-body);
  }

  dd {
    display: flex;
    align-items: center;
    gap: 4px;
    font-weight: 600;
    text-align: end;
    overflow-wrap: anywhere;
  }

  p + p {
    margin-top: 6px;
  }

  button {
    margin: -12px -10px -12px 0;
  }
}
