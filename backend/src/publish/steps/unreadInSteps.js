// What the steps will need once a line's food is settled, so that the editor mends both at once.
import { unique } from "@arrowroot/recipe-rules/collections";
import { stemsOf } from "../foods/nameKeys.js";
import { OR } from "../lines/food/unknownFood.js";
import { createUnreadTest } from "../lines/unreadLines.js";
import { takeWords } from "../lines/words/lineWords.js";
import { overlaps } from "../text/spans.js";
import { quoted } from "../text/suggest.js";
import { hasCollective } from "./collectives.js";

/** The foods that a step names, other than those of the lines that were read. */
const unlistedIn = (step, reader, foods) =>
  foods
    .findIn(step)
    .filter((food) => !reader.read(step).listed.some((each) => overlaps(each, food)));

/** All that a step might call the food of this phrase. */
const wordsFor = (phrase, foods) => [
  ...(takeWords(phrase, ({ kind }) => kind !== "piece").rest.match(/\p{L}{3,}/gu) ?? []),
  ...foods.findIn(phrase).flatMap((each) => each.foods.flatMap(({ short }) => short)),
];

export function checkUnreadInSteps(steps, unread, { reader, foods }) {
  if (unread.length === 0) return;
  const unlisted = steps.flatMap((step) => unlistedIn(step, reader, foods));
  const stems = new Set(steps.flatMap(stemsOf));
  const gathersLines = steps.some(hasCollective);
  for (const line of unread) {
    const names = unlisted
      .filter(createUnreadTest([line], foods))
      .map(({ words }) => words.toLowerCase());
    // "The oil" will do for either oil.
    const telling = unique(names).filter((name) => foods.goingBy(name).length < 2);
    if (telling.length > 0 && OR.test(line.phrase))
      line.place.report(`The steps say ${quoted(telling)}. They may name only what you list.`);

    const isNamed = wordsFor(line.phrase, foods).some((word) => stems.has(stemsOf(word).at(-1)));
    if (names.length === 0 && !isNamed && !gathersLines)
      line.place.report("No step seems to use this line. Name its food in one, or remove it.");
  }
}
