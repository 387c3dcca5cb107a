// An author may call a food by less than its name, where the rest of the line settles it.
import { formOfUnit } from "../../foods/forms.js";
import { ofKind } from "../words/lineWords.js";

const KNIFE_WORK =
  /\b(chopped|minced|diced|sliced|grated|shredded|torn|snipped|peeled|leaves|chiffonade|garnish)\b/i;
const FROM_A_JAR = /\b(crumbled|Mexican|McCormick|Spice Islands|Simply Organic)\b/i;
const MOST_SPOONED_METRIC = 5;

/** What the rest of a line says about a bare name such as "thyme". */
export function cluesIn({ quantities, clauses }, words) {
  const [first] = quantities;
  // What follows ", or" is said of another food.
  const [note] = clauses.join(", ").split(/, or (?!more|less|to |as )/i);
  const text = [...words.map(({ typed }) => typed), note].join(" ");
  const pieces = ofKind(words, "piece", "vague");
  const traces = ofKind(words, "trace").filter(({ word }) => !["few", "several"].includes(word));
  const isTrace = traces.length > 0 && pieces.length === 0;
  const isIn = (...units) => quantities.some(({ unit }) => units.includes(unit));
  const isSpooned = isIn("tsp", "tbsp") || (isIn("g", "ml") && first.qty < MOST_SPOONED_METRIC);
  const isTeaspooned = isIn("tsp") || isTrace;
  const isGround = words.some(({ word }) => word === "ground");
  // A jar is labeled "leaf thyme", as against ground.
  const isJarred =
    FROM_A_JAR.test(text) || isGround || (isTeaspooned && /\b(leaf|crushed)\b/i.test(text));

  const isCut = KNIFE_WORK.test(text);
  return {
    isCut,
    isCount:
      (first ? !first.unit : /\b(few|several)\b/.test(text)) &&
      !isTrace &&
      ofKind(words, "pack").length === 0 &&
      !pieces.some(
        ({ word, kind }) => kind === "vague" || formOfUnit(word) || /^(stem|branch)$/.test(word),
      ),
    isFresh:
      !isJarred && (isCut || pieces.length > 0 || (Boolean(first) && !isSpooned && !isTrace)),
    isDried: isJarred || (isTeaspooned && ofKind(words, "work").length === 0),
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
