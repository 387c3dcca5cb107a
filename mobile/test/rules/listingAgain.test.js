import {
  clearChecked,
  hasEarlierChecks,
  removeListItems,
  selectCountToBuy,
} from "../../src/store/shopping";
import { line, toTaste } from "../fixtures/foods";
import { BUTTER } from "../fixtures/recipes";
import { launchApp, launchWithList } from "../support/device";

const EGGS = line("egg", "2");

test("adding a recipe again replaces its unchecked rows", async () => {
  const app = await launchWithList([EGGS, BUTTER]);
  await app.list("dish 1", { servings: 2 });
  expect(app.rows("recipe")).toEqual(["1 egg", "1 tbsp butter"]);
});

test.each([
  [["2 eggs", "✓ 2 eggs"], EGGS, { servings: 8 }],
  [["1 egg", "✓ 2 eggs"], EGGS, { servings: 6 }],
  [["✓ 2 eggs"], EGGS, { servings: 4 }],
  [["✓ 2 eggs"], EGGS, { servings: 2 }],
  [["✓ salt, to taste"], toTaste("salt"), { servings: 8 }],
  [["14 g butter", "✓ 28 g butter"], BUTTER, { servings: 6 }],
  [["21 g coconut oil [Instead of butter]", "✓ 28 g butter"], BUTTER, { fat: "coconut-oil" }],
])("with its row checked, it adds only what is still needed: %j", async (rows, food, choice) => {
  const app = await launchWithList([food]);
  await app.set({ units: "metric" });
  await app.tapRow(food.name);
  await app.list("dish 1", choice);
  expect(app.rows("recipe")).toEqual(rows);
});

test("one recipe's checks do not count toward another's needs", async () => {
  const app = await launchWithList([EGGS], [EGGS]);
  await app.tapRow("eggs", "recipe");
  await app.list("dish 2", { servings: 8 });
  expect(app.rows()).toEqual(["4 eggs", "✓ 2 eggs"]);
});

test("with the second of two lines of one food checked, adding again changes nothing", async () => {
  const app = await launchWithList([line("honey", "1 tbsp"), line("honey", "3 tbsp")]);
  await app.tapRow("3 tbsp", "recipe");
  const { told } = await app.list("dish 1");
  expect(told).toBe("Already on your list. Nothing changed.");
  expect(app.rows()).toEqual(["1 tbsp honey", "✓ 3 tbsp honey"]);
});

test("a checked lemon does not cover the lemon that is only for serving", async () => {
  const app = await launchWithList([toTaste("lemon"), line("lemon", "1")]);
  await app.tapRow("1 lemon", "recipe");
  await app.list("dish 1");
  expect(app.rows()).toEqual(["lemons, to taste", "✓ 1 lemon"]);
});

test.each([
  [undefined, ["2 eggs"]],
  [{ buyAgain: false }, ["✓ 2 eggs"]],
])("checks from an earlier day are asked about once: %j gives %j", async (answer, rows) => {
  const app = await launchWithList([EGGS]);
  const mustAsk = () => app.dispatch(hasEarlierChecks(["dish 1"]));
  await app.tapRow("eggs");
  expect(mustAsk()).toBe(false);

  app.device.clock.passHours(13);
  expect(mustAsk()).toBe(true);
  await app.list("dish 1", {}, answer);
  expect(app.rows()).toEqual(rows);
  expect(mustAsk()).toBe(false);
});

test("Add all says what it did", async () => {
  const app = await launchApp();
  const addAll = async () => (await app.addAll()).told;
  await app.queue("soup");
  await app.queue("stew");
  expect(await addAll()).toBe("Added 2 recipes to your list");
  expect(await addAll()).toBe("Already on your list. Nothing changed.");
  await app.queue("stew", { servings: 8 });
  await app.queue("curry");
  expect(await addAll()).toBe("1 added, 1 updated and 1 already on your list");
});

describe("Undo", () => {
  test("puts removed rows back where they were", async () => {
    const app = await launchWithList([EGGS, BUTTER, line("leek", "1")]);
    const before = app.records().shopping;
    const { undo } = await app.dispatch(removeListItems(({ name }) => name !== "butter"));
    expect(app.rows()).toEqual(["2 tbsp butter"]);
    await app.dispatch(undo);
    await app.dispatch(undo);
    expect(app.records().shopping).toEqual(before);
  });

  test("does not double a recipe that was added again in the meantime", async () => {
    const app = await launchWithList([EGGS], [BUTTER]);
    await app.type("foil");
    const { undo } = await app.dispatch(removeListItems(() => true));
    await app.list("dish 1");
    await app.type("twine");
    await app.dispatch(undo);
    expect(app.rows()).toEqual(["2 tbsp butter", "2 eggs", "foil", "twine"]);
  });
});

test("Undo takes back an adding, and leaves what was typed since", async () => {
  const app = await launchWithList([EGGS]);
  const { undo } = await app.list("dish 1", { servings: 8 });
  await app.type("foil");
  await app.dispatch(undo);
  expect(app.rows("recipe")).toEqual(["2 eggs", "foil"]);
});

test("Clear checked takes a recipe's pantry rows once its shopping is done", async () => {
  const app = await launchWithList([EGGS, toTaste("salt")], [BUTTER, toTaste("salt")]);
  await app.set({ pantry: ["salt"] });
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
    await app.set({ shoppingView, pantry: ["salt"] });
    expect(app.select(selectCountToBuy)).toBe(2);
  },
);
