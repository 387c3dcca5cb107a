// Ranks the candidates for one day, beside the `dishes` of the days around it: `{day, summary}`.
import { sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { recipeSummaryIn } from "../catalog/catalog";
import { dailyJitter } from "../dailyJitter";
import { choiceFor } from "../household/choice";
import { candidatesOf, timeCheckFor } from "./candidates";
import { isMeal, isUpcoming } from "./entries";
import { ownTraits, dayContextOf, dayTraits, weigh, withChoice } from "./scoring";
import { changesTo, packTraits, usingUpText } from "./unusedPacks";

const QUICK_MINUTES = 30;
// Packs are weighed only for the best few, since that reads their whole recipes.
const SHORTLIST = 12;

const baseScorerFor = weakMemo((planner) =>
  weakMemo(
    (summary) => weigh(ownTraits(summary, planner)) + 2 * dailyJitter(summary.id, planner.today),
  ),
);

/** The queue's meals from today on, as dishes. */
export const plannedDishes = ({ queue, catalog, today, ...diners }) =>
  queue
    .filter((entry) => isMeal(entry) && isUpcoming(entry, today))
    .flatMap((meal) => {
      const summary = recipeSummaryIn(catalog, meal.recipeId);
      return summary ? { day: meal.day, summary, choice: choiceFor(summary, diners, meal) } : [];
    });

const packChanges = (summary, { basket }, planner) =>
  changesTo(basket, [withChoice({ summary }, planner)], planner);

/** The summaries that could fill `role` ("main" or "side") on `day`, best first. */
export function suggest(planner, { role, passedOver = [], ...slot }) {
  const context = dayContextOf(slot, planner);
  const hasTime = timeCheckFor(slot.day, planner);
  const taken = new Set([...slot.dishes.map(({ summary }) => summary.id), ...passedOver]);
  const open = candidatesOf(planner)[role].filter((each) => !taken.has(each.id) && hasTime(each));
  const baseScoreOf = baseScorerFor(planner);
  const rankOf = (summary) => -baseScoreOf(summary) - weigh(dayTraits(summary, context));
  const packScoreOf = (summary) => weigh(packTraits(packChanges(summary, context, planner)));
  const ranked = sortedBy(open, rankOf);
  return [
    ...sortedBy(ranked.slice(0, SHORTLIST), (summary) => rankOf(summary) - packScoreOf(summary)),
    ...ranked.slice(SHORTLIST),
  ];
}

/** Why a dish is proposed. A compromise says that it is one. */
export function reasonFor(summary, planner, slot) {
  const context = dayContextOf(slot, planner);
  const traits = { ...ownTraits(summary, planner), ...dayTraits(summary, context) };
  if (traits.tooSmall) return `Its largest size is short of ${planner.servings}`;
  if (traits.cookedLately) return "Cooked lately, but little else fits";
  if (traits.namedByTheMain) return "Goes well with the main";
  if (traits.toTry) return "You wanted to try it";
  if (traits.favorite) return "One of your favorites";
  if (traits.outOfSeason) return "Out of season, for a change";
  const usingUp = usingUpText(packChanges(summary, context, planner));
  if (usingUp) return usingUp;
  if (traits.forFamilies) return "Good with children";
  if (traits.peakSeason) return `At its best in ${planner.season}`;
  if (summary.totalMin <= QUICK_MINUTES) return "Quick enough for a busy evening";
  return planner.lastCooked.has(summary.id) ? "Not cooked in a while" : "New to your table";
}
