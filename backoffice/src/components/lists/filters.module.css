.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;

  > :has(> [type='search']) {
    flex: 1;
    max-width: 400px;
  }

  > :has(> select, > [aria-haspopup]) {
    width: 200px;
  }
}

.date {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text-body);

  input {
    color: var(--text-strong);
  }
}
