import { ALLERGENS, FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { fodmapObstacles } from "./fodmap.js";

/** An allergen belongs in the food table, so that the flag, "Contains" and the swap agree. */
export const WITHHOLDABLE_FLAGS = FREE_OF_FLAGS.filter((flag) => !ALLERGENS.includes(flag));

const foodsOf = (lines) => [...new Set(lines.map(({ food }) => food))];

/** For each free-of flag, the `{food?, reason}` pairs that deny it. None means the flag holds. */
export function obstaclesToFlags(lines, { serves, withhold = {} }) {
  const foods = foodsOf(lines);
  const obstaclesTo = (flag) =>
    flag === "fodmap"
      ? fodmapObstacles(lines, serves)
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
      .map(([flag, found]) => [flag, [...new Set(found.flatMap(({ food }) => food?.id ?? []))]]),
  );

export const allergensOf = (lines) =>
  ALLERGENS.filter((allergen) => lines.some(({ food }) => food.classes.includes(allergen)));
