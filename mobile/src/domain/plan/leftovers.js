// Leftovers come from a dish that is cooked or still to be, never from one whose day passed by.
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { dayOf, daysAfter, daysApart, weekdayOf } from "../calendar";
import { recipeSummaryIn } from "../catalog/catalog";
import { sizeFeeding } from "../household/choice";
import { dayPhrase } from "./dayText";
import { isMeal, isUpcoming } from "./entries";

const DAYS_BACK = 6;
const FRIDGE_DAYS = 4;

/** The earliest day whose dishes were on offer when a leftovers entry was planned. */
const earliestSourceDay = ({ addedAt }) => daysAfter(dayOf(new Date(addedAt)), -DAYS_BACK);

/**
 * What will be cooked, and what was recently enough to give leftovers, planned or not, as
 * `{recipeId, recipeSnapshot, fat, day}`, latest first.
 */
export function cookingsIn(queue, history, today) {
  const planned = queue.filter((entry) => entry.type === "leftovers" && isUpcoming(entry, today));
  const [since] = [daysAfter(today, -DAYS_BACK), ...planned.map(earliestSourceDay)].sort();
  const cookings = [
    ...history
      .filter(({ cookedOn }) => cookedOn >= since)
      // Release 1.0 did not note the fat, so the dish may have its dairy.
      .map((entry) => ({ ...entry, fat: entry.fat ?? null, day: entry.cookedOn })),
    ...queue.filter((entry) => isMeal(entry) && isUpcoming(entry, today)),
  ];
  return sortedBy(cookings, ({ day }) => day).reverse();
}

/** The latest cooking of each recipe that could leave something for `day`. */
export function leftoversFor(day, cookings) {
  const since = daysAfter(day, -DAYS_BACK);
  const earlier = cookings.filter((cooking) => cooking.day < day && cooking.day >= since);
  return [...groupBy(earlier, ({ recipeId }) => recipeId).values()].map(([latest]) => latest);
}

const possibleSources = (entry, cookings) =>
  cookings.filter(
    ({ recipeId, day }) => recipeId === entry.recipeId && day >= earliestSourceDay(entry),
  );

/** The cooking that a leftovers entry comes from, whose fat its warnings must go by. */
export function cookingBehind(entry, cookings) {
  const own = possibleSources(entry, cookings);
  return leftoversFor(entry.day, own)[0] ?? own.find(({ day }) => day <= entry.day);
}

/** Where a leftovers entry comes from, as `{text, fat, isDoubtful}`: "Tuesday's Beef Stew". */
export function leftoversSource(entry, { title, freezable }, cookings, today) {
  const source = cookingBehind(entry, cookings);
  if (source) {
    const { day, fat } = source;
    const age = daysApart(day, entry.day);
    if (age === 0) return { text: title, fat };
    if (age <= FRIDGE_DAYS) return { text: `${weekdayOf(day)}'s ${title}`, fat };
    return freezable
      ? { text: `${title}, from the freezer`, fat }
      : { text: `${title}, ${age} days old`, fat, isDoubtful: true };
  }
  const next = possibleSources(entry, cookings).at(-1);
  const when = next ? `until ${dayPhrase(next.day, today)}` : "yet";
  return { text: `${title} isn't cooked ${when}`, isDoubtful: true };
}

/**
 * The size at which a cooking feeds the household, its planned leftovers and one more meal of them.
 * Null unless it is still to be cooked, and at a smaller size.
 */
export function sizeForMoreLeftovers({ id }, cookings, { queue, catalog, servings }) {
  const meal = queue.find((entry) => entry.id === id);
  const summary = meal && recipeSummaryIn(catalog, meal.recipeId);
  if (!summary || !servings) return null;
  const planned = queue.filter(
    (entry) => entry.type === "leftovers" && cookingBehind(entry, cookings) === meal,
  );
  const size = sizeFeeding(summary, servings * (planned.length + 2));
  return size > meal.servings ? size : null;
}
