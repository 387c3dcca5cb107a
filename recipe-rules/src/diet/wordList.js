/** The phrases of a comma-separated list. One spelling serves for singular and plural. */
export const wordList = (text) => text.split(",").map((phrase) => phrase.trim());

/** The source of a pattern that matches any phrase of such a list. */
export const anyOf = (text) => `(?:${wordList(text).join("|")})`;

/** Each first followed by each second: almond and coconut, by flour and milk, make four phrases. */
export const pairs = (firsts, seconds) =>
  firsts.flatMap((first) => seconds.map((second) => `${first} ${second}`));
