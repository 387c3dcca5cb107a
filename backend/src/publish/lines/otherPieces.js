// Names for a food of the table whose pieces are far larger or smaller than the table's.
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { hasPhrase } from "@arrowroot/recipe-rules/phrases";
import { isWeight } from "../amounts/metricAmount.js";

const OTHER_PIECES = wordList(`
  side of salmon, salmon side, tuna loin, monkfish tail, rock shrimp, cherrystone clam, chowder clam,
  quahog clam, surf clam, Manila clam, palourde clam, beef sirloin, breakfast sausage, sausage meat,
  stew meat, spring chicken, beef tomato, prune plum, Hubbard squash, calabaza, boiling onion,
  boiler onion, Cerignola olive, sour pickle`);

/** A side of salmon is salmon fillet by the pound, but it is not one fillet. */
export function otherPieceQuestion({ typedName, food, qty, unit, restatements }) {
  const isWeighed = restatements.some(({ quantities }) => isWeight(quantities[0]?.unit));
  const isOther = (name) => hasPhrase(typedName, name) && !hasPhrase(typedName, `${name} steak`);
  return qty && !unit && !isWeighed && OTHER_PIECES.some(isOther)
    ? `'${typedName}' is not the size of the food table's ${food.name}. Give its weight.`
    : undefined;
}
