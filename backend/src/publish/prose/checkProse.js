import { scalingAmounts } from "../measures/scalingAmounts.js";
import { unclearMeasures } from "../measures/unclearMeasures.js";
import { pattern } from "../text/pattern.js";
import { isWatched } from "./foodWords.js";
import { hasBrokenMark, withoutMarks } from "./notEaten.js";
import { strayMessage, substituteMessage } from "./strayMessages.js";
import { unnamedFoodProblems } from "./unnamedFoods.js";

const BROKEN_MARK = "Put a ~ on each side of a few words that are not eaten: 'like ~wet sugar~'.";
const WATCHED_EMOJI = /[🥜🌰🥚🍳🧀🥛🧈🥥🐟🦐🍤🦀🦞🦪🦑🍞🥖🍚🍝🌽🍅🌶🥔🍆🍯🧄🧅]/u;

function foodProblems(text, strays, messageFor = strayMessage) {
  if (hasBrokenMark(text)) return [BROKEN_MARK];
  const [emoji] = text.match(WATCHED_EMOJI) ?? [];
  return [...strays.map(messageFor), ...(emoji ? [`Write ${emoji} in words.`] : [])];
}

function numberProblems(text, reader) {
  const unclear = unclearMeasures(text);
  return unclear.length > 0 ? unclear : scalingAmounts(text, reader.findListed);
}

/** Outside the steps, a text may name other foods, but none that puts a flag in doubt. */
const watchedStrays = (text, reader, isExcused) =>
  reader
    .read(text)
    .strays.filter((stray) => isWatched(stray) && (stray.meant || !isExcused(stray)));

export const titleProblems = (text, reader) =>
  foodProblems(
    text,
    watchedStrays(text, reader, ({ isAkin }) => isAkin),
  );

/** For a description, and for how a dish is served or kept. */
export const adviceProblems = (text, reader) => [
  ...titleProblems(text, reader),
  ...unnamedFoodProblems(text, reader),
  ...unclearMeasures(withoutMarks(text)),
];

const isOfListedKind = ({ isAkin, isOfListedFamily }) => isAkin || isOfListedFamily;

const isBought = ({ foods }) => !foods.some((food) => food.neverBought);

// "Studded with 3 cloves" and "soaked in wine" use a food, but "packed in oil" comes so.
const WORKED_WITH = String.raw`\b(?!packed|canned|tinned|stored|preserved|cured|flavou?red)(?:\w{2,}ed|stuck|beaten)(?: \w+){0,3} (?:with|in)`;
const AND_ALSO = String.raw`\b(?:plus|along with|as well as|with (?:some|a little|a \w+ of))|(?:^|\w{2}ed,? |\bfor \w+ )(?:and|&)|(?:^|, )half`;
const ADDS_A_FOOD = pattern(
  String.raw`(?:${WORKED_WITH}|${AND_ALSO}) (?:(?!(?:for|to|on|the|or|in|into) )[^ ,]+ ){0,4}(?<!\b(?:its|their) )$`,
);

function addedFoodProblems(text, reader) {
  const isAdded = (stray) =>
    !isWatched(stray) &&
    !isOfListedKind(stray) &&
    isBought(stray) &&
    ADDS_A_FOOD.test(text.slice(0, stray.start));
  return reader.read(text).strays.filter(isAdded).map(strayMessage);
}

const OFFERS_ANOTHER =
  /\b((?<!\b(no|without) [^,]*)or|sub\w*|swap|instead|can (also )?use|works?)\b/i;

const MARKED_SUBSTITUTE =
  /(?<=(?:^|, )(?:or|sub|substitute|swap|you can|can) (?:(?:also|use|sub|with) )*)~[^~]+~/gi;

const messageInNote = (text) => (stray) =>
  (OFFERS_ANOTHER.test(text) && !stray.meant ? substituteMessage : strayMessage)(stray);

/** A note may also give examples of its food: "white fish, such as cod". */
export const noteProblems = (text, reader) => [
  ...foodProblems(
    text,
    watchedStrays(text.replace(MARKED_SUBSTITUTE, withoutMarks), reader, isOfListedKind),
    messageInNote(text),
  ),
  ...addedFoodProblems(text, reader),
  ...unnamedFoodProblems(text, reader),
  ...numberProblems(withoutMarks(text), reader),
];

export const stepProblems = (text, reader) => [
  ...unnamedFoodProblems(text, reader),
  ...foodProblems(text, reader.read(text).strays.filter(isBought)),
  ...numberProblems(withoutMarks(text), reader),
];
