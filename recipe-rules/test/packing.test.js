import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { catalogFieldsHash } from "../src/catalogShape.js";
import { compress, decompress } from "../src/compression.js";
import { packCatalog } from "../src/packing.js";
import { splitCatalog } from "../src/splitCatalog.js";
import { fitsInStorage, MAX_STORED_BYTES } from "../src/storageLimit.js";
import { checksumOf, joinCatalog, unpackCatalog, unpackRecipe } from "../src/unpacking.js";
import { plainCatalog, swapFor } from "./fixtures/plainCatalog.js";
import { forAll } from "./forAll.js";

const { catalog, manifest } = plainCatalog();
const [mash] = catalog.recipes;
const [carrot, butter] = mash.ingredients;

function recipesIn(text) {
  const unpacked = unpackCatalog(text);
  return unpacked.summaries.map((summary) => unpackRecipe(unpacked, summary));
}

const throughStorage = (recipes, foods) =>
  recipesIn(packCatalog({ ...catalog, recipes, foods }, manifest));

const stored = (fields) => throughStorage([{ ...mash, ...fields }])[0];
const stepSaying = (text, order = 1) => ({ order, textUS: text, textMetric: text });

/** `actual` may have more fields than `expected`, at any depth. */
function assertHolds(actual, expected, path = "") {
  if (expected === null || typeof expected !== "object")
    return assert.equal(actual, expected, path);
  if (Array.isArray(expected)) assert.equal(actual.length, expected.length, path);
  for (const key of Object.keys(expected))
    assertHolds(actual[key], expected[key], `${path}.${key}`);
}

test("every field that the app shows comes back", () => {
  const facts = {
    plural: "carrots",
    buyingNote: "Small ones",
    allergens: ["sesame"],
    families: ["roots"],
    perishable: true,
    neverBought: false,
    note: "peeled",
  };
  const recipe = {
    ...mash,
    title: "Purée 🥕 جزر",
    description: "Smooth.",
    servingNote: "1 serving = 1 cup",
    keeping: "Three days.",
    allergens: ["dairy"],
    cautions: ["Hot."],
    thumbnailUrl: "/small.webp",
    tags: ["mash"],
    ingredients: [
      {
        ...butter,
        ...facts,
        qty: 1 / 3,
        swaps: [
          { ...swapFor("lard"), ...facts },
          { ...swapFor("olive oil"), qty: 7 },
        ],
        otherDairy: swapFor("ghee"),
      },
    ],
    steps: [
      {
        ...stepSaying("A"),
        fatTexts: { lard: { textUS: "B", textMetric: "C" } },
        ingredientIds: ["butter"],
      },
    ],
  };
  const onlyChecked = ["contains", "updatedAt", "dairySwap"];
  const shown = JSON.stringify(recipe, (key, value) =>
    onlyChecked.includes(key) ? undefined : value,
  );
  assertHolds(stored(recipe), JSON.parse(shown));

  const { authors, resources } = catalog;
  const unpacked = unpackCatalog(packCatalog(catalog, manifest));
  assertHolds(unpacked, { meta: manifest, authors, resources, fieldsHash: catalogFieldsHash() });
});

test("an ingredient gains its entry in the food table, or else an id made from its name", () => {
  const foods = [{ id: "root-7", name: "carrot", aisle: "Produce", otherNames: ["carotte"] }];
  const ingredients = [
    { ...carrot, foodId: "root-7" },
    { ...butter, name: "Jalapeño (ripe)" },
  ];
  assertHolds(throughStorage([{ ...mash, ingredients }], foods)[0].ingredients, [
    { id: "carrot", foodId: "root-7", otherNames: ["carotte"] },
    { foodId: "jalapeno-ripe" },
  ]);
});

test("recipes come A–Z, each with its own amounts, across pages", () => {
  const recipes = Array.from({ length: 100 }, (_, index) => ({
    ...mash,
    title: `${index % 2 ? "É" : "e"}clair ${100 + index}`,
    ingredients: [{ ...carrot, name: `food ${index % 7}`, qty: index + 1 }],
  }));
  const summary = ({ title, ingredients: [{ name, qty }] }) => [title, name, qty];
  assert.deepEqual(throughStorage([...recipes].reverse()).map(summary), recipes.map(summary));

  // As a release with another page size would have stored them.
  const packed = JSON.parse(packCatalog({ ...catalog, recipes }, manifest));
  packed.pages = [compress(packed.pages.flatMap(decompress))];
  packed.linePages = [compress(packed.linePages.flatMap(decompress))];
  packed.index = compress({ ...JSON.parse(packed.index), pageSize: recipes.length });
  const text = JSON.stringify({ ...packed, checksum: checksumOf(packed) });
  assert.deepEqual(recipesIn(text).map(summary), recipes.map(summary));
});

