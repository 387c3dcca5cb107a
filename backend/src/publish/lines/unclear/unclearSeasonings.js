// Names of spices, herbs and chilies that mean another food to some authors.
import { formsIn } from "../../foods/forms.js";
import { isHerb, isProduce, isSpice } from "../words/foodTests.js";
import { ofKind, takeWords } from "../words/lineWords.js";
import { isByCupOrPound, isCut, isSeasoning, isSpooned, mentions, says } from "./lineTests.js";

const OF_PEPPERCORNS = /^(cracked|crushed|milled|extra|optional|scant|level|heap\w+)$/;

const isTakenAsDried = ({ food, words }) => isSpice(food) && ofKind(words, "form").length === 0;

const isByTheSpoon = (line) => isSpooned(line) || isSeasoning(line);

const SUITS_ANY_FORM =
  /^(optional|divided|if|or|plus|more|sub|to taste|as needed|at most|for (the|dusting|sprinkling)|prefer\w*|crumbled|rubbed)\b/i;

/** A closed list, since any other words may speak of the fresh herb or the whole spice. */
function suitsTheJar(clause, food) {
  const { words, rest } = takeWords(clause);
  const isWorked = ofKind(words, "work").some(({ word }) => word !== "crushed" || !isHerb(food));
  return (
    SUITS_ANY_FORM.test(clause) ||
    formsIn(clause).some(({ form }) => food.forms.includes(form)) ||
    (rest === "" && !isWorked)
  );
}

