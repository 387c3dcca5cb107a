// What is picked up in the shop for an ingredient line: lemons, for lemon juice.
import { pick } from "../collections.js";
import { convert } from "../conversion.js";

/**
 * @typedef {object} Product A food as shops have it. Only the first three fields are always there.
 * @property {string} foodId
 * @property {string} name
 * @property {string} aisle
 * @property {{as: string, qty?: number, unit?: string}} [sold] As a "piece", by "weight", or as a
 * pack such as a "can", with what that holds. `soldMetric` is there if metric shops differ.
 * @property {boolean} [staple] It keeps, and is used a little at a time.
 * @property {number} [gramsEach] As bought. With `gramsPerCup` and `edibleShare`.
 */

const PRODUCT_FIELDS = [
  ...["foodId", "name", "plural", "aisle", "sold", "soldMetric", "staple", "perishable"],
  ...["gramsPerCup", "gramsEach", "edibleShare"],
];

const PARTS_BY_NOTE = [
  ["juice", /^(juiced|juice only)\b(?!.*(zest|wedge|slice))/i],
  ["zest", /^(zested|zest only)\b(?!.*(juice|wedge|slice|segment))/i],
];

export const lastWordOf = (name) => name.split(" ").at(-1);

/**
 * The `product` of a line that is joined with its food. If it takes only a `part` of it, that has a
 * `name`, and how many of the line's unit one piece gives, `perPiece`.
 */
export function productFor(line, foodWithId) {
  const { partOf, unitUS, qty, note } = line;
  const whole = partOf && foodWithId(partOf.foodId);
  const perPiece = whole && (qty === null ? 1 : convert(partOf, unitUS, line));
  if (perPiece) {
    return {
      product: pick(whole, PRODUCT_FIELDS),
      part: { name: lastWordOf(line.name), perPiece },
    };
  }
  const [name] = (unitUS === null && PARTS_BY_NOTE.find(([, words]) => words.test(note))) || [];
  return {
    product: pick(foodWithId(line.foodId) ?? line, PRODUCT_FIELDS),
    part: name ? { name, perPiece: 1 } : null,
  };
}
