import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";
import * as v from "valibot";
import { inPlanOrder, isMeal, mealsByRecipe, mealsOf } from "../../plan/entries";
import { MEALTIMES } from "../../plan/mealtimes";
import { aboutRecipe, day, fat, moment, servings, text } from "../fields";
import { isSame, listMerger, withoutDuplicates } from "../merge";
import { listKind } from "./listKind";

const entry = (type, fields) =>
  v.object({
    id: text,
    type: v.literal(type),
    mealtime: v.nullable(v.picklist(Object.keys(MEALTIMES))),
    position: v.number(),
    addedAt: moment,
    ...fields,
  });

/** One side may have added a date while the other changed the size. The oldest meal has the change. */
const withOneChoice = (queue) =>
  queue.map((each) => {
    if (!isMeal(each)) return each;
    const [oldest] = sortedBy(mealsOf(queue, each.recipeId), ({ addedAt }) => addedAt);
    return { ...each, servings: oldest.servings, fat: oldest.fat };
  });

function mergeQueues(versions) {
  const queues = withoutDuplicates(versions, (each) => isMeal(each) && each.recipeId);
  const unnumbered = queues.map((queue) => queue.map((each) => ({ ...each, position: null })));
  const merged = withOneChoice(listMerger("id")(unnumbered));
  const [baseIds, ourIds] = queues.map((queue) => queue.map(({ id }) => id));
  const sharedWith = (others, ids) => ids.filter((id) => others.includes(id));
  const hasOurOrder = !isSame(sharedWith(ourIds, baseIds), sharedWith(baseIds, ourIds));
  const ourPlace = ({ id }) => (ourIds.includes(id) ? ourIds.indexOf(id) : Infinity);
  return inPlanOrder(hasOurOrder ? sortedBy(merged, ourPlace) : merged);
}

function contents(entries) {
  const recipes = mealsByRecipe(entries).size;
  const leftovers = entries.filter(({ type }) => type === "leftovers").length;
  const notes = entries.filter(({ type }) => type === "note").length;
  return [
    recipes > 0 && countOf(recipes, "queued recipe"),
    leftovers > 0 && countOf(leftovers, "meal of leftovers", "meals of leftovers"),
    notes > 0 && countOf(notes, "day note"),
  ].filter(Boolean);
}

export const queue = {
  ...listKind({
    label: "queue",
    key: "id",
    record: v.variant("type", [
      entry("meal", { day: v.nullable(day), ...aboutRecipe, servings, fat }),
      entry("leftovers", { day, ...aboutRecipe }),
      entry("note", { day, recipeId: v.null(), text }),
    ]),
    merge: mergeQueues,
  }),
  contents,
};
