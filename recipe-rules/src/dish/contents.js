// What is in a dish that is cooked with a given fat.
import { unique } from "../collections.js";
import { ALLERGENS } from "../vocabulary.js";
import { foodsOf, isSwap } from "./swaps.js";

export const belongsTo = (kind) => (food) =>
  food.allergens?.includes(kind) || food.classes?.includes(kind);

/** Whether the dish has an allergen, or what a flag is about. Any one sign of it is enough. */
export function dishHas(summary, kind, fat) {
  const isDeclared = summary.freeOf[kind] === false || summary.allergens?.includes(kind);
  const isSwappedOut = kind === "dairy" && isSwap(summary, fat);
  return (isDeclared && !isSwappedOut) || foodsOf(summary, fat).some(belongsTo(kind));
}

/** Every allergen in the dish, with any that a later catalog adds after the known ones. */
export function allergensIn(summary, fat) {
  const named = [summary, ...foodsOf(summary, fat)].flatMap((each) => each.allergens ?? []);
  return unique([...ALLERGENS, ...named]).filter((allergen) => dishHas(summary, allergen, fat));
}
