// Leftovers come from a dish that is cooked or still to be, never from one whose day passed by.
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { dayOf, daysAfter, weekdayOf } from "../calendar";
import { dayPhrase } from "./dayText";
import { isMeal, isUpcoming } from "./entries";

const DAYS_BACK = 6;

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
export function leftoversSource(entry, title, cookings, today) {
  const source = cookingBehind(entry, cookings);
  if (source) {
    const isOfThatWeek = leftoversFor(entry.day, [source]).length > 0;
    return { text: isOfThatWeek ? `${weekdayOf(source.day)}'s ${title}` : title, fat: source.fat };
  }
  const next = possibleSources(entry, cookings).at(-1);
  const when = next ? `until ${dayPhrase(next.day, today)}` : "yet";
  return { text: `${title} isn't cooked ${when}`, isDoubtful: true };
}
