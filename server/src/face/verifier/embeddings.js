function getDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Cosine similarity: 1 for the same image, and lower the more two faces differ. */
export function getSimilarity(first, second) {
  return getDotProduct(first, second) / (Math.hypot(...first) * Math.hypot(...second));
}

export function averageEmbeddings(embeddings) {
  return embeddings[0].map(
    (_, index) =>
      embeddings.reduce((sum, embedding) => sum + embedding[index], 0) / embeddings.length,
  );
}
