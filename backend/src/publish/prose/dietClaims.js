// A recipe's own words must not promise what its ingredients deny: "Dairy-Free Soup", with ghee.
import { pairs, wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase, createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";
import { obstaclesToFlags } from "../recipe/flags.js";
import { absenceAt } from "./absentFoods.js";
import { withoutMarks } from "./notEaten.js";

/** Each diet's names, with the classes and families that it rules out. */
const DIETS = [
  ["vegetarian, meatless", "meat, seafood"],
  ["vegan, plant-based", "meat, seafood, dairy, egg, honey"],
  ["pescatarian, pescetarian", "meat"],
  ["AIP, autoimmune protocol", "nut, dairy, egg, nightshade, seeds"],
  ["low FODMAP, low in FODMAP, FODMAP-friendly, FODMAP-safe, IBS-friendly", "fodmap"],
];

/** Other words for classes and families, with those that each stands for. */
const OTHER_WORDS = [
  ["tree nut", "nut"],
  ["lactose, casein", "dairy"],
  ["animal product", "meat, seafood, dairy, egg, honey"],
  ["allergen", "nut, egg, dairy, coconut, fish, shellfish, sesame, mustard, celery"],
  ["added sugar, sugar added, sweetening", "sugar"],
];
// "No milk" and "no sugar" speak of the plain foods. "Milk-free" and "sugar-free" promise more.
const ONLY_BEFORE_FREE = [
  ["milk", "dairy"],
  ["sugar", "sugar"],
];
const OTHER_SUGARS = pairs(wordList("refined, cane, white, processed"), ["sugar"]);

const MAY_CLAIM = /free|less\b|safe|allerg|\b(non?|zero|neither|without|sans|minus|any)\b/i;
const DENIES =
  /\b(no|not|non|never|(omit|skip)( it)? (if|for)|to (make|keep) (it|this|them))[ -](an? |for |suitable for )?$|n['’]t $/i;
const IS_AN_OFFER = /^[ -](option|version|swap|alternative|substitute|if|when|with the swap)s?\b/i;
const SUITS_ALLERGY = /^(-safe|[ -]allerg\w+[ -](safe|friendly))/i;

const entriesOf = (table, more) =>
  table.flatMap(([names, kinds]) =>
    wordList(names).map((name) => [name, { kinds: wordList(kinds), ...more }]),
  );

const findDiets = createPhraseFinder(entriesOf(DIETS));

/** All that a claim may call a food. */
const kindsOf = ({ names, classes, families, aisle }) => [
  ...[...names, ...classes, ...families],
  ...(classes.includes("sweetener") && !/stevia|aminos/i.test(names[0]) ? ["sugar"] : []),
  ...(aisle === "Meat & Seafood" && !families.includes("seafood") ? ["meat"] : []),
];

/** "Eggless" and "nutfree" are one word each, so they are found whole. */
const joinedClaims = (kind) =>
  ["less", "free"].map((end) => [kind + end, { kinds: [kind], isWhole: true }]);

function claimsOfAbsence(text, lines, isDirection) {
  if (!MAY_CLAIM.test(text)) return [];
  const classes = [...lines.flatMap(({ food }) => food.classes), "sugar", "fodmap", "nightshade"];
  const kinds = [...classes, "sweetener", ...lines.flatMap(({ food }) => kindsOf(food))];
  const findKinds = createPhraseFinder([
    ...kinds.map((kind) => [kind, { kinds: [kind] }]),
    ...classes.flatMap(joinedClaims),
    ...entriesOf(OTHER_WORDS),
    ...entriesOf(ONLY_BEFORE_FREE, { needsFree: true }),
    ...OTHER_SUGARS.map((name) => [name, { kinds: [] }]),
  ]);
  return findKinds(text).flatMap((found) => {
    const { kinds, isWhole, needsFree } = found.value;
    const [suits] = text.slice(found.end).match(SUITS_ALLERGY) ?? [];
    if (isWhole || suits) return { ...found, end: found.end + (suits?.length ?? 0), kinds };
    const absence = absenceAt(found, text, isDirection);
    return absence && (absence.isFreeOf || !needsFree) ? { ...absence, kinds } : [];
  });
}

/** What in these lines is of the class or family, in words. */
function obstacleTo(kind, lines, facts) {
  const isOfKind = ({ food }) => kindsOf(food).some((each) => phraseKey(each) === phraseKey(kind));
  return lines.find(isOfKind)?.food.name ?? obstaclesToFlags(lines, facts)[kind]?.[0]?.reason;
}

/**
 * A problem for each claim in the text that the `lines` make untrue. `facts` are the recipe's
 * `serves` and `withhold`. A text `isDirection` if it tells the cook what to do.
 */
export function untrueClaims(typed, lines, facts, { isDirection = false } = {}) {
  const text = withoutMarks(typed).replace(/\p{Pd}(?=\p{L})/gu, "-");
  const diets = findDiets(text).map(({ value, ...span }) => ({ ...span, ...value }));
  return [...diets, ...claimsOfAbsence(text, lines, isDirection)].flatMap(
    ({ kinds, start, end }) => {
      const words = text.slice(start, end);
      if (DENIES.test(text.slice(0, start)) || IS_AN_OFFER.test(text.slice(end))) return [];
      // In a step, "the onion-free broth" is only the name of a line.
      if (isDirection && lines.some(({ food }) => hasPhrase(food.names.join(), words))) return [];
      const obstacle = kinds.map((kind) => obstacleTo(kind, lines, facts)).find(Boolean);
      return obstacle
        ? `'${words}' is untrue with ${obstacle}. Reword it, or change the recipe.`
        : [];
    },
  );
}
