import { amountOf, gramsOf, isWeight } from "../amounts/metricAmount.js";
import { buyingNotesOf } from "../foods/publishedFoods.js";
import { bothWordings, metricWording } from "../measures/metricWording.js";
import { otherDairyOf, swapsOf } from "../swaps/fats.js";
import { allergensOf } from "./flags.js";

const leavesNoneOver = ({ qty, unit }) => ["bunch", "head"].includes(unit) && Number.isInteger(qty);

/** The app writes `plural` after any weight, but "5 lb whole chicken" is one bird. */
const weighsOnePiece = (line) =>
  line.food.aisle === "Meat & Seafood" && isWeight(line.unit) && gramsOf(line) < 2 * line.food.each;

// `note` holds both systems, since the first release of the app shows it in either.
function notesOf(typed) {
  const [note, noteMetric] = [bothWordings(typed), metricWording(typed)];
  return { note, ...(noteMetric !== note && { noteMetric }) };
}

export function measuredFood(line) {
  const { id, name, plural, aisle, buyVital, families, perishable, neverBought } = line.food;
  const allergens = allergensOf([line]);
  return {
    foodId: id,
    name,
    ...amountOf(line),
    aisle,
    ...(line.note && notesOf(line.note)),
    ...(plural && { plural: weighsOnePiece(line) ? name : plural }),
    ...buyingNotesOf(line.food),
    ...(buyVital && { isNoteVital: true }),
    ...(allergens.length > 0 && { allergens }),
    ...(families.length > 0 && { families }),
    ...(perishable && !leavesNoneOver(line) && { perishable }),
    ...(neverBought && { neverBought }),
  };
}

/** `dairySwap` and `swap` repeat the first swap for apps that know only one. */
function publishedFats(line) {
  const swaps = swapsOf(line).map(measuredFood);
  const otherDairy = otherDairyOf(line);
  return {
    dairySwap: swaps[0]?.name ?? null,
    ...(swaps.length > 0 && { swap: swaps[0], swaps }),
    ...(otherDairy && { otherDairy: measuredFood(otherDairy) }),
  };
}

const publishedStandIn = ({ loses, ...standIn }) => ({
  ...measuredFood(standIn),
  ...(loses.length > 0 && { loses }),
});

export const publishedIngredient = (line) => ({
  id: line.id,
  note: null,
  ...measuredFood(line),
  scalable: line.qty !== null && !line.isFixed,
  ...(line.group && { group: line.group }),
  ...publishedFats(line),
  ...(line.standIns.length > 0 && { standIns: line.standIns.map(publishedStandIn) }),
  ...(line.standInNote && { standInNote: line.standInNote }),
});
