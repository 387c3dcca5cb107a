// Finds the foods that a note names as sorts of its line's: "cabbage, preferably napa or savoy".
import { formsIn } from "../../foods/forms.js";
import { stemsOf } from "../../foods/nameKeys.js";
import { pattern } from "../../text/pattern.js";
import { takeQuantities } from "../amount/quantities.js";
import { AUTHOR_USES, GIVES_EXAMPLE, isDescription, itemsOf } from "../words/clauseKinds.js";
import { shorterName } from "./longerNames.js";

const MOST_WORDS_OF_A_SORT = 3;
const OFFERS_AN_AMOUNT = /^or [\d¼-¾]/i;
const RUNS_INTO_EXAMPLE = pattern(String.raw`^(?!or )(?:.*\w{2}ed|but) (?=${AUTHOR_USES}\b)`);
const CHOICE_IN_BRACKETS = /^(?!or ).*\((?:[^()]*, )?([^(),]* or [^()]*)\)/i;
const PRAISES =
  /^(.+) (?:(?:is|are) (?:my |the )?|works? )(?:favou?rite|best|ideal|preferred)(?: here| for this)?!?$/i;
const NAMES_NO_SORT = /^(\d+|a|about|both|half|mix|of|small|medium|large)$/;

const isMeasure = (clause) => takeQuantities(clause.replace(/^about /i, "")).quantities[0]?.unit;

/** Every run of a few words, the longest first, and then the nearest to the noun. */
function* runsOf(words) {
  for (let length = MOST_WORDS_OF_A_SORT; length > 0; length -= 1) {
    for (let start = words.length - length; start >= 0; start -= 1) {
      yield words.slice(start, start + length).join(" ");
    }
  }
}

/**
 * The `sort` that one item of a note makes with the line's noun: "napa" makes napa cabbage. It
 * `isExact` if the item says nothing else, unlike "anything but napa".
 */
function sortIn({ item, isExample }, typedName, foods) {
  const own = stemsOf(typedName);
  const words = stemsOf(item.replace(GIVES_EXAMPLE, "")).filter(
    (stem) => !own.includes(stem) && !NAMES_NO_SORT.test(stem),
  );
  const form = formsIn(typedName)[0]?.words ?? "";
  const whole = words.join(" ");
  // Only an example may hold other words, since any note may hold a "white" or a "cup".
  for (const run of isExample ? runsOf(words) : [whole]) {
    const name = [`${run} ${typedName}`, ...(isExample ? [`${form} ${run} ${own.at(-1)}`] : [])]
      .map((each) => run && (foods.nameInAnyOrder(each) ?? shorterName(each.trim(), foods)))
      .find(Boolean);
    if (name) return { sort: foods.named(name), isExact: run === whole };
  }
  return {};
}

/** Each of these gives examples: "sliced I prefer Persian", "Roma are best", "cubed (red or gold) small". */
const partThatDescribes = (clause) =>
  clause.match(CHOICE_IN_BRACKETS)?.[1] ??
  clause.replace(RUNS_INTO_EXAMPLE, "").replace(PRAISES, "preferably $1");

/** The items of the clauses that describe the food. A list of examples runs on past its commas. */
function describingItems(clauses) {
  const items = [];
  let isExample = false;
  const parts = clauses.filter((each) => !OFFERS_AN_AMOUNT.test(each)).map(partThatDescribes);
  for (const clause of parts) {
    const text = clause.replace(/^or /i, "");
    const offersOtherFood = text !== clause && items.length === 0;
    if (offersOtherFood) break;
    const describes = isDescription(text) && !isMeasure(clause);
    isExample = describes && (isExample || clause.search(GIVES_EXAMPLE) === 0);
    if (describes) items.push(...itemsOf(clause).map((item) => ({ item, clause, isExample })));
  }
  return items;
}

/** Each item that describes the food, as `{item, clause, isExample}` and any sort that it names. */
export const sortsInNote = (clauses, typedName, foods) =>
  describingItems(clauses).map((each) => ({ ...each, ...sortIn(each, typedName, foods) }));
