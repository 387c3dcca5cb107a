// A line's unit, words or note can change its food: "1 bunch coriander" is not the ground spice.
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { formsIn } from "../../foods/forms.js";
import { isSortWord } from "../words/wordFits.js";
import { clashQuestion } from "./clashes.js";
import { closerName } from "./closerName.js";
import { foodByNote } from "./foodByNote.js";
import { statedForms } from "./statedForms.js";

/**
 * The food that a naming (from findFoodName) means, with the line's `unit` and `clauses`. Gives
 * `{food, fullName, uses, clauses}`, less any clause that went into the name, or else `{problem}`.
 */
export function meantFood(naming, foods) {
  const { name, typedName, words, uses, unit, clauses } = naming;
  const free = words.filter((word) => !uses.includes(word));
  const line = { ...naming, free, ...statedForms({ ...naming, free }, foods) };
  const readNote = (food, called) =>
    foodByNote({ food, typedName: called, clauses, isCounted: unit === null }, foods);

  const asNamed = readNote(foods.named(name), typedName);
  // No one item of a list names the food: "onions (white or red)".
  const closer = closerName({ ...line, clauses: asNamed.isList ? [] : clauses }, foods);
  const { name: fullName = typedName, qualifier } = closer ?? {};
  const meant = closer ? readNote(foods.named(fullName), fullName) : asNamed;

  const beside = free.filter(({ word }) => word !== qualifier);
  // Another food must also have the forms of the name that was typed: "boneless chicken breast".
  const stated = [...line.stated, ...(meant.food === foods.named(name) ? [] : formsIn(typedName))];
  const problem =
    meant.problem ?? clashQuestion(meant.food, { ...line, free: beside, stated }, foods);
  if (problem) return { problem };

  // "Baby red beets" are baby beets, so "red" goes back to the note.
  const isLeftOut = (word) => isSortWord(word) && !hasPhrase(fullName, word.word);
  return {
    food: meant.food,
    fullName,
    uses: words.filter((word) => !beside.includes(word) && !isLeftOut(word)),
    clauses: clauses.filter((clause) => clause !== qualifier),
  };
}
