import { groupBy, sortedBy, unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { avoidedByName, familiesOf } from "./avoiding";

/** What a household can pick to avoid, A–Z, each with the catalog's foods that it covers. */
const avoidChoices = weakMemo((foods) => {
  const pairs = foods
    .filter((food) => !food.neverBought)
    .flatMap((food) =>
      [{ id: food.foodId, name: food.name }, ...familiesOf(food).map(avoidedByName)].map(
        (avoided) => ({ avoided, food }),
      ),
    );
  const choices = [...groupBy(pairs, ({ avoided }) => avoided.id).values()].map((members) => ({
    ...members[0].avoided,
    covers: unique(members.map(({ food }) => food.name)),
  }));
  return sortedBy(choices, ({ name }) => foldText(name));
});

/** The choices that match what was typed, widest first. With nothing typed, the families. */
export function findAvoidChoices(foods, query) {
  const wanted = foldText(query);
  if (!wanted) return avoidChoices(foods).filter(({ covers }) => covers.length > 1);
  const matches = (text) => foldText(text).includes(wanted);
  const found = avoidChoices(foods).filter(({ name, covers }) => [name, ...covers].some(matches));
  return sortedBy(found, ({ name, covers }) => (matches(name) ? -covers.length : 0));
}
