import { amountOf } from "./metricAmount.js";
import { faultAtSize } from "./sizeFaults.js";

/** Checks that a line has a metric value, and can be used at every offered size. */
export function checkAmounts(line, { serves, sizes = [] }) {
  const { food, place } = line;
  const amount = amountOf(line);
  if (amount.unitUS !== null && amount.qtyMetric === null) {
    place.report(`The food table has no cup weight for ${food.name}. Add 'cup: … g', or use oz.`);
  }
  const fault = serves && sizes.map((size) => faultAtSize(line, size, serves)).find(Boolean);
  if (fault) place.report(fault);
}
