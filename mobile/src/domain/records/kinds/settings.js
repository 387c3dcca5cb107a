import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { AISLES, OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import { countOf, listOf } from "@arrowroot/recipe-rules/wording";
import * as v from "valibot";
import { keptAs } from "../../shopping/pantry";
import { moment, text } from "../fields";
import { fieldMerger, listMerger, mergeSets } from "../merge";
import {
  freeOfFilterShape,
  householdLosses,
  householdShape,
  mergeDiets,
  mergeHouseholds,
} from "./household";

// Every setting has a default, which a stored value or backup from before that setting takes.
const shape = v.object({
  units: v.optional(v.picklist(["us", "metric"]), "us"),
  appearance: v.optional(v.picklist(["system", "light", "dark"]), "system"),
  knowsTimersAreSilent: v.optional(v.boolean(), false),
  hemisphere: v.optional(v.picklist(["north", "south"]), "north"),
  household: v.optional(householdShape, {}),
  freeOfFilter: v.optional(freeOfFilterShape, {}),
  pantry: v.optional(v.array(v.object({ foodId: text, name: text })), []),
  // Free-text list items, latest first.
  typedBefore: v.optional(v.array(v.object({ name: text, aisle: text })), []),
  // The ids of recipes that are not to be proposed.
  neverSuggest: v.optional(v.array(text), []),
  aisleOrder: v.optional(v.pipe(v.array(text), v.includes(OTHER_AISLE)), AISLES),
  shoppingView: v.optional(v.picklist(["aisle", "recipe"]), "aisle"),
  catalogVersion: v.optional(v.number(), 0),
  // The last check that reached the host, and the very last one if it failed.
  lastCheckedAt: v.optional(v.nullable(moment), null),
  failedCheck: v.optional(v.nullable(v.object({ at: moment, cause: text })), null),
  // While the last restore can be undone.
  restoredAt: v.optional(v.nullable(moment), null),
});

/** These describe one device, not the household, so they are not taken from a backup. */
export const DEVICE_SETTINGS = ["catalogVersion", "lastCheckedAt", "failedCheck", "restoredAt"];

const missingFrom = (theirs, ours) => ours.filter((each) => !theirs.includes(each));

function losses(ours, theirs) {
  const flags = missingFrom(theirs.freeOfFilter.freeOf, ours.freeOfFilter.freeOf);
  const foods = ours.pantry.filter((food) => !keptAs(food, theirs.pantry));
  return [
    foods.length > 0 && `${countOf(foods.length, "food")} kept at home`,
    flags.length > 0 && `${countOf(flags.length, "filter")} (${listOf(flags.map(freeOfWord))})`,
    ...householdLosses(ours.household, theirs.household),
  ].filter(Boolean);
}

export const settings = {
  label: "settings and household diet",
  shape,
  empty: v.parse(shape, {}),
  merge: fieldMerger({
    household: mergeHouseholds,
    freeOfFilter: mergeDiets,
    pantry: listMerger("foodId"),
    typedBefore: listMerger("name"),
    neverSuggest: mergeSets,
  }),
  contents: () => ["its own settings and household diet"],
  losses,
};
