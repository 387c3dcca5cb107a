// While a line's food is unknown, a step that names that food is not at fault. Any other food is, and
// the editor hears of it now rather than after mending the line.
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { isSlip } from "../text/suggest.js";

/** Gives a test of whether a food in a text, as `{words, foods?}`, may be that of an unread line. */
export function createUnreadTest(unread, foods) {
  const stems = unread.flatMap(({ phrase }) => phraseKey(phrase).split(" "));
  const likely = unread.flatMap(({ phrase }) => foods.findIn(phrase));
  const isOnLine = (words) =>
    phraseKey(words)
      .split(" ")
      .some((stem) => stems.some((each) => each === stem || isSlip(each, stem)));
  // A step may call an unknown kind of fish "the fish".
  const isKindOf = (food, each) =>
    each.classes.includes(phraseKey(food.words)) ||
    each.foods.some((one) => food.foods?.includes(one));
  // No answer can list Parmesan, but "the flour" may turn out to be almond flour.
  const canBeListed = ({ kind, foods: namesakes }) => !kind || namesakes.length > 0;
  return (food) =>
    canBeListed(food) && (isOnLine(food.words) || likely.some((each) => isKindOf(food, each)));
}
