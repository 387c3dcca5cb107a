const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const withCommas = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count, one, many = `${one}s`) =>
  `${withCommas(count)} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export const listOf = (words, joiner = "and") =>
  words.length < 2 ? words.join("") : `${words.slice(0, -1).join(", ")} ${joiner} ${words.at(-1)}`;

/** As listOf, but a long list ends in "and 6 more". */
export const shortListOf = (words, most = 4) =>
  listOf(
    words.length > most ? [...words.slice(0, most - 1), `${words.length - most + 1} more`] : words,
  );

/** "45 min", "1 h 15 min", and "7 days" for a ferment. */
export function durationText(minutes) {
  if (minutes >= 2 * MINUTES_PER_DAY) return `${Math.round(minutes / MINUTES_PER_DAY)} days`;
  if (minutes <= MINUTES_PER_HOUR) return `${minutes} min`;
  const rest = minutes % MINUTES_PER_HOUR;
  return `${Math.floor(minutes / MINUTES_PER_HOUR)} h${rest ? ` ${rest} min` : ""}`;
}
