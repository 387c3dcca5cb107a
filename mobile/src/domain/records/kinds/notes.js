import * as v from "valibot";
import { aboutRecipe, moment, text } from "../fields";
import { fieldMerger, listMerger } from "../merge";
import { listKind } from "./listKind";

/** Two browser tabs may each rewrite one note. Neither text is lost. */
export function mergeTexts([base, ours, theirs]) {
  if (theirs === base) return ours;
  if (theirs.includes(ours)) return theirs;
  return ours.includes(theirs) ? ours : `${theirs}\n\n${ours}`;
}

export const notes = listKind({
  label: "notes",
  noun: "note",
  key: "recipeId",
  record: v.object({ ...aboutRecipe, text, updatedAt: moment }),
  merge: listMerger("recipeId", fieldMerger({ text: mergeTexts })),
});
