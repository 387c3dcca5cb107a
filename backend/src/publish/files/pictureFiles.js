import path from "node:path";
import { listFiles } from "./sourceFiles.js";

export const isPicture = (file) => /\.(webp|jpe?g|png)$/i.test(file);

/** The picture file of each recipe id, and the files that are no recipe's picture. */
export function matchPictures(folder, recipeIds, problems) {
  const ids = new Set(recipeIds);
  const pictures = new Map();
  const strays = [];
  for (const file of listFiles(folder)) {
    const { name: id } = path.parse(file.toLowerCase());
    if (!ids.has(id) || !isPicture(file)) strays.push(path.basename(file));
    else if (!pictures.has(id)) pictures.set(id, file);
    else {
      const other = path.basename(pictures.get(id));
      problems.push({ file, message: `${other} is a picture of the same recipe. Keep one.` });
    }
  }
  return { pictures, strays };
}
