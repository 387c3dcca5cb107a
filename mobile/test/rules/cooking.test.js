import { newDish, shortName } from "../../src/domain/cooking/dishes";
import { ovenRow, readyRows } from "../../src/domain/cooking/getReady";
import { earlierTexts, stepRows } from "../../src/domain/cooking/stepRows";
import {
  countdownText,
  endedText,
  endTimeText,
  started,
  timersOnOffer,
} from "../../src/domain/cooking/timers";
import { opened, plain } from "../fixtures/catalogs";
import { BRAISE } from "../fixtures/cooking";
import { dietOf } from "../fixtures/diets";

const NOON = new Date("2027-01-07T12:00");

const dishAt = (step, way, recipe = BRAISE) => ({
  ...newDish(opened(recipe), { servings: 4, fat: null, units: "us", ...way }, NOON),
  step,
});

const read = (rows) =>
  rows.map(({ amount, name, note, hint, warning }) =>
    [amount, name, note, hint, warning].filter(Boolean).join(" | "),
  );

test("a step lists its own shares, as a kitchen measures them", () => {
  expect(read(stepRows(dishAt(1), []))).toEqual([
    "1 lb | chicken",
    "1 tbsp | butter | Keep the rest for step 3",
    "1 tsp | olive oil | Keep the rest for step 2",
  ]);
  expect(read(stepRows(dishAt(2), []))).toContain("2 tsp | olive oil | The rest");
});

test("a share follows the size, the fat and the units", () => {
  const dish = dishAt(3, { servings: 8, fat: "coconut-oil", units: "metric" });
  expect(read(stepRows(dish, []))[0]).toBe("21 g | coconut oil | The rest");
  expect(earlierTexts(dish)).toEqual(["From step 1: chicken"]);
});

test("a line that someone cannot eat says so where it goes in", () => {
  const diets = [dietOf({ name: "Ada", freeOf: ["dairy"] })];
  expect(stepRows(dishAt(3), diets)[0].warning).toBe("Not for Ada: butter (dairy)");
});

test("getting ready has the oven, then the knife work, then the rest", () => {
  const dish = dishAt(0, { units: "metric" });
  const { toPrepare, toSetOut } = readyRows(dish, []);
  expect(ovenRow(dish).name).toBe("Heat it to 150°C (130°C fan)");
  expect(read(toPrepare)).toEqual(["30 g | ginger | cut into matchsticks"]);
  expect(toSetOut.map(({ name }) => name)).toEqual(["chicken", "butter", "olive oil", "salt"]);
});

test("a catalog without shares gives totals as totals, and timers from its text", () => {
  const dish = dishAt(1, {}, plain(BRAISE));
  expect(read(stepRows(dish, []))).toContain(
    "2 tbsp | butter | divided | In all, for steps 1 and 3",
  );
  expect(timersOnOffer(dish)).toMatchObject([{ action: "Sear", seconds: 120 }]);
  expect([ovenRow(dish), earlierTexts(dish)]).toEqual([null, []]);
});

test.each([
  [252, "4:12", "12:04 PM"],
  [3725, "1:02:05", "1:02 PM"],
  [18 * 3600, "18:00:00", "6:00 AM tomorrow"],
  [5 * 86400, "120:00:00", "12:00 PM on Tue, Jan 12"],
])("a timer of %i seconds reads %s and ends at %s", (seconds, countdown, end) => {
  const timer = started({ seconds }, NOON.getTime());
  expect([countdownText(timer, NOON.getTime()), endTimeText(timer, "2027-01-07")]).toEqual([
    countdown,
    end,
  ]);
});

test.each([
  [1, "Ended just now"],
  [40, "Ended 40 sec ago"],
  [750, "Ended 12 min ago"],
  [7500, "Ended 2 h 5 min ago"],
])("%i seconds after its end, a timer says '%s'", (seconds, text) => {
  expect(endedText(started({ seconds: 0 }, 0), seconds * 1000)).toBe(text);
});

test.each([
  ["Teriyaki Chicken and Broccoli", "Chicken"],
  ["Beef and Root Stew", "Stew"],
  ["Potato, Bacon and Chive Soup", "Soup"],
])("a cook calls %s the %s", (title, name) => {
  expect(shortName(title, [title])).toBe(name);
});

test("dishes go by one word, unless two would share it", () => {
  const titles = ["Squash Soup with Sage", "Chicken Makhani", "Egg Drop Soup"];
  expect(titles.map((title) => shortName(title, titles))).toEqual([
    titles[0],
    "Makhani",
    titles[2],
  ]);
});
