import { hash } from 'node:crypto';

/** A random source that returns the same sequence for the same `seed`. */
export function createRandom(seed) {
  let counter = 0;
  const nextBytes = () => hash('sha256', `${seed}:${counter++}`, 'buffer');
  const nextFraction = () => nextBytes().readUInt32BE() / 2 ** 32;
  const nextInteger = (upperBound) => Math.floor(nextFraction() * upperBound);

  return {
    nextFraction,
    nextInteger,
    pickItem: (items) => items[nextInteger(items.length)],
    nextUuid: () =>
      nextBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
