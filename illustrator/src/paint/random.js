/** A repeatable number from 0 to 1 for a pair of integers. */
export function hash(first, second) {
  let bits = Math.imul(first, 374761393) + Math.imul(second, 668265263);
  bits = Math.imul(bits ^ (bits >>> 13), 1274126177);
  bits = Math.imul(bits ^ (bits >>> 16), 2246822507);
  return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
}

export function createRandom(seedText) {
  let seed = 7;
  for (const letter of seedText) seed = (Math.imul(seed, 31) + letter.codePointAt(0)) | 0;
  let draws = 0;
  const next = () => hash(seed, draws++);
  return {
    between: (low, high) => low + next() * (high - low),
    /** From -reach to reach. */
    within: (reach) => (next() * 2 - 1) * reach,
    angle: () => next() * 2 * Math.PI,
    chance: (probability) => next() < probability,
    pick: (choices) => choices[Math.floor(next() * choices.length)],
  };
}
