// Temperatures, lengths and vessel sizes in running text.
import { fractionText } from "@arrowroot/recipe-rules/amountText";
import { countIn, GRAMS_PER_OUNCE, ML_PER_CUP, tidyMetric } from "../recipe/lineAmounts.js";
import { NUMBER, NUMBER_WORD, numberValue, RANGE_JOINER, roundTo } from "../recipe/numbers.js";
import { unitNamed } from "../recipe/unitWords.js";
import { celsius, dialCelsius, fanCelsius, isOvenSetting } from "./temperatures.js";

const BELOW_ZERO = String.raw`(?<![\w¼-¾⅐-⅞]|\d )[-−]\d+`;
// In "press each one to ½ inch", "one" is a pronoun and starts no range.
const PRONOUN = String.raw`one (?:to|or|by) ${NUMBER}|(?<=\b(?:each|every|this|that|first|last|next|other) )one (?:to|by)\b`;
const FIGURE = String.raw`(?:${BELOW_ZERO}|${NUMBER}|\b(?!${PRONOUN})${NUMBER_WORD}\b)`;
const FIGURES = new RegExp(FIGURE, "gi");
const BY = String.raw`(?: ?[x×] ?|-? by |-by-)`;
const SERIES = `(?<=between )${FIGURE} and ${FIGURE}|${FIGURE}(?:(?:${BY}|${RANGE_JOINER})${FIGURE}){0,2}`;
const VESSEL = /^ (\S+ )?(ramekin|jar|glass|cup|mold|mug|dish|bottle|bowl)/i;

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
const KINDS = {
  heat: {
    spelling: String.raw`(?:[°º˚]|deg(?:rees?|\.)?)? ?F(?:ahrenheit)?\b|℉`,
    metric: () => [celsius, "°C"],
  },
  length: {
    spelling: String.raw`inch(?:es)?\b|(?<! )["”″]|in\.(?= \p{Ll})`,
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

const UNIT = Object.entries(KINDS).map(([kind, { spelling }]) => `(?<${kind}>${spelling})`);
const MEASURE = new RegExp(
  String.raw`(?<article>\ban? )?(?<![\d/])(?<series>${SERIES})(?<gap>[-‑– ]?)(?:${UNIT.join("|")})`,
  "giu",
);
const MAY_HOLD_MEASURE = /[\d¼-¾⅐-⅞]|inch|ounce|pound|quart|gallon|pint|cup/i;

const IMPLIED_FIGURES = [
  [
    /\bhalf an inch\b|\ba half[- ]inch(?= (of|from|apart|thick|deep|long|wide)\b|[.,;])/gi,
    "½ inch",
  ],
  [/\ba quarter (of an )?inch\b/gi, "¼ inch"],
  [/\bhalf[- ](inch|pint|gallon)\b/gi, "½-$1"],
  [/\bquarter-inch\b/gi, "¼-inch"],
  [/\ban inch or two\b/gi, "1 to 2 inches"],
  [/\ban inch\b/gi, "1 inch"],
  [/\ba couple of inches\b/gi, "2 inches"],
  [/\ba few inches\b/gi, "about 4 inches"],
  [/\b(?<=into )inch-/gi, "1-inch-"],
  [/(?<=\p{L} )(quart|pint|gallon)(?:-sized?)?(?= (\S+ )?jars?\b)/giu, "1-$1"],
];

function replaceMeasures(text, rewrite) {
  if (!MAY_HOLD_MEASURE.test(text)) return text;
  return text.replace(MEASURE, (whole, ...details) => {
    const [offset, , groups] = details.slice(-3);
    const kind = Object.keys(KINDS).find((each) => groups[each]);
    const { article = "", series, gap } = groups;
    const [before, after] = [text.slice(0, offset), text.slice(offset + whole.length)];
    return rewrite({ whole, article, series, gap, kind, unit: groups[kind], before, after });
  });
}

function convertSeries(series, convert, suffix) {
  const figures = series.replace(FIGURES, (figure) => convert(numberValue(figure)));
  return figures.replace(new RegExp(BY, "gi"), " x ").replace("- ", " ") + suffix;
}

/** The measure as `{metric, fan?}`. Only an oven has a `fan` figure. */
function metricOf({ series, kind, unit, before, after }) {
  const values = series.match(FIGURES).map(numberValue);
  if (kind === "heat" && isOvenSetting(values[0], before, after)) {
    return {
      metric: convertSeries(series, dialCelsius, "°C"),
      fan: convertSeries(series, fanCelsius, "°C fan"),
    };
  }
  return { metric: convertSeries(series, ...KINDS[kind].metric({ values, unit, after })) };
}

function asFraction(figure) {
  const qty = numberValue(figure);
  if (Number.isInteger(qty) || !Number.isInteger(qty * 8)) return figure;
  return fractionText(qty).replace(" ", "");
}

/** One spelling for each measure, however it was typed: "400 F" is "400°F", "1/2 inch" "½ inch". */
export const usWording = (text) =>
  replaceMeasures(text, ({ article, series, gap, kind, unit }) =>
    kind === "heat"
      ? `${article}${series}°F`
      : article + series.replace(FIGURES, asFraction) + gap + unit,
  );

export function metricWording(text) {
  if (!MAY_HOLD_MEASURE.test(text)) return text;
  const explicit = IMPLIED_FIGURES.reduce((result, rule) => result.replace(...rule), text);
  const converted = replaceMeasures(explicit, (measure) => {
    const { metric, fan } = metricOf(measure);
    const startsWithVowel = /^(8|1[18](?!\d))/.test(metric);
    const article = measure.article.replace(/n? /i, startsWithVowel ? "n " : " ");
    return article + metric + (fan ? ` (${fan})` : "");
  });
  return converted.replace(/(\d [cm]m)-(?=\p{L})/gu, "$1 ");
}

function inBothSystems(measure) {
  const { metric, fan } = metricOf(measure);
  return `${measure.whole} (${fan ? `${metric}, ${fan}` : metric})`;
}

/** For text that both systems share: "about 6 oz (170 g) each". */
export const bothWordings = (text) =>
  replaceMeasures(usWording(text), inBothSystems).replace(/( \([^()]+ [cm]m\))(-\p{L}+)/gu, "$2$1");

/** The text with its temperatures, lengths and vessel sizes taken out. */
export const withoutSizes = (text) =>
  replaceMeasures(text, ({ whole, gap, kind, after }) => {
    const isSize = kind === "heat" || kind === "length" || /\S/.test(gap) || VESSEL.test(after);
    return isSize ? "_" : whole;
  });
