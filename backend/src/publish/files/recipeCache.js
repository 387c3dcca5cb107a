// Reading recipes is most of a run, so those that passed are kept. An entry's key covers all that
// its result depends on: the file, the tables, and the code of the rules.
import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import writeFileAtomic from "write-file-atomic";
import { hashOf } from "../hashOf.js";

const CODE_FOLDERS = [
  new URL("..", import.meta.url),
  new URL(".", import.meta.resolve("@arrowroot/recipe-rules")),
].map((url) => fileURLToPath(url));

const sourcesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(".js"))
    .sort()
    .map((name) => readFileSync(path.join(folder, name)));

const CODE_HASH = hashOf(...CODE_FOLDERS.flatMap(sourcesIn));

function readEntries(file) {
  try {
    return new Map(JSON.parse(readFileSync(file, "utf8")));
  } catch {
    return new Map();
  }
}

/** Opens the cache in `contentDir/.cache`, for recipes that are checked against these tables. */
export function openRecipeCache(contentDir, { foods, authors }) {
  const folder = path.join(contentDir, ".cache");
  const file = path.join(folder, "recipes.json");
  const basis = hashOf(CODE_HASH, JSON.stringify([foods.all, authors.map(({ id }) => id)]));
  const stored = readEntries(file);
  const used = new Map();

  /** The recipe of this id and source text. `read` gives it, or null if it has a problem. */
  function recall(id, source, read) {
    const key = hashOf(basis, id, source);
    const recipe = stored.get(key) ?? read();
    if (recipe) used.set(key, recipe);
    return recipe;
  }

  /** Gives the notices to show: content on a read-only disk is only slower to check. */
  function save() {
    if ([...used.keys()].every((key) => stored.has(key))) return [];
    try {
      mkdirSync(folder, { recursive: true });
      writeFileAtomic.sync(path.join(folder, ".gitignore"), "*\n");
      writeFileAtomic.sync(file, JSON.stringify([...used]));
      return [];
    } catch (error) {
      return [{ title: "Not kept for the next check", names: [error.message] }];
    }
  }

  return { recall, save };
}
