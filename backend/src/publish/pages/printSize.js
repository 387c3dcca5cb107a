// A page has no script to measure itself with, so a long recipe's print size is estimated.
import { styleElement } from "./html.js";

const POINT_SIZES = [10, 9.5, 9, 8.5, 8, 7.5];
// What a sheet of Letter holds at the first size. Each item takes part of a row more, as a gap.
const SHEET = { rows: 52, otherRows: 14, stepCharacters: 66, lineCharacters: 30, gap: 0.4 };

function fitsAt(points, { steps, ingredients, keeping = "" }) {
  const room = POINT_SIZES[0] / points;
  const rowsOf = (texts, characters) =>
    texts.reduce(
      (rows, { length }) => rows + Math.ceil(length / (characters * room)) + SHEET.gap,
      0,
    );
  const method = rowsOf([...steps.map(({ textUS }) => textUS), keeping], SHEET.stepCharacters);
  const list = rowsOf(
    ingredients.map(({ name, note, buyingNote }) => [name, note, buyingNote].join()),
    SHEET.lineCharacters,
  );
  return Math.max(method, list) + SHEET.otherRows <= SHEET.rows * room;
}

/** Sets the largest type in which the recipe should fit one sheet, or the usual one if none will. */
export function printSize(recipe) {
  const points = POINT_SIZES.find((each) => fitsAt(each, recipe)) ?? POINT_SIZES[0];
  return styleElement(`@media print { :root { font-size: ${points}pt; } }`);
}
