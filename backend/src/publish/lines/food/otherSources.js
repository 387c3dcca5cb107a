// A note may say that the cook gets the food somewhere else than the shopping list would send them.
import { isHomemade } from "../../foods/checkBoughtFoods.js";

const SAYS_BOUGHT =
  /\b(bought|purchased|commercial|ready-made|bottle[ds]?|jarred|a jar|brand)\b|^(jars?|favorite|prepared|refrigerated|light|low-fat|nonfat|fat-free)$|\b(such as|like|love|used?|prefer|preferably) \p{Lu}/u;

const FROM_ANOTHER_LINE =
  /^(?:reserved|saved) from|^(?:(?:drained )?from|use the) .*\b(?:above|below)\b/i;
const FROM_A_WHOLE = /^(?:(?:drained|trimmed|rendered) )?from the (?!deli|butcher|fridge|bottle)/i;
const IS_A_BYPRODUCT = /(juice|zest|fat|marrow|seeds)$/;

/** "Ketchup" is read as our own, so its line must not send the cook for a bottle. */
function boughtMessage({ food, words, clauses }) {
  const said = [...words.map(({ word }) => word), ...clauses];
  const clause = isHomemade(food.name) && said.find((each) => SAYS_BOUGHT.test(each));
  return clause ? `Only ${food.name} is known to fit the diet. Remove '${clause}'.` : undefined;
}

/** The list would send the cook for the juice that is in their can, or the fat that is on their duck. */
function reusedMessage({ food, clauses }) {
  const isByproduct = IS_A_BYPRODUCT.test(food.idWords) || /^(zest|juic)ed$/.test(clauses[0]);
  const isReused = (each) =>
    FROM_ANOTHER_LINE.test(each) || (isByproduct && FROM_A_WHOLE.test(each));
  const clause = !food.neverBought && clauses.find(isReused);
  return clause
    ? `'${clause}' suggests that another line gives this, so it would be bought twice. Remove the line and say it in a step, or remove the note.`
    : undefined;
}

export const otherSourceMessage = (line) => boughtMessage(line) ?? reusedMessage(line);
