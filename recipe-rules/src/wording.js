import { secondsText } from "./durationText.js";

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const withCommas = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, one, many = `${one}s`) =>
  `${withCommas(count)} ${count === 1 ? one : many}`;

/** A food as it is named with no amount: "onions", "butter". */
export const foodName = ({ name, plural }) => plural ?? name;

/** "a", "a and b", "a, b and c". */
export const listOf = (words, joiner = "and") =>
  words.length < 2 ? words.join("") : `${words.slice(0, -1).join(", ")} ${joiner} ${words.at(-1)}`;

/** As listOf, but a long list ends in "and 6 more". */
export const shortListOf = (words, most = 4) =>
  listOf(
    words.length > most ? [...words.slice(0, most - 1), `${words.length - most + 1} more`] : words,
  );

/** "45 min", "1 h 15 min", and "7 days" for a ferment. */
export const durationText = (minutes) => secondsText(minutes * 60);

/** All that follows the text's last full stop. */
export const lastSentenceOf = (text) => text.split(/[.!?] /).at(-1);
