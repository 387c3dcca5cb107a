import { scalingAmounts } from "../measures/scalingAmounts.js";
import { unclearMeasures } from "../measures/unclearMeasures.js";
import { isWatched } from "./foodWords.js";
import { hasBrokenMark, withoutMarks } from "./notEaten.js";
import { strayMessage } from "./strayMessages.js";

const BROKEN_MARK = "Put a ~ on each side of a few words that are not eaten: 'like ~wet sugar~'.";
const WATCHED_EMOJI = /[🥜🌰🥚🍳🧀🥛🧈🥥🐟🦐🍤🦀🦞🦪🦑🍞🥖🍚🍝🌽🍅🌶🥔🍆🍯🧄🧅]/u;

function foodProblems(text, strays) {
  if (hasBrokenMark(text)) return [BROKEN_MARK];
  const [emoji] = text.match(WATCHED_EMOJI) ?? [];
  return [...strays.map(strayMessage), ...(emoji ? [`Write ${emoji} in words.`] : [])];
}

function numberProblems(text, reader) {
  const unclear = unclearMeasures(text);
  return unclear.length > 0 ? unclear : scalingAmounts(text, reader.findListed);
}

/** Outside the steps, a text may name other foods, but none that puts a flag in doubt. */
export function titleProblems(text, reader) {
  const isFault = (stray) => isWatched(stray) && (stray.meant || !stray.isAkin);
  return foodProblems(text, reader.read(text).strays.filter(isFault));
}

/** For a description, and for how a dish is served or kept. */
export const adviceProblems = (text, reader) => [
  ...titleProblems(text, reader),
  ...unclearMeasures(withoutMarks(text)),
];

export const noteProblems = (text, reader) => [
  ...titleProblems(text, reader),
  ...numberProblems(withoutMarks(text), reader),
];

export const stepProblems = (text, reader, { strays } = reader.read(text)) => [
  ...foodProblems(
    text,
    strays.filter(({ foods }) => !foods.some((food) => food.neverBought)),
  ),
  ...numberProblems(withoutMarks(text), reader),
];
