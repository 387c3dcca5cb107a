import { omit } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";
import * as v from "valibot";
import { isSame, listMerger } from "../merge";

// The app maintains these fields itself, so a difference in them is no loss to the cook.
const userFields = (record) => omit(record, ["recipeSnapshot", "position"]);

/** A RecordKind that is a list of `record`s, each called a `noun` and told apart by its `key`. */
export const listKind = ({ label, noun, key, record, merge = listMerger(key) }) => ({
  label,
  key,
  shape: v.array(record),
  empty: [],
  merge,
  contents: (records) => (records.length > 0 ? [countOf(records.length, noun)] : []),

  losses(ours, theirs) {
    const theirsByKey = new Map(theirs.map((each) => [each[key], userFields(each)]));
    const lost = ours.filter((each) => !isSame(userFields(each), theirsByKey.get(each[key])));
    return this.contents(lost);
  },
});
