// Says how to measure an amount that no cup, spoon or scale shows as it stands.
import { amountText } from "./amountText.js";
import { sortedBy } from "./collections.js";

// A tool measures whole `step`s of its unit, and is too slow to use from `limit` up. Its `size` is
// in teaspoons or in ounces.
const CUPS = { unit: "cup", size: 48, step: 1 / 4, limit: Infinity };
const TABLESPOONS = { unit: "tbsp", size: 3, step: 1 / 2, limit: 8 };
const TEASPOONS = { unit: "tsp", size: 1, step: 1 / 4, limit: 6 };
const JUG = { unit: "ml", size: 1 / 5, step: 5, limit: Infinity };
const POUNDS = { unit: "lb", size: 16, step: 1 / 4, limit: Infinity };
const OUNCES = { unit: "oz", size: 1, step: 1 / 8, limit: 32 };
const TOOLS = [CUPS, TABLESPOONS, TEASPOONS, POUNDS, OUNCES];
const SMALLEST_SPOON = 1 / 8;
const NEXT_LARGER = {
  us: { tsp: TABLESPOONS, tbsp: CUPS, oz: POUNDS },
  metric: { tsp: TABLESPOONS, tbsp: JUG, oz: POUNDS },
};

const by = (step, tool, limit = tool.limit) => ({ ...tool, step, limit });

// A way is one tool, or one for the bulk and one for the rest. The simplest come first.
const SPOON_WAYS = [
  [by(1, TABLESPOONS)],
  [by(1 / 4, TEASPOONS, 3)],
  [TABLESPOONS],
  [by(1, TABLESPOONS), by(1 / 4, TEASPOONS, 3)],
  [TEASPOONS, by(SMALLEST_SPOON, TEASPOONS, 1 / 4)],
];
const VOLUME_WAYS = {
  us: [[CUPS], [by(1 / 3, CUPS)], ...SPOON_WAYS, [CUPS, TABLESPOONS], [CUPS, TEASPOONS]],
  metric: [...SPOON_WAYS, [JUG]],
};
const WEIGHT_WAYS = [[POUNDS], [by(1 / 4, OUNCES, 16)], [by(1, POUNDS), by(1, OUNCES, 16)]];

const THOUSANDS = new Map([
  ["g", "kg"],
  ["ml", "L"],
]);

function measureWith(tools, whole) {
  let rest = whole;
  const parts = tools.map((tool, index) => {
    const steps = rest / (tool.size * tool.step);
    const qty = (index === tools.length - 1 ? Math.round(steps) : Math.floor(steps)) * tool.step;
    rest -= qty * tool.size;
    return { ...tool, qty };
  });
  // A miss that no cook could see counts as none, so that 0.33 cup is a third.
  const isTrue = Math.abs(rest) < Math.min(whole / 90, 1 / 5);
  return { parts, shortBy: isTrue ? 0 : Number(rest.toFixed(6)) };
}

function truestParts(ways, whole) {
  const usable = ways
    .map((tools) => measureWith(tools, whole))
    .filter(({ parts }) => parts.every(({ qty, limit }) => qty > 0 && qty < limit));
  // A tie goes up, as it does in the amount that this stands under.
  const fullestFirst = sortedBy(usable, ({ shortBy }) => shortBy);
  const [{ parts }] = sortedBy(fullestFirst, ({ shortBy }) => Math.abs(shortBy));
  return parts.map(({ qty, unit }) => amountText(qty, unit));
}

/** The unit in which a kitchen of `system` counts out `qty` of `unit`: cups, for 64 tsp. */
export function handiestUnit({ qty, unit }, system) {
  const tool = TOOLS.find((each) => each.unit === unit);
  if (!tool || qty < tool.limit) return unit;
  const larger = NEXT_LARGER[system][unit];
  return handiestUnit({ qty: (qty * tool.size) / larger.size, unit: larger.unit }, system);
}

const isMeasurable = (qty, tool) =>
  qty < tool.limit && (qty % tool.step === 0 || (tool === TEASPOONS && qty % 1 === SMALLEST_SPOON));

/**
 * How a kitchen of `system` measures what is shown as `qty` of `unit`: "6 tbsp" for ⅜ cup. It is
 * worked out from `exactQty`, so as not to round twice. Null where the amount needs no help.
 */
export function kitchenMeasure({ qty, exactQty, unit }, system) {
  if (THOUSANDS.has(unit)) {
    return qty >= 1000 && qty % 50 === 0 ? `${qty / 1000} ${THOUSANDS.get(unit)}` : null;
  }
  const tool = TOOLS.find((each) => each.unit === unit);
  if (!tool || isMeasurable(qty, tool)) return null;
  return tool === POUNDS || tool === OUNCES
    ? truestParts(WEIGHT_WAYS, exactQty * tool.size).join(" ")
    : truestParts(VOLUME_WAYS[system], exactQty * tool.size).join(" + ");
}
