// The app's typeface, published beside the pages so that they contact no other host.
import { readFileSync } from "node:fs";
import path from "node:path";
import { hashOf } from "../hashOf.js";

const STYLE_SHEET = new URL(import.meta.resolve("@fontsource-variable/figtree/index.css"));

/** The bytes of each font file, by its published name. */
export const FONT_FILES = new Map();

export const FONT_FACES = readFileSync(STYLE_SHEET, "utf8").replace(/(?<=url\()[^)]+/g, (file) => {
  const bytes = readFileSync(new URL(file, STYLE_SHEET));
  const name = `fonts/figtree-${hashOf(bytes)}${path.extname(file)}`;
  FONT_FILES.set(name, bytes);
  return `/catalog/${name}`;
});
