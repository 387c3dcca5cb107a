import { readThrough } from "../cache/cache.js";
import { readSource } from "../files/sourceFiles.js";
import { placeOf } from "../files/yamlFile.js";
import { fullHashOf } from "../hashOf.js";
import { fodmapObstacles } from "./fodmap.js";
import { readRecipe } from "./readRecipe.js";

/**
 * @typedef {object} BriefReading As much of a Reading as the whole catalog needs.
 * @property {object} recipe
 * @property {boolean} isLowFodmapInFull Even if the whole batch is eaten at once.
 * @property {object} place
 */

const sourcesOf = (files, problems) => files.flatMap((file) => readSource(file, problems) ?? []);

/** The Reading of each file that can be read. */
export const readInFull = (files, tables, problems) =>
  sourcesOf(files, problems).flatMap((source) => readRecipe(source, tables, problems) ?? []);

/** The BriefReading of each file that can be read. Only what is not on the `shelf` is read anew. */
export function readInBrief(files, { foods, nutrients, authors }, problems, shelf) {
  // A recipe is handed only the tables that are in its key.
  const tablesHash = fullHashOf(JSON.stringify([foods.all, [...nutrients], authors]));
  function read(source) {
    const { recipe, lines } = readRecipe(source, { foods, nutrients, authors }, problems) ?? {};
    return recipe && { recipe, isLowFodmapInFull: fodmapObstacles(lines, 1).length === 0 };
  }

  const readings = sourcesOf(files, problems).flatMap((source) => {
    const entry = shelf.entryFor(tablesHash, source.file, source.text);
    const reading = readThrough(entry, problems, () => read(source));
    return reading ? { ...reading, place: placeOf(source, problems) } : [];
  });
  shelf.save();
  return readings;
}
