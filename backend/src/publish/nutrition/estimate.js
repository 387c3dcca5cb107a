// What one serving holds, with the fat as written and with each other that a cook can choose.
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { NUTRIENTS } from "@arrowroot/recipe-rules/vocabulary";
import { trimmedGramsOf } from "../amounts/eatenGrams.js";
import { fatsOf } from "../swaps/fats.js";
import { doubtsAbout } from "./doubts.js";
import { lossesOf } from "./leftBehind.js";

const KCAL_PER_GRAM_OF_FAT = 9;
// An estimate should not look exact.
const ROUNDING_STEPS = { energy: 10, sodium: 10 };
const LEAST_ROUNDED = 50;

/** What each line puts in one serving. Its `grams` are null when the food table cannot tell. */
function portionsOf(lines, losses, serves, table) {
  return lines.flatMap((line) => {
    const { whole = 0, fat = 0 } = losses.get(line.id) ?? {};
    if (whole === 1 || line.food.neverBought) return [];
    const grams = trimmedGramsOf(line);
    return {
      line,
      grams: grams && (grams * (1 - whole)) / serves,
      nutrients: table.get(line.food.id),
      lostFatShare: fat,
    };
  });
}

function amountIn({ grams, nutrients, lostFatShare }, name) {
  if (!grams || !nutrients) return 0;
  const fat = nutrients.fat * lostFatShare;
  const lost = { fat, energy: fat * KCAL_PER_GRAM_OF_FAT }[name] ?? 0;
  return (Math.max(0, nutrients[name] - lost) * grams) / 100;
}

const figuresOf = (portions) =>
  NUTRIENTS.map((name) => {
    const total = portions.reduce((sum, portion) => sum + amountIn(portion, name), 0);
    return roundTo(total, total < LEAST_ROUNDED ? 1 : (ROUNDING_STEPS[name] ?? 1));
  });

/** Gives the recipe's published nutrition `fields`, or none of them and the `doubts` that say why. */
export function estimateNutrition({ serves, leftBehind }, lines, steps, table) {
  const losses = lossesOf(leftBehind, lines);
  const [written, ...others] = [{ lines }, ...fatsOf(lines)].map((fat) => {
    const portions = portionsOf(fat.lines, losses, serves, table);
    const doubts = doubtsAbout(portions, steps, leftBehind);
    return { id: fat.food?.id, figures: figuresOf(portions), doubts };
  });
  const doubts = [...new Set([written, ...others].flatMap((each) => each.doubts))];
  if (doubts.length > 0) return { fields: {}, doubts };

  const differing = others
    .filter(({ figures }) => figures.join() !== written.figures.join())
    .map(({ id, figures }) => [id, figures]);
  const fatNutrition = Object.fromEntries(differing);
  return {
    fields: { nutrition: written.figures, ...(differing.length > 0 && { fatNutrition }) },
    doubts,
  };
}
