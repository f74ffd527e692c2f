/* Reserves two rows of chips, so the centred dialog does not move during typing. */
.suggestions {
  display: grid;
  align-content: start;
  gap: 8px;
  min-height: 130px;
  padding: 12px;
  border-radius: var(--radius-box);
  background: var(--hover-fill);
}
