/** The phrases of a comma-separated list. One spelling serves for singular and plural. */
export const wordList = (text) => text.split(",").map((phrase) => phrase.trim());

/** Each first followed by each second: almond and coconut, by flour and milk, make four phrases. */
export const pairs = (firsts, seconds) =>
  firsts.flatMap((first) => seconds.map((second) => `${first} ${second}`));
