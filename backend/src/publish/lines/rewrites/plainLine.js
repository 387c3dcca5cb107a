// Authors write a line in many ways. Each is turned into `amount unit food (size), note`.
import { AMOUNT_REWRITES } from "./amountRewrites.js";
import { ORDER_REWRITES } from "./orderRewrites.js";
import { PASTE_REWRITES } from "./pasteRewrites.js";
import { SIZE_REWRITES } from "./sizeRewrites.js";
import { SPELLING_REWRITES } from "./spellingRewrites.js";

/** In order, each as `[what is typed, what it is read as]`. */
const REWRITES = [
  ...PASTE_REWRITES,
  ...SPELLING_REWRITES,
  ...ORDER_REWRITES,
  ...AMOUNT_REWRITES,
  ...SIZE_REWRITES,
];

export const plainLine = (typed) =>
  REWRITES.reduce((line, rule) => line.replace(...rule).trim(), typed).replace(/ +/g, " ");
