// Format 1 gave a queued recipe weekdays, which came round every week.
import { dayOf, weekdayOf, weekFrom } from "../../calendar";
import { inPlanOrder } from "../../plan/entries";
import { fatOf, mealIdOf, withSnapshot } from "./fields";

/** The first of its weekdays from when it was added is the meal. The others are its leftovers. */
function entriesOf(item) {
  const { recipeId, recipeSnapshot, servings, swapped, days, addedAt } = withSnapshot(item);
  const week = weekFrom(dayOf(new Date(addedAt)));
  const [first = null, ...later] = week.filter((day) => days.includes(weekdayOf(day)));
  const shared = { recipeId, recipeSnapshot, mealtime: null, addedAt };
  return [
    { ...shared, id: mealIdOf(recipeId), type: "meal", day: first, servings, fat: fatOf(swapped) },
    ...later.map((day) => ({ ...shared, id: `${item.id}/${day}`, type: "leftovers", day })),
  ];
}

export const upgradeQueue = (items) => inPlanOrder(items.flatMap(entriesOf));
