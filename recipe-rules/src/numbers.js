// Numbers as cooks type them: 2, 1.5, ½, 1½, 1 1/2, 1-1/2.
const FRACTION = String.raw`(?:[¼-¾⅐-⅞]|\d+ ?[/⁄] ?\d+)`;

export const NUMBER = String.raw`(?:\d+(?: |-| and )${FRACTION}|\d+[¼-¾⅐-⅞]|${FRACTION}|\d*\.\d+|\d+)`;

export const RANGE_JOINER = String.raw`(?: ?[-–—−~] ?|-? (?:to|or) |-to-)`;

const WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");

export const NUMBER_WORD = `(?:${WORDS.join("|")})`;

/** The value of a NUMBER or NUMBER_WORD. NaN for a fraction such as 11/2, which may mean 1 ½. */
export function numberValue(typed) {
  const wordIndex = WORDS.indexOf(typed.toLowerCase());
  if (wordIndex >= 0) return wordIndex + 1;
  const spelledOut = typed.replace(/[¼-¾⅐-⅞]/, (sign) => ` ${sign.normalize("NFKD")}`);
  if (!/[/⁄]/.test(spelledOut)) return Number(typed.replace("−", "-"));
  const [denominator, numerator, whole = 0] = spelledOut.match(/\d+/g).map(Number).reverse();
  return numerator < denominator ? whole + numerator / denominator : NaN;
}

export const UNCLEAR_FRACTION = "is unclear. Put a space after the whole number (1 1/2).";

export const roundTo = (value, step) => Math.round(value / step) * step;
