// What to do before step 1.
import { ingredientsFor, stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import { recipeOf } from "./dishes";
import { rowOf } from "./stepRows";

const WORK =
  /\b(beaten|chopped|cored|crumbled|crushed|cubed|cut (in|into|to)|diced|drained|grated|halved|hulled|juiced?|julienned|mashed|melted|minced|peeled|picked|pitted|quartered|removed|rinsed|scrubbed|seeded|separated|shaved|shredded|skinned|sliced|smashed|snapped|snipped|softened|split|squeezed|stemmed|thawed|toasted|torn|trimmed|washed|zest(ed)?|leaves only)\b/i;

/** Every ingredient as a Row: those `toPrepare` with a knife or otherwise, and those `toSetOut`. */
export function readyRows(dish, diets) {
  const rows = ingredientsFor(recipeOf(dish), dish).map((food, position) => ({
    ...rowOf(dish, { food, position }, diets),
    key: `ingredient ${position}`,
    hint: dish.recipe.ingredients[position].group,
  }));
  const needsWork = ({ note }) => WORK.test(note ?? "");
  return { toPrepare: rows.filter(needsWork), toSetOut: rows.filter((row) => !needsWork(row)) };
}

/** A Row for the oven, or null. One that a later step lights would only stand hot and empty. */
export function ovenRow(dish) {
  const index = dish.recipe.steps.findIndex(({ oven }) => oven);
  if (index < 0) return null;
  const setting = stepText(dish.recipe.steps[index].oven, dish, dish.units);
  return index === 0
    ? { key: "oven", name: `Heat it to ${setting}` }
    : { key: "oven", name: setting, hint: `Step ${index + 1} says when to heat it` };
}
