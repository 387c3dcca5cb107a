// An ingredient line is `[amount [unit]] food[, note] [-> another such line]...`.
import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { hiddenIn } from "../diet/checkBoughtFoods.js";
import { firstRefusal } from "../firstRefusal.js";
import { bannedMessage } from "../prose/strayMessages.js";
import { meantFood } from "./meantFood.js";
import {
  NUMBER,
  NUMBER_WORD,
  numberValue,
  RANGE_JOINER,
  UNCLEAR_FRACTION,
} from "@arrowroot/recipe-rules/numbers";
import { refusalOfUnit, unitNamed } from "./unitWords.js";

const MAX_AMOUNT = 200;
const SWAP_ARROW = / ?(?:[-–—=]+>|→) ?/;
const AMOUNT = new RegExp(`^${NUMBER}`);
const SIZE_WORD = /^(small|medium|large|extra[- ]large|big|jumbo) /i;

const UNCLEAR_AMOUNTS = [
  [
    /^\d+, ?\d+/,
    "has a comma, which can be read two ways. Write a point or a fraction (1.5, 1 ½).",
  ],
  [/^[1-9]\d*\.\d\d0(?!\d)/, "can be read two ways. Leave out the last zeros."],
  [
    new RegExp(`^(?!\\d+-(?:\\d+/|[¼-¾⅐-⅞]))${NUMBER}${RANGE_JOINER}${NUMBER}`, "i"),
    "is a range. Give one amount, so that it can be scaled and bought.",
  ],
  [new RegExp(`^[-–−]${NUMBER}`), "is below zero. Give an amount above zero."],
];

class LineProblem extends Error {}

function takeAmount(line) {
  const refusal = firstRefusal(UNCLEAR_AMOUNTS, line);
  if (refusal) throw new LineProblem(refusal);
  const [typed] = line.match(AMOUNT) ?? [];
  if (!typed) return { qty: null, rest: line };

  const qty = numberValue(typed);
  const rest = line.slice(typed.length).trim();
  if (Number.isNaN(qty)) throw new LineProblem(`'${typed}' ${UNCLEAR_FRACTION}`);
  if (qty <= 0 || qty > MAX_AMOUNT) {
    throw new LineProblem(`'${typed}' must be above zero and at most ${MAX_AMOUNT}.`);
  }
  if (/^([(x×.]?|[a-z.]+ (plus|and|\+|\()?) ?[\d¼-¾⅐-⅞]/i.test(rest)) {
    throw new LineProblem("This line has two amounts. Give one total, such as '14 oz'.");
  }
  return { qty, rest };
}

/** The ways to read the words between the amount and the note, likeliest first. */
function readingsOf(phrase, foods) {
  const size = phrase.match(SIZE_WORD)?.[1].toLowerCase();
  const name = phrase.replace(SIZE_WORD, "");
  const words = name.split(" ");
  const [first, last] = words.length > 1 ? [words[0], words.at(-1)].map(unitNamed) : [];
  // "2 garlic cloves" is counted in cloves, but "4 whole cloves" is not.
  const endsInUnit =
    last && isCounted(last) && unitNamed(foods.named(name)?.name.split(" ").at(-1) ?? "") !== last;
  return [
    first && { size, unit: first, name: words.slice(1).join(" ").replace(/^of /i, "") },
    endsInUnit && { size, unit: last, name: words.slice(0, -1).join(" ") },
    { size, unit: null, name },
    { unit: null, name: phrase },
  ].filter(Boolean);
}

function unknownFoodMessage(name, qty, foods) {
  if (!name || unitNamed(name)) return "This line names no food. Write it before any comma.";
  const refusal = refusalOfUnit(name.replace(/^an? /i, ""));
  if (refusal) return refusal;
  if (qty === null && new RegExp(`^(an?|half|${NUMBER_WORD}) |${NUMBER}`, "i").test(name)) {
    return "Start the line with its amount, in figures: '2 cups almond flour'.";
  }
  const [banned] = foods.shortFor(name).length > 0 ? [] : findBannedFoods(name);
  // "almnd flour" holds a banned word, but is only a slip.
  const isBanned = banned && (banned.end - banned.start === name.length || !foods.nearest(name));
  if (isBanned) return bannedMessage({ words: name, kind: banned.kind });
  if (hiddenIn(name) && !foods.nearest(name) && foods.shortFor(name).length === 0) {
    return `As sold, '${name}' usually hides ${hiddenIn(name)}. List what it is made from, or add 'homemade ${name}' to the food table, linked to our own recipe.`;
  }
  return `Unknown food '${name}'. ${foods.fixFor(name)}`;
}

function parsePart(part, foods) {
  const { qty, rest } = takeAmount(part);
  const [phrase, ...notes] = rest.split(/,(?!\d)|(?<!\d),/).map((each) => each.trim());
  const readings = readingsOf(phrase, foods);
  // Names match without their punctuation, which would lose a stray figure or a question mark.
  const reading = readings.find(({ name }) => !/[¼-¾⅐-⅞%?]/.test(name) && foods.named(name));
  if (!reading) throw new LineProblem(unknownFoodMessage(readings[0].name, qty, foods));

  const { food, clauses, problem } = meantFood(
    { ...reading, clauses: notes.filter(Boolean) },
    foods,
  );
  if (problem) throw new LineProblem(problem);
  if (qty === null && (reading.unit || clauses.length === 0)) {
    throw new LineProblem(`Give an amount, or a note in its place: '${food.name}, to taste'.`);
  }
  const note = [reading.size, ...clauses].filter(Boolean).join(", ") || null;
  return { qty, unit: reading.unit, food, note };
}

/** A typed line as `{qty, unit, food, note, place, alternatives}`, or null after reporting why. */
export function parseIngredientLine(typed, foods, place) {
  const parts = typed.split(SWAP_ARROW).map((part) => {
    try {
      return { ...parsePart(part, foods), place };
    } catch (error) {
      if (!(error instanceof LineProblem)) throw error;
      place.report(error.message);
      return null;
    }
  });
  return parts.includes(null) ? null : { ...parts[0], alternatives: parts.slice(1) };
}
