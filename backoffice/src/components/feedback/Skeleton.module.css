.pulse {
  animation: pulse 900ms ease-in-out infinite alternate;

  span {
    min-height: 14px;
    border-radius: 7px;
    background: var(--recessed);
  }
}

.card {
  composes: pulse;
  display: grid;
  grid-template: auto 30px auto / 60%;
  gap: 9px;
  padding: 20px;

  span:nth-child(2) {
    width: 60%;
  }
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

  &:nth-child(even) span:not(:last-child) {
    width: 70%;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
