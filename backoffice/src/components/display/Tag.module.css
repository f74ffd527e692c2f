.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 4px 9px;
  border-radius: var(--radius-pill);
  background: var(--tone-fill);
  color: var(--tone-foreground);
  font: var(--font-tag);
  vertical-align: middle;
  white-space: nowrap;

  ion-icon {
    margin-left: -2px;
  }
}

.tonedText {
  display: flex;
  gap: 4px;
  margin-top: 2px;
  color: var(--tone-foreground);
  font: var(--font-tag);
  font-weight: 500;
}

.list {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
