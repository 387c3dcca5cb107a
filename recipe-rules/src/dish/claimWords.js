// What is claimed about a dish, in words: its flags, its allergens, and how far to trust them.
import { ALLERGENS, FREE_OF_FLAGS } from "../vocabulary.js";
import { capitalize, listOf } from "../wording.js";
import { allergensIn } from "./contents.js";

export const SWAP_BADGE_LABEL = "Dairy-free with swap";

export const LABELS_CAVEAT =
  "Badges describe the listed ingredients, so labels still need reading.";

export const KEEPING_MEANINGS = {
  Freezable: "Can be made ahead and frozen.",
  Portable:
    "Travels well in a lunchbox or a jar. Anything perishable needs an ice pack or a preheated flask.",
};

export const freeOfWord = (flag) => `${flag === "fodmap" ? "FODMAP" : flag}-free`;

export const freeOfLabel = (flag) => capitalize(freeOfWord(flag));

export const allergenWord = (allergen) => (allergen === "nut" ? "tree nuts" : allergen);

export function containsText(summary, fat) {
  const words = allergensIn(summary, fat).map(allergenWord);
  return words.length > 0
    ? `Contains: ${words.join(", ")}`
    : `Contains no ${listOf(ALLERGENS.map(allergenWord), "or")}`;
}

/** The flags that a stand-in loses and the allergens that it adds. May be empty. */
export function costText({ loses, allergens }, dishAllergens) {
  const lost = FREE_OF_FLAGS.filter((flag) => loses?.includes(flag)).map(freeOfWord);
  const added = allergens.filter((each) => !dishAllergens.includes(each)).map(allergenWord);
  return [
    lost.length > 0 && `No longer ${listOf(lost, "or")}.`,
    added.length > 0 && `Adds ${listOf(added)}.`,
  ]
    .filter(Boolean)
    .join(" ");
}
