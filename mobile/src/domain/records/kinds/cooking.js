import * as v from "valibot";
import { aboutRecipe, fat, maybeText, moment, quantity, servings, text } from "../fields";
import { fieldMerger, listMerger, mergeSets } from "../merge";
import { listKind } from "./listKind";

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const maybeMany = (item) => v.nullish(v.array(item));

// The copy of the recipe is checked for what cook mode relies on, and keeps its other fields.
const food = {
  foodId: text,
  name: text,
  qty: quantity,
  unitUS: maybeText,
  qtyMetric: quantity,
  unitMetric: maybeText,
};

const recipe = v.looseObject({
  title: text,
  courses: v.array(text),
  totalMin: count,
  baseServings: servings,
  servingOptions: v.array(servings),
  freeOf: v.record(text, v.boolean()),
  ingredients: v.array(v.looseObject({ id: text, ...food, swaps: maybeMany(v.looseObject(food)) })),
  steps: v.array(
    v.looseObject({ textUS: text, textMetric: text, uses: maybeMany(v.looseObject({ id: text })) }),
  ),
});

export const cooking = listKind({
  label: "dishes in progress",
  key: "recipeId",
  record: v.pipe(
    v.object({
      ...aboutRecipe,
      // All of it or nothing: a recipe with a line missing must not be cooked from.
      recipe: v.custom((value) => v.is(recipe, value)),
      servings,
      fat,
      units: v.picklist(["us", "metric"]),
      step: count,
      ticks: v.array(text),
      startedAt: moment,
    }),
    v.check((dish) => dish.step <= dish.recipe.steps.length),
  ),
  merge: listMerger("recipeId", fieldMerger({ ticks: mergeSets })),
});

export const timers = listKind({
  label: "timers",
  key: "id",
  record: v.object({
    id: text,
    ...aboutRecipe,
    step: count,
    action: maybeText,
    seconds: count,
    endsAt: moment,
  }),
});
