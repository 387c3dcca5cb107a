// Which dishes may be proposed at all, and at what size and fat. None of these rules gives way.
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { daysApart, isWeekend } from "../calendar";
import { choiceFor } from "../household/choice";
import { fits } from "../household/fit";
import { verdictOn } from "../household/verdict";
import { isMain, suitsChildren } from "./dishTraits";
import { isToTry, mealsOf } from "./entries";
import { daysOfHeadStart, isSide } from "./mealtimes";

/**
 * @typedef {object} Planner All that suggestions take into account.
 * @property {object} catalog
 * @property {PlanEntry[]} queue
 * @property {object[]} diets Everyone's, and the free-of filters.
 * @property {?number} servings With `weeknightMinutes` and `hasChildren`, from the household.
 * @property {string} units Which say whose shops sell the packs.
 * @property {string} today With the `season`.
 * @property {Map<string, string>} lastCooked From recipe id to day.
 * @property {Set<string>} favoriteIds
 * @property {string[]} neverSuggest Recipe ids.
 */

const DINNER = { mealtime: "dinner" };

export const isQueued = ({ id }, { queue }) => mealsOf(queue, id).length > 0;

function isCandidate(summary, planner) {
  const isCooksOwnPick = isQueued(summary, planner) || planner.favoriteIds.has(summary.id);
  return (
    fits(summary, planner.diets) &&
    !planner.neverSuggest.includes(summary.id) &&
    mealsOf(planner.queue, summary.id).every(isToTry) &&
    (!planner.hasChildren || suitsChildren(summary) || isCooksOwnPick)
  );
}

/** The summaries that may be proposed, by role. */
export const candidatesOf = weakMemo((planner) => {
  const among = (hasRole) =>
    planner.catalog.summaries.filter((each) => hasRole(each) && isCandidate(each, planner));
  return { main: among(isMain), side: among(isSide) };
});

/** Tells whether there is time to make a dish for dinner on `day`. */
export function timeCheckFor(day, { weeknightMinutes, today }) {
  const limit = (!isWeekend(day) && weeknightMinutes) || Infinity;
  const daysAhead = daysApart(today, day);
  return (summary) => summary.totalMin <= limit && daysOfHeadStart(DINNER, summary) <= daysAhead;
}

/** Enough for everyone. A dish under To try keeps a larger size, and a fat that suits them all. */
export function proposedChoice(summary, { queue, servings, diets }) {
  const [queued] = mealsOf(queue, summary.id);
  const usual = choiceFor(summary, { servings, diets });
  if (!queued) return usual;
  const own = choiceFor(summary, { servings, diets }, queued);
  return {
    servings: servings ? Math.max(own.servings, usual.servings) : own.servings,
    fat: verdictOn(summary, diets, own.fat).warning ? usual.fat : own.fat,
  };
}
