#phones {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(176px, 1fr));
  gap: 20px 16px;
  margin-top: 8px;
}

.phone {
  display: grid;
  align-content: start;
  justify-items: center;
  gap: 8px;
  text-align: center;
}

/* A phone's screen keeps its colours in both themes. */
.screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  width: 164px;
  height: 300px;
  padding: 6px 8px 10px;
  border: 5px solid #14151c;
  border-radius: 28px;
  outline: 1px solid var(--hairline);
  background: linear-gradient(160deg, #4b61c8, #2a2590);
  color: #fff;
  font-size: 11px;
  line-height: 14px;
  overflow-wrap: anywhere;

  &::before {
    content: '';
    flex: none;
    width: 8px;
    height: 8px;
    margin-bottom: 20px;
    border-radius: 50%;
    background: #14151c;
  }

  &[data-status='locked'] {
    background: linear-gradient(160deg, #8e1a24, #2c0d12);
  }

  &[data-status='released'] {
    background: linear-gradient(160deg, #17708f, #12233c);
  }

  > .icon {
    font-size: 32px;
  }

  > .title {
    font-size: 15px;
    line-height: 20px;
  }
}

.messages {
  display: grid;
  gap: 4px;
  width: 100%;
  margin-top: auto;
  overflow-y: auto;

  li {
    padding: 7px 8px;
    border-radius: 12px;
    background: #fff;
    color: #12131c;
    text-align: left;
    white-space: pre-wrap;
  }
}
