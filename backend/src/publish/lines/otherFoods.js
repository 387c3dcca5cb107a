// What follows a food's name is no note if it goes on to list other foods.
import { findFoodName } from "./foodName.js";
import { takeWords } from "./lineWords.js";
import { restatementIn } from "./restatements.js";
import { oneFoodQuestion } from "./unknownFood.js";

const ENDS_A_LIST = /(?:^| )(?:and\/)?or (?:[\p{L}-]+ ){1,2}(\p{L}+)$/iu;
const IS_ABOUT_ITS_PARTS = /^(juice|zest|rind|peel|lea(f|ves)|stems?|stalks?)\b/i;
const GIVES_EXAMPLES = /\b(such as|like)\b/i;

const opensWith = (text, ...kinds) => kinds.includes(takeWords(text).words[0]?.kind);

function foodIn(words, foods) {
  const naming =
    takeWords(words).rest && findFoodName(words, { quantities: [], clauses: [] }, foods);
  const names = naming ? [naming.name] : [`fresh ${words}`, `whole ${words}`];
  return names.map(foods.named).find(Boolean);
}

/** "Dill, chives or chervil", "salt to taste and pepper". */
function listOfFoods({ food, clauses, text }, foods) {
  const clause = clauses.find((each) => !restatementIn(each, food));
  const second =
    clause && foodIn(clause.replace(/^to taste and /i, "").split(/ (?:or|and) /i)[0], foods);
  // Brackets may hold examples: "white fish (cod or hake)".
  const isExample =
    text.includes(`(${clause}`) && food.families[0] && `${food.families}` === `${second?.families}`;
  return isExample ? [] : [food, second];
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

/** "Mushrooms (cremini, shiitake, button)". */
function listOfSorts({ typedClauses, typedName, text }, foods) {
  if (GIVES_EXAMPLES.test(text)) return [];
  const sorts = typedClauses.filter((clause) => !opensWith(clause, "work", "form"));
  return sorts.map((sort) => foods.named(`${sort} ${typedName}`));
}

/**
 * A question about a line of `{food, clauses, typedClauses, typedName, text}`, if it lists several
 * foods. `clauses` lack any that went into the food's name.
 */
export function otherFoodsQuestion(line, foods) {
  const listed = [listOfFoods, listWithOneNoun, listWithOneAdjective, listOfSorts]
    .map((listIn) => [...new Set(listIn(line, foods).filter(Boolean))])
    .find((list) => list.length > 1);
  return listed && oneFoodQuestion(listed.map(({ name }) => name));
}
