import { foodsInDoubt } from "../../src/domain/shopping/listedMeals";
import { clearChecked, clearList } from "../../src/store/shopping/listActions";
import { selectCountToBuy } from "../../src/store/shopping/shopping";
import { readToday } from "../../src/store/today";
import { line, toTaste } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";
import { launchApp, launchWithList } from "../support/device";

const EGGS = line("egg", "2");
const HALF_A_LEMON = line("lemon", "1/2");

test("adding a recipe again replaces its unchecked rows", async () => {
  const app = await launchWithList([EGGS, BUTTER]);
  await app.list("dish 1", { servings: 2 });
  expect(app.rows("recipe")).toEqual(["1 egg", "1 tbsp butter"]);
});

test.each([
  [["2 eggs", "✓ 2 eggs"], EGGS, { servings: 8 }],
  [["1 egg", "✓ 2 eggs"], EGGS, { servings: 6 }],
  [["✓ 2 eggs"], EGGS, { servings: 4 }],
  [["✓ 1 egg"], EGGS, { servings: 2 }],
  [["✓ 1 lemon"], HALF_A_LEMON, { servings: 8 }],
  [["✓ salt, to taste"], toTaste("salt"), { servings: 8 }],
  [["14 g butter", "✓ 28 g butter"], BUTTER, { servings: 6 }],
  [["21 g coconut oil [Instead of butter]"], BUTTER, { fat: "coconut-oil" }],
])(
  "with its row checked, it asks only for what is still needed: %j",
  async (rows, food, choice) => {
    const app = await launchWithList([food]);
    await app.set({ units: "metric" });
    await app.tapRow(food.name);
    await app.list("dish 1", choice);
    expect(app.rows("recipe")).toEqual(rows);
  },
);

test.each([
  ["checked and cleared", (app) => app.tapRow("eggs").then(() => app.dispatch(clearChecked()))],
  ["removed", (app) => app.removeRow("eggs")],
  ["checked and removed", (app) => app.tapRow("eggs").then(() => app.removeRow("eggs"))],
])("what was %s stays got, until Clear all", async (_, get) => {
  const app = await launchWithList([EGGS, toTaste("salt")]);
  await app.queue("dish 1");
  await get(app);
  await app.addAll();
  expect(app.rows()).toEqual(["salt, to taste"]);
  await app.queue("dish 1", { servings: 2 });
  await app.queue("dish 1", { servings: 8 });
  expect(app.rows()).toEqual(["2 eggs", "salt, to taste"]);

  await app.dispatch(clearList());
  await app.addAll();
  expect(app.rows()).toEqual(["4 eggs", "salt, to taste"]);
});

test("unchecking shows today's need", async () => {
  const app = await launchWithList([EGGS]);
  await app.tapRow("eggs");
  await app.list("dish 1", { servings: 2 });
  await app.tapRow("egg");
  expect(app.rows()).toEqual(["1 egg"]);
});

test("one meal's checks do not count toward another's needs", async () => {
  const app = await launchWithList([EGGS], [EGGS]);
  await app.tapRow("eggs", "recipe");
  await app.list("dish 2", { servings: 8 });
  expect(app.rows()).toEqual(["4 eggs", "✓ 2 eggs"]);
});

test.each([
  [1, 0],
  [20, 1],
])(
  "%i days on, another meal needs %i more after the other half of a lemon",
  async (days, count) => {
    const app = await launchApp({ recipes: ["a", "b"].map((id) => recipe(id, [HALF_A_LEMON])) });
    await app.list("a");
    await app.tapRow("lemon");
    app.device.clock.passHours(24 * days);
    await app.list("b");
    await app.markCooked("a");
    expect(app.select(selectCountToBuy)).toBe(count);
  },
);

test("with the second of two lines of one food checked, adding again changes nothing", async () => {
  const app = await launchWithList([line("honey", "1 tbsp"), line("honey", "3 tbsp")]);
  await app.tapRow("3 tbsp", "recipe");
  const { told } = await app.list("dish 1");
  expect(told).toBe("Already on your list. Nothing changed.");
  expect(app.rows()).toEqual(["1 tbsp honey", "✓ 3 tbsp honey"]);

  await app.tapRow("1 tbsp", "recipe");
  await app.tapRow("3 tbsp", "recipe");
  expect(app.rows()).toEqual(["3 tbsp honey", "✓ 1 tbsp honey"]);
});

test("a checked lemon does not cover the lemon that is only for serving", async () => {
  const app = await launchWithList([toTaste("lemon"), line("lemon", "1")]);
  await app.tapRow("1 lemon", "recipe");
  expect(app.rows()).toEqual(["lemons, to taste", "✓ 1 lemon"]);
});

test.each([
  [true, ["2 tbsp butter", "2 eggs"]],
  [false, ["✓ 2 eggs"]],
])(
  "what is gone from view or from yesterday is named; buying again is %s",
  async (buysAgain, rows) => {
    const app = await launchWithList([EGGS, BUTTER]);
    const named = () => foodsInDoubt(app.records().shopping[0], app.dispatch(readToday()));
    await app.tapRow("eggs");
    expect(named()).toEqual([]);
    await app.removeRow("butter");
    expect(named()).toEqual(["butter"]);
    app.device.clock.passHours(13);
    expect(named()).toEqual(["eggs", "butter"]);

    await app.list("dish 1", {}, { buysAgain });
    expect(app.rows()).toEqual(rows);
  },
);

describe("Undo", () => {
  test("puts a removed row back, and keeps a later check", async () => {
    const app = await launchWithList([EGGS, BUTTER]);
    const { undo } = await app.removeRow("eggs");
    await app.tapRow("butter");
    await app.dispatch(undo);
    await app.dispatch(undo);
    expect(app.rows()).toEqual(["2 eggs", "✓ 2 tbsp butter"]);
  });

  test("does not double a recipe that was added again in the meantime", async () => {
    const app = await launchWithList([EGGS], [BUTTER]);
    await app.type("foil");
    const { undo } = await app.dispatch(clearList());
    await app.list("dish 1");
    await app.type("twine");
    await app.dispatch(undo);
    expect(app.rows()).toEqual(["2 tbsp butter", "2 eggs", "foil", "twine"]);
  });

  test("takes back an adding, and leaves what was typed since", async () => {
    const app = await launchWithList([EGGS]);
    const { undo } = await app.list("dish 1", { servings: 8 });
    await app.type("foil");
    await app.dispatch(undo);
    expect(app.rows("recipe")).toEqual(["2 eggs", "foil"]);
  });
});

test("Clear checked takes a meal's pantry rows once its shopping is done", async () => {
  const app = await launchWithList([EGGS, toTaste("salt")], [BUTTER, toTaste("salt")]);
  await app.keep("salt");
  await app.tapRow("eggs");
  await app.dispatch(clearChecked());
  expect(app.sections("recipe")).toEqual([
    ["dish 2", "2 tbsp butter"],
    ["Check your pantry", "salt, to taste"],
  ]);
});

test.each(["aisle", "recipe"])(
  "the tab counts each food once in the %s view",
  async (shoppingView) => {
    const app = await launchWithList([EGGS, BUTTER, toTaste("salt")], [BUTTER]);
    await app.set({ shoppingView });
    await app.keep("salt");
    expect(app.select(selectCountToBuy)).toBe(2);
  },
);
