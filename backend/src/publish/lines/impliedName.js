// An author may call a food by less than its name, where the rest of the line settles it.
import { formOfUnit } from "../foods/forms.js";
import { ofKind } from "./lineWords.js";

const KNIFE_WORK =
  /\b(chopped|minced|diced|sliced|grated|shredded|torn|snipped|peeled|lea(f|ves)|garnish)\b/i;

/** What the rest of a line says about a bare name such as "thyme". */
export function cluesIn({ quantities: [first], clauses }, words) {
  const text = [...words.map(({ word }) => word), ...clauses].join(" ");
  const pieces = ofKind(words, "piece", "vague");
  const traces = ofKind(words, "trace").filter(({ word }) => !["few", "several"].includes(word));
  const isTrace = traces.length > 0 && pieces.length === 0;
  const isSpooned = ["tsp", "tbsp"].includes(first?.unit);
  const isTeaspooned = first?.unit === "tsp" || isTrace;
  const isGround = words.some(({ word }) => word === "ground");
  const isCut = KNIFE_WORK.test(text);
  return {
    isCut,
    isCount:
      (first ? !first.unit : /\b(few|several)\b/.test(text)) &&
      !isTrace &&
      !pieces.some(({ word, kind }) => kind === "vague" || formOfUnit(word)),
    isFresh: isCut || pieces.length > 0 || (Boolean(first) && !isSpooned && !isTrace),
    isDried: isGround || (isTeaspooned && ofKind(words, "work").length === 0),
  };
}

/** The table's name for a food that the author named by less: "3 sprigs thyme", "1 tsp pepper". */
export function impliedName(name, { isCut, isCount, isFresh, isDried }, foods) {
  const known = (aisle, ...words) =>
    words
      .map((word) => `${word} ${name}`)
      .filter((each) => foods.named(each) && (!aisle || foods.named(each).aisle === aisle));
  const [fresh] = known("Produce", "fresh");
  const spices = known("Spices", "dried", "ground");
  const isOneSpice = new Set(spices.map(foods.named)).size === 1;
  return [
    ...known(null, "homemade"),
    ...(isCount && !isCut ? known(null, "whole") : []),
    isFresh && fresh,
    !isFresh && isOneSpice && (isDried ? spices[0] : !fresh && known("Spices", "ground")[0]),
  ].find(Boolean);
}
