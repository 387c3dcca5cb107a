import { foldText } from "@arrowroot/recipe-rules/foldText";
import { oncePerObject } from "./collections";

export const foldedTitle = oncePerObject(({ title }) => foldText(title));
const foldedNames = oncePerObject(({ name, plural }) => [name, plural ?? name].map(foldText));

/** `{listing, matchedFood}` for each match: title matches first, then matches by ingredient. */
export function searchListings(listings, query) {
  const wanted = foldText(query);
  const byTitle = [];
  const byFood = [];
  const isWanted = oncePerObject((food) => foldedNames(food).some((name) => name.includes(wanted)));
  for (const listing of listings) {
    if (!wanted || foldedTitle(listing).includes(wanted)) {
      byTitle.push({ listing, matchedFood: null });
    } else {
      const food = listing.foods.find(isWanted);
      if (food) byFood.push({ listing, matchedFood: food.name });
    }
  }
  return [...byTitle, ...byFood];
}
