// Temperatures, lengths and vessel sizes in running text.
import { fractionText } from "@arrowroot/recipe-rules/amountText";
import {
  NUMBER,
  NUMBER_WORD,
  numberValue,
  RANGE_JOINER,
  roundTo,
} from "@arrowroot/recipe-rules/numbers";
import { countIn, GRAMS_PER_OUNCE, ML_PER_CUP, tidyMetric } from "../amounts/metricAmount.js";
import { unitNamed } from "../amounts/unitWords.js";
import { memoByText } from "../text/memoByText.js";
import { reword, spanOf, withoutOverlaps } from "../text/spans.js";
import { findLoneMetric, withOwnMetric } from "./ownMetric.js";
import { celsius, dialCelsius, fanWording, isOvenSetting } from "./temperatures.js";

/**
 * @typedef {object} Measure A span of a text, with its `words` as typed.
 * @property {"temperature"|"size"|"amount"} kind Only an amount could depend on the servings.
 * @property {string} us In one spelling, however it was typed: "400 F" is "400°F".
 * @property {string} metric
 * @property {string} both For text that the two systems share: "6 oz (170 g)".
 * @property {{textUS: string, textMetric: string}} [oven] The setting, if it is an oven's.
 */

const BELOW_ZERO = String.raw`(?<![\w¼-¾⅐-⅞]|\d )[-−]\d+`;
// In "press each one to ½ inch", "one" is a pronoun and starts no range.
const PRONOUN = String.raw`one (?:to|or|by) ${NUMBER}|(?<=\b(?:each|every|this|that|first|last|next|other) )one (?:to|by)\b`;
const FIGURE = String.raw`(?:${BELOW_ZERO}|${NUMBER}|\b(?!${PRONOUN})${NUMBER_WORD}\b)`;
const FIGURES = new RegExp(FIGURE, "gi");
const BY = String.raw`(?: ?[x×] ?|-? by |-by-)`;
const SERIES = `(?<=between )${FIGURE} and ${FIGURE}|${FIGURE}(?:(?:${BY}|°?${RANGE_JOINER})${FIGURE}){0,2}`;
const VESSEL = /^ (\S+ )?(ramekin|jar|glass|cup|mold|mug|dish|bottle|bowl|pot\b|(sauce)?pan\b)/i;
// Units that authors leave out. No kitchen reaches 300°C, and no pan is 9 x 13 cm.
const ONLY_FAHRENHEIT = String.raw`(?<=\b[345]\d\d ?)(?:[°º˚]|degrees)(?! ?C(?:elsius)?\b)|(?<=\b(?:oven to|(?:bake|roast) at) [345]\d\d)(?=[.,;]| (?:for|until|and)\b|$)`;
const PAN_IN_INCHES = String.raw`(?<=\b(?:[4-9]|1[0-3]) ?[x×] ?(?:[4-9]|1[0-8]))(?= (?:baking |loaf |sheet |glass )?(?:pan|dish)\b)`;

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
    spelling: String.raw`(?:[°º˚*]|deg(?:rees?|\.)?)? ?F(?:ahrenheit)?\b|℉|${ONLY_FAHRENHEIT}`,
  },
  length: {
    spelling: String.raw`inch(?:es)?\b|(?<! )["”″]|in\.(?= \p{Ll})|${PAN_IN_INCHES}`,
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
  String.raw`(?<!\d/?)(?<series>${SERIES})(?<gap>[-‑– ]?)(?:${UNIT.join("|")})`,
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
  [/\b(?<=into )inch-(\w+)/gi, "1-inch-$1"],
  [/(?<=\p{L} )(quart|pint|gallon)(?:-sized?)?(?= (\S+ )?jars?\b)/giu, "1-$1"],
];

function convertSeries(series, convert, suffix) {
  const figures = series.replace(FIGURES, (figure) => convert(numberValue(figure)));
  return figures.replace(new RegExp(BY, "gi"), " x ").replace("- ", " ") + suffix;
}

function asFraction(figure) {
  const qty = numberValue(figure);
  if (Number.isInteger(qty) || !Number.isInteger(qty * 8)) return figure;
  return fractionText(qty).replace(" ", "");
}

function readFigures(match, text) {
  const { series, gap, ...units } = match.groups;
  const span = spanOf(match);
  const [before, after] = [text.slice(0, span.start), text.slice(span.end)];
  const values = series.match(FIGURES).map(numberValue);
  const name = Object.keys(KINDS).find((each) => units[each] !== undefined);
  if (name === "heat") {
    const isOven = isOvenSetting(values[0], before, after);
    const metric = convertSeries(series, isOven ? dialCelsius : celsius, "°C");
    return { ...span, kind: "temperature", us: `${series}°F`, metric, isOven };
  }
  const unit = units[name] || "-inch";
  return {
    ...span,
    kind: name === "length" || /\S/.test(gap) || VESSEL.test(after) ? "size" : "amount",
    us: series.replace(FIGURES, asFraction) + gap + unit,
    metric: convertSeries(series, ...KINDS[name].metric({ values, unit, after })),
  };
}

/** Takes in the words around the figures that change with them: "an 18 cm", "5 mm thick". */
function inItsSentence({ kind, start, end, us, metric, isOven, hasOwnMetric }, text) {
  const [article = ""] = text.slice(0, start).match(/\ban? $/i) ?? [];
  const [shape = ""] = (/ [cm]m$/.test(metric) && text.slice(end).match(/^-\p{L}+/u)) || [];
  const withArticle = (figures) =>
    article.replace(/n? /i, /^(8|1[18](?!\d))/.test(figures) ? "n " : " ") + figures;
  const setting = isOven ? `${metric} (${fanWording(metric)})` : metric;
  const span = { start: start - article.length, end: end + shape.length };
  return {
    ...span,
    kind,
    hasOwnMetric,
    words: text.slice(span.start, span.end),
    us: (hasOwnMetric ? withArticle(us) : article + us) + shape,
    metric: withArticle(setting) + shape.replace("-", " "),
    both: `${article}${us}${shape} (${isOven ? `${metric}, ${fanWording(metric)}` : metric})`,
    ...(isOven && { oven: { textUS: us, textMetric: setting } }),
  };
}

function measuresInFigures(text) {
  const inUS = [...text.matchAll(MEASURE)].map((match) =>
    withOwnMetric(readFigures(match, text), text),
  );
  return withoutOverlaps([...inUS, ...findLoneMetric(text)]).map((each) =>
    inItsSentence(each, text),
  );
}

const measuresInWords = (text) =>
  IMPLIED_FIGURES.flatMap(([pattern, figures]) =>
    [...text.matchAll(pattern)].map((match) => {
      const explicit = figures.replace("$1", match[1]);
      const metric = reword(explicit, measuresInFigures(explicit), (measure) => measure.metric);
      return { ...spanOf(match), kind: "size", us: match[0], both: match[0], metric };
    }),
  );

/** The Measures of a text, in order. */
export const findMeasures = memoByText((text) =>
  MAY_HOLD_MEASURE.test(text)
    ? withoutOverlaps([...measuresInFigures(text), ...measuresInWords(text)])
    : [],
);
