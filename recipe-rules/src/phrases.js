import { foldText } from "./foldText.js";

const WORD = /&|[\p{L}\p{M}\d]+(?:['‘’`´][\p{L}\p{M}]+)*/gu;
// What parts one thought from the next: "the almonds, butter and salt" holds no almond butter.
const PAUSE = /[,;:.!?()[\]{}|/+—]|\s[-–]\s/;

const MAX_RECENT_TEXTS = 2000;

// Grits and greens are not more than one grit or green.
const IRREGULAR_STEMS = new Map(
  Object.entries({ geese: "goose", feet: "foot", grits: "grits", greens: "greens" }),
);
// The first rule that fits gives a singular and its plural one stem, which need not be a word.
const STEM_RULES = [
  [/(lea|loa|hal|cal)ves$/, "$1f"],
  [/([^aeiou])(?:ies|ie|y)$/, "$1i"],
  [/(o|ch|sh|ss|x)es?$/, "$1"],
  [/([^aeiou]u)ses$/, "$1"],
  [/(.[^s])s$/, "$1"],
];

function workOutStem(word) {
  const folded = word === "&" ? "and" : foldText(word);
  if (IRREGULAR_STEMS.has(folded)) return IRREGULAR_STEMS.get(folded);
  const rule = STEM_RULES.find(([ending]) => ending.test(folded));
  return rule ? folded.replace(...rule) : folded;
}

// A catalog repeats a few thousand words a great many times.
const knownStems = new Map();

/** What a word shares with its plural. */
export function stemOf(word) {
  if (!knownStems.has(word)) knownStems.set(word, workOutStem(word));
  return knownStems.get(word);
}

function splitIntoWords(text) {
  const words = [];
  for (const match of text.matchAll(WORD)) {
    const start = match.index;
    const previous = words[words.length - 1];
    const gap = previous ? text.slice(previous.end, start) : " ";
    const followsPause = gap !== " " && PAUSE.test(gap);
    words.push({ stem: stemOf(match[0]), start, end: start + match[0].length, followsPause });
  }
  return words;
}

// The same names come up in every recipe, and several finders read one text in turn.
const recentTexts = new Map();

function wordsOf(text) {
  if (recentTexts.size > MAX_RECENT_TEXTS) recentTexts.clear();
  if (!recentTexts.has(text)) recentTexts.set(text, splitIntoWords(text));
  return recentTexts.get(text);
}

/** The form in which two spellings are equal, whatever their case, accents, plurals or marks. */
export function phraseKey(text) {
  return wordsOf(text)
    .map((word) => word.stem)
    .join(" ");
}

/** Whether the text has the phrase as whole words, compared as by `phraseKey`. */
export const hasPhrase = (text, phrase) =>
  ` ${phraseKey(text)} `.includes(` ${phraseKey(phrase)} `);

const newNode = () => ({ next: new Map(), endsPhrase: false, mayFollowPause: false });

function buildWordTree(entries) {
  const root = newNode();
  for (const [phrase, value] of entries) {
    let node = root;
    for (const { stem, followsPause } of wordsOf(phrase)) {
      if (!node.next.has(stem)) node.next.set(stem, newNode());
      node = node.next.get(stem);
      if (followsPause) node.mayFollowPause = true;
    }
    Object.assign(node, { endsPhrase: true, value });
  }
  return root;
}

function phrasesAmong(words, root) {
  const phrases = [];
  for (let first = 0; first < words.length; first += 1) {
    let node = root;
    for (let last = first; last < words.length; last += 1) {
      node = node.next.get(words[last].stem);
      if (!node || (last > first && words[last].followsPause && !node.mayFollowPause)) break;
      if (node.endsPhrase) phrases.push({ value: node.value, first, last });
    }
  }
  return phrases;
}

function longestWithoutOverlap(phrases, wordCount) {
  if (phrases.length < 2) return phrases;
  const taken = new Array(wordCount).fill(false);
  const kept = [];
  phrases.sort((a, b) => b.last - b.first - (a.last - a.first) || a.first - b.first);
  for (const phrase of phrases) {
    if (taken.slice(phrase.first, phrase.last + 1).includes(true)) continue;
    taken.fill(true, phrase.first, phrase.last + 1);
    kept.push(phrase);
  }
  return kept.sort((a, b) => a.first - b.first);
}

/**
 * Takes [phrase, value] entries and gives `find(text)`, which lists the phrases in the text, in
 * order, as {value, start, end}. Of two that overlap, the one of more words wins, then the earlier.
 * As in a Map, a later entry replaces an earlier one with the same `phraseKey`.
 */
export function createPhraseFinder(entries) {
  const root = buildWordTree(entries);
  return (text) => {
    const words = wordsOf(text);
    return longestWithoutOverlap(phrasesAmong(words, root), words.length).map(
      ({ value, first, last }) => ({ value, start: words[first].start, end: words[last].end }),
    );
  };
}
