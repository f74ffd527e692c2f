.chart {
  display: grid;
  flex: 1;
  grid-template: minmax(150px, 1fr) auto / auto 1fr;
  gap: 12px;
  padding: 14px 20px 16px;
  color: var(--text-hint);
  font: var(--font-meta);
}

.countAxis,
.dateAxis {
  display: flex;
  justify-content: space-between;
}

.countAxis {
  flex-direction: column;
  line-height: 0;
  text-align: end;
}

.dateAxis {
  grid-column: 2;
}

.bars {
  display: flex;
  background: linear-gradient(var(--hairline) 1px, transparent 0) 0 0 / 100% 50%;

  li {
    display: flex;
    flex: 1;
    align-items: flex-end;
    justify-content: center;
  }

  span {
    width: 70%;
    min-height: 2px;
    border-radius: 5px 5px 2px 2px;
    background: var(--brand-border);
  }

  [data-highlighted='true'] span {
    background: var(--primary);
  }
}
