.pulse {
  animation: pulse 900ms ease-in-out infinite alternate;
}

.row {
  display: grid;
  grid-template-columns: 3fr 4fr 1fr;
  align-items: center;
  gap: 8%;
  height: 58px;
  padding: 0 20px;

  & + & {
    border-top: 1px solid var(--hairline);
  }

  span {
    height: 14px;
    border-radius: var(--radius-pill);
    background: var(--recessed);
  }

  &:nth-child(even) span:not(:last-child) {
    width: 70%;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
