// What to ask when a word of a line cannot be said of its food: "smoked" of a tomato.
import { findBannedFoods } from "@arrowroot/recipe-rules/dietRules";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { canHaveForm, COOKS_WORK } from "../../foods/forms.js";
import { eitherOf } from "../../text/suggest.js";
import { ofKind, takeWords } from "../words/lineWords.js";
import { isSortWord, wordFits } from "../words/wordFits.js";
import { oneFoodQuestion, ownLinesQuestion } from "./unknownFood.js";

const OFFERS_OTHER = /^((or use|or sub(stitute)?|or|sub(stitute)?) |(?=[\d¼-¾]\S* t\w*sp))/i;
const ADDS_OTHER = /^plus /i;

function clashWith(food, { words, free, note, stated, unit, clauses }) {
  // With no comma, "celery salted" says as much of the food as "salted celery".
  const beside = [...free, ...ofKind(takeWords(note).words.slice(0, 1), "form")];
  const measure = ofKind(words, "pack")[0]?.word ?? unit;
  const denial = clauses.find(
    (clause) => /^not /i.test(clause) && hasPhrase(food.idWords, clause.slice(4)),
  );
  const unfit = beside.find((word) => !wordFits(word, food, measure));
  return (
    stated.find(({ form }) => !canHaveForm(food, form)) ??
    (denial && { words: denial }) ??
    (unfit && { words: unfit.typed, isSort: isSortWord(unfit) })
  );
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

export function clashQuestion(food, line, foods) {
  const clash = clashWith(food, line);
  if (!clash) return undefined;
  const clause = line.clauses.find((each) => each.includes(clash.words)) ?? "";
  if (ADDS_OTHER.test(clause)) return ownLinesQuestion([food.name, clause.replace(ADDS_OTHER, "")]);
  if (OFFERS_OTHER.test(clause))
    return oneFoodQuestion([food.name, clause.replace(OFFERS_OTHER, "")]);
  if (line.free.some(({ typed }) => typed === clash.words) && findBannedFoods(clash.words)[0])
    return `The diet rules out '${clash.words}' ${food.name}. Name the plain food.`;
  const bareName = line.name.replace(/^(fresh|dried|ground) /i, "");
  const choices = foods.goingBy(bareName).filter((each) => !clashWith(each, line));
  return clashMessage(clash, food, choices);
}
