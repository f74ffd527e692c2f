.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 50%;
  background: var(--tone-fill);
  color: var(--tone-foreground);
  font: var(--font-tag);
}
