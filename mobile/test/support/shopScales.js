// Weighs a week's recipes, and the words on a list's row, with none of the app's code.

const FRACTIONS = { "⅛": 1, "¼": 2, "⅜": 3, "½": 4, "⅝": 5, "¾": 6, "⅞": 7 };
const GRAMS = { g: 1, kg: 1000, oz: 28.3495, lb: 453.592 };
const CUPS = { cup: 1, tbsp: 1 / 16, tsp: 1 / 48, "fl oz": 1 / 8, ml: 1 / 240, l: 1000 / 240 };

/** Grams as bought. A food that is only ever counted weighs 1 a piece. */
export function gramsOf(qty, unit, food) {
  if (GRAMS[unit]) return qty * GRAMS[unit];
  if (CUPS[unit]) return (qty * CUPS[unit] * (food.gramsPerCup ?? 240)) / (food.edibleShare ?? 1);
  const pack = [food.sold, food.soldMetric].find((each) => each?.qty && each.as === unit);
  return qty * (pack ? gramsOf(pack.qty, pack.unit, food) : (food.gramsEach ?? 1));
}

/** `[qty, unit]` from "1 ¼ lb" or "2 bunches". Null for anything that is not one amount. */
export function readAmount(text) {
  const match = /^(\d+(?:\.\d+)?)? ?([⅛¼⅜½⅝¾⅞])?(?: ([a-z]+))?$/.exec(text);
  if (!match) return null;
  const [, whole = 0, fraction, unit] = match;
  return [
    Number(whole) + (FRACTIONS[fraction] ?? 0) / 8,
    unit?.replace(/(?<=ch)es$|s$/, "") ?? null,
  ];
}

function gramsOfLine(line, units) {
  if (units === "us" || line.qtyMetric === null) return gramsOf(line.qty, line.unitUS, line);
  const isPrepared = CUPS[line.unitUS] && GRAMS[line.unitMetric];
  const food = { ...line, sold: line.soldMetric, soldMetric: line.sold };
  return gramsOf(line.qtyMetric, line.unitMetric, food) / ((isPrepared && line.edibleShare) || 1);
}

/** What one meal's lines of a food need: at `least` if its parts overlap, and at `most` if not. */
export function gramsNeeded(lines, food, units) {
  const uses = { whole: 0 };
  for (const line of lines.filter(({ qty }) => qty !== null)) {
    const { partOf, foodId, note } = line;
    const use = partOf ? foodId : (/juice|zest/.exec(note)?.[0] ?? "whole");
    const grams = partOf
      ? (gramsOf(1, null, food) * gramsOf(line.qty, line.unitUS, line)) /
        gramsOf(partOf.qty, partOf.unit, line)
      : gramsOfLine(line, units);
    uses[use] = (uses[use] ?? 0) + grams;
  }
  const { whole, ...parts } = uses;
  return {
    least: whole + Math.max(0, ...Object.values(parts)),
    most: Object.values(uses).reduce((sum, grams) => sum + grams),
  };
}
