// What a row says once it is opened.
import { nameAfterAmount, noteIn, showAmount } from "@arrowroot/recipe-rules/amounts";
import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { lastWordOf } from "@arrowroot/recipe-rules/shopping/product";
import { boughtFor, boughtText, soldIn } from "@arrowroot/recipe-rules/shopping/purchase";
import { unitFacts } from "@arrowroot/recipe-rules/units";
import { daysByEntryId } from "../plan/entries";

/** `{mealId, day, items}` for each meal that needs the items, soonest first. */
export function mealsNeeding(items, queue) {
  const days = daysByEntryId(queue);
  const meals = [...groupBy(items, ({ mealId }) => mealId)].map(([mealId, own]) => ({
    mealId,
    day: days.get(mealId) ?? null,
    items: own,
  }));
  return sortedBy(meals, ({ day }) => day ?? "~");
}

/** What one line of a meal takes: "3 cloves", "2 tbsp juice", "¼ carrot", "to taste". */
export function portionText(item, units) {
  const { text, unit } = showAmount(item, units);
  const needsNoun = item.foodId !== item.product.foodId || (text && !unit);
  const noun = needsNoun && lastWordOf(nameAfterAmount(item, item));
  return [text, noun, !text && noteIn(item, "note", units)].filter(Boolean).join(" ");
}

/** "A can holds about 400 ml. About ½ can will be left over." Null unless it comes in packs. */
export function packText(items, units) {
  const pack = soldIn(items[0].product, units);
  const bought = pack?.qty && boughtFor(items, units);
  if (!bought) return null;
  const contents = [pack.qty, unitFacts(pack.unit).plural ?? pack.unit].filter(Boolean).join(" ");
  const quarters = Math.round((bought.qty - bought.used) * 4);
  const isMostOfOne = quarters === 4 && bought.qty - bought.used < 1;
  const rest = isMostOfOne
    ? "Most of one"
    : `About ${boughtText({ qty: quarters / 4, unit: pack.as })}`;
  return [`A ${pack.as} holds about ${contents}.`, quarters > 0 && `${rest} will be left over.`]
    .filter(Boolean)
    .join(" ");
}
