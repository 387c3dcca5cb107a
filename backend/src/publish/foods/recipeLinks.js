// A food's `recipe` says that one of our recipes makes it. Flags come from the food's own entry, so
// the entry must own up to everything that the recipe puts in.
import { brokenLinkMessage } from "../recipe/serveWith.js";
import { isHomemade } from "./checkBoughtFoods.js";

const FLAGGED_CLASSES = ["nightshade", "sweetener"];

function checkEntryCovers({ recipe, isLowFodmapInFull }, ingredients, food) {
  const lacks = (field, wanted, had) => {
    const missing = [...new Set(wanted)].filter((each) => !had.includes(each)).join(", ");
    if (missing) food.place.report(`${recipe.title} has ${missing}. Add that to '${field}' here.`);
  };
  const classes = [...recipe.allergens, ...FLAGGED_CLASSES.filter((each) => !recipe.freeOf[each])];
  const families = ingredients.flatMap((each) => each.families);
  lacks("classes", classes, food.classes);
  // A food that shops sell too need not hold the seasonings of our recipe.
  if (isHomemade(food.name)) lacks("hides", families, food.families);

  // A cap on the food as it is sold holds for ours too, unless we put in something high.
  const hasHighFood = ingredients.some(({ fodmap }) => fodmap === 0);
  const keepsItsCap = !isHomemade(food.name) && food.fodmap < Infinity && !hasHighFood;
  if (!recipe.freeOf.fodmap && food.fodmap !== 0 && !keepsItsCap) {
    food.place.report(`${recipe.title} is not FODMAP-free. Write 'fodmap: high' here.`);
  } else if (food.fodmap === Infinity && !isLowFodmapInFull) {
    food.place.report(
      `${recipe.title} is FODMAP-free only by the serving. Give that as a cap here.`,
    );
  }
  // The entry may word a caution in its own way.
  const unsaid = recipe.cautions?.find((each) => !food.cautions.some(({ text }) => text === each));
  if (unsaid && !food.caution) {
    food.place.report(`${recipe.title} warns: '${unsaid}' Add that 'caution' here.`);
  }
}

/** `ids` are those of all recipe files, and `readings` are of the ones that could be read. */
export function checkRecipeLinks(foods, readings, ids) {
  const byId = new Map(readings.map((reading) => [reading.recipe.id, reading]));
  const ingredientsOf = ({ recipe }) =>
    byId.get(recipe)?.recipe.ingredients.map(({ foodId }) => foods.withId(foodId)) ?? [];

  function needsItself(food) {
    const needed = new Set(ingredientsOf(food));
    for (const each of needed) ingredientsOf(each).forEach((deeper) => needed.add(deeper));
    return needed.has(food);
  }

  for (const food of foods.all.filter(({ recipe }) => recipe)) {
    const { report } = food.place.at("recipe");
    if (!ids.includes(food.recipe)) {
      report(brokenLinkMessage(food.recipe, ids));
    } else if (needsItself(food)) {
      report(`That recipe needs ${food.name} itself. Link to one that makes it.`);
    } else if (byId.has(food.recipe)) {
      checkEntryCovers(byId.get(food.recipe), ingredientsOf(food), food);
    }
  }
}
