// "Salt and pepper, to taste" must become two lines, since each food has its own flags and aisle.
import { quoted } from "../text/suggest.js";
import { takeOpeningAmount } from "./amount/openingAmount.js";
import { ownLinesQuestion } from "./food/unknownFood.js";
import { readPart } from "./readPart.js";
import { plainLine } from "./rewrites/plainLine.js";
import { ofKind, takeWords } from "./words/lineWords.js";

const AND = /,? (?:and|&|\+) |, /i;
const AND_IN_BRACKETS = / ?\((and [^()]*)\)$/i;
const SHARED_AMOUNT = /^(.*?\S) each:? (?:of )?(.*)/i;
const SHARED_NOTE = /^(.+?)((?:,? \(|,? (?:to|for|as|if|optional|juiced|zested)\b).*)?$/i;
const OPENS_NOTE = /,| \(| with /i;
const FIGURE_IN_NOTE = /[,(].*[\d¼-¾⅐-⅞]/;

/** What it may be short for: "fresh thyme" after fresh sage, "garlic powder" before onion powder. */
function fullerNames(name, index, names) {
  const leadOf = (each) => ofKind(takeWords(each).words, "form", "work");
  const leads = leadOf(name).length > 0 ? [] : names.slice(0, index).flatMap(leadOf);
  const endings = names
    .slice(index + 1)
    .flatMap((each) => [...each.matchAll(/ /g)].map((space) => each.slice(space.index)));
  return [...leads.map(({ typed }) => `${typed} ${name}`), ...endings.map((end) => name + end)];
}

function mayShareWords(parts, read) {
  const names = parts.map((part) => part.split(OPENS_NOTE)[0]);
  // In "1 egg and 1 egg yolk", the first is no yolk, since the second is.
  const listed = parts.map((part) => read(part).food);
  return names.some((name, index) =>
    fullerNames(name, index, names)
      .map((fuller) => read(fuller).food)
      .some((food) => food && !listed.includes(food)),
  );
}

/** "1 can tomatoes and chilies" is one product, and "salt and pepper (1 tsp)" one spoonful. */
function mayShareAmount(parts, note, read) {
  const isMeasured = (part) => takeOpeningAmount(part).quantities[0] && read(part).qty !== null;
  return (
    FIGURE_IN_NOTE.test(parts.at(-1) + note) || (isMeasured(parts[0]) && !parts.every(isMeasured))
  );
}

/** The "and" of "greens, such as kale and chard" is inside a note. */
const cutsNote = (parts) => parts.slice(0, -1).some((part) => OPENS_NOTE.test(part));

const isRead = ({ food, problems, needsNote }) => food && (problems.length === 0 || needsNote);

function splitOf({ parts, amount, note }, foods) {
  const lineOf = (part) => `${amount} ${part}${note}`.trim();
  const read = (part) => readPart(lineOf(part), foods);
  if (parts.length < 2 || !parts.every((part) => isRead(read(part)))) return null;
  const isSure =
    !cutsNote(parts) && !mayShareAmount(parts, note, read) && !mayShareWords(parts, read);
  return { parts, lines: parts.map(lineOf), isSure };
}

/**
 * The `lines` that a line of several foods stands for, if each of them can be read. It `isSure`
 * unless the foods may share a word or an amount.
 */
export function splitByFood(typed, foods) {
  const line = plainLine(typed).replace(AND_IN_BRACKETS, " $1");
  const [, amount = "", list = line] = line.match(SHARED_AMOUNT) ?? [];
  // "1 tsp salt and pepper" does not say how much there is of each.
  if (!amount && takeOpeningAmount(line).quantities[0]?.unit) return null;
  const [, names = "", note = ""] = list.match(SHARED_NOTE) ?? [];
  return (
    splitOf({ parts: names.split(AND), amount, note }, foods) ??
    splitOf({ parts: list.split(/ and /i), amount, note: "" }, foods)
  );
}

export const splitQuestion = ({ parts, lines, isSure }) =>
  isSure ? `Give each food its own line: ${quoted(lines)}.` : ownLinesQuestion(parts);
