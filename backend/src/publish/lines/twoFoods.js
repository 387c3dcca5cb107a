// "Salt and pepper, to taste" must become two lines, since each food has its own flags and aisle.
import { takeOpeningAmount } from "./amount/openingAmount.js";
import { plainLine } from "./rewrites/plainLine.js";
import { readPart } from "./readPart.js";

const AND = /,? (?:and|&|\+) |, /i;
const AND_IN_BRACKETS = / ?\((and [^()]*)\)$/i;
const SHARED_AMOUNT = /^(.*?\S) each:? (?:of )?(.*)/i;
const SHARED_NOTE = /^(.+?)((?:,? \(|,? (?:to|for|as|if|optional)\b).*)?$/i;

/** The lines that a line of several foods stands for, if each of them can be read. */
export function linesOfEachFood(typed, foods) {
  const line = plainLine(typed).replace(AND_IN_BRACKETS, " $1");
  const [, amount = "", list = line] = line.match(SHARED_AMOUNT) ?? [];
  // "1 tsp salt and pepper" does not say how much there is of each.
  if (!amount && takeOpeningAmount(line).quantities[0]?.unit) return null;
  const [, names = "", note = ""] = list.match(SHARED_NOTE) ?? [];
  const isRead = ({ food, problems, needsNote }) => food && (problems.length === 0 || needsNote);
  return [names.split(AND).map((name) => name + note), list.split(/ and /i)]
    .map((parts) => parts.map((part) => `${amount} ${part}`.trim()))
    .find((lines) => lines.length > 1 && lines.every((each) => isRead(readPart(each, foods))));
}
