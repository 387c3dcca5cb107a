// What a planner needs to know of a dish, read from its foods and tags.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { recipeIn } from "../catalog/catalog";

const PROTEIN_AISLE = "Meat & Seafood";
const PRODUCE_AISLE = "Produce";
const SEAFOOD = ["fish", "shellfish"];
const MEATS = /\b(beef|chicken|duck|lamb|pork|turkey)\b/i;
const NOT_A_CENTERPIECE = /\b(fat|lard|tallow|broth|stock|bacon)\b/i;
const TENDER_GREENS = /\b(spinach|arugula|lettuce|watercress|salad greens|asparagus|bok choy)\b/i;
const ACQUIRED_TASTES = /\b(liver|kidney|heart|mussel|clam|oyster|scallop|squid|tuna steak)s?\b/i;
const SEASONINGS = /\b(onion|shallot|garlic|ginger|lemon|lime|orange)s?\b/i;

const VEGETABLE_GRAMS_A_SERVING = 100;
const USUAL_GRAMS_EACH = 100;

export const isMain = ({ courses }) => courses.includes("main");

export const hasTag = ({ tags }, tag) => Boolean(tags?.includes(tag));

/** What the dish is built on, such as "beef" or "seafood". */
export const centerpieceOf = weakMemo(({ foods }) => {
  const food = foods.find(
    ({ aisle, name }) => aisle === PROTEIN_AISLE && !NOT_A_CENTERPIECE.test(name),
  );
  if (!food) return "vegetables";
  if (food.allergens?.some((allergen) => SEAFOOD.includes(allergen))) return "seafood";
  return food.families?.[0] ?? MEATS.exec(food.name)?.[0].toLowerCase() ?? food.name;
});

/** For how many days after the shop its most delicate food is at its best. */
export const freshDaysOf = weakMemo((summary) => {
  if (centerpieceOf(summary) === "seafood") return 2;
  return summary.foods.some(({ name }) => TENDER_GREENS.test(name)) ? 3 : Infinity;
});

export const suitsChildren = weakMemo(
  (summary) =>
    hasTag(summary, "kids") ||
    !(
      hasTag(summary, "spicy") ||
      summary.foods.some(({ aisle, name }) => aisle === PROTEIN_AISLE && ACQUIRED_TASTES.test(name))
    ),
);

/** Its tags that are names, such as "Mexican" or "Sunday roast": dishes that share one go together. */
export const stylesOf = weakMemo(({ tags }) => tags?.filter((tag) => /^\p{Lu}/u.test(tag)) ?? []);

export const isVegetableDish = (summary) =>
  !hasTag(summary, "bread") && summary.foods.some(({ aisle }) => aisle === PRODUCE_AISLE);

function gramsOf({ qty, unitUS, qtyMetric, unitMetric, gramsEach = USUAL_GRAMS_EACH }) {
  if (unitMetric === "g") return qtyMetric;
  return [null, "head"].includes(unitUS) ? qty * gramsEach : 0;
}

/** As the recipe says or, if it does not, when it has less than a helping of vegetables. */
export function needsSide(summary, catalog) {
  if (summary.serveWith) return summary.serveWith.length > 0;
  const { title, ingredients, baseServings } = recipeIn(catalog, summary.id);
  const grams = ingredients
    .filter(({ aisle, name }) => aisle === PRODUCE_AISLE && !SEASONINGS.test(name))
    .reduce((sum, line) => sum + gramsOf(line), 0);
  return grams / baseServings < VEGETABLE_GRAMS_A_SERVING && !/\bsalad\b/i.test(title);
}
