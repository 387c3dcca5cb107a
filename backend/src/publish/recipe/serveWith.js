// A recipe's `serveWith` field: the recipes that complete the meal.
import * as v from "valibot";
import { idFrom, setOf, text } from "../files/fields.js";
import { nearestTo } from "../text/suggest.js";

const WHOLE_MEAL = "nothing";

/** Two or three recipe ids, or none for a whole meal. */
export const SERVE_WITH = v.pipe(
  setOf(v.pipe(text, v.transform(idFrom))),
  v.transform((ids) => (ids.join() === WHOLE_MEAL ? [] : ids)),
  v.check(
    (ids) => [0, 2, 3].includes(ids.length),
    `Name two or three recipes, or write '${WHOLE_MEAL}' for a whole meal.`,
  ),
);

export function brokenLinkMessage(id, recipeIds) {
  const nearest = nearestTo(id, recipeIds);
  const fix = nearest
    ? `Did you mean ${nearest}?`
    : "Give the name of a recipe's file, less .yaml.";
  return `No recipe has the id '${id}'. ${fix}`;
}

/** `recipeIds` are those of all recipe files, whether or not they can be read. */
export function checkServeWith({ recipe, place }, recipeIds) {
  const { report } = place.at("serveWith");
  for (const id of recipe.serveWith ?? []) {
    if (id === recipe.id) report(`serveWith: '${id}' is this recipe. Name another.`);
    else if (!recipeIds.includes(id)) report(`serveWith: ${brokenLinkMessage(id, recipeIds)}`);
  }
}
