// How the list stands with the queue's meals, in words.
import { fatName } from "@arrowroot/recipe-rules/dish/swaps";
import { countOf, listOf } from "@arrowroot/recipe-rules/wording";
import { choiceFor } from "../household/choice";
import { itemsOf, itemsOfMeal } from "./listItems";
import { countToBuy } from "./pantry";

function mismatchOf(meal, listed, { summary, diners }) {
  const [wanted, has] = [meal, listed].map((each) => choiceFor(summary, diners, each));
  if (has.servings !== wanted.servings) return countOf(has.servings, "serving");
  return has.fat === wanted.fat ? null : fatName(summary, has.fat);
}

/** `{stage, label}`, where the stage is "unlisted", "different", "open" or "bought". */
export function listStatusOf(meal, listed, context) {
  if (!listed) return { stage: "unlisted", label: "Add to list" };
  const mismatch = context.summary && mismatchOf(meal, listed, context);
  if (mismatch) return { stage: "different", label: `List has ${mismatch} · Update` };
  const count = countToBuy(itemsOfMeal(listed), context.pantry);
  return count > 0
    ? { stage: "open", label: `${count} to buy` }
    : { stage: "bought", label: "Bought" };
}

export const needsListing = ({ stage }) => stage === "unlisted" || stage === "different";

/** What asking for `count` meals did to the list. */
export function additionText(count, before, after) {
  const earlier = new Map(before.map((record) => [record.id, record]));
  const changed = after.filter((record) => earlier.get(record.id) !== record);
  const added = changed.filter(({ id }) => !earlier.has(id)).length;
  const isOneEach = new Set(changed.map(({ recipeId }) => recipeId)).size === changed.length;
  const all = countOf(count, isOneEach ? "recipe" : "meal");
  if (changed.length === 0) {
    return `Already ${itemsOf(after).length > 0 ? "on your list" : "bought"}. Nothing changed.`;
  }
  if (added === count) return `Added ${all} to your list`;
  if (changed.length - added === count) return `Updated ${all} on your list`;
  const parts = Object.entries({
    added,
    updated: changed.length - added,
    "already on your list": count - changed.length,
  });
  return listOf(
    parts.filter(([, number]) => number > 0).map(([what, number]) => `${number} ${what}`),
  );
}

/** What a change to the plan did to the list's items, or null if it left them alone. */
export function listEffectText(before, after) {
  const mealsIn = (items) => new Set(items.map(({ mealId }) => mealId));
  const gone = mealsIn(before).size - mealsIn(after).size;
  if (gone > 0) return `${gone > 1 ? "Their" : "Its"} ingredients are off your list.`;
  const amounts = (items) => items.map(({ id, qty, qtyMetric }) => [id, qty, qtyMetric]).join();
  return amounts(before) === amounts(after) ? null : "Your list has the new amounts.";
}

export const withListEffect = (message, before, after) =>
  [message, listEffectText(before, after)].filter(Boolean).join(". ");
