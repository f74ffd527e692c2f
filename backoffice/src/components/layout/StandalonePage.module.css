.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 32px 16px;
  background: radial-gradient(70% 55% at 50% 0, var(--brand-fill), transparent);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text-body);

  strong {
    display: block;
    color: var(--text-strong);
    font: var(--font-title);
    letter-spacing: -0.02em;
  }
}

.card {
  display: grid;
  justify-items: center;
  width: min(440px, 100%);
  padding: 32px;
  border: 1px solid var(--hairline);
  border-radius: 28px;
  background: var(--card);
  box-shadow: var(--shadow-card);
  color: var(--text-body);
  text-align: center;
  overflow-wrap: anywhere;

  h1 {
    margin: 16px 0 8px;
    color: var(--text-strong);
    font: var(--font-title);
    letter-spacing: -0.02em;
  }

  > p {
    text-wrap: balance;
  }
}

.content {
  --control-height: 50px;
  --radius-control: var(--radius-box);
  display: grid;
  gap: 12px;
  width: 100%;
  margin-top: 24px;
}

.footnote {
  width: 100%;
  margin-top: 24px;
  padding-top: 20px;
  border-top: 1px solid var(--hairline);
  color: var(--text-hint);
  font: var(--font-meta);
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}
