// What a line of `{fullName, qty, unit, words, clauses, text, food}` shows about the food that it means.
import { ofKind } from "../words/lineWords.js";

export const says = (words, pattern) => words.some(({ word }) => pattern.test(word));

export const mentions = ({ words, clauses }, pattern) =>
  says(words, pattern) || clauses.some((clause) => pattern.test(clause));

export const isSpooned = ({ unit }) => unit === "tsp" || unit === "tbsp";

export const isByCupOrSpoon = (line) => line.unit === "cup" || isSpooned(line);

export const isByCupOrPound = ({ unit }) => ["cup", "oz", "lb"].includes(unit);

export const namesPack = ({ words }) => ofKind(words, "pack").length > 0;

export const isSeasoning = ({ unit, words }) => unit === "tsp" || ofKind(words, "trace").length > 0;

/** Whether it says what a knife makes of the food. */
export const isCut = (line) =>
  ofKind(line.words, "piece").length > 0 ||
  mentions(line, /\b(chopped|minced|diced|cubed|sliced|shredded|peeled|cut)\b/i);
