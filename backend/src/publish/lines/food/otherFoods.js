// What follows a food's name is no note if it goes on to list other foods.
import { unique } from "@arrowroot/recipe-rules/collections";
import { anyOf } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { pattern } from "../../text/pattern.js";
import { takeQuantities } from "../amount/quantities.js";
import { restatementIn } from "../amount/restatements.js";
import { GIVES_EXAMPLE, itemsOf } from "../words/clauseKinds.js";
import { withoutBrackets } from "../words/clauses.js";
import { isMixture, isSpice } from "../words/foodTests.js";
import { takeWords } from "../words/lineWords.js";
import { findFoodName } from "./foodName.js";
import { meantFood } from "./meantFood.js";
import { foodSpelledInNote } from "./nameInNote.js";
import { oneFoodQuestion, OR, ownLinesQuestion } from "./unknownFood.js";

const ENDS_A_LIST = /(?:^| )(?:and\/)?or (?:[\p{L}-]+ ){1,2}?(\p{L}+)(?: (?:for|to) .*)?$/iu;
const PART = anyOf(`
  juice, zest, rind, peel, leaf, leaves, stem, stalk, white, green, top, tail, seed, yolk, skin, bone,
  fat, meat, bulb, frond, root, flesh, pulp, oil, liquid, purée, puree, water, tube, claw, roe, floret,
  rib, giblet, tenderloin`);
const IS_ABOUT_ITS_PARTS = pattern(String.raw`^${PART}s?\b`);
const TELLS_OF_WORK =
  /^(\w+ly )?(\w+(?<!e)ed|made|including|remove)\b(?! (black|white|pepper))|(?<!combin|mix)ed$|\b(only|intact|left|aside|cut|removed|reserved|discarded|attached|separate)\b/i;
