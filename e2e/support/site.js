import { cp, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { serveRelease } from "../../dev/serveRelease.js";
import { PUBLISHED_DIR } from "./publishOnce.js";

const IMAGES = path.join("catalog", "images");

/** One test's own server and its own copy of the published catalog. */
export async function startSite() {
  const publishedDir = await mkdtemp(path.join(tmpdir(), "arrowroot-"));
  const filter = (source) => !source.endsWith(IMAGES);
  await cp(PUBLISHED_DIR, publishedDir, { recursive: true, filter });
  await symlink(path.join(PUBLISHED_DIR, IMAGES), path.join(publishedDir, IMAGES), "junction");

  const fileOf = (name) => path.join(publishedDir, "catalog", `${name}.json`);
  const read = async (name) => JSON.parse(await readFile(fileOf(name)));
  const write = (name, value) => writeFile(fileOf(name), JSON.stringify(value));

  const manifest = await read("manifest");
  const catalog = await read(`v${manifest.version}`);
  const answers = new Map();
  const requests = [];

  function intercept(request, response, next) {
    requests.push(request.path);
    const prefix = [...answers.keys()].find((each) => request.path.startsWith(each));
    if (prefix) answers.get(prefix)(response, next);
    else next();
  }
  const server = await serveRelease({ publishedDir, intercept });

  const site = {
    url: server.url,
    publishedDir,
    catalog,
    requests,
    version: manifest.version,
    recipe: ({ id }) => catalog.recipes.find((recipe) => recipe.id === id),

    /** Answers each path that starts with `prefix` in place of the host, until `recover`. */
    answer: (prefix, respond) => answers.set(prefix, respond),
    recover: () => answers.clear(),

    /** Releases the published catalog as the next version, after `edit` and with no checks. */
    async release(edit = () => {}, manifestFields = {}) {
      const version = (site.version += 1);
      const next = { ...structuredClone(catalog), version };
      edit(next);
      await write(`v${version}`, next);
      const recipeCount = next.recipes.length;
      await write("manifest", { ...manifest, version, recipeCount, ...manifestFields });
    },

    async close() {
      server.close();
      await rm(publishedDir, { recursive: true });
    },
  };
  return site;
}

export const editRecipe = (recipe, edit) => (catalog) =>
  edit(catalog.recipes.find(({ id }) => id === recipe.id));

export const removeRecipe = (recipe) => (catalog) => {
  catalog.recipes = catalog.recipes.filter(({ id }) => id !== recipe.id);
};

export const dropConnection = (response) => response.destroy();
