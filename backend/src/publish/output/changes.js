import { freeOfWord } from "@arrowroot/recipe-rules/dish/claimWords";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";

export const isSame = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Goes recipe by recipe, which is quick, since an unchanged one is the same object in both. */
export const isSameCatalog = (a, b) =>
  a.recipes.length === b.recipes.length &&
  a.recipes.every((recipe, position) => isSame(recipe, b.recipes[position])) &&
  isSame({ ...a, recipes: null }, { ...b, recipes: null });

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

const fatsOn = ({ swap, swaps = [swap], otherDairy } = {}) =>
  [...swaps, otherDairy].filter(Boolean).map(({ foodId, name }) => foodId ?? foodIdOf(name));

/** What a household may have relied on in `before` that `after` no longer gives. */
function lossesOf(before, after) {
  const oldLines = indexById(before.ingredients);
  const lostFat = (line) =>
    fatsOn(oldLines.get(line.id)).some((fat) => !fatsOn(line).includes(fat));
  return [
    ...FREE_OF_FLAGS.filter((flag) => before.freeOf[flag] && !after.freeOf[flag]).map(
      (flag) => `No longer ${freeOfWord(flag)}`,
    ),
    ...after.allergens
      .filter((allergen) => !before.allergens.includes(allergen))
      .map((allergen) => `Now contains ${allergen}`),
    ...before.servingOptions
      .filter((size) => !after.servingOptions.includes(size))
      .map((size) => `No longer offered for ${size}`),
    ...(after.ingredients.some(lostFat) ? ["Lost a swap"] : []),
  ];
}

/** The differences between two catalogs, as `{title, names}` groups of ids. */
export function listChanges(before, after) {
  const groups = new Map();
  const note = (title, id) => groups.set(title, [...(groups.get(title) ?? []), id]);
  for (const kind of ["recipes", "authors", "resources"]) {
    const [old, current] = [before[kind], after[kind]].map(indexById);
    for (const [id, record] of current) {
      if (!old.has(id)) note(`Added ${kind}`, id);
      else if (!isSame(old.get(id), record)) {
        note(`Changed ${kind}`, id);
        if (kind === "recipes") lossesOf(old.get(id), record).forEach((loss) => note(loss, id));
      }
    }
    for (const id of old.keys()) if (!current.has(id)) note(`Removed ${kind}`, id);
  }
  return [...groups].map(([title, names]) => ({ title, names }));
}
