import { stepRows } from "../../src/domain/cooking/stepRows";
import { readBackup } from "../../src/domain/records/backup";
import {
  finishDish,
  selectDish,
  selectDishes,
  stopDish,
  toggleTick,
} from "../../src/store/cooking/cooking";
import { selectTimers } from "../../src/store/cooking/timers";
import { selectReadErrors } from "../../src/store/records/storageHealth";
import { createBackup, deleteMyData, restoreBackup } from "../../src/store/records/userData";
import { BRAISE } from "../fixtures/cooking";
import FIRST_RELEASE from "../fixtures/format1/storage.json";
import { SOUP } from "../fixtures/recipes";
import { recipeIdsOf } from "../support/cook";
import { createDevice, launchApp } from "../support/device";

let app, device;

beforeEach(async () => {
  app = await launchApp({ recipes: [SOUP, BRAISE] });
  ({ device } = app);
  await app.startCooking("soup", { units: "metric" });
  await app.startCooking("braise", { servings: 8, fat: "coconut-oil", step: 2 });
  await app.startTimer("braise");
});

const onTheStove = (cook) =>
  [cook.select(selectDishes), cook.select(selectTimers)].map(recipeIdsOf);

test("the longest dish comes first, and one that joins takes the units in use", () => {
  expect(app.select(selectDishes)).toMatchObject([
    { recipeId: "braise", units: "metric" },
    { recipeId: "soup" },
  ]);
});

test.each([
  ["changes", [SOUP, { ...SOUP, id: "braise" }]],
  ["removes", [SOUP]],
])("a dish is the same after an update that %s its recipe, and a restart", async (_, recipes) => {
  await app.dispatch(toggleTick("braise", "oven"));
  const before = app.select(selectDish, "braise");
  device.api.publish(recipes);
  await app.update();
  expect((await device.launch()).select(selectDish, "braise")).toEqual(before);
  expect(before).toMatchObject({ step: 2, ticks: ["oven"], servings: 8, fat: "coconut-oil" });
});

test.each([
  [24, [["braise", "soup"], ["braise"]]],
  [25.1, [["braise"], []]],
  [28.1, [[], []]],
])("after %d hours, what is a day beyond its time is forgotten", async (hours, left) => {
  device.clock.passHours(hours);
  expect(onTheStove(await device.launch())).toEqual(left);
});

test("a dish that is late but has a timer is kept", async () => {
  device.clock.passHours(27);
  await app.startTimer("braise");
  device.clock.passHours(2);
  expect(onTheStove(await device.launch())).toEqual([["braise"], ["braise"]]);
});

test("stopping takes the timers too and can be undone, while finishing leaves them", async () => {
  const { undo } = await app.dispatch(stopDish("braise"));
  expect(onTheStove(app)).toEqual([["soup"], []]);
  await app.dispatch(undo);
  expect(app.select(selectDish, "braise").step).toBe(2);
  await app.dispatch(finishDish("braise"));
  expect(onTheStove(app)).toEqual([["soup"], ["braise"]]);
});

test("marking it cooked from anywhere finishes it, unless that was an earlier meal", async () => {
  await app.markCooked("soup", { fat: null, cookedOn: "2027-01-02" });
  device.api.publish([SOUP]);
  await app.update();
  await app.markCooked("braise", { fat: "coconut-oil" });
  expect(recipeIdsOf(app.select(selectDishes))).toEqual(["soup"]);
  expect(app.records().history.map(({ fatName }) => fatName)).toEqual(["butter", "coconut oil"]);
});

test("a backup holds no cooking, and a restore does not interrupt it", async () => {
  const { text } = app.dispatch(createBackup());
  expect(text).not.toContain("braise");
  await app.dispatch(restoreBackup(readBackup(JSON.parse(text)).records));
  expect(onTheStove(await device.launch())).toEqual([["braise", "soup"], ["braise"]]);
});

test("Delete my data removes dishes and timers", async () => {
  await app.dispatch(deleteMyData());
  expect([...device.disk.values.keys()].join()).not.toMatch(/cooking|timers/);
});

test("a dish whose copy of the recipe is damaged is set aside whole", async () => {
  const stored = JSON.parse(device.disk.get("arrowroot.cooking"));
  stored.data[1].recipe.ingredients[0].qty = "some";
  device.disk.set("arrowroot.cooking", JSON.stringify(stored));
  const next = await device.launch();
  expect(recipeIdsOf(next.select(selectDishes))).toEqual(["soup"]);
  expect(next.select(selectReadErrors)).toEqual({ cooking: "damaged" });
});

test("a catalog that release 1.0 stored can be cooked from", async () => {
  const phone = createDevice({ stored: FIRST_RELEASE });
  phone.goOffline();
  await (
    await phone.launch()
  ).startCooking("soup", { servings: 4, fat: null, units: "us", step: 2 });
  const dish = (await phone.launch()).select(selectDish, "soup");
  expect(stepRows(dish, [])).toContainEqual(
    expect.objectContaining({ amount: "2 tbsp", name: "butter" }),
  );
});
