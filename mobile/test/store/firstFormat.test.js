// The files in fixtures/format1 are what release 1.0 left on phones. Never regenerate them: a later
// format gets a folder of its own, and these must still open.
import { ingredientLines, stepText } from "@arrowroot/recipe-rules/dish/recipeView";
import { selectCatalog, selectRecipe } from "../../src/store/catalog/catalog";
import { selectChangeText } from "../../src/store/records/recipeChanges";
import { exportSetAside, selectReadErrors } from "../../src/store/records/storageHealth";
import { restoreBackup } from "../../src/store/records/userData";
import backup from "../fixtures/format1/backup.json";
import stored from "../fixtures/format1/storage.json";
import { RECIPES } from "../fixtures/recipes";
import { readAsBackup } from "../support/backupFile";
import { createDevice, launchApp } from "../support/device";

function expectTheHousehold(app) {
  expect(app.records()).toMatchObject({
    favorites: [
      { recipeId: "stew" },
      { recipeId: "curry", recipeSnapshot: { title: "Bay Shrimp Curry" } },
    ],
    notes: [{ recipeId: "soup", text: "More ginger 🥕\nLess salt" }],
    queue: [
      { recipeId: "soup", servings: 6, fat: "coconut-oil", day: "2027-01-11" },
      { recipeId: "soup", type: "leftovers", day: "2027-01-12" },
      { recipeId: "stew", servings: 4, fat: null, day: null },
    ],
    history: [{ recipeId: "salmon", cookedOn: "2026-12-31", servings: 2, comment: "Quick" }],
    settings: {
      units: "metric",
      appearance: "dark",
      hemisphere: "south",
      household: {
        servings: null,
        people: [],
        everyone: {
          freeOf: ["nut", "dairy"],
          includeSwaps: true,
          avoid: [{ id: "shellfish", name: "shellfish" }],
        },
      },
      freeOfFilter: { freeOf: [] },
      shoppingView: "recipe",
    },
  });
  expect(app.sections()).toEqual([
    ["Other", "foil"],
    ["Canned & Jarred", "✓ 360 ml broth"],
    ["Oils & Vinegars", "32 g coconut oil [Instead of butter]"],
    ["Produce", "1350 g butternut squash [1.35 kg]"],
    ["Check your pantry", "salt, to taste"],
  ]);
}

test("storage in the first format opens with no network", async () => {
  const device = createDevice({ stored });
  device.goOffline();
  const app = await device.launch();
  expect(app.select(selectReadErrors)).toEqual({});
  expectTheHousehold(app);
  expect((await app.dispatch(exportSetAside())).text).toBe("{half a note");

  const soup = app.select(selectRecipe, "soup");
  const choice = { servings: 8, fat: "coconut-oil" };
  expect(app.select(selectCatalog).meta).toMatchObject({ version: 2, recipeCount: 5 });
  expect(ingredientLines(soup, choice, "us")[2]).toMatchObject({ amount: "3 tbsp" });
  expect(stepText(soup.steps[1], choice, "us")).toBe(
    "Blend with the broth, water and coconut oil.",
  );
});

test("its catalog is fetched again, once, for the fields that it left out", async () => {
  const device = createDevice({ stored });
  device.api.publish(RECIPES.map((recipe) => ({ ...recipe, tags: ["supper"] })));
  const app = await device.launch();
  expect(app.select(selectCatalog).meta.version).toBe(2);
  expect(app.select(selectRecipe, "soup").tags).toEqual(["supper"]);
  expect(RECIPES.map(({ id }) => app.select(selectChangeText, id)).filter(Boolean)).toEqual([]);

  await device.launch();
  expect(device.api.requests).toEqual(["manifest", "catalog"]);
});

test("its records notice an allergen that the very first update brings", async () => {
  const device = createDevice({ stored });
  device.api.publish(RECIPES);
  device.api.publish(RECIPES.map((recipe) => ({ ...recipe, allergens: ["sesame"] })));
  await device.launch();
  expect((await device.launch()).select(selectChangeText, "stew")).toBe(
    "Changed: now contains sesame",
  );
});

test("a backup in the first format restores", async () => {
  const app = await launchApp();
  const { records } = await readAsBackup(JSON.stringify(backup));
  await app.dispatch(restoreBackup(records));
  expectTheHousehold(await app.device.launch());
});

describe("a listed recipe's missing rows count as got", () => {
  const [squash, broth, oil, ...others] = backup.data.shopping;
  const storedWith = (shopping) => ({
    ...stored,
    "arrowroot.shopping": JSON.stringify({ format: 1, data: shopping }),
  });

  test.each([
    ["a whole row", [broth, oil], [], "450 g butternut squash"],
    [
      "part of one",
      [{ ...squash, qty: 1, qtyMetric: 450 }],
      ["450 g butternut squash"],
      "900 g butternut squash",
    ],
  ])("%s", async (_, rows, atFirst, whenLarger) => {
    const device = createDevice({ stored: storedWith([...rows, ...others]) });
    device.goOffline();
    await device.launch();
    const app = await device.launch();
    const squashRows = () => app.rows().filter((row) => row.includes("squash"));
    await app.addAll();
    expect(squashRows()).toEqual(atFirst);
    await app.queue("soup", { servings: 8 });
    expect(squashRows()).toEqual([whenLarger]);
  });
});
