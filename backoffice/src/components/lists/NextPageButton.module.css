.footer {
  display: grid;
  gap: 8px;
  padding: 8px;
  border-top: 1px solid var(--hairline);
}
