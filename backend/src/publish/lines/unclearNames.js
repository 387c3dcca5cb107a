// Names that the table knows, but that mean another food to some authors.
import { ofKind } from "./lineWords.js";

const OF_PEPPERCORNS = /^(cracked|crushed|milled|extra|optional|scant|level|heap\w+)$/;

const says = (words, pattern) => words.some(({ word }) => pattern.test(word));
const mentions = ({ words, clauses }, pattern) =>
  says(words, pattern) || clauses.some((clause) => pattern.test(clause));
const isSpooned = ({ unit }) => unit === "tsp" || unit === "tbsp";
const isTakenAsDried = ({ food, words }) =>
  food.aisle === "Spices" && ofKind(words, "form").length === 0;
const isSeasoning = ({ unit, words }) => unit === "tsp" || ofKind(words, "trace").length > 0;

const UNCLEAR_NAMES = [
  {
    name: /^tomato pur[ée]e$/i,
    when: isSpooned,
    choices: "tomato paste, as in Britain, or passata",
  },
  {
    name: /^(sea )?salt$/i,
    when: (line) => isSpooned(line) && mentions(line, /\b(Maldon|fleur de sel|flak\w+|coarse)\b/i),
    choices: "sea salt, coarse sea salt or flaky sea salt",
  },
  { name: /^fennel$/i, when: isSeasoning, choices: "fennel seeds, ground fennel or fennel bulb" },
  // Custom makes a spoonful of cumin or allspice ground, but these are spooned both ways.
  {
    name: /^(cloves?|star anise)$/i,
    when: (line) => isSpooned(line) && !mentions(line, /\b(ground|powdered|whole)\b/i),
    choices: "the ground spice or the whole one",
  },
  {
    name: /^green chil\w+( peppers?)?$/i,
    when: (line) => line.food.aisle === "Produce" && mentions(line, /^mild\b/i),
    choices: "Anaheim chili, poblano or serrano chili",
  },
  {
    name: /^(?!.*fill?et)/i,
    when: (line) =>
      line.food.aisle === "Meat & Seafood" &&
      line.food.name.endsWith("fillet") &&
      mentions(line, /^(whole|gutted|head-on)\b/i) &&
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
    name: /^ginger$/i,
    when: isTakenAsDried,
    choices: "fresh ginger or ground ginger",
  },
  { name: /^minced onions?$/i, when: isTakenAsDried, choices: "yellow onion or onion flakes" },
  { name: /^orange peel$/i, when: isTakenAsDried, choices: "orange zest or dried orange peel" },
  {
    name: /^ginger$/i,
    when: ({ words }) => says(words, /^stem$/),
    choices: "fresh ginger, or the kind in sugar syrup, which the diet rules out",
  },
  {
    name: /^chipotles?( chil\w+)?( peppers?)?$/i,
    when: ({ words }) => ofKind(words, "form").length === 0,
    choices: "ground chipotle, dried chipotle chili, or the canned kind, which holds sugar",
  },
  {
    name: /^(ground |cracked )?peppers?$/i,
    when: ({ fullName, words, clauses }) =>
      /s$/i.test(fullName) ||
      ofKind(words, "quality", "work").some(({ word }) => !OF_PEPPERCORNS.test(word)) ||
      clauses.some((clause) => /\b(hot|mild|sweet|red|green)\b/i.test(clause)),
    choices: "black pepper, cayenne, a chili or a bell pepper",
  },
  {
    name: /^red (chil\w+ )?peppers?$/i,
    when: (line) =>
      isSeasoning(line) || line.unit === undefined || /crushed/i.test(line.clauses[0]),
    choices: "cayenne, red pepper flakes or red bell pepper",
  },
  {
    name: /^(red|green|yellow|orange) peppers?$/i,
    when: ({ words }) => says(words, /^(hot|long|Thai)$/),
    choices: "red chili, green chili or bell pepper",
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
