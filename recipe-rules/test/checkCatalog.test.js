import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { inspect } from "node:util";
import fc from "fast-check";
import { checkCatalog, readCatalog } from "../src/checkCatalog.js";
import { INTEGRITY_FLAGS } from "../src/vocabulary.js";
import { plainCatalog, swapFor } from "./fixtures/plainCatalog.js";
import { forAll } from "./forAll.js";

const RECIPE = "catalog.recipes.1";
const VEGETABLE = `${RECIPE}.ingredients.0`;
const BUTTER = `${RECIPE}.ingredients.1`;

/** The plain catalog and its manifest, with a value put at each of the given paths. */
function changed(changes) {
  const files = plainCatalog();
  for (const [path, value] of Object.entries(changes)) {
    const keys = path.split(".");
    const lastKey = keys.pop();
    keys.reduce((holder, key) => holder[key], files)[lastKey] = value;
  }
  return [files.catalog, files.manifest];
}

const problemsAfter = (changes) => checkCatalog(...changed(changes));
const faultyPaths = (changes) => problemsAfter(changes).map((problem) => problem.path);

const pathsIn = (holder, prefix = "") =>
  Object.entries(holder).flatMap(([key, value]) => [
    prefix + key,
    ...(value instanceof Object ? pathsIn(value, `${prefix}${key}.`) : []),
  ]);

describe("checkCatalog accepts", () => {
  for (const [what, changes] of [
    ["a catalog with no optional field", {}],
    ["a food that it has never heard of", { [`${VEGETABLE}.name`]: "skirret" }],
    [
      "a course and a season that it does not know",
      { [`${RECIPE}.courses.0`]: "brunch", [`${RECIPE}.seasons.0`]: "monsoon" },
    ],
    ["a false friend", { [`${VEGETABLE}.name`]: "cauliflower rice" }],
    ["a line with no amount", { [`${VEGETABLE}.qty`]: null, [`${VEGETABLE}.qtyMetric`]: null }],
    ["a measured swap", { [`${BUTTER}.swap`]: swapFor("cacao butter") }],
    ["a swap that says what it replaces", { [`${BUTTER}.dairySwap`]: "lard instead of butter" }],
    [
      "almond butter as dairy-free",
      { [`${RECIPE}.freeOf.dairy`]: true, [`${BUTTER}.name`]: "almond butter" },
    ],
  ]) {
    it(what, () => assert.deepEqual(problemsAfter(changes), []));
  }
});

describe("checkCatalog refuses", () => {
  for (const [path, value] of [
    ["catalog", "<!doctype html><title>Sign in to Wi-Fi</title>"],
    ["catalog", null],
    ["catalog.recipes", []],
    ["catalog.authors", undefined],
    ["catalog.authors.1.id", "kitchen"],
    ["catalog.resources.1.id", "lard"],
    ["manifest", undefined],
    ["manifest.version", "1"],
    ["manifest.publishedAt", "soon"],
    ["manifest.recipeCount", 1],
    ["manifest.recipeCount", 3],
    [`${RECIPE}.id`, "carrot-mash"],
    [`${RECIPE}.title`, " "],
    [`${RECIPE}.authorId`, "nobody"],
    [`${RECIPE}.courses`, []],
    ["catalog.version", 99],
    [`${RECIPE}.baseServings`, 6],
    [`${RECIPE}.servingOptions.0`, 0],
    [`${RECIPE}.freeOf.nut`, "yes"],
    [`${RECIPE}.contains`, undefined],
    ...INTEGRITY_FLAGS.flatMap((flag) =>
      [true, 0, undefined].map((value) => [`${RECIPE}.contains.${flag}`, value]),
    ),
    [`${RECIPE}.ingredients`, []],
    [`${RECIPE}.steps`, []],
    ...[0, -1, "2", NaN, Infinity, undefined].map((qty) => [`${VEGETABLE}.qty`, qty]),
    [`${VEGETABLE}.qtyMetric`, 0],
    ...["spelt", "oats", "polenta", "tamari", "lentils", "brown sugar", "agave", "feta"].map(
      (name) => [`${VEGETABLE}.name`, name],
    ),
    [`${BUTTER}.id`, "parsnip"],
    [`${BUTTER}.dairySwap`, "soybean oil"],
    [`${BUTTER}.dairySwap`, "coconut milk or heavy cream"],
    [`${BUTTER}.dairySwap`, "ghee"],
  ]) {
    it(`${inspect(value)} at ${path}`, () => {
      assert.deepEqual(faultyPaths({ [path]: value }), [path]);
    });
  }

  for (const name of ["corn oil", "clarified butter"]) {
    it(`${name} as a measured swap`, () => {
      assert.deepEqual(faultyPaths({ [`${BUTTER}.swap`]: swapFor(name) }), [`${BUTTER}.swap.name`]);
      const swaps = [swapFor("lard"), swapFor(name)];
      assert.deepEqual(faultyPaths({ [`${BUTTER}.swaps`]: swaps }), [`${BUTTER}.swaps.1.name`]);
    });
  }

  it("a dairy-free claim over butter, even butter with a swap", () => {
    assert.deepEqual(problemsAfter({ [`${RECIPE}.freeOf.dairy`]: true }), [
      {
        path: `${BUTTER}.name`,
        message: '"butter" is dairy, but the recipe claims to be dairy-free',
      },
    ]);
  });

  it("every broken rule at once", () => {
    const changes = {
      "manifest.recipeCount": 9,
      [`${RECIPE}.authorId`]: "nobody",
      [`${VEGETABLE}.name`]: "wild Rice",
    };
    assert.deepEqual(
      problemsAfter(changes).map((problem) => problem.message),
      [
        "The manifest's count is 9, but the catalog holds 2",
        'No author has the id "nobody"',
        'The diet rules out "Rice" (grain)',
      ],
    );
  });
});

describe("readCatalog", () => {
  it("drops unknown fields and keeps optional ones", () => {
    const known = { [`${RECIPE}.description`]: "Smooth and sweet." };
    const unknown = { "catalog.menus": [], [`${RECIPE}.rating`]: 5, [`${BUTTER}.brand`]: "Any" };
    const [catalog] = changed(known);
    assert.deepEqual(readCatalog(...changed({ ...known, ...unknown })), { problems: [], catalog });
  });

  for (const [field, spelling, unit] of [
    ["unitUS", "cups", "cup"],
    ["unitUS", "Tbsp.", "tbsp"],
    ["unitUS", "Pounds ", "lb"],
    ["unitUS", "bunches", "bunch"],
    ["unitUS", "Dash", "Dash"],
    ["unitMetric", "mL", "ml"],
    ["unitMetric", "grams", "g"],
  ]) {
    it(`reads the unit "${spelling}" as "${unit}"`, () => {
      const { catalog } = readCatalog(...changed({ [`${BUTTER}.${field}`]: spelling }));
      assert.equal(catalog.recipes[1].ingredients[1][field], unit);
    });
  }

  it("gives either a catalog or problems, whatever value stands anywhere", () => {
    const anyPath = fc.constantFrom(...pathsIn(plainCatalog()));
    const anyValue = fc.anything({
      withBigInt: true,
      withNullPrototype: true,
      withSparseArray: true,
    });
    forAll([anyPath, anyValue], (path, value) => {
      const { problems, catalog } = readCatalog(...changed({ [path]: value }));
      assert.equal(catalog === null, problems.length > 0);
      for (const problem of problems) assert.match(problem.path, /^(catalog|manifest)/);
    });
  });
});
