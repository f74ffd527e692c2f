.icon {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
}

.small {
  font-size: 0.9375rem;
}

.medium {
  font-size: 1.1875rem;
}

.large {
  font-size: 1.625rem;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.1em;
  height: 2.1em;
  border-radius: 30%;
  background: var(--tone-fill);
  color: var(--tone-foreground);
}
