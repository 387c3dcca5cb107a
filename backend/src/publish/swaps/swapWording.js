// How a step reads with another fat in the place of its butter or ghee.
import { inCaseOf } from "../text/spans.js";

// In these, § stands for the fat's name.
const NAMED_TWICE = /§(,| and| with| in) (the )?§/;
const SHARE = String.raw`(the|a|half|of|rest|last|most|remaining|([a-z]+[- ])?(third|quarter)s?)`;
const MELTS = new RegExp(String.raw`\bmelt(ed)?( ${SHARE})* §|§ (melts?|has melted|foams)\b`);
const WRONG_CUES = { ghee: /§[^.]* foams/, butter: /§[^.]* shimmers/ };

/** A step's Part as it reads with a fat, or undefined if it reads as written. */
export function wordsWithFat({ kind, words, lines, isVerb }, { replacements }) {
  if (kind === "text") return words.replace(/\bbuttered\b/gi, (word) => inCaseOf(word, "greased"));
  const isReplaced =
    kind === "ingredient" &&
    /butter|ghee/i.test(words) &&
    lines.every((line) => replacements.has(line));
  if (!isReplaced) return undefined;
  const names = new Set(lines.map((line) => replacements.get(line).food.name));
  return inCaseOf(words, isVerb ? "grease" : [...names].join(" and "));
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
