// A line's unit or note can change its food: "1 bunch coriander" is not the ground spice.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { phraseKey } from "@arrowroot/recipe-rules/phrases";
import { canHaveForm, COOKS_WORK, formOfUnit, formsIn } from "../foods/forms.js";

const EITHER = new Intl.ListFormat("en", { type: "disjunction" });

// "Tomatoes, crushed" are fresh ones that the cook crushes, although a can has that name.
const PREPARATIONS = wordList("clarified, crushed, riced, shredded, sliced, slivered, toasted");

// Nobody cooks with a cup of ground coriander.
const BULK_UNITS = ["cup", "oz", "lb"];

/** The words that may belong before the food's name: "onion, red" is a red onion. */
function qualifiersOf(unit, clauses) {
  const opening = formsIn(clauses[0] ?? "").find(({ start }) => start === 0);
  // Later in a note, a form may as well be the cook's work: "rinsed, dried".
  const whole = clauses.filter((clause, index) => index === 0 || formsIn(clause).length === 0);
  const ofUnit = BULK_UNITS.includes(unit) ? "fresh" : formOfUnit(unit);
  return [...whole, opening?.form, ofUnit].filter(
    (words) => words && !PREPARATIONS.includes(words.toLowerCase()),
  );
}

function statedForms(unit, clauses) {
  const ofUnit = formOfUnit(unit) ? [{ form: formOfUnit(unit), words: unit }] : [];
  return [...ofUnit, ...clauses.flatMap(formsIn)];
}

function clashMessage({ words }, food, choices) {
  const fix =
    choices.length > 0
      ? `Did you mean ${EITHER.format(choices.map(({ name }) => name))}?`
      : "Name the food that is meant, adding it to the food table if it is new.";
  const isWork = COOKS_WORK.includes(words.toLowerCase());
  const ifWork = isWork ? ` If the cook does this, write 'then ${words.toLowerCase()}'.` : "";
  return `'${words}' does not fit ${food.name}, as the food table has it. ${fix}${ifWork}`;
}

/**
 * The food that `name` means, given the unit and the clauses of the note. Gives `{food, clauses}`,
 * less any clause that the food's name now says, or `{problem}` when they contradict it.
 */
export function meantFood({ name, unit, clauses }, foods) {
  const asNamed = foods.named(name);
  const qualified = (words) => foods.named(`${words} ${name}`) ?? asNamed;
  const qualifier = qualifiersOf(unit, clauses).find((words) => qualified(words) !== asNamed);
  const food = qualifier ? qualified(qualifier) : asNamed;

  const stated = statedForms(unit, clauses);
  const clashWith = (each) => stated.find(({ form }) => !canHaveForm(each, form));
  const clash = clashWith(food);
  if (!clash) return { food, clauses: clauses.filter((clause) => clause !== qualifier) };

  const goesByName = ({ short, otherNames }) =>
    [...short, ...otherNames].map(phraseKey).includes(phraseKey(name));
  const choices = foods.all.filter((each) => goesByName(each) && !clashWith(each));
  return { problem: clashMessage(clash, food, choices) };
}
