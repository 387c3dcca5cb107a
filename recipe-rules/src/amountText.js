// How a number and its unit are written.
import { PACKS, unitFacts, UNITS } from "./units.js";

// In 24ths, which hold both eighths and thirds.
const FRACTIONS = { 3: "⅛", 6: "¼", 8: "⅓", 9: "⅜", 12: "½", 15: "⅝", 16: "⅔", 18: "¾", 21: "⅞" };

const FRACTION = `[${Object.values(FRACTIONS).join("")}]`;
const UNIT = [...UNITS].flatMap(([unit, { plural }]) => (plural ? [plural, unit] : unit)).join("|");
const OTHER_UNIT = `[cm]m|L|h|min|(second|minute|hour|serving|${PACKS.join("|")})s?`;
const AMOUNT = new RegExp(
  `(\\d+ ${FRACTION}|\\d+|${FRACTION})( (${UNIT}|${OTHER_UNIT})\\b( \\(US\\))?)?`,
  "g",
);

/** A whole number of eighths or thirds as a cook writes it: "1 ½". */
export function fractionText(number) {
  const parts = Math.round(number * 24);
  return [Math.floor(parts / 24), FRACTIONS[parts % 24]].filter(Boolean).join(" ");
}

/** "1 ¼ cup", "2 cups", or "3" with no unit. */
export function amountText(number, unit) {
  const word = number >= 2 ? (unitFacts(unit).plural ?? unit) : unit;
  return [fractionText(number), word].filter(Boolean).join(" ");
}

/** The text with no-break spaces inside each amount, for a screen that may wrap it. */
export const keepAmountsWhole = (text) =>
  text.replace(AMOUNT, (amount) => amount.replaceAll(" ", "\u00A0"));
