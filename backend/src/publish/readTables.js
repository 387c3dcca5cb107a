import path from "node:path";
import * as v from "valibot";
import { NO_CACHE } from "./cache/cache.js";
import { color, identifier, idFrom, shortText, text, webAddress, yesOrNo } from "./files/fields.js";
import { readEntries } from "./files/records.js";
import { readFoodTable } from "./foods/foodTable.js";
import { checkSelling } from "./foods/selling.js";
import { readNutrientTable } from "./nutrition/nutrientTable.js";

const AUTHOR_FIELDS = {
  id: identifier,
  name: text,
  introduction: text,
  tagline: v.optional(shortText(24)),
  color: v.optional(color),
  signature: v.optional(identifier),
  modelWritten: v.optional(yesOrNo),
  site: v.optional(v.strictObject({ name: text, url: webAddress }, "Give a 'name' and a 'url'.")),
};

const RESOURCE_FIELDS = {
  category: text,
  name: text,
  description: text,
  where: text,
  url: v.optional(webAddress),
};

function checkUnique(entries) {
  const seen = new Set();
  for (const { id, place } of entries) {
    if (seen.has(id)) place.report(`'${id}' is listed twice. Keep one, or rename the other.`);
    seen.add(id);
  }
}

function checkColorIsRead({ color, place }) {
  if (color || place.at("color").commentedValues().length === 0) return;
  place.at("color").report("A # starts a comment here. Write the color without it: e4572e.");
}

/**
 * The foods, nutrients, authors and resources. Null when the foods or authors cannot be read, since
 * every recipe would then seem wrong and bury the real problem.
 */
export function readTables(contentDir, problems, cache = NO_CACHE) {
  const shelf = cache.shelfFor(contentDir);
  const read = (name, fields) => readEntries(path.join(contentDir, name), fields, problems, shelf);
  const foods = readFoodTable(path.join(contentDir, "foods"), problems, shelf);
  const authors = read("authors.yaml", AUTHOR_FIELDS)?.filter(({ id }) => id);
  const resources = (read("resources.yaml", RESOURCE_FIELDS) ?? [])
    .filter(({ name }) => name)
    .map((resource) => ({ ...resource, id: idFrom(resource.name) }));
  checkUnique(authors ?? []);
  authors?.forEach(checkColorIsRead);
  checkUnique(resources);
  foods?.all.forEach((food) => checkSelling(food, foods.withId));
  if (!foods || !authors) return null;
  const nutrients = readNutrientTable(
    path.join(contentDir, "nutrients.yaml"),
    foods,
    problems,
    shelf,
  );
  shelf.save();
  return { foods, nutrients, authors, resources };
}
