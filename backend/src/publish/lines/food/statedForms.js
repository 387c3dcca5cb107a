import { formOfUnit, formsIn } from "../../foods/forms.js";
import { describingPhrases } from "../lineNote.js";
import { isCan, ofKind } from "../words/lineWords.js";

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

/** Every form that a line has `stated` outside its food's name, and those that stand `before` it. */
export function statedForms({ name, typedName, words, uses, free, clauses }, foods) {
  const leaves = free.filter(({ word }) => word === "leaf").map(({ typed }) => typed);
  const before = [
    ...[...describingPhrases({ words, uses }), ...leaves].flatMap(formsIn),
    ...free.filter(isCan).map(({ typed }) => ({ form: "canned", words: typed })),
  ];
  // "Spinach, rinsed, dried" is the cook's work, but cranberries are also sold dried.
  const notes = foods.named(`dried ${typedName}`) ? clauses : [clauses.join(", ")];
  const inNotes = notes.flatMap((note) => ownFormsIn(note, foods.named(name), foods));
  return { before, stated: [...formsOfPieces(free), ...before, ...inNotes] };
}
