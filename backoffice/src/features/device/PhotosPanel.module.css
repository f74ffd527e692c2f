.thumbnails {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  align-items: start;
  gap: 8px;
}

.frame {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  border-radius: var(--radius-box);
  background: var(--recessed);
  color: var(--text-hint);
}

.thumbnail {
  display: grid;
  gap: 6px;
  border-radius: var(--radius-box);
  color: var(--text-body);
  font: var(--font-meta);
  cursor: zoom-in;

  &:disabled {
    cursor: default;
  }

  .frame {
    aspect-ratio: 1;
    object-fit: cover;
  }
}

.viewer {
  display: grid;
  justify-items: center;
  gap: 16px;

  .frame {
    height: max(240px, min(640px, 100dvh - 270px));
    object-fit: contain;
  }
}
