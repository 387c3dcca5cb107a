// A line's unit, words or note can change its food: "1 bunch coriander" is not the ground spice.
import { canHaveForm, COOKS_WORK, formOfUnit, formsIn } from "../foods/forms.js";
import { eitherOf } from "../text/suggest.js";
import { describingPhrases } from "./lineNote.js";
import { isCan, ofKind, takeWords } from "./lineWords.js";
import { oneFoodQuestion } from "./unknownFood.js";
import { isSortWord, wordFits } from "./wordFits.js";

// "Tomatoes, crushed" are fresh ones that the cook crushes, although a can has that name.
const isPreparation = (clause) => takeWords(clause, ({ kind }) => kind === "work").rest === "";

// "Apples, such as Fuji, Granny Smith or Gala" are any apples.
const OFFERS_CHOICE = /\b(or|such as|like|any|either)\b/i;

const OFFERS_OTHER = /^(or use|or substitute|or|substitute) /i;

// Nobody cooks with a cup of ground coriander, or chops it.
const BULK_UNITS = ["cup", "oz", "lb"];

const formsOfPieces = (words) =>
  ofKind(words, "piece").flatMap(({ word }) =>
    formOfUnit(word) ? { form: formOfUnit(word), words: word } : [],
  );

/** In "water, to cover the dried figs", it is not the water that is dried. */
function ownFormsIn(note, food, foods) {
  const isUnrelated = (other) =>
    other !== food && !other.families.some((family) => food.families.includes(family));
  return formsIn(note).filter(({ start, words }) => {
    const [next] = note.slice(start + words.length).match(/^ \p{L}+/u) ?? [];
    const other = next && foods.named(words + next);
    return !other || other.families.length === 0 || !isUnrelated(other);
  });
}

/** The words that may belong before the food's name: "onion, red" is a red onion. */
function qualifiersOf({ unit, clauses, before, stated }, food) {
  const opening = formsIn(clauses[0] ?? "").find(({ start }) => start === 0);
  // Later in a note, a form may as well be the cook's work: "rinsed, dried".
  const isWork = (clause) => formsIn(clause).some(({ form }) => COOKS_WORK.includes(form));
  const isList = clauses.some((clause) => OFFERS_CHOICE.test(clause));
  const whole = clauses.filter((clause, index) => index === 0 || !(isList || isWork(clause)));
  const isHerb = BULK_UNITS.includes(unit) || stated.some(({ form }) => /^(fresh|cut)$/.test(form));
  return [
    ...whole,
    ...whole.map((clause) => clause.replace(/^very /i, "")),
    opening?.form,
    ...before.map(({ form }) => form),
    isHerb && food.aisle === "Spices" && "fresh",
  ].filter((words) => words && !isPreparation(words));
}

function clashMessage({ words, isSort }, food, choices) {
  const fix =
    choices.length > 0
      ? `Did you mean ${eitherOf(choices.map(({ name }) => name))}?`
      : "Name the food that is meant, adding it to the food table if it is new.";
  const isWork = [...COOKS_WORK, "cooked"].includes(words.toLowerCase());
  const ifWork = isWork
    ? ` If the cook does this, write 'then ${words.toLowerCase()}' in the note.`
    : "";
  const ifSort = isSort
    ? ` If it is only a sort of ${food.name}, move the word after a comma.`
    : "";
  return `'${words}' does not fit ${food.name}, as the food table has it. ${fix}${ifWork}${ifSort}`;
}

/**
 * The food that a name means, given the unit, the words around it and the clauses of the note. Gives
 * `{food, fullName, clauses}`, less any clause that went into the name, or else `{problem}`.
 */
export function meantFood({ name, typedName, words, uses, note, unit, clauses }, foods) {
  const free = words.filter((word) => !uses.includes(word));
  const phrases = [
    ...describingPhrases({ words, uses }),
    ...free.filter(({ word }) => word === "leaf").map(({ typed }) => typed),
  ];
  const before = [
    ...phrases.flatMap(formsIn),
    ...free.filter(isCan).map(({ typed }) => ({ form: "canned", words: typed })),
  ];
  const asNamed = foods.named(name);
  // "Spinach, rinsed, dried" is the cook's work, but cranberries are also sold dried.
  const notes = foods.named(`dried ${typedName}`) ? clauses : [clauses.join(", ")];
  const stated = [
    ...formsOfPieces(free),
    ...before,
    ...notes.flatMap((note) => ownFormsIn(note, asNamed, foods)),
  ];

  const described = [...ofKind(free, "work").map(({ word }) => word), typedName].join(" ");
  const qualified = (qualifier) =>
    [described, typedName, name]
      .map((each) => `${qualifier} ${each}`)
      .find((each) => (foods.named(each) ?? asNamed) !== asNamed);
  const qualifier = qualifiersOf({ unit, clauses, before, stated }, asNamed).find(qualified);
  const fullName = qualifier ? qualified(qualifier) : typedName;
  const food = qualifier ? foods.named(fullName) : asNamed;

  // With no comma, "celery salted" says as much of the food as "salted celery".
  const beside = [...free, ...ofKind(takeWords(note).words.slice(0, 1), "form")];
  const clashWith = (each) =>
    stated.find(({ form }) => !canHaveForm(each, form)) ??
    beside
      .filter((word) => !wordFits(word, each, unit))
      .map((word) => ({ words: word.typed, isSort: isSortWord(word) }))[0];
  const clash = clashWith(food);
  if (!clash) return { food, fullName, clauses: clauses.filter((clause) => clause !== qualifier) };

  const offer = clauses.find((clause) => OFFERS_OTHER.test(clause) && clause.includes(clash.words));
  if (offer) return { problem: oneFoodQuestion([food.name, offer.replace(OFFERS_OTHER, "")]) };
  const bareName = name.replace(/^(fresh|dried|ground) /i, "");
  const choices = foods.goingBy(bareName).filter((each) => !clashWith(each));
  return { problem: clashMessage(clash, food, choices) };
}
