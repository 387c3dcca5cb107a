import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { SCENES_FOLDER, SOURCE_FOLDER } from "../folders.js";

const scriptsIn = (folder) => readdirSync(folder).filter((file) => file.endsWith(".js"));
const hyphenated = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

/** All that a folder's files export, by the names that scenes use: lemonSlice is "lemon-slice". */
async function exportsIn(folderName) {
  const folder = path.join(SOURCE_FOLDER, folderName);
  const found = new Map();
  for (const file of scriptsIn(folder)) {
    const family = await import(pathToFileURL(path.join(folder, file)));
    for (const [name, value] of Object.entries(family)) {
      if (found.has(hyphenated(name)))
        throw new Error(`Two files of ${folderName} export ${name}.`);
      found.set(hyphenated(name), value);
    }
  }
  return found;
}

export const LIBRARY = {
  layout: await exportsIn("layouts"),
  surface: await exportsIn("surfaces"),
  vessel: await exportsIn("vessels"),
  prop: await exportsIn("props"),
  food: await exportsIn("foods"),
};

export function find(kind, name) {
  if (!LIBRARY[kind].has(name)) throw new Error(`There is no ${kind} named "${name}".`);
  return LIBRARY[kind].get(name);
}

export const sceneIds = () => scriptsIn(SCENES_FOLDER).map((file) => path.basename(file, ".js"));

export async function loadScene(id) {
  const file = path.join(SCENES_FOLDER, `${id}.js`);
  if (!existsSync(file)) throw new Error(`There is no scene named "${id}".`);
  return { id, ...(await import(pathToFileURL(file))).default };
}
