// The kinds of US measure in running text: how each is spelled, and what it is in metric.
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { countIn, GRAMS_PER_OUNCE, ML_PER_CUP, tidyMetric } from "../amounts/metricAmount.js";
import { unitNamed } from "../amounts/unitWords.js";

export const VESSEL =
  /^ (?!(?:for|in|into|to) )(\S+ )?(ramekin|jar|glass|cup|mold|mug|dish|bottle|bowl|cooker|crock|dutch|fryer|pot\b|(sauce)?pan\b)/i;
export const INCH_MARK = '["”“″]';
export const DEGREES = "(?:[°º˚]|degrees|degree(?= oven))";
// Units that authors leave out. No kitchen reaches 300°C, no food 120°C, and no pan is 9 x 13 cm.
const ONLY_FAHRENHEIT = String.raw`(?<=\b[345]\d\d[- ]?)${DEGREES}(?! ?C(?:elsius)?\b)|(?<=\binternal temp[^.\d]{0,40}1[2-9]\d[- ]?)${DEGREES}(?! ?C(?:elsius)?\b)|(?<=\b(?:oven (?:set |down |up )?to|(?:bake|roast|air.fry) (?:\w+ ){0,5}at) [345]\d\d)(?=[.,;]| (?:for|until|and)\b|$)`;
const PAN_IN_INCHES = String.raw`(?<=\b(?:[4-9]|1[0-3]) ?[x×] ?(?:[4-9]|1[0-8]))(?=\)? (?!cm|centim|inch|in\b)(?:(?!(?:in|on|into|the) )[a-z-]+ ){0,4}(?:pan|dish|sheet)\b)`;

// Knife work is judged by eye, and metric cookbooks give ¼ inch as 5 mm and ½ inch as 1 cm.
const millimeters = (inches) =>
  inches <= 0.5 ? Math.ceil(inches * 20) : roundTo(inches * 25.4, inches < 4 ? 5 : 10);
const centimeters = (inches) => millimeters(inches) / 10;
const times = (factor) => (value) => tidyMetric(value * factor);

function metricWeight({ values, unit, after }) {
  const ounces = countIn(unitNamed(unit), "oz");
  if (ounces === 1 && VESSEL.test(after)) return [times(ML_PER_CUP / 8), " ml"];
  const grams = times(ounces * GRAMS_PER_OUNCE);
  const kilograms = (value) => Math.round(grams(value) / 100) / 10;
  return grams(values[0]) < 1000 ? [grams, " g"] : [kilograms, " kg"];
}

/** Each kind's spelling, and its `[convert, suffix]` for the values at hand. */
export const KINDS = {
  heat: {
    spelling: String.raw`(?:[°º˚*]|deg(?:rees?|\.)?)? ?F(?:ahrenheit)?\b(?: degrees)?|℉|${ONLY_FAHRENHEIT}`,
  },
  length: {
    spelling: String.raw`inch(?:es)?\b|(?<! )${INCH_MARK}|${INCH_MARK}(?= )|in\.(?= \p{Ll})|${PAN_IN_INCHES}`,
    metric: ({ values }) =>
      Math.min(...values) < 0.5 ? [millimeters, " mm"] : [centimeters, " cm"],
  },
  weight: {
    spelling: String.raw`(?:ounces?|oz|pounds?|lbs?)\b`,
    metric: metricWeight,
  },
  quart: { spelling: String.raw`(?:quarts?|qt)\b`, metric: () => [Number, " L"] },
  gallon: { spelling: String.raw`gallons?\b`, metric: () => [(gallons) => gallons * 4, " L"] },
  pint: { spelling: String.raw`pints?\b`, metric: () => [times(500), " ml"] },
  // The cups of a muffin tin, or of lettuce, are not a measure.
  cup: {
    spelling: String.raw`(?<=-)cup\b(?! (?:\S+ )?muffin)|(?<=(?:[¼-¾⅐-⅞]|[/.]\d+) )cups?\b|cups?(?= of\b)`,
    metric: () => [times(ML_PER_CUP), " ml"],
  },
};
