import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { TITLE_SIDES } from "./mentions.js";
import { scalingAmounts } from "./strayAmounts.js";
import { unclearMeasures } from "./unclearMeasures.js";

// Things that a recipe can make without their usual grain, milk or sugar.
const DISH_FORMS = wordList(`
  bagel, biscotti, biscuit, bread, bun, candy, cheesecake, cracker, crouton, flatbread, focaccia,
  gingerbread, gnocchi, granola, hummus, ice cream, lasagna, marshmallow, marzipan, muesli, naan,
  noodle, pasta, pastry, pie crust, pizza crust, risotto, shortbread, tabbouleh, toffee,
  tortilla`).map(phraseKey);

export const bannedMessage = ({ words, kind }) =>
  `The diet rules out '${words}' (${kind.replace("-", " ")}). Remove it, or name the allowed food in full.`;

function unlistedMessage({ words, adds }) {
  const effect = adds.length > 0 ? `, and adds ${adds.join(" and ")}` : "";
  return `'${words}' is not among the ingredients${effect}. List it, or leave it out.`;
}

const changesFlags = ({ adds }) => adds.length > 0;

const foodProblems = ({ banned, unlisted }, isFault) => [
  ...banned.map(bannedMessage),
  ...unlisted.filter(isFault).map(unlistedMessage),
];

function numberProblems(text, reader) {
  const unclear = unclearMeasures(text);
  return unclear.length > 0 ? unclear : scalingAmounts(text, reader.findListed);
}

/** A title may name what the recipe makes (Cassava Tortillas), but nothing banned beside it. */
export function titleProblems(title, reader) {
  const { listed, banned } = reader.read(title);
  const isMadeHere = ({ words, start }) =>
    DISH_FORMS.includes(phraseKey(words)) &&
    (!TITLE_SIDES.test(title.slice(0, start)) || listed.some(({ end }) => end === start - 1));
  return banned.filter((mention) => !isMadeHere(mention)).map(bannedMessage);
}

export const descriptionProblems = (text, reader) => [
  ...reader.read(text).banned.map(bannedMessage),
  ...unclearMeasures(text),
];

/** For how a dish is served or kept, which may name other foods but none that changes a flag. */
export const adviceProblems = (text, reader) => [
  ...foodProblems(reader.read(text), changesFlags),
  ...unclearMeasures(text),
];

export const noteProblems = (text, reader) => [
  ...foodProblems(reader.read(text), changesFlags),
  ...numberProblems(text, reader),
];

export const stepProblems = (text, reader, mentions = reader.read(text)) => [
  ...foodProblems(mentions, () => true),
  ...numberProblems(text, reader),
];
