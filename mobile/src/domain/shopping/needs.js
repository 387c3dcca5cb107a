// A meal's needs follow from its recipe and its choice. They are stored with it, so that the list
// opens without inflating a recipe, and outlasts one that is removed.
import { pick } from "@arrowroot/recipe-rules/collections";
import { ingredientsFor } from "@arrowroot/recipe-rules/dish/recipeView";
import { productFor } from "@arrowroot/recipe-rules/shopping/product";
import { shopWordsIn } from "@arrowroot/recipe-rules/shopping/shopWords";
import { unpackIngredients } from "@arrowroot/recipe-rules/unpacking";
import { foodIn, recipeSummaryIn } from "../catalog/catalog";
import { choiceFor } from "../household/choice";
import { daysByEntryId } from "../plan/entries";
import { withMissingRowsGot } from "../records/format1/shopping";
import { isSame } from "../records/merge";
import { mapRecords } from "./listedMeals";
import { isSpare } from "./portions";
import { takeSpares } from "./spares";

const FOOD_AND_AMOUNT = ["foodId", "qty", "unitUS", "qtyMetric", "unitMetric"];

/** Those that the food's own buying note does not already say. */
function shopWordsOf(note, { buyingNote }) {
  const said = buyingNote?.toLowerCase() ?? "";
  const words = shopWordsIn(note).filter((each) => !said.startsWith(each.toLowerCase()));
  return words.length > 0 ? words : undefined;
}

const needOf = (line, catalog) => ({
  lineId: line.id,
  ...pick(line, [...FOOD_AND_AMOUNT, "name", "aisle"]),
  plural: line.plural ?? null,
  // "To taste" stands in for an amount. "Chopped" is no use in the shop.
  note: line.qty === null ? line.note || null : null,
  noteMetric: line.qty === null ? line.noteMetric || null : null,
  buyingNote: line.buyingNote ?? null,
  buyingNoteMetric: line.buyingNoteMetric ?? null,
  insteadOf: line.insteadOf?.name ?? null,
  shopWords: shopWordsOf(line.note, line),
  shopWordsMetric: shopWordsOf(line.noteMetric, line),
  ...productFor(line, (foodId) => foodIn(catalog, foodId)),
});

export const needsOf = ({ id }, choice, catalog) =>
  ingredientsFor(unpackIngredients(catalog, recipeSummaryIn(catalog, id)), choice)
    .filter(({ neverBought }) => !neverBought)
    .map((line) => needOf(line, catalog));

const amountsOf = (needs) => needs.map((need) => pick(need, FOOD_AND_AMOUNT));

function refreshed(meal, catalog, diners) {
  const summary = recipeSummaryIn(catalog, meal.recipeId);
  if (!summary) return meal;
  const choice = choiceFor(summary, diners, meal);
  const needsKey = [
    // How a food is sold can change while the recipe does not.
    catalog.foodTableHash,
    summary.ingredientsHash,
    summary.baseServings,
    choice.servings,
    choice.fat,
  ].join();
  if (needsKey === meal.needsKey) return meal;

  const needs = needsOf(summary, choice, catalog);
  const hasNewAmounts = meal.needsKey !== null && !isSame(amountsOf(needs), amountsOf(meal.needs));
  return {
    ...withMissingRowsGot(meal, needs, summary),
    needs,
    needsKey,
    isCorrected: meal.isCorrected || hasNewAmounts,
  };
}

/** The list with every meal's needs up to date: the very same list if they were. */
export function withCurrentNeeds(list, catalog, diners, today, queue) {
  const current = mapRecords(list, (record) => refreshed(record, catalog, diners));
  if (!list.some(({ got }) => got?.some(isSpare))) return current;
  return current
    .filter((meal, index) => meal !== list[index])
    .reduce(
      (result, { id }) => takeSpares(result, id, { today, day: daysByEntryId(queue).get(id) }),
      current,
    );
}
