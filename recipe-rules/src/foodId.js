import { foldText } from "./foldText.js";

/** The id that a food's name suggests: "Dijon mustard" gives "dijon-mustard". */
export const foodIdOf = (name) => foldText(name).replaceAll(" ", "-");
