// A step's text may hold `{as written|with the swap}`.
import { isCommand } from "./figuresOfSpeech.js";

const CHOICE = /\{([^{}|]*)\|([^{}|]*)\}/g;
const NAMED_TWICE = /§(,| and| with| in) (the )?§/;
const MELTED = /\bmelt(ed)?( (the|half|of|rest|remaining))* §|§ (melts|has melted|foams)/;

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
  const isVerb = isCommand(before, after) && !/^ an? \w+ at a time/.test(after);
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

/** Where putting the swap's name in the butter's place does not make sense. */
export function awkwardSwaps(swapped, lines) {
  return lines
    .flatMap(({ swap }) => swap?.food ?? [])
    .flatMap(({ name, liquid }) => {
      const marked = swapped.toLowerCase().replaceAll(name.toLowerCase(), "§");
      const [words] = marked.match(NAMED_TWICE) ?? ((liquid && marked.match(MELTED)) || []);
      return words
        ? `With the swap this reads '${words.replaceAll("§", name)}'. Reword it with {as written|with the swap}.`
        : [];
    });
}
