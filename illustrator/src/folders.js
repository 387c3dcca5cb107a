import { fileURLToPath } from "node:url";

const fromHere = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

export const SOURCE_FOLDER = fromHere(".");
export const SCENES_FOLDER = fromHere("../scenes");
export const SHEETS_FOLDER = fromHere("../sheets");
export const MARK_FILE = fromHere("../mark.svg");
export const PICTURES_FOLDER = fromHere("../../backend/content/pictures");
export const RECIPES_FOLDER = fromHere("../../backend/content/recipes");
export const MOBILE_FOLDER = fromHere("../../mobile");
