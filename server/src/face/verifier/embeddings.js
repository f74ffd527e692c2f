/** An embedding is a Float32Array that points in a similar direction for images of one person. */

/** MobileNet's share of an identity similarity. ResNet has the rest. */
const MOBILE_NET_WEIGHT = 0.15;

function getDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

function getNorm(embedding) {
  return Math.sqrt(getDotProduct(embedding, embedding));
}

function scaleToNorm(embedding, norm) {
  const factor = norm / getNorm(embedding);
  return embedding.map((value) => value * factor);
}

/** Cosine similarity: 1 for the same image, and lower the more two faces differ. */
export function getSimilarity(first, second) {
  return getDotProduct(first, second) / (getNorm(first) * getNorm(second));
}

export function averageEmbeddings(first, second) {
  return first.map((value, index) => (value + second[index]) / 2);
}

/** Joins two embeddings so that the similarity of two results is the weighted mean of both. */
export function buildIdentityEmbedding(resNetEmbedding, mobileNetEmbedding) {
  return Float32Array.from([
    ...scaleToNorm(resNetEmbedding, Math.sqrt(1 - MOBILE_NET_WEIGHT)),
    ...scaleToNorm(mobileNetEmbedding, Math.sqrt(MOBILE_NET_WEIGHT)),
  ]);
}
