// The shopping list stores meals and typed items, never rows: listItems.js derives those.
import { unique, unlessSame } from "@arrowroot/recipe-rules/collections";
import { isSame } from "../records/merge";
import { renewedSnapshot } from "../records/recipeSnapshot";
import { isRecent } from "./portions";

/**
 * @typedef {object} ListedMeal One cooking of a recipe that is being shopped for.
 * @property {string} id That of its PlanEntry, if it is queued.
 * @property {string} recipeId With a `recipeSnapshot`.
 * @property {number} servings With `fat`, the choice that it is listed at.
 * @property {?string} fat
 * @property {Portion[]} got What has been checked or removed.
 * @property {object[]} needs The recipe's lines at that choice, as needs.js last worked them out.
 * @property {?string} needsKey What they were worked out from. Null while that is still to do.
 * @property {boolean} isCorrected An update changed the needs, and the cook has yet to read so.
 * @property {boolean} isDropped It has left the queue, and the cook kept its rows.
 * @property {boolean} [isReviewed] The cook has said which of its staples are at home.
 * @property {string} addedAt
 */

export const NEWLY_LISTED = {
  got: [],
  needs: [],
  needsKey: null,
  isCorrected: false,
  isDropped: false,
};

export const isTyped = ({ recipeId }) => recipeId === null;

export const listedMealsIn = (list) => list.filter((record) => !isTyped(record));

export const typedItem = ({ id, name, aisle, addedAt }) => ({
  id,
  recipeId: null,
  name,
  aisle,
  checked: false,
  addedAt,
});

const withChoice = (meal, { servings, fat }) =>
  meal.servings === servings && meal.fat === fat
    ? meal
    : { ...meal, servings, fat, needsKey: null };

/** The list with `change` made to each record: the very same list if that changes none. */
export const mapRecords = (list, change) =>
  unlessSame(
    list.flatMap((record) => change(record) ?? []),
    list,
  );

/** The meals of `mealIds` take the size and fat that the queue has just been given. */
export const followChoice = (list, mealIds, choice) =>
  mapRecords(list, (meal) => (mealIds.includes(meal.id) ? withChoice(meal, choice) : meal));

/** Got on an earlier day, or no longer shown: the cook may have used it up since. */
const isInDoubt = (portion, today) => portion.isCleared || portion.gotOn < today;

/** The names of the foods to ask about before a meal is listed again. */
export function foodsInDoubt({ needs, got }, today) {
  const foodIds = got.filter((portion) => isInDoubt(portion, today)).map(({ foodId }) => foodId);
  return unique(
    needs.filter(({ foodId }) => foodIds.includes(foodId)).map((need) => need.plural ?? need.name),
  );
}

function relisted(listed, meal, { buysAgain, today }) {
  const renewed = {
    ...withChoice(listed, meal),
    isDropped: false,
    recipeSnapshot: renewedSnapshot(listed.recipeSnapshot, meal.recipeSnapshot),
    got: listed.got.filter((portion) => !(buysAgain && isInDoubt(portion, today))),
  };
  return isSame(renewed, listed) ? listed : renewed;
}

/** Lists each of `meals`, in place of any other meal of its recipe that is not in `queuedIds`. */
export function listMeals(list, { meals, queuedIds, ...options }) {
  const mealsById = new Map(meals.map((meal) => [meal.id, meal]));
  const recipeIds = new Set(meals.map(({ recipeId }) => recipeId));
  const listedIds = new Set(list.map(({ id }) => id));
  const kept = mapRecords(list, (record) => {
    if (mealsById.has(record.id)) return relisted(record, mealsById.get(record.id), options);
    return recipeIds.has(record.recipeId) && !queuedIds.includes(record.id) ? null : record;
  });
  const added = meals.filter(({ id }) => !listedIds.has(id));
  return added.length > 0
    ? [...kept, ...added.map((meal) => ({ ...meal, ...NEWLY_LISTED }))]
    : kept;
}

/** The meals of `ids` have left the queue. */
export const dropMeals = (list, { ids, keepsRows }) =>
  mapRecords(list, (record) => {
    if (!ids.includes(record.id)) return record;
    return keepsRows ? { ...record, isDropped: true } : null;
  });

/** The listed meal that queuing its recipe takes over. Shopping of weeks ago is not carried on. */
export const mealToAdopt = (list, recipeId, today) =>
  list.find(
    (meal) =>
      meal.recipeId === recipeId &&
      !meal.isDropped &&
      meal.got.every((portion) => isRecent(portion, today)),
  );
