// What a household would find in the catalog, for the editor to hold against coverageGoals.js.
import { COURSES, FREE_OF_FLAGS, NAMED_SEASONS } from "@arrowroot/recipe-rules/vocabulary";
import { nutritionNotices } from "./describeNutrition.js";

const MEAT_AND_FISH = ["meat", "seafood"];
const BRAISE = /\b(braised?|stew|casserole|pot roast|tagine)\b/i;
const LEAST_BRAISE_MINUTES = 90;

const is = (course) => (recipe) => recipe.courses.includes(course);
const offers =
  (...sizes) =>
  ({ servingOptions }) =>
    sizes.every((size) => servingOptions.includes(size));
const uses = (id) => (recipe) => recipe.ingredients.some(({ foodId }) => foodId === id);
const takes = (least, most) => (recipe) => recipe.totalMin >= least && recipe.totalMin <= most;

const keepsDairy = ({ ingredients }) =>
  ingredients.some(({ allergens, swap }) => allergens?.includes("dairy") && !swap);
const hasEveryFlag = ({ freeOf }) => Object.values(freeOf).every(Boolean);
const isBaked = ({ steps }) => steps.some(({ oven }) => oven);
const isMeatless = ({ ingredients }) =>
  !ingredients.some(({ families }) => families?.some((each) => MEAT_AND_FISH.includes(each)));
const isBraise = ({ title, tags, cookMin }) =>
  cookMin >= LEAST_BRAISE_MINUTES && [title, ...tags].some((words) => BRAISE.test(words));

const count = (recipes, test) => recipes.filter(test).length;
const percent = (recipes, test) => Math.floor((100 * count(recipes, test)) / (recipes.length || 1));
const countEach = (recipes, keys, testFor) =>
  Object.fromEntries(keys.map((key) => [key, count(recipes, testFor(key))]));

/** How many recipes there are of each kind, by group. */
export function countCoverage(recipes) {
  const mains = recipes.filter(is("main"));
  const sideIds = new Set(mains.flatMap(({ serveWith = [] }) => serveWith));
  // A condiment is made by the jar, whatever the size of the household.
  const sides = recipes.filter((recipe) => sideIds.has(recipe.id) && !is("condiment")(recipe));
  const lowFodmap = recipes.filter(({ freeOf }) => freeOf.fodmap);
  const gentle = lowFodmap.filter(({ freeOf }) => freeOf.nut && freeOf.dairy);
  const plain = recipes.filter((each) => each.freeOf.egg && each.freeOf.nut && !keepsDairy(each));
  const withDairy = recipes.filter(({ freeOf }) => !freeOf.dairy);
  const authorIds = [...new Set(recipes.map(({ authorId }) => authorId))].sort();
  const isBy = (id) => (recipe) => recipe.authorId === id;

  return {
    Recipes: {
      all: recipes.length,
      "% with nutrition": percent(recipes, ({ nutrition }) => nutrition),
    },
    Authors: countEach(recipes, authorIds, isBy),
    Courses: countEach(recipes, COURSES, is),
    Mains: { meatless: count(mains, isMeatless), ...countEach(mains, authorIds, isBy) },
    Sizes: {
      "mains for 1": count(mains, offers(1)),
      "% of mains for 3 and 5": percent(mains, offers(3, 5)),
      "% of their sides for 3 and 5": percent(sides, offers(3, 5)),
    },
    "Free of": countEach(recipes, FREE_OF_FLAGS, (flag) => (recipe) => recipe.freeOf[flag]),
    "Free of all six": {
      all: count(recipes, hasEveryFlag),
      breakfast: count(recipes.filter(hasEveryFlag), is("breakfast")),
    },
    "Free of nut, dairy and FODMAP": {
      all: gentle.length,
      ...countEach(gentle, ["main", "breakfast"], is),
    },
    "Free of egg, nut and dairy, with swaps": {
      ...countEach(plain, ["breakfast", "dessert"], is),
      "baked dessert": count(plain.filter(is("dessert")), isBaked),
    },
    "FODMAP-free": {
      ...countEach(lowFodmap, ["breakfast", "soup"], is),
      "freezable main": count(lowFodmap.filter(is("main")), ({ freezable }) => freezable),
    },
    Sweeteners: countEach(recipes, ["liquid-stevia", "coconut-nectar"], uses),
    Minutes: {
      "within 15": count(recipes, takes(0, 15)),
      "within 30": count(recipes, takes(0, 30)),
      "within 60": count(recipes, takes(0, 60)),
      // A crowd on a filter's limit shows times that were fitted to it.
      "exactly 15": count(recipes, takes(15, 15)),
      "exactly 30": count(recipes, takes(30, 30)),
    },
    Seasons: countEach(recipes, NAMED_SEASONS, (season) => (each) => each.seasons.includes(season)),
    Keeping: countEach(recipes, ["freezable", "portable"], (quality) => (each) => each[quality]),
    "Butter or ghee": {
      all: withDairy.length,
      "% with a swap": percent(withDairy, (recipe) => !keepsDairy(recipe)),
    },
  };
}

/** Notices of the recipes that lack something their kind should have. */
export function coverageGaps(recipes) {
  const idsWhere = (test) => recipes.filter(test).map(({ id }) => id);
  return [
    {
      title: "Mains with no 'serveWith'",
      names: idsWhere((recipe) => is("main")(recipe) && !recipe.serveWith),
    },
    {
      title: "Braises with no 'cooker'",
      names: idsWhere((recipe) => isBraise(recipe) && !recipe.cookerNote),
    },
    ...nutritionNotices(recipes),
  ].filter(({ names }) => names.length > 0);
}
