import { checkCatalog } from "@arrowroot/recipe-rules";
import { packCatalog } from "@arrowroot/recipe-rules/packing";
import { MAX_DOWNLOAD_BYTES, MAX_STORED_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import { DEFAULT_CONTENT_DIR, DEFAULT_PUBLISHED_DIR } from "../folders.js";
import { refuseIfAny } from "./ContentError.js";
import { publishedFoods, renamingProblems } from "./foods/publishedFoods.js";
import { hashOf } from "./hashOf.js";
import { authorPage } from "./output/authorPage.js";
import { authorPicture } from "./output/authorPicture.js";
import { indexById, isSame, listChanges } from "./output/changes.js";
import { publishPictures } from "./output/pictures.js";
import { openPublishedFolder } from "./output/publishedFolder.js";
import { readContent } from "./readContent.js";

const PHONE_LIMITS = { download: MAX_DOWNLOAD_BYTES, store: MAX_STORED_BYTES };

function datedRecipes(recipes, pictureAddresses, previousRecipes, publishedAt) {
  const previous = indexById(previousRecipes);
  return recipes.map((recipe) => {
    const old = previous.get(recipe.id);
    const picture = pictureAddresses.get(recipe.id) ?? { imageUrl: "" };
    const withDate = (updatedAt) => ({ ...recipe, ...picture, updatedAt });
    return old && isSame(old, withDate(old.updatedAt)) ? old : withDate(publishedAt);
  });
}

async function publishAuthor(author, recipes, folder) {
  const { id, name, introduction, tagline, color, site } = author;
  const own = recipes.filter(({ authorId }) => authorId === id);
  const imageUrl = authorPicture(author, own);
  const publishPage = () => {
    const page = authorPage({ ...author, imageUrl }, own);
    return folder.addOnce(`authors/${id}-${hashOf(page)}.html`, () => page);
  };
  return {
    id,
    displayName: name,
    siteName: site?.name ?? name,
    siteUrl: site?.url ?? (await publishPage()),
    introduction,
    tagline,
    color,
    imageUrl,
  };
}

function publishedResource({ id, category, name, description, where, url = null }) {
  return { id, category, name, description, whereToFind: where, url };
}

/** The reasons a phone would have to turn this catalog down. */
function refusalsByPhone(catalog, manifest, json, limits) {
  const sizes = { download: json, store: packCatalog(catalog, manifest) };
  const oversized = Object.entries(sizes)
    .map(([action, text]) => [action, Buffer.byteLength(text)])
    .filter(([action, bytes]) => bytes > limits[action])
    .map(
      ([action, bytes]) =>
        `The catalog is ${bytes} bytes to ${action}, and a phone takes ${limits[action]}. Remove or shorten recipes.`,
    );
  const unsound = checkCatalog(catalog, manifest).map(({ path, message }) => `${path}: ${message}`);
  return [...oversized, ...unsound];
}

/**
 * Checks the content and writes `outDir/catalog`: pictures and authors' pages, then vN.json, then
 * the manifest. Gives `{manifest, isNewVersion, changes, notices}`, or throws a ContentError.
 */
export async function publishCatalog({
  contentDir = DEFAULT_CONTENT_DIR,
  outDir = DEFAULT_PUBLISHED_DIR,
  now = new Date(),
  limits = PHONE_LIMITS,
  onProgress = () => {},
} = {}) {
  const content = readContent(contentDir);
  const { authors, resources, pictures, notices } = content;

  const folder = await openPublishedFolder(outDir);
  try {
    const current = await folder.readCurrent();
    refuseIfAny(renamingProblems(content.foods, current?.catalog.foods));
    const publishedAt = now.toISOString();
    const addresses = await publishPictures(pictures, folder, onProgress);
    const previousRecipes = current?.catalog.recipes ?? [];
    const recipes = datedRecipes(content.recipes, addresses, previousRecipes, publishedAt);
    const catalog = {
      recipes,
      authors: await Promise.all(authors.map((author) => publishAuthor(author, recipes, folder))),
      resources: resources.map(publishedResource),
      foods: publishedFoods(content.foods),
    };
    if (current && isSame(current.catalog, catalog)) {
      return { manifest: current.manifest, isNewVersion: false, changes: [], notices };
    }

    const version = await folder.nextVersion();
    const manifest = { version, publishedAt, recipeCount: recipes.length };
    const json = JSON.stringify(catalog);
    const refusals = refusalsByPhone(catalog, manifest, json, limits);
    refuseIfAny(refusals.map((message) => ({ file: contentDir, message })));
    await folder.release(json, manifest);
    const changes = current ? listChanges(current.catalog, catalog) : [];
    return { manifest, isNewVersion: true, changes, notices };
  } finally {
    await folder.close();
  }
}
