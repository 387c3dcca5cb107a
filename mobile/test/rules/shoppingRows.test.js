import { AISLES } from "@arrowroot/recipe-rules/vocabulary";
import { groupList, progressOf } from "../../src/domain/shopping/groups";
import { recipesText } from "../../src/domain/shopping/rowText";
import { selectCatalog } from "../../src/store/catalog/catalog";
import { selectListItems, selectListLayout } from "../../src/store/shopping/shopping";
import { plain } from "../fixtures/catalogs";
import { line, toTaste } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";
import { launchApp, launchWithList } from "../support/device";

const THIRD = line("broth", "1/3 cup", "80 ml");

test.each([
  [["4 tbsp butter"], "us", [BUTTER, BUTTER]],
  [["56 g butter"], "metric", [BUTTER, BUTTER]],
  [["4 tbsp (US) butter"], "metric", [BUTTER, line("butter", "2 tbsp")]],
  [["3 tbsp butter"], "us", [BUTTER, { ...line("butter", "1 Tbsp."), name: "Butter" }]],
  [["3 tbsp (US) butter"], "metric", [BUTTER, line("butter", "3 tsp")]],
  [["1 cup broth"], "us", [THIRD, THIRD, THIRD]],
  [["225 g beef"], "metric", [line("beef", "4 oz", "113 g"), line("beef", "4 oz", "113 g")]],
  [["1 ¼ lb beef"], "us", [line("beef", "4 oz"), line("beef", "1 lb")]],
  [["salt, to taste"], "us", [toTaste("salt"), toTaste("salt")]],
  [["2 lemons [1 ½]"], "metric", [line("lemon", "1/2"), line("lemon", "1")]],
  [["2 lb + 1 leeks [2 lb + ½]"], "us", [line("leek", "1/2"), line("leek", "2 lb")]],
  [["1 lemon"], "us", [line("lemon", "1/2"), line("lemon", "1/2")]],
  [["1 bunch cilantro [½ bunch]"], "us", [line("cilantro", "1/2 bunch")]],
  [["1 can coconut milk [200 ml]"], "metric", [line("coconut milk", "1/2 can", "200 ml")]],
  [["2 oz bacon [No sugar in the cure]"], "us", [line("bacon", "1 oz"), line("bacon", "1 oz")]],
  [[], "us", [line("water", "1 cup")]],
  [
    ["1 cup butternut squash", "1 cup butter", "1 cup almond butter"],
    "us",
    ["butter", "almond butter", "butternut squash"].map((name) => line(name, "1 cup")),
  ],
])("By Aisle reads %j in %s units", async (rows, units, lines) => {
  const app = await launchWithList(...lines.map((each) => [each]));
  await app.set({ units });
  expect(app.rows()).toEqual(rows);
});

test("water is not listed even when the catalog does not mark it", async () => {
  const names = ["water", "Boiling water", "ice-cold water", "coconut water", "watercress"];
  const app = await launchWithList(plain(names.map((name) => line(name, "1 cup"))));
  expect(app.rows()).toEqual(["1 cup coconut water", "1 cup watercress"]);
});

test("By Recipe keeps recipes apart, with typed items last and as they were typed", async () => {
  const app = await launchWithList([BUTTER], [BUTTER]);
  await app.type("butter", "Eggs & Dairy");
  await app.type("2 Rolls of FOIL");
  await app.list("dish 1", { servings: 8 });
  expect(app.sections("recipe")).toEqual([
    ["dish 1", "4 tbsp butter"],
    ["dish 2", "2 tbsp butter"],
    ["Other items", "butter", "2 Rolls of FOIL"],
  ]);
  expect(app.sections("aisle")).toEqual([
    ["Eggs & Dairy", "6 tbsp butter", "butter"],
    ["Other", "2 Rolls of FOIL"],
  ]);
});

test("of two recipes with butter, the swapped one lists its own amount in its own aisle", async () => {
  const app = await launchWithList([BUTTER], [BUTTER]);
  await app.list("dish 2", { fat: "coconut-oil" });
  expect(app.sections()).toEqual([
    ["Eggs & Dairy", "2 tbsp butter"],
    ["Oils & Vinegars", "1 ½ tbsp coconut oil [Instead of butter]"],
  ]);
});

test("a row says how many recipes need it, and names a removed one", async () => {
  const app = await launchWithList([BUTTER, BUTTER], [BUTTER]);
  const [row] = app.groups("aisle")[0].rows;
  expect(recipesText(row, app.select(selectCatalog))).toBe("2 recipes");

  app.device.api.publish([recipe("dish 1", [BUTTER])]);
  await app.update();
  expect(recipesText(app.rowWith("butter"), app.select(selectCatalog))).toBe(
    "2 recipes · Recipe no longer available · Was: dish 2",
  );
});

describe("checking", () => {
  test("a merged row checks all its parts", async () => {
    const app = await launchWithList([BUTTER], [BUTTER]);
    await app.tapRow("butter");
    expect(app.rows("recipe")).toEqual(["✓ 2 tbsp butter", "✓ 2 tbsp butter"]);
  });

  test("one part leaves the checked and the unchecked merged apart", async () => {
    const app = await launchWithList([BUTTER], [BUTTER], [BUTTER]);
    await app.tapRow("butter", "recipe");
    expect(app.rows()).toEqual(["4 tbsp butter", "✓ 2 tbsp butter"]);
    expect(progressOf(app.groups("aisle"))).toEqual({ done: 1, total: 2 });
  });

  test("leaves a row in place until it has sunk", async () => {
    const app = await launchWithList([line("leek", "1"), line("lemon", "1")]);
    await app.tapRow("leek");
    const layout = { ...app.select(selectListLayout), hasSunk: () => false };
    const [{ rows }] = groupList(app.select(selectListItems), layout);
    expect(rows.map(({ items }) => items[0].name)).toEqual(["leek", "lemon"]);
  });
});

describe("aisles", () => {
  const launchWithAisles = (aisles) =>
    launchWithList(aisles.map((aisle, index) => ({ ...line(`food ${index}`, "1"), aisle })));
  const titles = (app) => app.sections().map(([title]) => title);

  test("come in walking order, with an unknown one before Other", async () => {
    const app = await launchWithAisles(["Deli", "produce", ...[...AISLES].reverse()]);
    expect(titles(app).join(", ")).toBe(
      "Produce, Meat & Seafood, Eggs & Dairy, Baking, Nuts & Seeds, Oils & Vinegars, Spices, " +
        "Canned & Jarred, Frozen, Deli, Other",
    );
  });

  test("follow the household's own order", async () => {
    const app = await launchWithAisles(["Produce", "Spices", "Frozen"]);
    await app.set({ aisleOrder: [...AISLES].reverse() });
    expect(titles(app)).toEqual(["Frozen", "Spices", "Produce"]);
  });
});

test("a food kept at home waits in the pantry group from then on, and is not counted", async () => {
  const app = await launchApp();
  expect(app.records().settings.pantry).toEqual([]);
  await app.keep("Salt");
  await app.list("stew");
  for (const view of ["aisle", "recipe"]) {
    expect(app.sections(view).at(-1)).toEqual(["Check your pantry", "salt, to taste"]);
    expect(progressOf(app.groups(view))).toEqual({ done: 0, total: 3 });
  }
  await app.keep("salt", false);
  expect(app.sections().at(-1)).toEqual(["Spices", "1 bay leaf", "salt, to taste"]);
});
