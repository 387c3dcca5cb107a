// The mixtures that a page names and its own lines make. Bought, each could hide anything.
import { isHeading } from "../lines/ingredientList.js";
import { readPart } from "../lines/readPart.js";
import { isMeat } from "../lines/words/foodTests.js";
import { classesOf } from "../prose/foodWords.js";
import { foodsEnding } from "../prose/madeHere.js";
import { SPEAKS_OF_BOUGHT } from "../prose/watchedWords.js";

const NO_ONE_PART = /\b(serv\w*|with|and|or)\b/i;

/** Their names. Each is assumed only if the lines have every class that it usually has. */
export function madeDishes({ title, ingredients, steps }, foods) {
  const method = steps?.join(" ") ?? "";
  if (!title || SPEAKS_OF_BOUGHT.test(method)) return [];
  const listed = ingredients.flatMap((line) => readPart(line, foods).food ?? []);
  const classes = listed.flatMap(classesOf);
  const inSteps = foods.findIn(method);
  const mentionsOf = (dish) => inSteps.filter(({ key }) => key === dish.key);

  // "Chicken Pesto" is no pesto, and one that a step names may have been left off the list.
  const itself = foodsEnding(title, foods.findIn).filter(
    (dish) => !listed.some(isMeat) && (!dish.hides || mentionsOf(dish).length === 0),
  );
  const parts = ingredients
    .filter((line) => isHeading(line) && !NO_ONE_PART.test(line))
    .flatMap((heading) => foodsEnding(heading, foods.findIn))
    .filter((dish) =>
      mentionsOf(dish).every(({ start }) => /\bthe $/i.test(method.slice(0, start))),
    );
  return [
    ...foods.findIn(title).filter(({ isMade, hides }) => isMade && !hides),
    ...itself,
    ...parts,
  ]
    .filter((dish) => !dish.kind && dish.classes.every((each) => classes.includes(each)))
    .map(({ words }) => words.toLowerCase());
}
