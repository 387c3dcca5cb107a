import { ALLERGEN_FALSE_FRIENDS, ALLERGEN_WORDS } from "./diet/allergenWords.js";
import { BANNED_FOODS } from "./diet/bannedFoods.js";
import { FALSE_FRIENDS, NOT_BUTTER } from "./diet/falseFriends.js";
import { createPhraseFinder } from "./phrases.js";
import { ALLERGENS } from "./vocabulary.js";

// A food can be named without being there: "no added sugar", "soy-free", "pea-size pieces".
const ABSENT_BEFORE =
  /(?:^|[\s(-])(?:no|non|without|instead of|in place of)[ -](?:(?:added|the)[ -])?$/i;
const ABSENT_AFTER = /^(?:[ \-‐‑–](?:free(?![ -]range)|fed)|-sized?)\b/i;
const LOOK_AROUND = 24;

const isAbsent = (text, { start, end }) =>
  ABSENT_BEFORE.test(text.slice(Math.max(0, start - LOOK_AROUND), start)) ||
  ABSENT_AFTER.test(text.slice(end, end + LOOK_AROUND));

// The word tree is built on first use, because the app imports this module at start-up.
function mentionFinder(phrasesByKind, falseFriends) {
  let find;
  return (text) => {
    find ??= createPhraseFinder([
      ...falseFriends.map((phrase) => [phrase, null]),
      ...Object.entries(phrasesByKind).flatMap(([kind, phrases]) =>
        phrases.map((phrase) => [phrase, kind]),
      ),
    ]);
    return find(text).filter((match) => match.value !== null && !isAbsent(text, match));
  };
}

const findBanned = mentionFinder(BANNED_FOODS, FALSE_FRIENDS);
const findButter = mentionFinder({ dairy: ["butter", "butterfat", "ghee"] }, NOT_BUTTER);
// A finder each, since one phrase may show two allergens.
const allergenFinders = new Map(
  Object.entries(ALLERGEN_WORDS).map(([allergen, phrases]) => [
    allergen,
    mentionFinder({ [allergen]: phrases }, ALLERGEN_FALSE_FRIENDS),
  ]),
);

/**
 * The foods in the text that the diet rules out, as {phrase, kind, start, end}. `phrase` is as the
 * text has it, and `kind` is a key of BANNED_FOODS. A food that no list knows passes.
 */
export function findBannedFoods(text) {
  return findBanned(text).map(({ value, start, end }) => ({
    phrase: text.slice(start, end),
    kind: value,
    start,
    end,
  }));
}

/** True for "unsalted butter"; false for "almond butter" and "butter lettuce". */
export const isButterOrGhee = (name) => findButter(name).length > 0;

const isDairy = (name) =>
  isButterOrGhee(name) || findBanned(name).some((match) => match.value === "dairy");

/** Those of ALLERGENS that the name alone shows, for a catalog that does not list them. */
export function allergensInName(name) {
  return ALLERGENS.filter((allergen) =>
    allergen === "dairy" ? isDairy(name) : allergenFinders.get(allergen)(name).length > 0,
  );
}
