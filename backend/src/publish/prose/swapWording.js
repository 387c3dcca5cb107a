// A step's text may hold `{as written|with the swap}`.
const CHOICE = /\{([^{}|]*)\|([^{}|]*)\}/g;
const TAKES_OBJECT = /^ (the|an?|each|your|it|them)\b/i;
const OPENS_CLAUSE = /(^|[.,;] |\b(and|then|\w+ly) )$/i;

const choose = (typed, side) =>
  typed
    .replace(CHOICE, side)
    .replace(/ +(?=[ .,;]|$)/g, "")
    .trim();

export const hasBrokenChoice = (typed) => /[{|}]/.test(typed.replace(CHOICE, ""));

export const wordingAsWritten = (typed) => choose(typed, "$1");

const inCaseOf = (model, words) =>
  /^\p{Lu}/u.test(model) ? words[0].toUpperCase() + words.slice(1) : words;

function replaceMention(text, { start, end, words, lines }) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const names = [...new Set(lines.map(({ swap }) => swap.food.name))].join(" and ");
  const isVerb = OPENS_CLAUSE.test(before) && TAKES_OBJECT.test(after) && !/at a time/.test(after);
  return before + inCaseOf(words, isVerb ? "grease" : names) + after;
}

/** The step with the swap on. `reader` reads the recipe as written. */
export function wordingWithSwap(typed, reader) {
  const text = choose(typed, "$2").replace(/\bbuttered\b/gi, (word) => inCaseOf(word, "greased"));
  if (!/butter|ghee/i.test(text)) return text;
  const isSwapped = ({ words, lines }) =>
    /butter|ghee/i.test(words) && lines.every(({ swap }) => swap);
  return reader.read(text).listed.filter(isSwapped).reduceRight(replaceMention, text);
}
