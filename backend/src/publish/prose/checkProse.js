import { allergensInName } from "@arrowroot/recipe-rules/dietRules";
import { withoutFigures } from "./figuresOfSpeech.js";
import { scalingAmounts, unclearMeasures } from "./strayAmounts.js";

// Things that a recipe can make without their usual grain, milk or sugar.
const DISH_FORM =
  /(bread|biscuit|brownie|bun|cake|candy|candie|caramel|cereal|cookie|cracker|crouton|crumble|crust|custard|dressing|dumpling|fudge|gnocchi|granola|ice cream|jam|jelly|ketchup|lasagna|marshmallow|mayonnaise|muffin|noodle|pastry|pesto|pie|pizza|porridge|pudding|ranch|roll|sauce|scone|taco|tortilla|waffle|wrap)s?$/i;

export const bannedMessage = ({ words, bannedAs }) =>
  `'${words}' is not allowed in this catalog (${bannedAs}). Remove it, or name the allowed food in full.`;

/** Allergens among words that the food table does not know: "top with chopped nuts". */
function unknownAllergens(rest, classes) {
  const lackedIn = (text) => allergensInName(text).filter((each) => !classes.has(each));
  const lacked = lackedIn(rest);
  if (lacked.length === 0) return [];
  const suspects = [...rest.matchAll(/\p{L}+/gu)]
    .filter(([word]) => lackedIn(word).length > 0)
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
  const isAllFigures = suspects.length > 0 && withoutFigures(rest, suspects).length === 0;
  return isAllFigures ? [] : lacked;
}

function foodProblems({ foreign, rest }, lines, { mustBeListed }) {
  const classes = new Set(lines.flatMap(({ food }) => food.classes));
  const problemsWith = (mention) => {
    if (mention.bannedAs) return [bannedMessage(mention)];
    const added = mention.food.classes.filter((each) => !classes.has(each));
    if (added.length === 0 && !mustBeListed) return [];
    const effect = added.length > 0 ? `, and it adds ${added.join(" and ")}` : "";
    return [`'${mention.words}' is not among the ingredients${effect}. List it, or leave it out.`];
  };
  return [
    ...foreign.flatMap(problemsWith),
    ...unknownAllergens(rest, classes).map(
      (allergen) => `This adds ${allergen}, which no ingredient has. List it, or leave it out.`,
    ),
  ];
}

function numberProblems(text, reader) {
  const unclear = unclearMeasures(text);
  return unclear.length > 0 ? unclear : scalingAmounts(text, reader.findListed);
}

/** A title may name what the recipe makes (Cassava Tortillas), but nothing banned beside it. */
export function titleProblems(title, reader) {
  const { listed, foreign } = reader.read(title);
  const isMadeHere = ({ words, start }) =>
    DISH_FORM.test(words) &&
    (!/ (with|over|on|in) /i.test(title.slice(0, start)) ||
      listed.some(({ end }) => end === start - 1));
  return foreign.filter((mention) => mention.bannedAs && !isMadeHere(mention)).map(bannedMessage);
}

export const descriptionProblems = (text, reader) => [
  ...reader
    .read(text)
    .foreign.filter(({ bannedAs }) => bannedAs)
    .map(bannedMessage),
  ...unclearMeasures(text),
];

export const keepingProblems = (text, reader) => [
  ...foodProblems(reader.read(text), reader.lines, { mustBeListed: false }),
  ...unclearMeasures(text),
];

export const noteProblems = (text, reader) => [
  ...foodProblems(reader.read(text), reader.lines, { mustBeListed: false }),
  ...numberProblems(text, reader),
];

export const stepProblems = (text, reader, mentions = reader.read(text)) => [
  ...foodProblems(mentions, reader.lines, { mustBeListed: true }),
  ...numberProblems(text, reader),
];
