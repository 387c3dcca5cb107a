// The plan in words.
import { unique } from "@arrowroot/recipe-rules/collections";
import { fatName } from "@arrowroot/recipe-rules/dish/swaps";
import { countOf, listOf } from "@arrowroot/recipe-rules/wording";
import { recipeSummaryIn } from "../catalog/catalog";
import { titleOf } from "../records/recipeSnapshot";
import { dayPhrase, dayTitle, rangeText } from "./dayText";
import { entriesOn, isToTry } from "./entries";
import { daysOfHeadStart, isSide, mealtimeOf, MEALTIMES } from "./mealtimes";

export function entryTitle(entry, catalog) {
  if (entry.type === "note") return entry.text;
  const { title } = titleOf(entry, catalog);
  return entry.type === "leftovers" ? `Leftovers of ${title}` : title;
}

/** "Breakfast" or "Lunch". Dinner goes without saying. */
export function mealtimeText(entry, summary) {
  const mealtime = mealtimeOf(entry, summary);
  return !isToTry(entry) && ["breakfast", "lunch"].includes(mealtime) ? MEALTIMES[mealtime] : null;
}

function headStartText(meal, summary) {
  const days = isToTry(meal) ? 0 : daysOfHeadStart(meal, summary);
  return days > 0 && `start ${days === 1 ? "the day" : `${days} days`} before`;
}

/** "6 servings" unless that is the `knownSize`, and the fat unless it is as written. */
export const choiceFacts = (summary, { servings, fat }, knownSize) =>
  [servings !== knownSize && countOf(servings, "serving"), fat && fatName(summary, fat)].filter(
    Boolean,
  );

/** What a row says under a meal's title. `count` is how many like meals it stands for. */
export const mealFacts = (meal, summary, choice, count = 1) =>
  [
    mealtimeText(meal, summary),
    !isToTry(meal) && isSide(summary) && "Side",
    count > 1 && countOf(count, "meal"),
    ...choiceFacts(summary, choice),
    headStartText(meal, summary),
  ].filter(Boolean);

/** The label of the button that brings a queued choice in line with `choice`; null if it is. */
export function queueUpdateLabel(summary, queued, choice) {
  if (queued.servings !== choice.servings) {
    return `Update queue to ${countOf(choice.servings, "serving")}`;
  }
  return queued.fat === choice.fat ? null : `Update queue with ${fatName(summary, choice.fat)}`;
}

/** What answering No to "Remove from queue?" leaves, given the `meals` that are still queued. */
export function stillQueuedText(meals, today) {
  const days = unique(meals.filter((meal) => !isToTry(meal)).map(({ day }) => day)).sort();
  if (days.length === 0)
    return `Choose No to keep ${meals.length > 1 ? "them" : "it"} for another day.`;
  return `Also planned for ${listOf(days.map((day) => dayPhrase(day, today)))}. Choose No to keep that plan.`;
}

/** These days of the plan as plain text, a day a line. */
export function weekAsText(queue, days, catalog) {
  function wordsFor(entry) {
    const mealtime = mealtimeText(entry, recipeSummaryIn(catalog, entry.recipeId));
    return entryTitle(entry, catalog) + (mealtime ? ` (${mealtime.toLowerCase()})` : "");
  }
  const lines = days.map(
    (day) =>
      `${dayTitle(day)}: ${entriesOn(queue, day).map(wordsFor).join(" + ") || "nothing planned"}`,
  );
  return [`Meals for ${rangeText(days)}`, "", ...lines, ""].join("\n");
}
