// FODMAPs of one type add up in the gut, whichever foods they came from.
import { eatenGramsOf } from "../amounts/eatenGrams.js";

export const FODMAP_TYPES = ["oligosaccharides", "fructose", "polyols"];

/** How much of a food one serving holds, in grams and as a share of its cap. */
function portionOf(food, lines, serves) {
  const weights = lines.filter((line) => line.food === food).map(eatenGramsOf);
  if (food.fodmap === 0 || weights.includes(null)) return { food, grams: null, share: Infinity };
  const grams = Number((weights.reduce((sum, each) => sum + each) / serves).toFixed(1));
  return { food, grams, share: grams / food.fodmap };
}

function overAlone({ food, grams }) {
  if (food.fodmap === 0) return { food, reason: food.name };
  const detail =
    grams === null
      ? `capped at ${food.fodmap} g; its weight is unknown`
      : `${grams} g a serving; the cap is ${food.fodmap} g`;
  return { food, reason: `${food.name} (${detail})` };
}

const percent = (share) => Math.round(share * 100);

function overTogether(type, portions) {
  // A cap of no stated type could be of any.
  const ofType = portions.filter(({ food }) => (food.fodmapTypes ?? FODMAP_TYPES).includes(type));
  const total = percent(ofType.reduce((sum, { share }) => sum + share, 0));
  if (total <= 100) return [];
  return ofType
    .toSorted((a, b) => b.share - a.share)
    .map(({ food, share }) => ({
      food,
      reason: `${food.name} (${percent(share)}% of its cap; ${type} add up to ${total}%)`,
    }));
}

/** The `{food, reason}` pairs that keep one serving from being low-FODMAP. */
export function fodmapObstacles(lines, serves) {
  const limited = new Set(lines.map(({ food }) => food).filter(({ fodmap }) => fodmap < Infinity));
  const portions = [...limited].map((food) => portionOf(food, lines, serves));
  // A food that is over by itself stays out of the sums, which would blame every trace beside it.
  const within = portions.filter(({ share }) => share <= 1);
  return [
    ...portions.filter(({ share }) => share > 1).map(overAlone),
    ...FODMAP_TYPES.flatMap((type) => overTogether(type, within)),
  ];
}
