import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { parse } from "yaml";
import { PICTURES_FOLDER, RECIPES_FOLDER } from "../src/folders.js";
import { STAGE } from "../src/paint/canvas.js";
import { layersOf } from "../src/scene/layers.js";

// "Lemon juice" holds lemon, but "olive oil" holds no olive and "almond flour" no almond to draw.
const CUTS = "juice|zest|leaf|half|floret|fillet|bulb";
// These end in the name of a food that they are not.
const FALSE_FRIENDS = /(sweet) (potato)|(almond|cacao|cashew|coconut|seed) (butter)/;

const singular = (word) =>
  word
    .replace(/ies$/, "y")
    .replace(/(?<=lea|hal)ves$/, "f")
    .replace(/(?<=o|sh|ch)es$|s$/, "")
    .replace(/i$/, "y");

const comparable = (text) =>
  (text.toLowerCase().match(/\p{L}+/gu) ?? [])
    .map(singular)
    .join(" ")
    .replace("bone broth", "broth")
    .replace(FALSE_FRIENDS, (words) => words.replace(" ", "-"));

/** Whether the food of an ingredient line, without its note and swap, ends in `name`. */
export function lineHolds(line, name) {
  const [food] = line.split(/,|->/);
  return new RegExp(`(^| )${comparable(name)}( (${CUTS}))?$`).test(comparable(food));
}

/** False once a scene's recipe is retired, or has a photograph in place of the drawing. */
export async function isInUse(id) {
  const picture = path.join(PICTURES_FOLDER, `${id}.webp`);
  if (![picture, path.join(RECIPES_FOLDER, `${id}.yaml`)].every(existsSync)) return false;
  const { width, height } = await sharp(picture).metadata();
  return width === STAGE.width && height === STAGE.height;
}

export async function ingredientLinesOf(id) {
  return parse(await readFile(path.join(RECIPES_FOLDER, `${id}.yaml`), "utf8")).ingredients;
}

/** A sentence for each food that a scene shows and the ingredient lines lack. */
export function untruthsOf(scene, lines) {
  const isHeld = (name) => lines.some((line) => lineHolds(line, name));
  const { layers } = layersOf(scene);
  const foods = layers.flatMap((layer) => layer.members).filter((member) => member.kind === "food");
  return foods.flatMap(({ name, part, settings }) => {
    const claimed = [settings.of ?? []].flat();
    if (!part.depicts && claimed.length === 0) return [`${name} needs "of" to say what it shows`];
    const missing = claimed.filter((ingredient) => !isHeld(ingredient));
    if (part.depicts && !part.depicts.some(isHeld)) missing.push(part.depicts.join(" or "));
    return missing.map((ingredient) => `${name} shows ${ingredient}, which the recipe lacks`);
  });
}
