// Leftovers come from a dish that is cooked or still to be, never from one whose day passed by.
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { daysAfter, weekdayOf } from "../calendar";
import { dayPhrase } from "./dayText";
import { isMeal, isUpcoming } from "./entries";

const DAYS_BACK = 6;

/** What was lately cooked or will be, as `{recipeId, recipeSnapshot, fat, day}`, latest first. */
export function cookingsIn(queue, history, today) {
  const since = daysAfter(today, -DAYS_BACK);
  const cookings = [
    ...history
      .filter(({ cookedOn }) => cookedOn >= since)
      .map((entry) => ({ ...entry, day: entry.cookedOn })),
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

/** Where a leftovers entry comes from, as `{text, fat, isDoubtful}`: "Tuesday's Beef Stew". */
export function leftoversSource(entry, title, cookings, today) {
  const own = cookings.filter(({ recipeId }) => recipeId === entry.recipeId);
  const [source] = leftoversFor(entry.day, own);
  if (source) return { text: `${weekdayOf(source.day)}'s ${title}`, fat: source.fat };
  if (own.some(({ day }) => day <= entry.day)) return { text: title };
  const when = own.length > 0 ? `until ${dayPhrase(own.at(-1).day, today)}` : "yet";
  return { text: `${title} isn't cooked ${when}`, isDoubtful: true };
}
