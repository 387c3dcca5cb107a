import { manifestShape } from "@arrowroot/recipe-rules/catalogShape";
import * as v from "valibot";

/** @typedef {{manifest: object, catalog: object}} Release One version, as it was published. */

// Only what comparing needs, so that a catalog from before a stricter rule can still be replaced.
const records = (fields) => v.array(v.object({ id: v.string(), ...fields }));
const list = v.array(v.unknown());
const comparableShape = v.object({
  recipes: records({
    freeOf: v.object({}),
    allergens: list,
    servingOptions: list,
    ingredients: list,
  }),
  authors: records(),
  resources: records(),
  foods: v.optional(records({ name: v.string() })),
});

/**
 * The Release that a manifest names. `readText(name)` gives a published file, and
 * `errorFor(name, cause)` the error to throw when one is missing or damaged.
 */
export async function readRelease(readText, errorFor) {
  async function read(name, shape) {
    try {
      const value = JSON.parse(await readText(name));
      v.assert(shape, value);
      return value;
    } catch (error) {
      throw errorFor(name, error.message);
    }
  }
  const manifest = await read("manifest.json", manifestShape);
  return { manifest, catalog: await read(`v${manifest.version}.json`, comparableShape) };
}
