// The fields of the food table that say how a food is bought.
import { kindOf } from "@arrowroot/recipe-rules/conversion";
import { PACKS, standardUnit } from "@arrowroot/recipe-rules/units";
import * as v from "valibot";
import { identifier, text, textLike, yesOrNo } from "../files/fields.js";

const STAPLE_AISLES = ["Baking", "Oils & Vinegars", "Spices"];
const LOOSE = ["piece", "weight", "head", "stalk"];

/** "13.5 fl oz", "400ml" or a bare "7". */
function measureIn(typed) {
  const [, number, word] = typed.match(/^(\d+(?:\.\d\d?)?) ?([a-z][a-z .]*)?$/) ?? [];
  const unit = word ? standardUnit(word) : null;
  return Number(number) > 0 && kindOf(unit) ? { qty: Number(number), unit } : null;
}

function sellingIn(typed) {
  const [as, contents] = typed.replace(/^(by the|by|an?) /, "").split(" of ");
  if (!contents) return LOOSE.includes(as) ? { as } : null;
  const measure = measureIn(contents);
  return measure && PACKS.includes(as) ? { as, ...measure } : null;
}

const readBy = (read, wanted) =>
  v.pipe(
    text,
    v.toLowerCase(),
    v.check(
      (typed) => read(typed) !== null,
      ({ input }) => `Expected ${wanted}, not '${input}'.`,
    ),
    v.transform(read),
  );

const selling = readBy(
  sellingIn,
  `${LOOSE.join(", ")}, or a pack (${PACKS.join(", ")}) such as 'can of 13.5 fl oz'`,
);

export const SELLING_FIELDS = {
  edible: v.optional(
    v.pipe(
      textLike(/^(100|[1-9]\d?) ?%$/, "a share such as 85%"),
      v.transform((typed) => parseFloat(typed) / 100),
    ),
  ),
  sold: v.optional(selling),
  soldMetric: v.optional(selling),
  partOf: v.optional(identifier),
  yield: v.optional(readBy(measureIn, "an amount such as 3 tbsp, 8 g or 1")),
  staple: v.optional(yesOrNo),
};

export const isStaple = ({ staple, sold, partOf, aisle }) =>
  staple ?? (!sold && !partOf && STAPLE_AISLES.includes(aisle));

/** A food's weights and how it is bought, under the catalog's names for them. */
export const sellingFactsOf = (food) => ({
  plural: food.plural,
  gramsPerCup: food.cup,
  gramsEach: food.each,
  edibleShare: food.edible,
  sold: food.sold,
  soldMetric: food.soldMetric,
  partOf: food.partOf && food.yield && { foodId: food.partOf, ...food.yield },
  staple: food.staple,
});

function partProblem({ name, partOf, yield: given }, whole) {
  if (!partOf) return given && `Say what ${name} is 'partOf', or remove its 'yield'.`;
  if (!whole) return `No food has the id '${partOf}'. Correct 'partOf'.`;
  if (!whole.sold) return `${name} is bought as ${whole.name}, so say how that is 'sold'.`;
  return !given && `Say how much ${name} one ${whole.name} gives, as in 'yield: 3 tbsp'.`;
}

function packProblem({ name, sold, soldMetric, partOf, staple }) {
  if ([sold, partOf, staple].filter(Boolean).length > 1) {
    return `Give ${name} only one of 'sold', 'partOf' and 'staple'.`;
  }
  return soldMetric && !sold && `Say how ${name} is 'sold' in US shops too.`;
}

export function checkSelling(food, withId) {
  const problem = packProblem(food) || partProblem(food, withId(food.partOf));
  if (problem) food.place.report(problem);
}
