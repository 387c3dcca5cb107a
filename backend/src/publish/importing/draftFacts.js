// A draft's facts. Its servings and courses each give `fields`, and what was `assumed`.
import { unique } from "@arrowroot/recipe-rules/collections";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder } from "@arrowroot/recipe-rules/phrases";
import { both, hasForm, isMeat, not } from "../lines/words/foodTests.js";
import { knownFoods } from "./draftLines.js";
import { hasHeat } from "./draftTimes.js";

const YIELD = /^\D*?(\d{1,3})(?: ?(?:[-–]|to|or) ?(\d+))?(?![\d.,/]| ?[¼-¾])\s*(.*)/;
const PEOPLE = /^$|serv|people|person|portion/i;
const BATCH =
  /\b(cup|pint|quart|oz|ounce|lb|pound|tbsp|tablespoon|k?g|gram|m?l|lit(er|re)|jar|loa(f|ve)|batch(e)?)s?\b/i;

const COURSE_WORDS = {
  breakfast: "breakfast, brunch, pancake, waffle, omelet, omelette, frittata, granola",
  main: "main, entree",
  side: "side, slaw, coleslaw, bread",
  soup: "soup, chowder, broth, stock, bisque, gazpacho",
  snack: "snack, appetizer, starter, bite, cracker",
  dessert: "dessert, cake, cookie, brownie, pudding, mousse, sorbet, ice cream, treat",
  drink: "drink, beverage, smoothie, cocktail, lemonade, tea, latte",
  condiment:
    "condiment, sauce, dressing, vinaigrette, dip, salsa, pesto, seasoning, marinade, jam, gravy",
};
const findCourses = createPhraseFinder(
  Object.entries(COURSE_WORDS).flatMap(([course, words]) =>
    wordList(words).map((word) => [word, course]),
  ),
);

export function servingsOf({ yields }) {
  const read = yields.map((text) => text.match(YIELD)).filter(Boolean);
  // Sites give "12" and "12 muffins" together.
  const [text, least, most, noun] = read.find((match) => match[3]) ?? read[0] ?? [];
  const serves = Number(least);
  if (!serves || (!PEOPLE.test(noun) && (BATCH.test(noun) || serves === 1))) return { fields: {} };
  const isGuess = most || !PEOPLE.test(noun);
  return { fields: { serves }, assumed: isGuess && `'${text}' is ${serves} servings` };
}

// Sites file a side under dinner too, and a salad may be either.
const MEAL = /\b(dinner|lunch|supper)/i;

const isMainMeat = both(isMeat, not(hasForm("cured")));

export function coursesOf({ categories, title, ingredients }, foods) {
  const stated = categories.flatMap(findCourses).map(({ value }) => value);
  const isMeal = MEAL.test(categories.join()) && !stated.includes("side");
  const hasMeat = [
    ...knownFoods(ingredients, foods),
    ...foods.findIn(title).flatMap((each) => each.foods),
  ].some(isMainMeat);
  // "Salmon with Dill Sauce" is no sauce.
  const [dish] = title.split(/ (?:with|in|and|&) /i);
  const named = findCourses(dish).at(-1);
  const course = named?.value ?? (hasMeat ? "main" : "side");
  // Sites file a soup under dinner, and a smoothie under breakfast.
  const shown = ["soup", "drink"].filter((each) => each === course);
  // And a sauce under the meal that it goes with.
  const isMisfiled =
    course === "condiment" &&
    named.end === dish.length &&
    !hasMeat &&
    !stated.some((each) => /condiment|snack/.test(each));
  if ((isMeal || stated.length > 0) && !isMisfiled)
    return { fields: { courses: unique([...(isMeal ? ["main"] : []), ...stated, ...shown]) } };
  return { fields: { courses: [course] }, assumed: `it is a ${course}` };
}

/** With no heat, eggs and fresh fish are eaten raw. */
export function cautionsOf(page, foods) {
  const listed = hasHeat(page) ? [] : knownFoods(page.ingredients, foods);
  const isRaw = ({ aisle, forms }) => aisle === "Eggs & Dairy" || forms.includes("fresh");
  return ["egg", "fish"]
    .filter((kind) => listed.some((food) => food.classes.includes(kind) && isRaw(food)))
    .map((kind) => `raw ${kind}`);
}
