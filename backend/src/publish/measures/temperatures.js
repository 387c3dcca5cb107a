// What a temperature in a recipe is for, and how a metric cook would write it.
import { roundTo } from "@arrowroot/recipe-rules/numbers";
import { lastSentenceOf } from "@arrowroot/recipe-rules/wording";

const FAN_IS_LOWER_BY = 20;
// Food never reads this high inside, so from here up a figure is a setting, hot fat or syrup.
const LOWEST_SETTING_F = 225;
const DONENESS_F = { from: 100, to: 190 };

const OVEN = String.raw`(?<!Dutch )\boven\b`;
const SETS_OVEN = new RegExp(`${OVEN}( \\w+){0,2} (to|at)( about| between)? $`, "i");
// In "reheat in a moderate oven to 165°F", the figure is the food's.
const WARMS_FOOD_IN_OVEN = /\bin the oven\b|\bin( \S+){0,4} oven( \w+){0,2} to( \w+)? $/i;
const USES_OVEN = new RegExp(
  `${OVEN}|\\b(p?reheat|bak(e|ing)|roast(ing)?|braise|(minutes|hours?) at)\\b`,
  "i",
);
const NAMES_FAN = /\b(convection|fan[- ](oven|forced|assisted))\b|\(fan\)/i;
const HEATS_NO_OVEN = /heat (\S+ ){0,3}(grill|barbecue|griddle|smoker|fryer)\b(?!.*\boven\b)/i;
const CLAUSE_BREAK = /[,;] |\b(?:and|then|while) /i;
const MEASURES_SOMETHING_ELSE =
  /\b(until|reads?|reach(es)?|registers?|thermometer|boil|fry(er)?|grill|griddle|smoker)\b|\b(oil|fat|lard|tallow|ghee|shortening|syrup)\b.* to( about)? $/i;

/** Whether the temperature between the texts `before` and `after` is a conventional oven's. */
export function isOvenSetting(fahrenheit, before, after) {
  const opening = lastSentenceOf(before);
  const sentence = opening + after.split(/[.!?] /)[0];
  const clause = opening.split(CLAUSE_BREAK).at(-1);
  if (NAMES_FAN.test(sentence)) return false;
  if (/^ oven\b/i.test(after)) return true;
  if (HEATS_NO_OVEN.test(opening)) return false;
  if (MEASURES_SOMETHING_ELSE.test(clause) || /^ (inside|in the center)/.test(after)) return false;
  if (SETS_OVEN.test(clause) && !WARMS_FOOD_IN_OVEN.test(clause)) return true;
  return fahrenheit >= LOWEST_SETTING_F && USES_OVEN.test(sentence);
}

const exactCelsius = (fahrenheit) => ((fahrenheit - 32) * 5) / 9;

export const dialCelsius = (fahrenheit) => roundTo(exactCelsius(fahrenheit), 10);

/** "180°C" as a fan oven is set: "160°C fan". */
export const fanWording = (setting) =>
  `${setting.replace(/\d+/g, (degrees) => roundTo(degrees - FAN_IS_LOWER_BY, 5))} fan`;

export const withoutFan = (setting) => `${parseInt(setting) + FAN_IS_LOWER_BY}°C`;

export const exactFahrenheit = (degrees) => (degrees * 9) / 5 + 32;

/** A round figure where one is a degree away. Doneness is a matter of safety, so it only goes up. */
export function celsius(fahrenheit) {
  if (fahrenheit >= LOWEST_SETTING_F && fahrenheit % 25 === 0) return dialCelsius(fahrenheit);
  const isDoneness = fahrenheit >= DONENESS_F.from && fahrenheit <= DONENESS_F.to;
  const round = isDoneness ? Math.ceil : Math.round;
  const degrees = round(exactCelsius(fahrenheit));
  const fives = round(degrees / 5) * 5;
  return Math.abs(fives - degrees) <= 1 ? fives : degrees;
}
