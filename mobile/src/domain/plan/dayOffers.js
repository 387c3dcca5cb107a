// What a day's sheet offers. An offer is `{summary, choice, reason}` or, for leftovers,
// `{summary, cooking}`.
import { sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { recipeSummaryIn } from "../catalog/catalog";
import { searchAmong } from "../finding/search";
import { choiceFor } from "../household/choice";
import { fits } from "../household/fit";
import { proposedChoice } from "./candidates";
import { entriesOn, isToTry, mealsOf } from "./entries";
import { leftoversFor } from "./leftovers";
import { dinnerOn, isSide } from "./mealtimes";
import { plannedDishes, reasonFor, suggest } from "./suggestions";

const MOST_SUGGESTIONS = 12;
const MOST_RESULTS = 30;

/** A recipe that the cook picks goes on the day as it is queued, even if it does not fit. */
const ownPick = (summary, planner) => ({
  summary,
  choice: choiceFor(summary, planner, mealsOf(planner.queue, summary.id)[0]),
});

/** Those that fit come first. The others follow, to be shown with their warnings. */
export function searchOffers(planner, query) {
  const { summaries } = planner.catalog;
  const found = searchAmong(summaries, summaries, query).map(({ summary }) => summary);
  return unique([...found.filter((summary) => fits(summary, planner.diets)), ...found])
    .slice(0, MOST_RESULTS)
    .map((summary) => ownPick(summary, planner));
}

/** Mains first, and the latest first. */
export function leftoverOffers({ catalog, queue }, day, cookings) {
  const onThatDay = entriesOn(queue, day).map(({ recipeId }) => recipeId);
  const offers = leftoversFor(day, cookings)
    .map((cooking) => ({ summary: recipeSummaryIn(catalog, cooking.recipeId), cooking }))
    .filter(({ summary }) => summary && !onThatDay.includes(summary.id));
  return sortedBy(offers, ({ summary }) => isSide(summary));
}

/** Sections of `{title, offers}`. Once the day has its main, sides come first. */
export function dayOffers(planner, day) {
  const { catalog, queue, favoriteIds } = planner;
  const summaryOf = (recipeId) => recipeSummaryIn(catalog, recipeId);
  const onThatDay = entriesOn(queue, day).map(({ recipeId }) => recipeId);
  const toTryIds = unique(queue.filter(isToTry).map(({ recipeId }) => recipeId));
  const picks = (recipeIds) =>
    recipeIds
      .filter((id) => summaryOf(id) && !onThatDay.includes(id))
      .map((id) => ownPick(summaryOf(id), planner));

  function suggestions(role) {
    const slot = { day, dishes: plannedDishes(planner) };
    return suggest(planner, { ...slot, role, passedOver: [...toTryIds, ...favoriteIds] })
      .slice(0, MOST_SUGGESTIONS)
      .map((summary) => ({
        summary,
        choice: proposedChoice(summary, planner),
        reason: reasonFor(summary, planner, slot),
      }));
  }

  const dinner = dinnerOn(queue, day, catalog);
  const hasSide = onThatDay.some((id) => isSide(summaryOf(id)));

  return [
    dinner?.recipeId && {
      title: hasSide ? "Another side" : "Add a side",
      offers: suggestions("side"),
    },
    { title: "To try", offers: picks(toTryIds) },
    { title: "Favorites", offers: picks([...favoriteIds].filter((id) => !toTryIds.includes(id))) },
    !dinner && { title: "Suggestions", offers: suggestions("main") },
  ].filter((section) => section?.offers?.length > 0);
}
