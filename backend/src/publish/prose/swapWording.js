// How a step reads with another fat in the place of its butter or ghee.
import { chooseWording } from "./choices.js";
import { OPENS_CLAUSE } from "./listedFoods.js";

const OBJECT_FOLLOWS = /^ (the|them|it|each|both|an?(?! \w+ at a time)|your|half)\b/i;

// In these, § stands for the fat's name.
const NAMED_TWICE = /§(,| and| with| in) (the )?§/;
const SHARE = String.raw`(the|a|half|of|rest|last|most|remaining|([a-z]+[- ])?(third|quarter)s?)`;
const MELTS = new RegExp(String.raw`\bmelt(ed)?( ${SHARE})* §|§ (melts?|has melted|foams)\b`);
const WRONG_CUES = { ghee: /§[^.]* foams/, butter: /§[^.]* shimmers/ };

const inCaseOf = (model, words) =>
  /^\p{Lu}/u.test(model) ? words[0].toUpperCase() + words.slice(1) : words;

function replaceMention(text, { start, end, words, lines }, replacements) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const names = [...new Set(lines.map((line) => replacements.get(line).food.name))].join(" and ");
  const isVerb = OPENS_CLAUSE.test(before) && OBJECT_FOLLOWS.test(after);
  return before + inCaseOf(words, isVerb ? "grease" : names) + after;
}

/** The step as it reads with `fat`. `reader` reads the recipe as written. */
export function wordingWithFat(typed, reader, fat) {
  const { replacements } = fat;
  const text = chooseWording(typed, fat).replace(/\bbuttered\b/gi, (word) =>
    inCaseOf(word, "greased"),
  );
  if (!/butter|ghee/i.test(text)) return text;
  const isReplaced = ({ words, lines }) =>
    /butter|ghee/i.test(words) && lines.every((line) => replacements.has(line));
  return reader
    .read(text)
    .listed.filter(isReplaced)
    .reduceRight((result, mention) => replaceMention(result, mention, replacements), text);
}

/** Where the fat's name makes no sense in the written one's place: "melt the olive oil". */
export function awkwardWordings(text, { replacements }) {
  return [...replacements.values()].flatMap(({ food: { id, name, liquid } }) => {
    const marked = text.toLowerCase().replaceAll(name.toLowerCase(), "§");
    const faults = [NAMED_TWICE, liquid && MELTS, WRONG_CUES[id]].filter(Boolean);
    const [words] = faults.flatMap((fault) => marked.match(fault)?.[0] ?? []);
    return words
      ? `With ${name} this reads '${words.replaceAll("§", name)}'. Reword it with {as written|${name}=another wording}.`
      : [];
  });
}
