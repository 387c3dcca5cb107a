// Metric figures that an author gave, beside the US ones ("165°F/74°C") or alone.
import { fractionText } from "@arrowroot/recipe-rules/amountText";
import { numberValue, roundTo } from "@arrowroot/recipe-rules/numbers";
import { spanOf } from "../text/spans.js";
import { exactFahrenheit, isOvenSetting, withoutFan } from "./temperatures.js";

// Further from our own figure than this, one of the author's two is a slip.
const LEEWAY = { temperature: 0.08, size: 0.3, amount: 0.1 };
// Knife work is judged by eye: authors give ½ inch as anything from 5 mm to 2 cm.
const LEEWAY_MM = 10;

const FAN_LOWER_BY = { least: 10, most: 30 };

const FIGURE = /(?:\d*[¼-¾]|\d+(?:\.\d+)?)/g;
const SERIES = String.raw`(?<![\d.,−–-])(?<series>${FIGURE.source}(?:(?:°? ?[x×–-] ?| to | by )${FIGURE.source}){0,2})`;
const CELSIUS = String.raw`(?:[°º˚]|degrees) ?C(?:elsius)?\b|℃|(?<=\d\d ?)C\b`;
const OTHER_DIALS = String.raw`(?:(?: ?[/,] ?| or )(?:\d+ ?°?C? fan(?:[- ]forced)?|fan \d+ ?°?C?|gas(?: mark)? \d))*`;
const FAN = String.raw`fan(?:[- ]forced)?\b`;
const OWN_FAN = new RegExp(String.raw`^ ?\((?:(\d+) ?[°º˚]?C ${FAN}|fan (\d+) ?[°º˚]?C)\)`, "i");
const IS_FAN = new RegExp(`^ ${FAN}(?=[.]|$| and [a-z])`, "i");
const UNIT = String.raw`[- ]?(?<unit>${CELSIUS}|(?:[cm]m|ml|k?g|L|lit(?:er|re)s?)\b)${OTHER_DIALS}`;
const METRIC = SERIES + UNIT;

const AFTER = [String.raw`^ ?\( ?(?:about |or )?${METRIC}\)`, `^(?: ?/ ?| or )${METRIC}`].map(
  (source) => new RegExp(source, "i"),
);
const BEFORE = new RegExp(String.raw`${METRIC}(?: ?/ ?| or |(?<opens> ?\())$`, "i");
const ALONE = new RegExp(METRIC, "gi");

const suffixOf = (unit) =>
  /^([cm]m|ml|k?g|l.*)$/i.test(unit) ? ` ${unit.replace(/^l.*/i, "L")}` : "°C";

const wordingOf = ({ series, unit }) =>
  series.replace(FIGURE, numberValue).replace(/ ?[x×] ?| by /g, " x ") + suffixOf(unit);

/** An oven's setting, grown to take in the author's "(180°C fan)". */
function withOwnFan(measure, text) {
  const [words, ...figures] = text.slice(measure.end).match(OWN_FAN) ?? [];
  const degrees = figures.join("");
  const lower = parseInt(measure.metric) - degrees;
  const agrees = words && lower >= FAN_LOWER_BY.least && lower <= FAN_LOWER_BY.most;
  if (!agrees) return measure;
  return { ...measure, end: measure.end + words.length, isOven: true, fan: `${degrees}°C fan` };
}

/** A US measure, grown to take in the metric figure beside it if the two agree. */
export function withOwnMetric(measure, text) {
  const [before, after] = [text.slice(0, measure.start), text.slice(measure.end)];
  const following = AFTER.map((pattern) => after.match(pattern)).find(Boolean);
  const match = following ?? (/[/(r] ?$/.test(before) && before.match(BEFORE));
  if (!match || (match.groups.opens && !after.startsWith(")"))) return measure;

  const metric = wordingOf(match.groups);
  if (metric.endsWith("°C") !== (measure.kind === "temperature")) return measure;
  const [theirs, ours] = [metric, measure.metric].map(
    (each) => parseFloat(each) * (/cm$/.test(each) ? 10 : /(kg|L)$/.test(each) ? 1000 : 1),
  );
  const isNearByEye = /[cm]m$/.test(metric) && Math.abs(theirs - ours) <= LEEWAY_MM;
  if (!isNearByEye && Math.abs(theirs / ours - 1) > LEEWAY[measure.kind]) return measure;
  const span = following
    ? { end: measure.end + match[0].length }
    : { start: match.index, end: measure.end + (match.groups.opens ? 1 : 0) };
  return withOwnFan({ ...measure, ...span, metric, hasOwnMetric: true }, text);
}

function inFahrenheit({ metric, fan }, before, after) {
  const series = metric.replace("°C", "");
  const isOven = Boolean(fan) || isOvenSetting(exactFahrenheit(parseFloat(series)), before, after);
  const round = isOven ? (degrees) => roundTo(degrees, 25) : Math.ceil;
  const figures = series.replace(FIGURE, (figure) => round(exactFahrenheit(numberValue(figure))));
  return { kind: "temperature", us: `${figures}°F`, isOven };
}

function inInches({ series, unit }, after) {
  const inchesOf = (figure) => {
    const exact = numberValue(figure) / (/mm/i.test(unit) ? 25.4 : 2.54);
    return Math.max(1 / 8, roundTo(exact, exact < 2 ? 1 / 4 : 1));
  };
  const figures = series.replace(FIGURE, (each) => fractionText(inchesOf(each)).replace(" ", ""));
  const standsAlone = /^([.,;)]|$| (apart|thick|deep|long|wide|of|from)\b)/.test(after);
  const word = inchesOf(series.match(FIGURE).at(-1)) > 1 ? " inches" : " inch";
  return { kind: "size", us: figures + (standsAlone ? word : "-inch") };
}

/** "200°C fan-forced" is a hotter setting in any other oven. */
function fromFanSetting(measure, text) {
  const { start, end, metric } = measure;
  const [words] = text.slice(end).match(IS_FAN) ?? [];
  if (!words || !/^\d+°C$/.test(metric) || !/\boven to $/i.test(text.slice(0, start)))
    return measure;
  return { ...measure, end: end + words.length, metric: withoutFan(metric), fan: `${metric} fan` };
}

/** Temperatures and lengths in metric only. One beside another figure is left to be refused. */
export const findLoneMetric = (text) =>
  [...text.matchAll(ALONE)].flatMap((match) => {
    const typed = { ...spanOf(match), metric: wordingOf(match.groups), hasOwnMetric: true };
    const span = fromFanSetting(withOwnFan(typed, text), text);
    const [before, after] = [text.slice(0, span.start), text.slice(span.end)];
    if (/([/(] ?|\bfan )$/i.test(before) || /^ ?([/(] ?[\d¼-¾]|\(?fan\b)/i.test(after)) return [];
    if (span.metric.endsWith("°C")) return { ...span, ...inFahrenheit(span, before, after) };
    return /[cm]m$/i.test(span.metric) ? { ...span, ...inInches(match.groups, after) } : [];
  });
