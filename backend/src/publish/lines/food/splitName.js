// A line is published under the table's name for its food. What the author's name said beyond that
// goes into the note: the table has one rum and one red wine, but the cook should know which to buy.
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { shopWordsIn } from "@arrowroot/recipe-rules/shopping/shopWords";
import { nameKey, sortNamed } from "../../foods/nameKeys.js";
import { ofKind } from "../words/lineWords.js";

const IS_USUAL = /^(fresh|canned|tinned|dried|ground|fine|whole)$/;
const IS_NEVER_DROPPED = /^(bone-in|smoked)$/;

const without = (name, words) =>
  words.reduce((key, { word }) => key.replace(`${nameKey(word)} `, ""), nameKey(name));

/**
 * Gives the LineWords that the name `uses` and cannot do without, which leaves "dark" of "dark rum"
 * to the note. And a `sortNote`, if it still names a sort, as "Pinot Noir" does.
 */
export function splitName({ name, uses }, { food, fullName }) {
  const isName = (key) => food.names.some((each) => nameKey(each) === key);
  const spare = ofKind(uses, "quality", "origin", "variety", "work", "form").filter(
    (each) =>
      !IS_USUAL.test(each.word) &&
      !hasPhrase(food.name, each.word) &&
      hasPhrase(name, each.word) &&
      (isName(without(name, [each])) || IS_NEVER_DROPPED.test(each.word)) &&
      // "Hard" alone would not reach the shopping list, but "sold as hard salami" does.
      (!sortNamed(name, food) || shopWordsIn(each.word).length > 0),
  );
  const sort = [name, fullName].map((each) => sortNamed(without(each, spare), food)).find(Boolean);
  return {
    uses: uses.filter((word) => !spare.includes(word)),
    sortNote: sort && `sold as ${sort}`,
  };
}
