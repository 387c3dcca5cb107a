// Finds the food's name in a phrase such as "finely chopped fresh parsley leaves for serving".
import { formOfUnit } from "../foods/forms.js";
import { isCan, isPlural, ofKind, takeWords } from "./lineWords.js";

const MOST_WORDS_BEFORE = 8;
const OPENS_NOTE =
  /^(?:$|(?:for|to|as|if|at|in|into|with|without|from|on the|including|weighing|(?:cross|length)(?:wise|ways)|diagonally|plus|about|such as|like|preferably|ideally|only|garnish|or (?:more|less|to|as)|\+ (?:more|extra))\b)/i;
const KNIFE_WORK =
  /\b(chopped|minced|diced|sliced|grated|shredded|torn|snipped|peeled|lea(f|ves)|garnish)\b/i;

/** What the rest of a line says about a bare name such as "thyme". */
function cluesIn({ quantities: [first], clauses }, words) {
  const text = [...words.map(({ word }) => word), ...clauses].join(" ");
  const pieces = ofKind(words, "piece", "vague");
  const traces = ofKind(words, "trace").filter(({ word }) => word !== "few");
  const isTrace = traces.length > 0 && pieces.length === 0;
  const isSpooned = ["tsp", "tbsp"].includes(first?.unit);
  const isCut = KNIFE_WORK.test(text);
  return {
    isCut,
    isCount:
      (first ? !first.unit : /\bfew\b/.test(text)) &&
      !isTrace &&
      !pieces.some(({ word, kind }) => kind === "vague" || formOfUnit(word)),
    isFresh: isCut || pieces.length > 0 || (Boolean(first) && !isSpooned && !isTrace),
    isTeaspooned: (first?.unit === "tsp" || isTrace) && ofKind(words, "work").length === 0,
  };
}

/** The table's name for a food that the author named by less: "3 sprigs thyme", "1 tsp pepper". */
function impliedName(name, { isCut, isCount, isFresh, isTeaspooned }, foods) {
  const known = (aisle, ...words) =>
    words
      .map((word) => `${word} ${name}`)
      .filter((each) => foods.named(each) && (!aisle || foods.named(each).aisle === aisle));
  const [fresh] = known("Produce", "fresh");
  const spices = known("Spices", "dried", "ground");
  const isOneSpice = new Set(spices.map(foods.named)).size === 1;
  return [
    ...known(null, "homemade"),
    ...(isCount && !isCut ? known(null, "whole") : []),
    isFresh && fresh,
    !isFresh && isOneSpice && (isTeaspooned ? spices[0] : !fresh && known("Spices", "ground")[0]),
  ].find(Boolean);
}

const subsetsOf = (words) =>
  words
    .reduceRight((sets, word) => [...sets, ...sets.map((set) => [word, ...set])], [[]])
    .sort((a, b) => b.length - a.length);

/** The ways to cut the phrase into words `before`, the `core` of a name, pieces `after` and a note. */
function* cutsOf(phrase) {
  const { words: before, rest } = takeWords(phrase);
  if (before.length > MOST_WORDS_BEFORE) return;
  const parts = rest.split(" ");
  for (let end = parts.length; end >= 0; end -= 1) {
    const core = parts.slice(0, end).join(" ");
    const after = takeWords(parts.slice(end).join(" "), ({ kind }) => kind === "piece");
    // Names match without their punctuation, which would lose a stray figure or a question mark.
    if (/[¼-¾⅐-⅞%?/+]/.test(core) || !OPENS_NOTE.test(takeWords(after.rest).rest)) continue;
    const note = /^(and|only)\b/i.test(after.rest) ? parts.slice(end).join(" ") : after.rest;
    yield { before, core, after: after.words, note };
  }
}

/** The names that a cut may hold, the fullest first, each with the words that it `uses`. */
function* namesIn({ before, core, after }) {
  const spell = (word) => (isCan(word) ? "canned" : word.typed);
  // "2 leaves lettuce" is no leaf lettuce, but "2 sticks cinnamon" are cinnamon sticks.
  const leading = before.filter((word) => !core || !isPlural(word) || isCan(word));
  const endings = [...ofKind(core ? [...before, ...after] : [], "piece").map((word) => [word]), []];
  for (const lead of subsetsOf(leading)) {
    for (const ending of endings) {
      const name = [...lead.map(spell), core, ...ending.map(spell)].filter(Boolean).join(" ");
      yield { name, uses: [...lead, ...ending] };
    }
  }
}

/**
 * Gives `{name, typedName, words, uses, note}`: a name that the table knows, what the author wrote
 * of it, the LineWords around it and those that are part of it, and any text after it.
 */
export function findFoodName(phrase, line, foods) {
  for (const cut of cutsOf(phrase)) {
    const words = [...cut.before, ...cut.after];
    const context = { ...line, clauses: [cut.note, ...line.clauses] };
    for (const { name: typedName, uses } of namesIn(cut)) {
      const others = words.filter((word) => !uses.includes(word));
      const clues = cluesIn(context, others);
      const name = foods.named(typedName) ? typedName : impliedName(typedName, clues, foods);
      // "Fresh sage leaf" is in the table only for lines that count leaves.
      if (!name || (/^fresh .* leaf$/.test(foods.named(name).name) && !clues.isCount)) continue;
      return { name, typedName, words, uses, note: cut.note };
    }
  }
  return null;
}
