// What "Avoid an ingredient" offers.
import { groupBy, sortedBy, unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { belongsTo } from "@arrowroot/recipe-rules/dish/contents";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { foodName, listOf } from "@arrowroot/recipe-rules/wording";
import { foodsByUse } from "../catalog/catalog";
import { findByName } from "../finding/words";
import { avoidedByName, avoidedMatcher, familiesOf } from "./avoiding";
import { isAvoiding } from "./diet";

/**
 * @typedef {object} AvoidChoice A food or a family. Where the two share a name, they are one.
 * @property {string} id
 * @property {string} name
 * @property {string[]} otherNames
 * @property {object[]} foods All that it covers, the most used first.
 * @property {string} [flag] The free-of flag that stands for it.
 */

// A flag says more than its family does: the editor vouches for it, and dairy has its swaps.
const FLAGGED_FAMILIES = new Map([
  ["nuts", { flag: "nut", otherNames: ["tree nuts"] }],
  ["egg", { flag: "egg" }],
  ["dairy", { flag: "dairy", otherNames: ["milk", "lactose", "casein"] }],
  ["nightshades", { flag: "nightshade" }],
]);

const OFTEN_AVOIDED = [
  ...["nuts", "seafood", "fish", "shellfish", "coconut", "sesame", "mustard", "celery"],
  ...["pork", "red meat", "meat", "onion", "garlic", "mushroom"],
].map(phraseKey);

const MOST_NAMED = 3;

function choiceOf(key, members) {
  const own = members.find(({ family }) => !family)?.food;
  const name = members.find(({ family }) => family)?.family ?? foodName(own);
  const isHiddenIn = ({ hides }) => Boolean(hides?.includes(name));
  return {
    key,
    id: own?.foodId ?? avoidedByName(name).id,
    name,
    otherNames: own?.otherNames ?? [],
    foods: sortedBy(unique(members.map(({ food }) => food)), isHiddenIn),
    ...FLAGGED_FAMILIES.get(name),
  };
}

// Foods that no recipe uses are offered too, since the next catalog may use them.
const choicesIn = weakMemo((catalog) => {
  const members = foodsByUse(catalog).flatMap((food) => [
    { food },
    ...familiesOf(food).map((family) => ({ food, family })),
  ]);
  const groups = groupBy(members, ({ food, family }) => phraseKey(family ?? food.name));
  const choices = [...groups].map(([key, group]) => choiceOf(key, group));
  return sortedBy(choices, (choice) => -choice.foods.length);
});

function familiesAmong(choices) {
  const often = OFTEN_AVOIDED.flatMap((key) => choices.filter((choice) => choice.key === key));
  const families = choices.filter(({ foods }) => foods.length > 1);
  return unique([...often, ...sortedBy(families, ({ name }) => foldText(name))]);
}

const isWithin = (wide, narrow) => narrow.foods.every((food) => wide.foods.includes(food));

/**
 * What matches the `query`, whole families first, then the families that the best match belongs to
 * and what belongs to it. With nothing typed, every family.
 * @returns {AvoidChoice[]}
 */
export function findAvoidChoices(catalog, query) {
  const choices = choicesIn(catalog);
  if (query.trim() === "") return familiesAmong(choices);
  const [best, ...others] = findByName(choices, query);
  if (!best) return [];
  const wider = choices.filter((choice) => isWithin(choice, best)).reverse();
  const narrower = choices.filter((choice) => isWithin(best, choice));
  return unique([best, ...others, ...wider, ...narrower]);
}

/** "Covers almonds, pecans, walnuts and 9 more", or a single food's other names. Null if neither. */
export function coverText({ key, foods, otherNames }) {
  const others = foods.filter(({ name }) => phraseKey(name) !== key).map(foodName);
  if (others.length === 0) {
    const synonyms = otherNames.filter((name) => !phraseKey(name).includes(key));
    return synonyms.length > 0
      ? `Also called ${listOf(synonyms.slice(0, MOST_NAMED), "or")}`
      : null;
  }
  const unnamed = others.length - MOST_NAMED;
  return `Covers ${listOf(unnamed > 1 ? [...others.slice(0, MOST_NAMED), `${unnamed} more`] : others)}`;
}

/** For a choice that is not ticked, though a wider restriction of the diet rules it out. Else null. */
export function alreadyCoveredText(choice, diet) {
  if (isAvoiding(diet, choice)) return null;
  const flag = diet.freeOf.find((each) => choice.foods.every(belongsTo(each)));
  const avoided = diet.avoid.find((each) => choice.foods.every(avoidedMatcher(each)));
  if (!flag && !avoided) return null;
  return `Already covered by “${flag ? freeOfWord(flag) : `no ${avoided.name}`}”`;
}
