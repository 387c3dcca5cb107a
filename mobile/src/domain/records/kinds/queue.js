import * as v from "valibot";
import { WEEKDAYS } from "../../calendar";
import { inOrderOf, numbered } from "../../plan/queue";
import { aboutRecipe, fat, moment, servings, text } from "../fields";
import { fieldMerger, isSame, listMerger, mergeSets } from "../merge";
import { listKind } from "./listKind";

const mergeEntries = listMerger("recipeId", fieldMerger({ days: mergeSets }));

function mergeQueues(queues) {
  const unnumbered = queues.map((queue) => queue.map((item) => ({ ...item, position: null })));
  const merged = mergeEntries(unnumbered);
  const [baseIds, ourIds] = queues.map((queue) => queue.map(({ recipeId }) => recipeId));
  const sharedWith = (others, ids) => ids.filter((id) => others.includes(id));
  const hasOurOrder = !isSame(sharedWith(ourIds, baseIds), sharedWith(baseIds, ourIds));
  return numbered(hasOurOrder ? inOrderOf(merged, ourIds) : merged);
}

export const queue = listKind({
  label: "queue",
  noun: "queued recipe",
  key: "recipeId",
  record: v.object({
    id: text,
    ...aboutRecipe,
    servings,
    fat,
    days: v.array(v.picklist(WEEKDAYS)),
    position: v.number(),
    addedAt: moment,
  }),
  merge: mergeQueues,
});
