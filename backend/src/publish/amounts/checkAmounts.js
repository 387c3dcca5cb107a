import { listOf } from "@arrowroot/recipe-rules/wording";
import { amountOf } from "./metricAmount.js";
import { faultAtSize } from "./sizeFaults.js";

/** Checks that a line has a metric value, and can be used at every offered size. */
export function checkAmounts(line, { serves, sizes = [] }) {
  const { food, place } = line;
  const amount = amountOf(line);
  if (amount.unitUS !== null && amount.qtyMetric === null) {
    place.report(`The food table has no cup weight for ${food.name}. Add 'cup: … g', or use oz.`);
  }
  const [first, ...others] = sizes
    .map((size) => ({ size, fault: serves && faultAtSize(line, size, serves) }))
    .filter(({ fault }) => fault);
  const alike =
    others.length > 0 ? ` It also fails at ${listOf(others.map(({ size }) => `${size}`))}.` : "";
  if (first) place.report(first.fault + alike);
}
