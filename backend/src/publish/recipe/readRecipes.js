import { readThrough } from "../cache/cache.js";
import { foodIdsOf, tableHashes } from "../cache/tableHashes.js";
import { readSource } from "../files/sourceFiles.js";
import { placeOf } from "../files/yamlFile.js";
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
  const tables = { foods, nutrients, authors };
  const hashes = tableHashes(tables);
  function read(source) {
    const { recipe, lines } = readRecipe(source, tables, problems) ?? {};
    if (!recipe) return undefined;
    const foodIds = foodIdsOf(lines);
    const reading = { recipe, isLowFodmapInFull: fodmapObstacles(lines, 1).length === 0 };
    return { reading, foodIds, foodsHash: hashes.ofFoods(foodIds) };
  }
  const isStale = ({ foodIds, foodsHash }) => hashes.ofFoods(foodIds) !== foodsHash;

  const readings = sourcesOf(files, problems).flatMap((source) => {
    const entry = shelf.entryFor(hashes.everyRecipe, source.file, source.text);
    if (entry.value && isStale(entry.value)) entry.value = undefined;
    const { reading } = readThrough(entry, problems, () => read(source)) ?? {};
    return reading ? { ...reading, place: placeOf(source, problems) } : [];
  });
  shelf.save();
  return readings;
}
