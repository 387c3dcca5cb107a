export { draw } from "./dill.js";

export const depicts = ["fennel"];
