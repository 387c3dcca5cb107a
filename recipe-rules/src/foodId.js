import { foldText } from "./foldText.js";

const WORDS = /[\p{L}\p{N}]+/gu;

/** The id that a food's name suggests: "Dijon mustard" gives "dijon-mustard". */
export const foodIdOf = (name) => (foldText(name).match(WORDS) ?? [name]).join("-");
