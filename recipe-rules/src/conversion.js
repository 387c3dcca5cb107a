// Turns a measure of a food, `{qty, unit}`, into another unit: exactly within volume or weight, and
// by the food's own weights between them. A unit of null counts pieces.

const GRAMS_PER_OUNCE = 28.3495;
const MOST_GRAMS_OF_A_SPRIG = 5;
const PARTS_OF_A_WHOLE = { leaf: 16, slice: 8, strip: 8, wedge: 6 };

// In teaspoons, grams and pieces.
const SIZES = {
  volume: { cup: 48, "fl oz": 6, tbsp: 3, tsp: 1, l: 200, ml: 0.2 },
  weight: { lb: 16 * GRAMS_PER_OUNCE, oz: GRAMS_PER_OUNCE, kg: 1000, g: 1 },
  piece: { clove: 1, head: 1, leaf: 1, sheet: 1, slice: 1, sprig: 1, stalk: 1, strip: 1, wedge: 1 },
};

const SCALES = new Map([
  [null, { kind: "piece", size: 1 }],
  ...Object.entries(SIZES).flatMap(([kind, sizes]) =>
    Object.entries(sizes).map(([unit, size]) => [unit, { kind, size }]),
  ),
]);

/** "volume", "weight" or "piece". Undefined for a unit of no fixed size, such as a bunch. */
export const kindOf = (unit) => SCALES.get(unit)?.kind;

/** A cup holds the food once it is peeled and cut, so it takes more than it weighs. */
export const withTrimmings = (grams, { edibleShare }) => grams / (edibleShare ?? 1);

/** A lemon or a lettuce has the piece weight of the whole, where bacon has that of a slice. */
export const isWeighedWhole = ({ plural, sold }) => Boolean(plural) || sold?.as === "head";

function gramsIn(unit, food) {
  const { kind, size } = SCALES.get(unit) ?? {};
  if (kind === "weight") return size;
  // The whole of an herb is one sprig.
  const isHerb = food.sold?.as === "bunch" && food.gramsEach <= MOST_GRAMS_OF_A_SPRIG;
  const isWhole = isWeighedWhole(food) || isHerb;
  if (kind === "piece") return food.gramsEach / ((isWhole && PARTS_OF_A_WHOLE[unit]) || 1);
  return kind && withTrimmings((food.gramsPerCup * size) / SIZES.volume.cup, food);
}

/** What one of `unit` holds: a pack of this food is opened, and any other unit is itself. */
const contentsOf = (unit, { sold, soldMetric }) =>
  [sold, soldMetric].find((pack) => pack?.as === unit && pack.qty) ?? { qty: 1, unit };

function rateBetween(from, to, food) {
  if (from === to) return 1;
  const isExact = kindOf(from) === kindOf(to) && ["volume", "weight"].includes(kindOf(to));
  if (isExact) return SCALES.get(from).size / SCALES.get(to).size;
  return gramsIn(from, food) / gramsIn(to, food);
}

/** How many of `toUnit` the measure is, with weights as bought. Null if the food cannot tell. */
export function convert({ qty, unit }, toUnit, food) {
  if (unit === toUnit) return qty;
  const [from, to] = [contentsOf(unit, food), contentsOf(toUnit, food)];
  const rate = (from.qty * rateBetween(from.unit ?? null, to.unit ?? null, food)) / to.qty;
  return Number.isFinite(rate) && rate > 0 ? qty * rate : null;
}

/** The sum of the measures in `unit`, or null if one of them cannot be converted. */
export function totalIn(measures, unit, food) {
  const parts = measures.map((measure) => convert(measure, unit, food));
  return parts.includes(null) ? null : parts.reduce((sum, part) => sum + part, 0);
}
