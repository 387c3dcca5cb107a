// Finds the food's name in a phrase such as "finely chopped fresh parsley leaves for serving".
import { cluesIn, impliedName } from "./impliedName.js";
import { isCan, isPlural, ofKind, takeWords } from "../words/lineWords.js";
import { shorterName } from "./longerNames.js";

const MOST_WORDS_BEFORE = 8;

const PART_OF_IT =
  /^(leaf|stem|stalk|sprig|frond|rib|bulb|head|floret|flesh|pulp|piece|wedge|slice|segment)$/;

const OPENS_NOTE =
  /^(?:$|(?:for|per|to|as|if|at|in|into|with|without|from|on the|of (?:your )?choice|together|mixed with [^,]*water|including|weighing|(?:cross|length)(?:wise|ways)|diagonally|plus|about|such as|like|preferably|ideally|only|garnish|or (?:more|less|to|as)|\+ (?:more|extra)|more (?:to|as|if))\b)/i;

/** "Finely chopped" and "for serving" are notes, but "short ribs" after "chuck" is another cut. */
function isNote(text) {
  const { words, rest } = takeWords(text);
  const { words: opening } = takeWords(text, ({ kind }) => !["work", "manner"].includes(kind));
  const isNoun = (word) => isPlural(word) || word.kind === "piece";
  const goesOnWithName = opening.some(isNoun) || ofKind(words.slice(0, 1), "variety", "trace")[0];
  return OPENS_NOTE.test(text) || (OPENS_NOTE.test(rest) && !goesOnWithName);
}

/** "Thai basil leaves" are no basil leaves, since Thai basil is a food of its own. */
function opensOtherName(words, typedName, food, foods) {
  const parts = typedName.split(" ");
  return ofKind(words, "quality", "origin", "variety").some(({ typed }) =>
    parts.slice(1).some((_, last) => {
      const other = foods.named([typed, ...parts.slice(0, last + 1)].join(" "));
      return other && other !== food && other.id !== food.partOf;
    }),
  );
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
    if (/[¼-¾⅐-⅞%?/+]/.test(core) || !isNote(after.rest)) continue;
    // "Celery and leaves" is one food, but "salt and freshly ground" has lost its second.
    if (
      /^and\b/i.test(after.rest) &&
      ![...after.words, ...takeWords(after.rest).words].some(({ word }) => PART_OF_IT.test(word))
    )
      continue;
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
      const name = foods.named(typedName)
        ? typedName
        : (impliedName(typedName, clues, foods) ?? shorterName(typedName, foods));
      const food = name && foods.named(name);
      if (!food || opensOtherName(others, typedName, food, foods)) continue;
      // "Fresh sage leaf" is in the table only for lines that count leaves.
      if (/^fresh .* leaf$/.test(food.idWords) && !clues.isCount) continue;
      return { name, typedName, words, uses, note: cut.note };
    }
  }
  return null;
}
