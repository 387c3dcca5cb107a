// The food table as the catalog holds it.
import { omit, sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { ALLERGENS } from "@arrowroot/recipe-rules/vocabulary";
import { metricWording } from "../measures/metricWording.js";
import { sellingFactsOf } from "./selling.js";

// A food that no recipe uses can be avoided, kept in the pantry or typed on the list, but the app
// never works out a purchase of it. Phones read the table at every start, so it goes without these.
const FOR_BUYING = [
  ...["buyingNote", "buyingNoteMetric", "perishable", "madeBy", "sold", "soldMetric", "partOf"],
  ...["gramsPerCup", "gramsEach", "edibleShare"],
];

const isFilled = ([, value]) => Boolean(value) && value.length !== 0;

function otherNamesOf({ name, names, otherNames }) {
  const byKey = new Map([...names, ...otherNames].map((each) => [phraseKey(each), each]));
  byKey.delete(phraseKey(name));
  return [...byKey.values()];
}

/** A food's buying note, and its metric wording where that differs. */
export function buyingNotesOf({ buy, buyMetric }) {
  if (!buy) return {};
  const metric = buyMetric ?? metricWording(buy);
  return { buyingNote: buy, ...(metric !== buy && { buyingNoteMetric: metric }) };
}

export function publishedFood(food) {
  const fields = {
    id: food.id,
    name: food.name,
    otherNames: otherNamesOf(food),
    aisle: food.aisle,
    families: food.families,
    allergens: ALLERGENS.filter((allergen) => food.classes.includes(allergen)),
    classes: food.classes.filter((each) => !ALLERGENS.includes(each)),
    hides: food.hides,
    ...buyingNotesOf(food),
    perishable: food.perishable,
    neverBought: food.neverBought,
    madeBy: food.recipe,
    ...sellingFactsOf(food),
  };
  return Object.fromEntries(Object.entries(fields).filter(isFilled));
}

function idsUsedBy(recipes, foods) {
  const ids = recipes
    .flatMap(({ ingredients }) => ingredients)
    .flatMap((line) => [line, line.otherDairy ?? [], line.swaps ?? [], line.standIns ?? []].flat())
    .map(({ foodId }) => foodId);
  return new Set(unique(ids).flatMap((id) => [id, foods.withId(id).partOf]));
}

/** In order of id, so that moving an entry between files makes no new version. */
export function publishedFoods(foods, recipes) {
  const usedIds = idsUsedBy(recipes, foods);
  const published = sortedBy(foods.all, ({ id }) => id).map(publishedFood);
  return published.map((food) => (usedIds.has(food.id) ? food : omit(food, FOR_BUYING)));
}

/**
 * An entry with no written id takes a new one when it is renamed, and households that avoid it
 * would silently stop doing so. So when a published id goes, each new food must state its own.
 */
export function renamingProblems(foods, previousFoods = []) {
  const gone = previousFoods.filter(({ id }) => !foods.withId(id));
  if (gone.length === 0) return [];
  const choices = gone.map(({ id, name }) => `'id: ${id}' if it was ${name}`).join(", ");
  return foods.all
    .filter(({ id, isIdWritten }) => !isIdWritten && !previousFoods.some((old) => old.id === id))
    .map(({ id, name, place }) => ({
      file: place.file,
      message: `Is ${name} a renamed food? Add ${choices}, or 'id: ${id}' if it is new.`,
    }));
}
