import { ALLERGENS, FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { gramsOf } from "./lineAmounts.js";

/** An allergen belongs in the food table, so that the flag, "Contains" and the swap agree. */
export const WITHHOLDABLE_FLAGS = FREE_OF_FLAGS.filter((flag) => !ALLERGENS.includes(flag));

const foodsOf = (lines) => [...new Set(lines.map(({ food }) => food))];

function fodmapObstacle(food, lines, serves) {
  if (food.fodmap === Infinity) return [];
  if (food.fodmap === 0) return [{ food, reason: food.name }];
  const weights = lines.filter((line) => line.food === food).map(gramsOf);
  if (weights.includes(null)) {
    return [{ food, reason: `${food.name} (capped at ${food.fodmap} g; its weight is unknown)` }];
  }
  const grams = Number((weights.reduce((sum, each) => sum + each) / serves).toFixed(1));
  if (grams <= food.fodmap) return [];
  return [{ food, reason: `${food.name} (${grams} g a serving; the cap is ${food.fodmap} g)` }];
}

/** For each free-of flag, the `{food?, reason}` pairs that deny it. None means the flag holds. */
export function obstaclesToFlags(lines, { serves, withhold = {} }) {
  const foods = foodsOf(lines);
  const obstaclesTo = (flag) =>
    flag === "fodmap"
      ? foods.flatMap((food) => fodmapObstacle(food, lines, serves))
      : foods
          .filter(({ classes }) => classes.includes(flag))
          .map((food) => ({ food, reason: food.name }));
  const withheld = (flag) => (withhold[flag] ? [{ reason: `withheld (${withhold[flag]})` }] : []);
  return Object.fromEntries(
    FREE_OF_FLAGS.map((flag) => [flag, [...obstaclesTo(flag), ...withheld(flag)]]),
  );
}

/** For each flag that a recipe lacks, the ids of the foods to blame. A withheld flag may have none. */
export const flagCausesOf = (obstacles) =>
  Object.fromEntries(
    Object.entries(obstacles)
      .filter(([, found]) => found.length > 0)
      .map(([flag, found]) => [flag, found.flatMap(({ food }) => food?.id ?? [])]),
  );

export const allergensOf = (lines) =>
  ALLERGENS.filter((allergen) => lines.some(({ food }) => food.classes.includes(allergen)));

export const flagLabel = (flag) => `${flag === "fodmap" ? "FODMAP" : flag}-free`;
