// What to ask about a phrase that names no food of the table. Advice is given only where it is safe
// to follow: a guess that looks alike ("tahini" for Tajín) would put the wrong flags on a recipe.
import { sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { NUMBER } from "@arrowroot/recipe-rules/numbers";
import { hiddenIn } from "../../foods/checkBoughtFoods.js";
import { formsIn } from "../../foods/forms.js";
import { bannedMessage } from "../../prose/strayMessages.js";
import { createSlipFinder, eitherOf, quoted } from "../../text/suggest.js";
import { isProduce } from "../words/foodTests.js";
import { ofKind, takeWords } from "../words/lineWords.js";

const MOST_CHOICES = 6;
export const OR = /,? (?:or|and\/or) | ?\/ ?(?!\d)/i;
const AND = / (?:and|&|\+) /i;
const NOTE = / (?:for|to|(?:such )?as|of(?= (?:your )?choice)) .*/i;

export const oneFoodQuestion = (choices) =>
  `A line lists one food, for its flags and the shopping list. Which is it: ${eitherOf(choices)}?`;

export const ownLinesQuestion = (parts) =>
  `This line names ${quoted(parts)}. Give each its own line, with its full name and its own amount.`;

/** "Chicken or beef broth" offers chicken broth. */
function choiceQuestion(phrase, foods) {
  const typed = phrase.split(OR);
  const lastWords = typed.at(-1).split(" ");
  const endings = lastWords.slice(1).map((_, index) => lastWords.slice(index + 1).join(" "));
  const choices = typed.map(
    (each) => endings.map((end) => `${each} ${end}`).find(foods.named) ?? each,
  );
  const allowed = choices.filter((each) => findBannedFoods(each).length === 0);
  if (allowed.length === 0) return undefined;
  return allowed.length === choices.length
    ? oneFoodQuestion(choices)
    : `The diet rules out part of '${phrase}'. Keep only ${eitherOf(allowed)}.`;
}

/** What is counted or fresh is likeliest produce: "2 peppers". */
function namesakeQuestion(name, foods, seemsProduce) {
  const isLikely = (food) => seemsProduce && isProduce(food);
  const names = sortedBy(foods.goingBy(name), (food) => Number(!isLikely(food))).map(
    (food) => food.name,
  );
  const choices =
    names.length > MOST_CHOICES ? [...names.slice(0, MOST_CHOICES), "another"] : names;
  return (
    names.length > 0 && `'${name}' does not settle the food. Did you mean ${eitherOf(choices)}?`
  );
}

function ruledOutMessage(name, foods) {
  const [banned] = findBannedFoods(name);
  const ours = foods
    .findIn(name)
    .flatMap((each) => each.foods)
    .find(({ recipe }) => recipe);
  const offer = ours && ` We have a recipe for '${ours.name}', if that will do.`;
  if (banned) return bannedMessage({ words: name, kind: banned.kind }) + (offer ?? "");
  const fix =
    offer ??
    ` List what it is made from, or add 'homemade ${name}' to the food table, linked to our own recipe.`;
  return hiddenIn(name) && `As sold, '${name}' usually hides ${hiddenIn(name)}.${fix}`;
}

const didYouMean = (name, meant) => meant && `Unknown food '${name}'. Did you mean ${meant}?`;

const slipFinderOf = weakMemo((foods) => createSlipFinder(foods.all.flatMap(({ names }) => names)));

function slipQuestion(name, foods) {
  const isWhollyBanned = findBannedFoods(name)[0]?.phrase === name;
  const meant = !isWhollyBanned && slipFinderOf(foods)(name);
  return didYouMean(name, meant);
}

/** "Horse radish" is no radish. */
function brokenWordQuestion(name, foods) {
  const meant = [...name.matchAll(/ /g)]
    .map(({ index }) => name.slice(0, index) + name.slice(index + 1))
    .find((joined) => foods.named(joined) || foods.goingBy(joined)[0]);
  return didYouMean(name, meant);
}

function severalFoodsQuestion(name, foods) {
  const parts = name.split(AND);
  const endsInFood = (part) => foods.findIn(part).some(({ end }) => end === part.length);
  return parts.length > 1 && parts.every(endsInFood) && ownLinesQuestion(parts);
}

/** "Bramley apples" may be apples, but "macadamia butter" is no butter. */
function newFoodMessage(name, foods) {
  const [held, ...others] = foods.findIn(name);
  const food =
    others.length === 0 &&
    held?.end === name.length &&
    formsIn(name.slice(0, held.start)).length === 0 &&
    foods.named(held.words);
  const fix =
    food?.aisle === "Produce" || food?.aisle === "Meat & Seafood"
      ? `If it is ${food.name}, move the other words after a comma. If not, add it to the food table.`
      : "Add it to the food table.";
  return `Unknown food '${name}'. ${fix}`;
}

export function unknownFoodMessage(phrase, foods, isCounted) {
  const { words, rest } = takeWords(phrase.replace(NOTE, ""));
  if (!rest)
    return ruledOutMessage(phrase, foods) || "This line names no food. Write it before any comma.";
  if (new RegExp(`(?:^| )${NUMBER}`).test(rest) && !OR.test(phrase)) {
    return "Give a line one food, and start it with its amount, in figures: '2 cups almond flour'.";
  }
  const withWords = (...kinds) =>
    [...ofKind(words, ...kinds).map(({ typed }) => typed), rest].join(" ");
  const name = withWords("variety", "form");
  const [firstWord] = rest.split(" ");
  const isOneWord = takeWords(rest.slice(firstWord.length)).rest === "";
  return (
    (OR.test(phrase) && choiceQuestion(phrase.replace(NOTE, ""), foods)) ||
    (foods.goingBy(rest).length === 0 && slipQuestion(name, foods)) ||
    ruledOutMessage(withWords("quality", "variety", "form"), foods) ||
    namesakeQuestion(name, foods, isCounted) ||
    (name === `fresh ${rest}` && namesakeQuestion(rest, foods, true)) ||
    brokenWordQuestion(name, foods) ||
    severalFoodsQuestion(name, foods) ||
    (name === rest &&
      isOneWord &&
      !foods.named(firstWord) &&
      namesakeQuestion(firstWord, foods, isCounted)) ||
    newFoodMessage(name, foods)
  );
}
