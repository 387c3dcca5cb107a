// The part of the settings that says whom the cook feeds.
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { listOf } from "@arrowroot/recipe-rules/wording";
import * as v from "valibot";
import { NO_DIET, restrictionsBeyond, restrictionWords } from "../../household/diet";
import { servings, text } from "../fields";
import { fieldMerger, listMerger, mergeSets } from "../merge";

const freeOfFields = {
  freeOf: v.optional(v.array(v.picklist(FREE_OF_FLAGS)), []),
  includeSwaps: v.optional(v.boolean(), false),
};

const dietFields = {
  ...freeOfFields,
  avoid: v.optional(v.array(v.object({ id: text, name: text })), []),
};

// A name that cannot be read must not take an allergy with it.
const person = v.object({
  id: text,
  name: v.optional(v.pipe(text, v.nonEmpty()), "Someone"),
  ...dietFields,
});

export const householdShape = v.object({
  servings: v.optional(v.nullable(servings), null),
  everyone: v.optional(v.object(dietFields), {}),
  people: v.optional(v.array(person), []),
  // Null for no limit.
  weeknightMinutes: v.optional(v.nullable(v.pipe(v.number(), v.minValue(1))), 45),
  hasChildren: v.optional(v.boolean(), false),
  isInvitationDismissed: v.optional(v.boolean(), false),
});

export const freeOfFilterShape = v.object(freeOfFields);

export const mergeDiets = fieldMerger({ freeOf: mergeSets, avoid: listMerger("id") });

export const mergeHouseholds = fieldMerger({
  everyone: mergeDiets,
  people: listMerger("id", mergeDiets),
});

/** The restrictions that our household has and theirs lacks, in words, diet by diet. */
export function householdLosses(ours, theirs) {
  function lossOf(whose, diet, theirDiet = NO_DIET) {
    const words = restrictionWords(restrictionsBeyond(theirDiet, diet));
    return words.length > 0 ? [`part of ${whose}'s diet (${listOf(words)})`] : [];
  }
  // The same child, entered on two devices, has two ids.
  const counterpartOf = ({ id, name }) =>
    theirs.people.find((each) => each.id === id) ??
    theirs.people.find((each) => each.name === name);
  return [
    ...lossOf("your household", ours.everyone, theirs.everyone),
    ...ours.people.flatMap((each) => lossOf(each.name, each, counterpartOf(each))),
  ];
}
