// Temperatures, lengths and vessel sizes in running text.
import { fractionText } from "@arrowroot/recipe-rules/amountText";
import { NUMBER, NUMBER_WORD, numberValue, RANGE_JOINER } from "@arrowroot/recipe-rules/numbers";
import { memoByText } from "../text/memoByText.js";
import { reword, spanOf, withoutOverlaps } from "../text/spans.js";
import { INCH_MARK, KINDS, VESSEL } from "./measureKinds.js";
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

const BELOW_ZERO = String.raw`(?<![\w¼-¾⅐-⅞°"”″]|(?:[\d°]|[\d°]F|degrees) )[-−]\d+`;
// In "press each one to ½ inch", "one" is a pronoun and starts no range.
const PRONOUN = String.raw`one (?:to|or|by) ${NUMBER}|(?<=\b(?:each|every|this|that|first|last|next|other) )one (?:to|by)\b`;
const FIGURE = String.raw`(?:${BELOW_ZERO}|${NUMBER}|\b(?!${PRONOUN})${NUMBER_WORD}\b)`;
const FIGURES = new RegExp(FIGURE, "gi");
const BY = String.raw`(?: ?[x×] ?|-? by |-by-)`;
const FIRST_SCALE = String.raw`°? ?F(?= ?[-–] ?\d+ ?°? ?F)`;
const SERIES = `(?<=between )${FIGURE} and ${FIGURE}|${FIGURE}(?:${INCH_MARK}?(?:${BY}|(?:°|${FIRST_SCALE})?${RANGE_JOINER})${FIGURE}){0,2}`;
const UNIT = Object.entries(KINDS).map(([kind, { spelling }]) => `(?<${kind}>${spelling})`);
const MEASURE = new RegExp(
  String.raw`(?<!\d/?)(?<series>${SERIES})(?<gap>[-‑– ]?)(?:${UNIT.join("|")})`,
  "giu",
);
const INNER_UNITS = new RegExp(String.raw`${INCH_MARK}|°? ?F(?= ?[-–])|(?<![a-z]) (?=-\S)`, "g");
const EQUAL_ENDS = new RegExp(String.raw`^([\d.]+)°?${RANGE_JOINER}\1$`);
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
  return (
    figures
      .replace(new RegExp(BY, "gi"), " x ")
      .replace(/(?<=\d)- /, " ")
      .replace(EQUAL_ENDS, "$1") + suffix
  );
}

function asFraction(figure) {
  const qty = numberValue(figure);
  if (Number.isInteger(qty) || !Number.isInteger(qty * 8)) return figure;
  return fractionText(qty).replace(" ", "");
}

function readFigures(match, text) {
  const { series: typed, gap, ...units } = match.groups;
  const series = typed.replace(INNER_UNITS, "");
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
function inItsSentence(
  { kind, start, end, us, metric, isOven, hasOwnMetric, fan = fanWording(metric) },
  text,
) {
  const [article = ""] = text.slice(0, start).match(/\ban? $/i) ?? [];
  const [shape = ""] = (/ [cm]m$/.test(metric) && text.slice(end).match(/^-(?!by-)\p{L}+/u)) || [];
  const withArticle = (figures) =>
    article.replace(/n? /i, /^(8|1[18](?!\d))/.test(figures) ? "n " : " ") + figures;
  const setting = isOven ? `${metric} (${fan})` : metric;
  const span = { start: start - article.length, end: end + shape.length };
  return {
    ...span,
    kind,
    hasOwnMetric,
    words: text.slice(span.start, span.end),
    us: (hasOwnMetric ? withArticle(us) : article + us) + shape,
    metric: withArticle(setting) + shape.replace("-", " "),
    both: `${article}${us}${shape} (${isOven ? `${metric}, ${fan}` : metric})`,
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
