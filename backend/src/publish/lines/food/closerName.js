// A word that stands apart from a food's name may belong to it: "onion, red", "baby red beets".
import { kindOf } from "@arrowroot/recipe-rules/conversion";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { COOKS_WORK, formsIn } from "../../foods/forms.js";
import { isByCupOrPound, mentions } from "../unclear/lineTests.js";
import { isPreparation } from "../words/clauseKinds.js";
import { isSpice } from "../words/foodTests.js";
import { ofKind, takeWords } from "../words/lineWords.js";

/** Words of the table's names, each with what authors also write for it. */
const SAME_AS = {
  baby: "mini, miniature",
  ground: "milled",
  sliced: "shaved, slice, pre-sliced, presliced",
  blanched: "skinless, skinned",
  green: "unripe",
  red: "red-skinned",
  hot: "spicy, strong",
  mixed: "assorted, multicolored, multicolor, tri-color, colorful",
  toasted: "roasted",
};
const TABLE_WORDS = new Map(
  Object.entries(SAME_AS).flatMap(([word, others]) => wordList(others).map((each) => [each, word])),
);

// "Apples, such as Fuji, Granny Smith or Gala" are any apples.
const OFFERS_CHOICE = /\b(or|such as|like|any|either)\b/i;

// "Frozen if need be", "light or regular", "frozen for a colder drink", "dry stalks removed"
const IS_NO_REQUEST =
  /\b(if|will|for|too|also)\b|^\S+ or |^(?!.* and ).*\b(removed|trimmed|discarded)\b/i;

const isCooksWork = (clause) => formsIn(clause).some(({ form }) => COOKS_WORK.includes(form));

const isSize = (clause) => /^(about )?[\d¼-¾]/i.test(clause) && formsIn(clause).length === 0;

/** "Vietnamese finely chopped" and "green (spring)" have lost a comma. */
function sortOpening(clause) {
  const [sort, next] = takeWords(clause).words;
  if (!["origin", "variety"].includes(sort?.kind)) return undefined;
  const standsApart =
    ["manner", "work"].includes(next?.kind) || clause.startsWith(" (", sort.typed.length);
  return standsApart ? sort.typed : undefined;
}

function qualifiersInNote(clauses) {
  const first = clauses.find((clause) => !isSize(clause)) ?? "";
  const isUnsure = IS_NO_REQUEST.test(first) || clauses.includes("if frozen");
  const opening = !isUnsure && formsIn(first).find(({ start }) => start === 0);
  const isList = clauses.some((clause) => OFFERS_CHOICE.test(clause));
  // Later in a note, a form may as well be the cook's work: "rinsed, dried".
  const whole = clauses.filter((clause, index) => index === 0 || !(isList || isCooksWork(clause)));
  return [
    ...whole,
    ...whole.map((clause) => clause.replace(/^(very|fully) /i, "")),
    opening?.form,
    !isUnsure && !isList && sortOpening(first),
  ].filter((words) => words && !isPreparation(words));
}

function qualifiersBefore({ free, before, stated, unit }, clauses, isTakenAsSpice) {
  const described = ofKind(free, "quality", "work").map(({ word }) => word);
  const isGrated = mentions({ words: free, clauses }, /^(\w+ly )?grat(ed|ing)$/i);
  // Nobody cooks with a cup of ground coriander, or chops it.
  const isHerb = isByCupOrPound({ unit }) || stated.some(({ form }) => /^(fresh|cut)$/.test(form));
  return [
    ...before.map(({ form }) => form),
    isHerb && isTakenAsSpice && "fresh",
    isGrated && isTakenAsSpice && "whole",
    ...described,
    // "Slightly unripe" tomatoes are not green ones.
    ...free.map(({ word }, index) => free[index - 1]?.word !== "slightly" && TABLE_WORDS.get(word)),
  ].filter(Boolean);
}

/** "Red beets" without their color are still beets, but "red onions" are not. */
function withoutVariety(typedName, food, foods) {
  const { rest } = takeWords(typedName, ({ kind }) => kind === "variety");
  return foods.named(rest) === food ? rest : typedName;
}

/**
 * The `name` of another food that a line's name makes with one more `qualifier`, if there is one.
 * `free` are the LineWords around the name, `before` the forms among them, and `stated` all forms.
 */
export function closerName({ name, typedName, clauses, ...line }, foods) {
  const food = foods.named(name);
  const isOther = (each) => each && (foods.named(each) ?? food) !== food;
  // "1 cup hazelnuts, ground" are measured before the grinding.
  const isMeasuredWhole = food.aisle === "Nuts & Seeds" && kindOf(line.unit) === "volume";
  const described = [...ofKind(line.free, "work").map(({ word }) => word), typedName].join(" ");
  const names = [described, typedName, name, withoutVariety(typedName, food, foods), food.idWords];
  return [
    ...qualifiersInNote(
      isMeasuredWhole ? clauses.filter((each) => !isCooksWork(each)) : clauses,
    ).flatMap((qualifier) => names.map((each) => ({ qualifier, name: `${qualifier} ${each}` }))),
    ...qualifiersBefore(line, clauses, name === typedName && isSpice(food)).flatMap((qualifier) =>
      names.map((each) => ({ qualifier, name: foods.nameInAnyOrder(`${qualifier} ${each}`) })),
    ),
  ].find((each) => isOther(each.name));
}