test("a catalog whose index is too large as plain text still fits, and reads the same", () => {
  const tags = Array(200_000).fill("weeknight");
  const text = packCatalog({ ...catalog, recipes: [{ ...mash, tags }] }, manifest);
  assert.ok(fitsInStorage(text));
  assert.deepEqual(recipesIn(text), [{ ...stored(), tags }]);
});

test("the index stays plain text until the whole would only just pass the limit", () => {
  const others = Array(500).fill({ ...mash, title: 'Purée "汤"' });
  function packedWith(padding) {
    const padded = { ...mash, tags: ["a".repeat(padding)] };
    return packCatalog({ ...catalog, recipes: [padded, ...others] }, manifest);
  }
  const room = MAX_STORED_BYTES - Buffer.byteLength(packedWith(0));
  assert.ok(packedWith(room - 100).includes("Purée"));
  assert.ok(fitsInStorage(packedWith(room + 5)));
});

test("a download reads just the same before it is packed as after", () => {
  const foods = [{ id: "carrot", name: "carrot", plural: "carrots", aisle: "Produce" }];
  const joined = joinCatalog(splitCatalog({ ...catalog, foods }, manifest));
  assert.deepEqual(
    joined.summaries.map((summary) => unpackRecipe(joined, summary)),
    throughStorage(catalog.recipes, foods),
  );
});

test("a stored catalog that is cut or changed anywhere is refused", () => {
  const text = packCatalog(catalog, manifest);
  forAll([fc.nat(text.length - 1)], (place) => {
    const other = text[place] === "7" ? "8" : "7";
    assert.equal(unpackCatalog(text.slice(0, place)), null);
    assert.equal(unpackCatalog(text.slice(0, place) + other + text.slice(place + 1)), null);
  });
});

// Each pair differs only above its lowest byte.
for (const [letter, damaged] of Object.entries({ e: "ť", é: "ǩ", 汤: "浤" })) {
  test(`a stored catalog in which ${letter} has become ${damaged} is refused`, () => {
    const title = `Mash ${letter}`;
    const text = packCatalog({ ...catalog, recipes: [{ ...mash, title }] }, manifest);
    assert.equal(recipesIn(text)[0].title, title);
    assert.equal(unpackCatalog(text.replace(title, `Mash ${damaged}`)), null);
  });
}

test("a recipe's ingredientsHash changes with its ingredients, and with nothing else", () => {
  assert.equal(stored({ title: "Renamed" }).ingredientsHash, stored().ingredientsHash);
  assert.notEqual(
    stored({ ingredients: [carrot, { ...butter, qty: 2 }] }).ingredientsHash,
    stored().ingredientsHash,
  );
});

test("a swap given by name gets the same amount, its allergens, and its aisle if known", () => {
  const oil = { ...carrot, name: "coconut oil", aisle: "Oils & Vinegars" };
  const swap = { name: "coconut oil", qty: 1, unitUS: "tbsp", allergens: ["coconut"] };
  assertHolds(stored().ingredients[1].swaps[0], { ...swap, aisle: "Other" });
  assert.equal(stored({ ingredients: [oil, butter] }).ingredients[1].swaps[0].aisle, oil.aisle);
});

for (const [written, swapped] of [
  ["Melt the unsalted butter.", "Melt the coconut oil."],
  ["Add butter, then more butter.", "Add coconut oil, then more coconut oil."],
  ["Butter a dish.", "Grease a dish."],
  ["Serve on butter lettuce with nut butter.", "Serve on butter lettuce with nut butter."],
]) {
  test(`with the swap, "${written}" reads "${swapped}"`, () => {
    const ingredients = [{ ...butter, name: "unsalted butter" }];
    const [step] = stored({ ingredients, steps: [stepSaying(written)] }).steps;
    assertHolds(step, {
      textUS: written,
      fatTexts: { "coconut-oil": { textUS: swapped, textMetric: swapped } },
    });
  });
}

test("steps come in order, each with every line of the foods that it names", () => {
  const { steps } = stored({
    ingredients: [carrot, butter, { ...carrot, id: "garnish" }],
    steps: [stepSaying("Add the butter.", 2), stepSaying("Boil the carrots.", 1)],
  });
  assertHolds(steps, [{ ingredientIds: ["carrot", "garnish"] }, { ingredientIds: ["butter"] }]);
});

test("the limit of 1.8 MB counts bytes, not characters", () => {
  for (const [letter, most] of Object.entries({ a: 1_800_000, 汤: 600_000, "🥕": 450_000 })) {
    assert.equal(fitsInStorage(letter.repeat(most)), true);
    assert.equal(fitsInStorage(letter.repeat(most + 1)), false);
  }
});

test("a flag that an ingredient contradicts is dropped", () => {
  const { freeOf } = stored({
    freeOf: { ...mash.freeOf, nut: true, egg: true },
    ingredients: [{ ...carrot, name: "chopped walnuts" }],
  });
  assert.deepEqual([freeOf.nut, freeOf.egg], [false, true]);
});
