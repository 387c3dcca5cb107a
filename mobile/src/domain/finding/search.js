import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";

export const foldedTitle = weakMemo(({ title }) => foldText(title));
const foldedNames = weakMemo(({ name, plural }) => [name, plural ?? name].map(foldText));

/** `{summary, matchedFood}` for each match: title matches first, then matches by ingredient. */
export function searchSummaries(summaries, query) {
  const wanted = foldText(query);
  const byTitle = [];
  const byFood = [];
  const isWanted = weakMemo((food) => foldedNames(food).some((name) => name.includes(wanted)));
  for (const summary of summaries) {
    if (!wanted || foldedTitle(summary).includes(wanted)) {
      byTitle.push({ summary, matchedFood: null });
    } else {
      const food = summary.foods.find(isWanted);
      if (food) byFood.push({ summary, matchedFood: food.name });
    }
  }
  return [...byTitle, ...byFood];
}
