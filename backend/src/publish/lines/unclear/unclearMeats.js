// Names of meat and seafood that mean another food to some authors.
import { isWeight } from "../../amounts/metricAmount.js";
import { isMeat, isPrecooked, isRawMeat } from "../words/foodTests.js";
import { ofKind } from "../words/lineWords.js";
import { isByCupOrSpoon, isCut, mentions, namesPack, says } from "./lineTests.js";

const isBareCount = (line) =>
  line.unit === null &&
  ofKind(line.words, "piece").length === 0 &&
  !/(loin|tail|side)/i.test(line.fullName);

const isJoint = ({ qty, unit }) => (unit === "lb" && qty > 2.5) || (unit === "g" && qty >= 1000);

/** In "8 lb leg, boned", the weight may be from before the boning. */
const isWeighedThenBoned = ({ food, unit, clauses, text }) =>
  food.idWords.startsWith("boneless ") &&
  !/^[^,]*\b(boneless|fillet)/i.test(text) &&
  (Boolean(unit) || /^(about )?\d/.test(clauses[0])) &&
  clauses.some((clause) => /^(skinned and )?(de-?)?boned\b(?! weight)/i.test(clause));

export const UNCLEAR_MEATS = [
  {
    name: /^sardines?$/i,
    when: (line) => !mentions(line, /\b((?<!you )can|tin|oil|drained)\b/i),
    choices: "fresh sardines or canned sardines",
  },
  {
    name: /anchov(y|ies)$/i,
    when: (line) =>
      line.food.id === "anchovy-fillet" &&
      line.unit === null &&
      mentions(line, /^whole$|\bfilleted\b/i),
    choices: "that many anchovy fillets, or twice as many, since a fish has two",
  },
  {
    name: /^pork rinds?$/i,
    when: (line) => !/s$/i.test(line.fullName) || line.unit === "lb" || isCut(line),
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
      isMeat(line.food) &&
      line.food.idWords.endsWith("fillet") &&
      (mentions(line, /^(whole|head-on|cleaned|small)\b|\bgutted\b/i) || isBareCount(line)) &&
      !mentions(line, /^(?!or ).*fill?ets\b|^fill?et$/i),
    choices: "its fillets, or the whole fish, which the food table must have",
  },
  {
    name: /^(?!whole)/i,
    when: (line) =>
      line.food.idWords.startsWith("whole ") &&
      line.food.classes.includes("fish") &&
      Boolean(line.unit) &&
      mentions(line, /^(diced|cubed|chopped|skinned|skinless|pin-boned|cut into)\b/i),
    choices: "its fillets, or the whole fish",
  },
  {
    name: /^chicken thighs?$/i,
    when: (line) =>
      mentions(
        line,
        /\b(with (the )?skin|skin.on|skinned|skinless|skin removed|drumsticks)\b|^(about )?\d/i,
      ) && !mentions(line, /bone|fillet|meat/i),
    choices: "bone-in chicken thigh or boneless chicken thigh",
  },
  {
    name: /^chicken (parts|pieces)$/i,
    when: (line) => mentions(line, /\b(backs|necks|carcass)/i),
    choices: "chicken bones, for stock, or bone-in chicken pieces",
  },
  {
    when: (line) =>
      isRawMeat(line.food) &&
      line.unit === "cup" &&
      (mentions(line, /^cooked\b/i) ||
        (line.food.idWords.endsWith("breast") && !mentions(line, /\b(raw|uncooked)\b/i))),
    choices: "the cooked meat, or a weight of it raw",
  },
  {
    when: (line) => isRawMeat(line.food) && mentions(line, /(?<!not )\bdeli\b/i),
    choices: "the raw meat, or cooked slices",
  },
  {
    name: /^turkey breasts?$/i,
    when: (line) =>
      mentions(line, /^(thinly )?sliced?$|\d+ (thin )?slices$/i) &&
      !mentions(line, /^(raw|uncooked)$/),
    choices: "roast turkey breast, as from a deli, or turkey cutlets",
  },
  {
    name: /^(oyster|clam)s?$/i,
    when: (line) => line.unit === "cup" || namesPack(line) || mentions(line, /^drained/i),
    choices: "'shucked oysters' or 'clam meat', or a count or weight of them in the shell",
  },
  {
    name: /^bacon$/i,
    when: (line) => says(line.words, /^piece$/) && namesPack(line),
    choices: "raw bacon, or cooked bits, which usually hold sugar",
  },
  {
    name: /bacon$/i,
    when: (line) =>
      line.food.id === "bacon" &&
      (mentions(line, /^chunk$|\bin (one|the|a|a single) piece\b/i) ||
        (isWeight(line.unit) && line.words.some(({ typed }) => typed === "piece"))),
    choices: "slab bacon, or sliced bacon",
  },
  {
    name: /(liver|marrow)$/i,
    when: (line) => mentions(line, /^(lungs|lights|knuckle)\b/i),
    choices: "that cut alone, or several, each on its own line",
  },
  {
    name: /bacon$/i,
    when: (line) => isByCupOrSpoon(line) && mentions(line, /^(cooked|crumbled|crisp)/i),
    choices: "the raw slices that give so much, or cooked bits, which usually hold sugar",
  },
  {
    name: /^roast turkey$/i,
    when: (line) => mentions(line, /\b(dark|leg|thigh|shredded|diced|chopped|meat)\b/i),
    choices: "cooked turkey, or roast turkey breast, as from a deli",
  },
  {
    name: /^(leg of lamb|lamb leg)$/i,
    when: (line) =>
      Boolean(line.unit) &&
      mentions(line, /^(diced|cubed|minced|cut into)\b/i) &&
      !mentions(line, /bone/i),
    choices: "boneless leg of lamb, or that weight on the bone",
  },
  {
    when: isWeighedThenBoned,
    choices: "that weight on the bone, or that weight of the boneless cut",
  },
  {
    name: /^ham$/i,
    when: ({ words }) => says(words, /^cured$/) && !says(words, /^(cooked|smoked)$/),
    choices: "cooked ham or prosciutto",
  },
  {
    name: /tenders?$|cutlets?$/i,
    when: (line) => says(line.words, /^frozen$/) && !mentions(line, /^(raw|uncooked|skinless)$/i),
    choices: "raw meat, or the breaded kind, which the diet rules out",
  },
  {
    name: /^salmon$/i,
    when: ({ clauses }) => /^(drained|flaked)/i.test(clauses[0]),
    choices: "canned salmon, cooked salmon or salmon fillet",
  },
  {
    name: /^shucked oysters?$/i,
    when: (line) => mentions(line, /\bshells?\b/i),
    choices: "oysters in the shell, which the cook shucks, or a tub of their meat",
  },
  {
    name: /^corned beef$/i,
    when: (line) =>
      (says(line.words, /^whole$/) || isJoint(line)) && !mentions(line, /cooked|sliced/i),
    choices: "corned beef brisket, which is raw, or the cooked meat",
  },
  {
    name: /chicken legs$/i,
    when: (line) => line.unit === null && line.qty > 6 && !mentions(line, /thigh|\d/i),
    choices: "chicken drumsticks or chicken leg quarters",
  },
  {
    name: /^lamb chops?$/i,
    when: (line) => mentions(line, /\b(french\w*|rack|neck|baby)\b/i),
    choices: "lamb rib chop, lamb loin chop or lamb shoulder chop",
  },
  {
    name: /^((beef )?(top )?sirloin|rib.?eye)( of beef)?$/i,
    when: (line) =>
      line.food.idWords.endsWith("steak") &&
      (mentions(line, /\b(whole|rolled|tied|on the bone)\b/i) || isJoint(line)),
    choices: "steaks, or a roast",
  },
  {
    name: /^(?!.*breast).*chicken$/i,
    when: ({ food, unit, words }) =>
      isPrecooked(food) && unit === null && ofKind(words, "pack", "piece").length === 0,
    choices: "a bird, or its meat, as in '1 lb cooked chicken'",
  },
  {
    name: /(turkey|chicken|beef|pork)$/i,
    when: ({ clauses }) =>
      /^or (turkey|chicken|beef|pork) (sausage|bacon|ham)s?$/i.test(clauses[0]),
    choices: "the plain meat, or the same product as in its note",
  },
  {
    name: /^brown shrimp$/i,
    when: ({ words }) => ofKind(words, "size", "origin").some(({ word }) => word !== "small"),
    choices: "shrimp, or the tiny cooked British kind",
  },
  {
    when: (line) =>
      isRawMeat(line.food) &&
      line.unit === undefined &&
      !mentions(line, /\b(for|to|optional|as|if|few)\b|\d ?(oz|ounce|lb|pound|k?g)/i),
    choices: "one of it, or another amount, which must start the line",
  },
  {
    name: /^chicken$/i,
    when: ({ food, words }) =>
      !isPrecooked(food) && (ofKind(words, "piece").length > 0 || says(words, /^bone-in$/)),
    choices: "chicken breast, boneless chicken thigh, cooked chicken or whole chicken",
  },
  {
    name: /^ham( hocks?)?$/i,
    when: ({ words }) => says(words, /^(fresh|raw|uncooked)$/),
    choices: "cured ham, or leg of pork",
  },
  {
    name: /(chicken|duck) breasts?$/i,
    when: ({ unit, words, clauses }) =>
      unit === null &&
      (says(words, /^whole$/) ||
        (!says(words, /^half$/) && clauses.some((clause) => /\bsplit( in half)?$/.test(clause)))),
    choices: "breast halves, or the joined pair, which counts as two halves",
  },
];
