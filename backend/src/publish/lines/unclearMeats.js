// Names of meat and seafood that mean another food to some authors.
import { mentions, says } from "./lineTests.js";
import { ofKind } from "./lineWords.js";

const isBareCount = (line) =>
  line.unit === null &&
  ofKind(line.words, "piece").length === 0 &&
  !/(loin|tail|side)/i.test(line.fullName);

export const UNCLEAR_MEATS = [
  {
    name: /^sardines?$/i,
    when: (line) => !mentions(line, /\b((?<!you )can|tin|oil|drained)\b/i),
    choices: "fresh sardines or canned sardines",
  },
  {
    name: /^pork rind$/i,
    when: () => true,
    choices: "pork skin, or the fried snack, pork rinds",
  },
  {
    name: /^crabs?$/i,
    when: (line) =>
      (!line.unit || /s$/i.test(line.fullName) || mentions(line, /\b(claws|legs)\b/i)) &&
      !mentions(line, /meat\b/i),
    choices: "whole crab or crabmeat",
  },
  {
    name: /^(?!.*fill?et)/i,
    when: (line) =>
      line.food.aisle === "Meat & Seafood" &&
      line.food.name.endsWith("fillet") &&
      (mentions(line, /^(whole|gutted|scaled and gutted|head-on)\b/i) || isBareCount(line)) &&
      !mentions(line, /^(?!or ).*fill?ets?\b/i),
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
    name: /(chicken|duck) breasts?$/i,
    when: (line) =>
      line.unit === null &&
      says(line.words, /^whole$/) &&
      !mentions(line, /\d.*(oz|ounce|lb|pound|g)s?\b/i),
    choices: "single breasts, or the joined pair, which counts as two",
  },
];
