import path from "node:path";
import { matchPictures } from "./files/pictureFiles.js";
import { readTables } from "./files/tables.js";
import { isYaml, listFiles } from "./files/yamlFile.js";
import { readRecipe, recipeIdOf } from "./recipe/readRecipe.js";

/** The tables and the given recipe files: `{foods, authors, resources, readings, problems}`. */
export function readRecipeFiles(contentDir, files) {
  const problems = [];
  const tables = readTables(contentDir, problems);
  const readings = files.flatMap((file) => readRecipe(file, tables, problems) ?? []);
  return { ...tables, readings, problems };
}

/** A file's name is its recipe's id, which households' records point to, so it is never guessed. */
function checkFileNames(files, problems) {
  const seen = new Set();
  for (const file of files) {
    const id = recipeIdOf(file);
    if (seen.has(id)) {
      problems.push({ file, message: `Another file has the id '${id}'. Rename one.` });
    } else if (!isYaml(file) || path.parse(file).name !== id) {
      problems.push({ file, message: `Name this file like ${id || "carrot-soup"}.yaml.` });
    }
    seen.add(id);
  }
}

/** All the content, with `pictures` (recipe id → file) and `notices` that block nothing. */
export function readContent(contentDir) {
  const folder = path.join(contentDir, "recipes");
  const files = listFiles(folder);
  const content = readRecipeFiles(contentDir, files.filter(isYaml));
  const { problems } = content;
  if (files.length === 0) problems.push({ file: folder, message: "There are no recipes here." });
  checkFileNames(files, problems);

  const ids = files.map(recipeIdOf);
  const { pictures, strays } = matchPictures(path.join(contentDir, "pictures"), ids, problems);
  const notices = [
    { title: "No picture yet", names: ids.filter((id) => !pictures.has(id)) },
    { title: "Not a JPEG, PNG or WebP named after a recipe, so not used", names: strays },
  ].filter(({ names }) => names.length > 0);
  return { ...content, pictures, notices };
}
