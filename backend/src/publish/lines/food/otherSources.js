// A note may say that the cook gets the food somewhere else than the shopping list would send them.
import { isHomemade } from "../../foods/checkBoughtFoods.js";

const SAYS_BOUGHT =
  /\b(bought|purchased|commercial|ready-made|bottle[ds]?|jarred|a jar|brand)\b|^(jars?|favorite|prepared|refrigerated|light|low-fat|nonfat|fat-free)$|\b(such as|like|love|used?|prefer|preferably) \p{Lu}/u;

const FROM_ANOTHER_LINE =
  /^(?:reserved|saved) from|^(?:(?:drained )?from|use the) .*\b(?:above|below)\b/i;
const FROM_A_CAN = /^(?:drained )?from the (?:can|tin)/i;

/** "Ketchup" is read as our own, so its line must not send the cook for a bottle. */
function boughtMessage({ food, words, clauses }) {
  const said = [...words.map(({ word }) => word), ...clauses];
  const clause = isHomemade(food.name) && said.find((each) => SAYS_BOUGHT.test(each));
  return clause ? `Only ${food.name} is known to fit the diet. Remove '${clause}'.` : undefined;
}

/** The list would send the cook for a bottle of the juice that is already in their can. */
function reusedMessage({ food, clauses }) {
  const isJuice = food.idWords.endsWith("juice");
  const isReused = (each) => FROM_ANOTHER_LINE.test(each) || (isJuice && FROM_A_CAN.test(each));
  const clause = !food.neverBought && clauses.find(isReused);
  return clause
    ? `'${clause}' suggests that another line gives this, so it would be bought twice. Remove the line and say it in a step, or remove the note.`
    : undefined;
}

export const otherSourceMessage = (line) => boughtMessage(line) ?? reusedMessage(line);
