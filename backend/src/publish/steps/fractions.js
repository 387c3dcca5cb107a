// Shares are worked out as plain numbers, and published as exact fractions.
const TOLERANCE = 1e-9;
const LARGEST_DENOMINATOR = 10_000;

const COUNTS = ["a", "two", "three", "four", "five", "six", "seven"];

/** The parts that a cook has words for, by how many make the whole. */
export const PART_NAMES = { 3: "third", 4: "quarter", 5: "fifth", 6: "sixth", 8: "eighth" };

export const isNothing = (share) => Math.abs(share) < TOLERANCE;

export const isWhole = (share) => isNothing(share - 1);

/** `[numerator, denominator]` in lowest terms. */
export function asFraction(share) {
  let denominator = 1;
  const isExact = () => isNothing(share * denominator - Math.round(share * denominator));
  while (!isExact() && denominator < LARGEST_DENOMINATOR) denominator += 1;
  return [Math.round(share * denominator), denominator];
}

/** The words before a food's name: "two-thirds of the". Undefined if a cook has none. */
export function shareInWords(share) {
  if (isWhole(share)) return "the";
  if (isWhole(share * 2)) return "half the";
  const [count, denominator] = asFraction(share);
  if (share > 1 || !PART_NAMES[denominator]) return undefined;
  const part = PART_NAMES[denominator];
  const words = count > 1 ? `${COUNTS[count - 1]}-${part}s` : `a ${part}`.replace("a e", "an e");
  return `${words} of the`;
}
