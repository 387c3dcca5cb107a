// Names that the table knows, but that mean another food to some authors.
import { isSpooned, mentions, says } from "./lineTests.js";
import { ofKind } from "./lineWords.js";
import { UNCLEAR_SEASONINGS } from "./unclearSeasonings.js";

const isBareCount = (line) =>
  line.unit === null &&
  ofKind(line.words, "piece").length === 0 &&
  !/(loin|tail|side)/i.test(line.fullName);

const UNCLEAR_NAMES = [
  ...UNCLEAR_SEASONINGS,
  {
    name: /^tomato pur[ée]e$/i,
    when: isSpooned,
    choices: "tomato paste, as in Britain, or passata",
  },
  { name: /^olive$/i, when: ({ unit }) => Boolean(unit), choices: "olives or olive oil" },
  {
    name: /^coconut$/i,
    when: (line) => !mentions(line, /\b(fresh(ly)?|meat|flesh)\b/i),
    choices: "shredded coconut, coconut flakes or fresh coconut",
  },
  {
    name: /^sardines?$/i,
    when: (line) => !mentions(line, /\b(can|tin|oil|drained)\b/i),
    choices: "fresh sardines or canned sardines",
  },
  {
    name: /^pork rind$/i,
    when: () => true,
    choices: "pork skin, or the fried snack, pork rinds",
  },
  {
    name: /stock|broth/i,
    when: (line) => mentions(line, /\bfrom (an? )?(cubes?|granules|powder|concentrate)\b/i),
    choices: "liquid stock, or cubes, which usually hide wheat, soy or sugar",
  },
  {
    name: /^(baby )?artichokes?$/i,
    when: (line) =>
      mentions(line, /\b(drained|griddled|(char-?)?grilled|roasted|in (olive )?oil)\b/i),
    choices: "globe artichoke, or artichoke hearts from a jar",
  },
  {
    name: /^(mandarin( orange)?|pineapple|peach|pear|apricot)(e?s)?$/i,
    when: ({ clauses }) => /^(well )?drained$/i.test(clauses[0]),
    choices: "the fresh fruit or the canned one",
  },
  {
    name: /^crabs?$/i,
    when: (line) => !line.unit && !mentions(line, /meat\b/i),
    choices: "whole crab or crabmeat",
  },
  {
    name: /^chestnuts?$/i,
    when: (line) => mentions(line, /\b(fresh|raw|boiled|scored|skins?|shells?)\b/i),
    choices: "cooked chestnuts, or raw ones, which the food table must have",
  },
  {
    name: /^celery$/i,
    when: ({ words }) => says(words, /^knob$/),
    choices: "celery or celery root",
  },
  {
    name: /^(?!.*fill?et)/i,
    when: (line) =>
      line.food.aisle === "Meat & Seafood" &&
      line.food.name.endsWith("fillet") &&
      (mentions(line, /^(whole|gutted|head-on)\b/i) || isBareCount(line)) &&
      !mentions(line, /fill?et/i),
    choices: "its fillets, or the whole fish, which the food table must have",
  },
  {
    name: /^chicken$/i,
    when: ({ food, words }) =>
      !food.forms.includes("precooked") && ofKind(words, "piece").length > 0,
    choices: "chicken breast, boneless chicken thigh, cooked chicken or whole chicken",
  },
  {
    name: /^ham$/i,
    when: ({ words }) => says(words, /^(fresh|raw|uncooked)$/),
    choices: "cured ham, or leg of pork",
  },
  {
    name: /^(lemon|lime|orange|grapefruit)$/i,
    when: ({ unit, clauses }) => unit === null && /^twist/i.test(clauses[0]),
    choices: "the whole fruit, or some of its zest",
  },
  {
    name: /^(plum )?tomato(es)?$/i,
    when: ({ unit, words, clauses, food }) =>
      (["oz", "g"].includes(unit) || / each$/.test(clauses[0])) &&
      food.aisle === "Produce" &&
      says(words, /^(diced|chopped|peeled|whole)$/) &&
      !says(words, /^(fresh|ripe)$/),
    choices: "fresh tomatoes, canned diced tomatoes or canned whole tomatoes",
  },
];

/** A question about a line of `{fullName, unit, words, clauses, food}`, if its name is one of these. */
export function doubtAboutName(line) {
  const doubt = UNCLEAR_NAMES.find(({ name, when }) => name.test(line.fullName) && when(line));
  return doubt && `'${line.fullName}' can be read two ways here. Did you mean ${doubt.choices}?`;
}
