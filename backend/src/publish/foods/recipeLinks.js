// A food's `recipe` says that one of our recipes makes it. Flags come from the food's own entry, so
// the entry must own up to everything that the recipe puts in.
import { obstaclesToFlags } from "../recipe/flags.js";
import { brokenLinkMessage } from "../recipe/serveWith.js";
import { isHomemade } from "./checkBoughtFoods.js";

const FLAGGED_CLASSES = ["nightshade", "sweetener"];

function checkEntryCovers({ recipe, lines }, food) {
  const lacks = (field, wanted, had) => {
    const missing = [...new Set(wanted)].filter((each) => !had.includes(each)).join(", ");
    if (missing) food.place.report(`${recipe.title} has ${missing}. Add that to '${field}' here.`);
  };
  const classes = [...recipe.allergens, ...FLAGGED_CLASSES.filter((each) => !recipe.freeOf[each])];
  const families = lines.flatMap((line) => line.food.families);
  lacks("classes", classes, food.classes);
  // One that shops sell need not hold our seasonings. The app links to no recipe that is avoided.
  if (isHomemade(food.name)) lacks("hides", families, food.families);

  // A cap on the food as it is sold holds for ours too, unless we put in something high.
  const hasHighFood = lines.some((line) => line.food.fodmap === 0);
  const keepsItsCap = !isHomemade(food.name) && food.fodmap < Infinity && !hasHighFood;
  if (!recipe.freeOf.fodmap && food.fodmap !== 0 && !keepsItsCap) {
    food.place.report(`${recipe.title} is not FODMAP-free. Write 'fodmap: high' here.`);
  } else if (food.fodmap === Infinity && obstaclesToFlags(lines, { serves: 1 }).fodmap.length > 0) {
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
  const ingredientsOf = ({ recipe }) => byId.get(recipe)?.lines.map(({ food }) => food) ?? [];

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
    } else if (byId.has(food.recipe)) checkEntryCovers(byId.get(food.recipe), food);
  }
}
