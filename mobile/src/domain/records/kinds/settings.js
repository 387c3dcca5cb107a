import { AISLES, FREE_OF_FLAGS, OTHER_AISLE } from "@arrowroot/recipe-rules/vocabulary";
import * as v from "valibot";
import { freeOfWord } from "../../household/diet";
import { countOf, listOf } from "../../wording";
import { moment, text } from "../fields";
import { fieldMerger, mergeSets } from "../merge";

// Every setting has a default, which a stored value or backup from before that setting takes.
const shape = v.object({
  units: v.optional(v.picklist(["us", "metric"]), "us"),
  appearance: v.optional(v.picklist(["system", "light", "dark"]), "system"),
  hemisphere: v.optional(v.picklist(["north", "south"]), "north"),
  diet: v.optional(
    v.object({
      freeOf: v.optional(v.array(v.picklist(FREE_OF_FLAGS)), []),
      includeSwaps: v.optional(v.boolean(), false),
      avoid: v.optional(v.array(text), []),
    }),
    {},
  ),
  pantry: v.optional(v.array(text), []),
  aisleOrder: v.optional(v.pipe(v.array(text), v.includes(OTHER_AISLE)), AISLES),
  shoppingView: v.optional(v.picklist(["aisle", "recipe"]), "aisle"),
  catalogVersion: v.optional(v.number(), 0),
  lastCheckedAt: v.optional(v.nullable(moment), null),
  // While the last restore can be undone.
  restoredAt: v.optional(v.nullable(moment), null),
});

/** These describe one device, not the household, so they are not taken from a backup. */
export const DEVICE_SETTINGS = ["catalogVersion", "lastCheckedAt", "restoredAt"];

const missingFrom = (theirs, ours) => ours.filter((each) => !theirs.includes(each));

function losses(ours, theirs) {
  const restrictions = [
    ...missingFrom(theirs.diet.freeOf, ours.diet.freeOf).map(freeOfWord),
    ...missingFrom(theirs.diet.avoid, ours.diet.avoid).map((name) => `no ${name}`),
  ];
  const foods = missingFrom(theirs.pantry, ours.pantry);
  return [
    foods.length > 0 && `${countOf(foods.length, "food")} kept at home`,
    restrictions.length > 0 && `part of your household's diet (${listOf(restrictions)})`,
  ].filter(Boolean);
}

export const settings = {
  label: "settings and household diet",
  shape,
  empty: v.parse(shape, {}),
  merge: fieldMerger({
    diet: fieldMerger({ freeOf: mergeSets, avoid: mergeSets }),
    pantry: mergeSets,
  }),
  contents: () => ["its own settings and household diet"],
  losses,
};
