import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { stringify } from "yaml";
import { publishCatalog } from "../../src/publish/publishCatalog.js";
import { readTables } from "../../src/publish/readTables.js";
import { readRecipe } from "../../src/publish/recipe/readRecipe.js";

const fromHere = (relative) => fileURLToPath(new URL(relative, import.meta.url));

export const CLI = fromHere("../../src/publish/cli.js");
export const SERVER = fromHere("../../src/host/server.js");
export const MONDAY = new Date("2027-03-01T09:00:00Z");
export const TUESDAY = new Date("2027-03-02T09:00:00Z");
export const tables = readTables(fromHere("tables"), []);

const SOUP = {
  title: "Carrot Soup",
  author: "corner-kitchen",
  description: "Smooth and mild.",
  courses: ["soup"],
  seasons: ["any"],
  prep: 10,
  cook: 20,
  serves: 4,
  sizes: [2, 4, 8],
  freezable: false,
  portable: false,
  ingredients: ["2 tbsp butter -> 2 tbsp coconut oil", "1 lb carrots, sliced"],
  steps: ["Soften the carrots in the butter."],
};

/** The text of a sound recipe file, with some fields replaced. */
export const recipeText = (fields) => stringify({ ...SOUP, ...fields }, { lineWidth: 0 });

export function readText(text) {
  const problems = [];
  const reading = readRecipe({ file: "carrot-soup.yaml", text }, tables, problems);
  return { ...reading, problems, messages: problems.map(({ message }) => message).join("\n") };
}

export const read = (fields) => readText(recipeText(fields));

/** Reads these ingredient lines, with a step that names them all. */
export function readIngredients(ingredients, fields) {
  const listed = read({ ingredients }).recipe?.ingredients ?? [];
  const steps = [`Mix the ${listed.map(({ name }) => name).join("; the ") || "rest"}.`];
  return read({ ingredients, steps, ...fields });
}

export const picture = (background, width = 1600, height = 1200) =>
  sharp({ create: { width, height, channels: 3, background } });

/** An editor's folder with one recipe, and a place to publish it. Both go when the test ends. */
export function createDesk(t) {
  const root = mkdtempSync(path.join(tmpdir(), "arrowroot-"));
  t.after(() => rmSync(root, { recursive: true }));
  const contentDir = path.join(root, "content");
  const outDir = path.join(root, "out");
  const published = (address) => readFileSync(path.join(outDir, address));
  const manifest = () => JSON.parse(published("/catalog/manifest.json"));
  const catalogAddress = () => `/catalog/v${manifest().version}.json`;

  function write(name, content) {
    mkdirSync(path.dirname(path.join(contentDir, name)), { recursive: true });
    writeFileSync(path.join(contentDir, name), content);
  }
  const writeRecipe = (id, fields) => write(`recipes/${id}.yaml`, recipeText(fields));

  cpSync(fromHere("tables"), contentDir, { recursive: true });
  writeRecipe("carrot-soup");
  return {
    root,
    contentDir,
    outDir,
    write,
    writeRecipe,
    remove: (name) => rmSync(path.join(contentDir, name), { recursive: true }),
    publish: (options) => publishCatalog({ contentDir, outDir, now: MONDAY, ...options }),
    published,
    page: (id) => String(published(`/catalog/recipes/${id}.html`)),
    manifest,
    catalogAddress,
    catalog: () => JSON.parse(published(catalogAddress())),
  };
}
