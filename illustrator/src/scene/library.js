// Parts and scenes load by their file names, so one broken file stops only the pictures that use it.
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { SCENES_FOLDER, SOURCE_FOLDER } from "../folders.js";

const folderOf = (kind) =>
  kind === "scene" ? SCENES_FOLDER : path.join(SOURCE_FOLDER, `${kind}s`);

/** The names of every scene, layout, surface, vessel, prop or food. */
export const namesOf = (kind) =>
  readdirSync(folderOf(kind))
    .filter((file) => file.endsWith(".js"))
    .map((file) => path.basename(file, ".js"))
    .sort();

export async function load(kind, name) {
  const file = path.join(folderOf(kind), `${name}.js`);
  if (!existsSync(file)) throw new Error(`There is no ${kind} named "${name}".`);
  try {
    return await import(pathToFileURL(file));
  } catch (cause) {
    throw new Error(`The ${kind} "${name}" does not load: ${cause.message}`, { cause });
  }
}

export const loadScene = async (id) => ({ id, ...(await load("scene", id)).default });
