import { countOf } from "@arrowroot/recipe-rules/wording";

export const TEXT_LIMITS = {
  note: 5000,
  comment: 500,
  itemName: 200,
  personName: 30,
  planNote: 100,
};

/** Counts a plain emoji as one character, as a person would. */
export const lengthOf = (text) => [...text].length;

/** Why the text cannot be saved, or null if it can. */
export function lengthProblem(text, limit) {
  const excess = lengthOf(text) - limit;
  return excess > 0 ? `Too long by ${countOf(excess, "character")}. Shorten it to save.` : null;
}

export const itemNameProblem = (text) =>
  text.trim() === "" ? "Type what you need to buy." : lengthProblem(text, TEXT_LIMITS.itemName);

export const planNoteProblem = (text) =>
  text.trim() === "" ? "Type what the plan is." : lengthProblem(text, TEXT_LIMITS.planNote);