const ADDS_ONE = /[,(] ?(and|plus) |^[^,(]*, \d/i;
const DRESSES = /\b(?:sauce|dressing|vinaigrette|dip)$/i;
const RUNS_ON = /,.* (?!(?:for|the|from|with|in|or|of|see|use|a) )\p{Ll}+ ?(\p{Lu}[^,]*)/u;
const FIGURE_AFTER_NAME = /^[^,]*, (\d[^,]*)/;

const opensWith = (text, ...kinds) => kinds.includes(takeWords(text).words[0]?.kind);

const beforeExamples = (text) => withoutBrackets(text).split(GIVES_EXAMPLE)[0];

function foodIn(words, foods) {
  const naming =
    takeWords(words).rest && findFoodName(words, { quantities: [], clauses: [] }, foods);
  if (naming) return meantFood({ ...naming, clauses: [] }, foods).food ?? foods.named(naming.name);
  return [words, `fresh ${words}`, `whole ${words}`].map(foods.named).find(Boolean);
}

/** "White fish (cod or hake)" gives examples, but "lemons (limes)" is a second food. */
function foodAfterName({ food, typedName, clauses, text }, foods) {
  const clause = clauses.find((each) => !restatementIn(each, { food, typedName }));
  const second = clause && !/^or /i.test(clause) && foodIn(itemsOf(clause)[0] ?? "", foods);
  const isKin = food.families[0] && `${food.families}` === `${second?.families}`;
  // "Red pepper flakes (gochugaru)" names the very jar to buy.
  const isOtherJar = isSpice(food) && text.includes(`(${clause})`) && itemsOf(clause).length === 1;
  const isExample = text.includes(`(${clause}`) && ((isKin && !isOtherJar) || isMixture(food));
  return isExample ? [] : [food, second];
}

/** "Chervil, sorrel and dill", "wings, legs and thighs", "salt, if needed, and pepper". */
function listOfFoods({ food, qty, clauses, text }, foods) {
  const listed = withoutBrackets(text)
    .split(/, or (?!to taste)/i)[0]
    .split(/;|(?<=, preferably [^,]*), (?=and )/);
  const open = listed.map((part) => part.split(GIVES_EXAMPLE)[0]).join();
  const isOwn = (item) => IS_ABOUT_ITS_PARTS.test(item) || foods.goingBy(item).includes(food);
  // A list that goes on with "and" may hold foods that the table lacks: "black vinegar".
  const isJoined = /, [^,]* and /.test(open) && !OR.test(open);
  const endsInOther = (item) =>
    foods
      .findIn(item)
      .some(
        (each) =>
          each.end === item.length &&
          each.start > 0 &&
          !each.foods.some(({ families }) => families[0] === food.families[0]),
      );
  const namesFood = (item) =>
    foods.goingBy(item)[0] || (isJoined && qty === undefined && endsInOther(item));
  const others = clauses
    .filter((clause) => open.includes(clause) && !TELLS_OF_WORK.test(clause))
    .map((clause) => clause.replace(/^.*to taste /i, ""))
    .filter(
      (clause) => !opensWith(clause, "work") && !/^(for|to|plus|with|in|from|if)\b/i.test(clause),
    )
    .flatMap(itemsOf)
    .map((item) => item.replace(/^(?:juice|zest) of .* /i, ""))
    .filter((item) => !isOwn(item))
    .map((item) => foodIn(item, foods) ?? (namesFood(item) && { name: item }));
  return [food, ...others];
}

/** "Chicken, plus salt" would leave the salt off the list. "Lemon juice, plus wedges" is one fruit. */
function foodAfterPlus({ food, clauses, typedName }, foods) {
  const isOwn = (item) =>
    IS_ABOUT_ITS_PARTS.test(item) ||
    food.families.slice(0, 1).some((family) => hasPhrase(item, family)) ||
    hasPhrase([typedName, ...food.short].join(), takeWords(item).rest.split(" ")[0]);
  const added = clauses
    .flatMap((clause) => clause.match(/^(?:plus|\+) (.*)/i)?.[1].split(/ and /i) ?? [])
    .map((item) => takeQuantities(item).rest)
    .filter((item) => !isOwn(item))
    .map((item) => foodIn(item, foods));
  return [food, ...added.filter((other) => !other?.neverBought)];
}

/** Two lines that ran together: "soda water, to top Mint sprig". */
function runOnFood({ food, text }, foods) {
  const [, second] = beforeExamples(text).match(RUNS_ON) ?? [];
  return [food, second && foodIn(itemsOf(second)[0], foods)];
}

/** "1 egg, 1 quail egg". The first goes by its `name`, since the note may have changed the food. */
function secondCountedFood({ name, unit, text }, foods) {
  const [, clause] = beforeExamples(text).match(FIGURE_AFTER_NAME) ?? [];
  if (unit || !clause) return [];
  const { quantities, rest } = takeQuantities(clause);
  return quantities[0]?.unit || !rest ? [] : [foods.named(name), foodIn(itemsOf(rest)[0], foods)];
}

/** "Tomato sauce with garlic" is another product, but "tomatoes with juice" are only tomatoes. */
function foodWithAnother({ food, clauses: [first = ""], text }, foods) {
  const isPartOfName = !/[,(] ?with /i.test(text);
  if (!isPartOfName || !/^with (?!no |its |their |the |or )[^~]*$/i.test(first)) return [];
  const isKinOrHerb = ({ families, short }) =>
    families[0] === food.families[0] || short.includes("herbs");
  const added = foods
    .findIn(first)
    .filter(
      (each) =>
        each.foods[0] && !each.foods.some(isKinOrHerb) && !IS_ABOUT_ITS_PARTS.test(each.words),
    );
  const names = added[0] ? added.map(({ words }) => words) : (first.match(DRESSES) ?? []);
  return [food, ...names.map((name) => ({ name }))];
}

/** In "butter, red leaf or romaine lettuce", the last word belongs to the first name too. */
function listWithOneNoun({ food, clauses, typedName }, foods) {
  const [first = "", second = ""] = clauses;
  if (IS_ABOUT_ITS_PARTS.test(first) || opensWith(first, "work", "manner")) return [];
  const nouns = [first, second].flatMap((clause) => clause.match(ENDS_A_LIST)?.[1] ?? []);
  return [food, ...nouns.map((noun) => foods.named(`${typedName} ${noun}`))];
}

/** In "ground beef, lamb or pork", the first word belongs to the second name too. */
function listWithOneAdjective({ food, clauses: [first = ""], typedName }, foods) {
  const [adjective, ...rest] = typedName.split(" ");
  return [food, rest.length > 0 && first && foods.named(`${adjective} ${first.split(/ or /i)[0]}`)];
}

/**
 * A question about a line of `{food, name, typedName, clauses, text}`, if it lists several foods.
 * `clauses` lack any that went into the food's name.
 */
export function otherFoodsQuestion(line, foods) {
  const listed = [
    listWithOneNoun,
    listWithOneAdjective,
    foodAfterName,
    listOfFoods,
    foodWithAnother,
    foodAfterPlus,
    runOnFood,
    secondCountedFood,
    foodSpelledInNote,
  ]
    .map((listIn) => unique(listIn(line, foods).filter(Boolean)))
    .find((list) => list.length > 1);
  const ask = ADDS_ONE.test(line.text) && !OR.test(line.text) ? ownLinesQuestion : oneFoodQuestion;
  return listed && ask(listed.map(({ name }) => name));
}