export const UNCLEAR_SEASONINGS = [
  {
    name: /^(sea )?salt$/i,
    when: (line) =>
      isSpooned(line) &&
      mentions(
        line,
        /^(?!or ).*\b(Maldon|Diamond Crystal|fleur de sel|gros sel|flak\w+|coarse)\b/i,
      ),
    choices: "sea salt, kosher salt, coarse sea salt or flaky sea salt",
  },
  {
    name: /^coriander$/i,
    when: (line) =>
      isTakenAsDried(line) && !isByTheSpoon(line) && !mentions(line, /\b(ground|seeds)\b/i),
    choices: "cilantro, coriander seeds or ground coriander",
  },
  {
    name: /^(parsley|cilantro|chives)$/i,
    when: (line) =>
      line.unit === "tsp" &&
      isProduce(line.food) &&
      line.words.length === 0 &&
      !isCut(line) &&
      !mentions(line, /\b(fresh|snipped|torn|garnish|serving)\b/i),
    choices: "the fresh herb, chopped, or the dried one",
  },
  {
    name: /^fennel$/i,
    when: (line) => isSeasoning(line) || says(line.words, /^sprig$/),
    choices: "fennel seeds, ground fennel, fennel fronds or fennel bulb",
  },
  // Custom makes a spoonful of cumin or allspice ground, but these are spooned both ways.
  {
    name: /^(cloves?|(star )?anise)$/i,
    when: (line) => isSpooned(line) && !mentions(line, /\b(ground|powdered|whole)\b/i),
    choices: "the ground spice or the whole one",
  },
  {
    name: /^green chil\w+( peppers?)?$/i,
    when: (line) =>
      isProduce(line.food) &&
      (mentions(line, /^(mild|large|roasted|parched|broiled|peeled|prepared)\b/i) ||
        isByCupOrPound(line)),
    choices: "Anaheim chili, poblano, long green chili, serrano chili or canned green chilies",
  },
  {
    when: (line) =>
      /^dried (?!chipotle).* chili$/.test(line.food.idWords) &&
      (isByTheSpoon(line) || says(line.words, /^(ground|powdered|flaked)$/)) &&
      !mentions(line, /^(whole|few|several|chopped|minced)\b/i),
    choices: "whole dried chilies, red pepper flakes or pure ground chili",
  },
  {
    name: /^pasilla/i,
    when: (line) => !mentions(line, /\b(dried|dry|soaked|toasted|pod)/i),
    choices: "dried pasilla chili, or poblano, as in California",
  },
  {
    name: /^Italian herbs$/i,
    when: isCut,
    choices: "Italian seasoning, or fresh herbs, each on its own line",
  },
  {
    name: /^(allspice|cardamom|cumin|coriander|nutmeg)$/i,
    when: (line) =>
      isTakenAsDried(line) &&
      ((line.unit === null && line.words.length === 0) ||
        mentions(line, /^(cracked|crushed)\b|\b(mill|grinder|mortar|for grating)\b/i)),
    choices: "the ground spice or the whole one",
  },
  {
    name: /^cardamom/i,
    when: (line) => mentions(line, /^(from )?black\b(?! seeds)/i),
    choices: "green cardamom or black cardamom",
  },
  {
    name: /^mustard$/i,
    when: (line) => mentions(line, /^(plain|regular)$|(such as|like|preferably) (?!Dijon)\p{Lu}/u),
    choices: "Dijon mustard, yellow mustard or coarse mustard",
  },
  {
    name: /^mustard$/i,
    when: ({ words }) => says(words, /^(pinch|dash)$/),
    choices: "mustard powder or Dijon mustard",
  },
  {
    name: /mustard$/i,
    when: (line) =>
      /^(dijon|yellow) /.test(line.food.idWords) && mentions(line, /^(?!or ).*(English|Colman)/i),
    choices: "English mustard, which may hold wheat, or a milder one",
  },
  {
    name: /^green peppercorns$/i,
    when: (line) =>
      mentions(line, /\b(drained|rinsed|soft|brine|chopped)\b/i) && !says(line.words, /^dried$/),
    choices: "dried green peppercorns or brined green peppercorns",
  },
  {
    name: /^ginger$/i,
    when: isTakenAsDried,
    choices: "fresh ginger or ground ginger",
  },
  {
    name: /^(fresh )?chili$/i,
    when: (line) =>
      isByCupOrPound(line) && !mentions(line, /fresh|(chopp|minc|dic|slic|seed|stemm)ed/i),
    choices: "fresh chili, or the stew, which must be listed as its foods",
  },
  {
    name: /^(red )?chil(e|l?i|l?ie)s?$/i,
    when: (line) => isSeasoning(line) && !isCut(line) && !mentions(line, /\bfresh\b/i),
    choices: "pure ground chili, red pepper flakes, or fresh chili, chopped",
  },
  { name: /^minced onions?$/i, when: isTakenAsDried, choices: "yellow onion or onion flakes" },
  { name: /^orange peel$/i, when: isTakenAsDried, choices: "orange zest or dried orange peel" },
  {
    name: /^ginger$/i,
    when: ({ words }) => says(words, /^stem$/),
    choices: "fresh ginger, or the kind in sugar syrup, which the diet rules out",
  },
  {
    name: /^(dried )?chipotles?( chil\w+)?( peppers?)?$/i,
    when: (line) =>
      ofKind(line.words, "form").length === 0 || (line.food.plural && isByTheSpoon(line)),
    choices: "ground chipotle, dried chipotle chili, or the canned kind, which holds sugar",
  },
  {
    name: /^(ground |cracked )?peppers?$/i,
    when: ({ fullName, words, clauses }) =>
      /s$/i.test(fullName) ||
      ofKind(words, "quality", "origin", "work").some(({ word }) => !OF_PEPPERCORNS.test(word)) ||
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
    name: /^(allspice|cardamom|cumin|coriander|basil|dill|marjoram|mint|oregano|rosemary|sage|tarragon|thyme)$/i,
    when: (line) =>
      isTakenAsDried(line) &&
      ofKind(line.words, "origin", "brand").length === 0 &&
      line.clauses.some((each) => !/[\d¼-¾]/.test(each) && !suitsTheJar(each, line.food)),
    choices: "it dried or ground, or else fresh or whole",
  },
];
