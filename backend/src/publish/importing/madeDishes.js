// The mixtures that a page's title or headings name, and that its own lines make.
import { isHeading } from "../lines/ingredientList.js";
import { classesOf } from "../prose/foodWords.js";
import { knownFoods } from "./draftLines.js";

/** A salsa is taken to be made only if the lines already have all that a bought one could hide. */
export function madeDishes({ title, ingredients }, foods) {
  const classes = knownFoods(ingredients, foods).flatMap(classesOf);
  return [title ?? "", ...ingredients.filter(isHeading)]
    .flatMap(foods.findIn)
    .filter((food) => food.isMade && !food.kind && !food.hides)
    .filter((food) => food.classes.every((each) => classes.includes(each)))
    .map(({ words }) => words.toLowerCase());
}
