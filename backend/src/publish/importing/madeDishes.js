// The mixtures that a page names and its own lines make. Bought, each could hide anything.
import { isHeading } from "../lines/ingredientList.js";
import { readPart } from "../lines/readPart.js";
import { isMeat } from "../lines/words/foodTests.js";
import { classesOf } from "../prose/foodWords.js";
import { foodsEnding } from "../prose/madeHere.js";

const NO_ONE_PART = /\b(serv\w*|with|and|or)\b/i;
const BRINGS_IN = /\b(add|with|in|and|of|pour|spread|drizzle|spoon),? (\S+ ){0,2}$|, $/i;

/** A salsa in the title, where the ingredients already have all that any salsa could hide. */
function dishesThatAddNothing(title, listed, foods) {
  const classes = listed.flatMap(classesOf);
  return foods
    .findIn(title)
    .filter(
      (food) => food.isMade && !food.hides && food.classes.every((each) => classes.includes(each)),
    );
}

/** "Mango Salsa" is a salsa, but "Chicken Pesto" is no pesto, nor is a dish to which a step adds some. */
function dishItself({ title, steps }, listed, foods) {
  const isBroughtIn = ({ key }, step) =>
    foods
      .findIn(step)
      .some((food) => food.key === key && BRINGS_IN.test(step.slice(0, food.start)));
  return foodsEnding(title, foods.findIn).filter(
    (dish) => !listed.some(isMeat) && !steps.some((step) => isBroughtIn(dish, step)),
  );
}

/** The lines under "For the pesto" are all that is in it. */
const dishesInHeadings = (ingredients, foods) =>
  ingredients
    .filter((line) => isHeading(line) && !NO_ONE_PART.test(line))
    .flatMap((heading) => foodsEnding(heading, foods.findIn));

export function madeDishes(fields, foods) {
  const [title, steps] = [fields.title ?? "", fields.steps ?? []];
  const listed = fields.ingredients.flatMap((line) => readPart(line, foods).food ?? []);
  return [
    ...dishesThatAddNothing(title, listed, foods),
    ...dishItself({ title, steps }, listed, foods),
    ...dishesInHeadings(fields.ingredients, foods),
  ]
    .filter(({ kind }) => !kind)
    .map(({ words }) => words.toLowerCase());
}
