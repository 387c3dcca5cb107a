import path from "node:path";
import { NO_CACHE } from "./cache/cache.js";
import { refuseIfAny } from "./ContentError.js";
import { ID_PATTERN } from "./files/fields.js";
import { isPicture, matchPictures } from "./files/pictureFiles.js";
import { isYaml, listFiles } from "./files/sourceFiles.js";
import { checkRecipeLinks } from "./foods/recipeLinks.js";
import { lostSignatures } from "./output/authorPicture.js";
import { readTables } from "./readTables.js";
import { recipeIdOf } from "./recipe/readRecipe.js";
import { readInBrief, readInFull } from "./recipe/readRecipes.js";
import { checkServeWith } from "./recipe/serveWith.js";

/** What is read from the given recipe files, and their problems and the tables'. */
export function readRecipeFiles(contentDir, files, cache) {
  const problems = [];
  const tables = readTables(contentDir, problems, cache);
  const readings = tables ? readInFull(files, tables, problems) : [];
  const ids = [...listFiles(path.join(contentDir, "recipes")), ...files].map(recipeIdOf);
  readings.forEach((reading) => checkServeWith(reading, ids));
  return { readings, problems };
}

/** A file's name is its recipe's id, which households' records point to, so it is never guessed. */
function checkFileNames(files, problems) {
  const seen = new Set();
  for (const file of files) {
    const id = recipeIdOf(file);
    if (!isYaml(file) || !ID_PATTERN.test(path.parse(file).name)) {
      problems.push({ file, message: "Name a recipe's file like carrot-soup.yaml, or move it." });
    } else if (seen.has(id)) {
      problems.push({ file, message: `Another file has the id '${id}'. Rename one.` });
    } else seen.add(id);
  }
}

/**
 * What can be read of the content: the tables, `recipes`, `pictures` (recipe id → file),
 * `orphanedPictures`, and `notices`, which block nothing. Null if the tables cannot be read.
 */
export function gatherContent(contentDir, problems, cache = NO_CACHE) {
  const tables = readTables(contentDir, problems, cache);
  if (!tables) return null;
  const folder = path.join(contentDir, "recipes");
  const files = listFiles(folder);
  if (files.length === 0) problems.push({ file: folder, message: "There are no recipes here." });
  checkFileNames(files, problems);

  const recipeFiles = files.filter(isYaml);
  const readings = readInBrief(recipeFiles, tables, problems, cache.shelfFor(folder));
  const recipes = readings.map(({ recipe }) => recipe);
  const ids = recipeFiles.map(recipeIdOf);
  checkRecipeLinks(tables.foods, readings, ids);
  readings.forEach((reading) => checkServeWith(reading, ids));
  const { pictures, strays } = matchPictures(path.join(contentDir, "pictures"), ids, problems);
  const notices = [
    { title: "No picture yet", names: ids.filter((id) => !pictures.has(id)) },
    { title: "Not a JPEG, PNG or WebP named after a recipe, so not used", names: strays },
    lostSignatures(tables.authors, recipes),
  ].filter(({ names }) => names.length > 0);
  return {
    ...tables,
    readings,
    recipes,
    pictures,
    orphanedPictures: strays.filter(isPicture),
    notices,
  };
}

/** All the content, or a ContentError that holds every problem. */
export function readContent(contentDir, cache) {
  const problems = [];
  const content = gatherContent(contentDir, problems, cache);
  refuseIfAny(problems);
  return content;
}
