import { homeScaleOf, sharesCovered } from "../../src/domain/shopping/partlyAtHome";
import { packText, portionText } from "../../src/domain/shopping/rowDetails";
import { selectCatalog } from "../../src/store/catalog/catalog";
import { selectPantry } from "../../src/store/settings";
import {
  checkItems,
  checkShares,
  clearChecked,
  refill,
} from "../../src/store/shopping/listActions";
import {
  selectCountToBuy,
  selectStaplesToReview,
  staplesReviewed,
} from "../../src/store/shopping/shopping";
import { line, toTaste } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";
import { SHOP_FOODS } from "../fixtures/shopFoods";
import { comeToRest, launchApp } from "../support/device";

const milk = (cups) => line("coconut milk", `${cups} cup`);
const garlic = (cloves) => line("garlic", `${cloves} clove`);
const JUICE = line("lemon juice", "3/2 tbsp");
const ZEST = line("lemon zest", "1/2 tbsp");

/** Recipes "a", "b"…, of which those in `listed` are on the list. */
async function launchWith(ingredientLists, listed = "abc") {
  const recipes = ingredientLists.map((lines, index) => recipe("abc"[index], lines));
  const app = await launchApp({ recipes, foods: SHOP_FOODS });
  for (const { id } of recipes) if (listed.includes(id)) await app.list(id);
  return app;
}

test("a part is bought as its whole, and keeps its own line in By Recipe", async () => {
  const app = await launchWith([[JUICE, ZEST], [line("lemon", "3/2")]]);
  expect(app.sections()).toEqual([
    ["Produce", "2 lemons [1 ½ whole + 1 ½ tbsp juice + ½ tbsp zest]"],
  ]);
  expect(app.select(selectCountToBuy)).toBe(1);
  await app.tapRow("lemons");
  expect(app.rows("recipe")).toEqual([
    "✓ 1 ½ tbsp lemon juice",
    "✓ ½ tbsp lemon zest",
    "✓ 1 ½ lemons",
  ]);
});

test("an opened row says what each meal's number is of", async () => {
  const app = await launchWith([[JUICE], [line("lemon", "1/4")], [line("lemon", "2")]]);
  const portions = app.rowWith("lemons").items.map((item) => portionText(item, "us"));
  expect(portions).toEqual(["1 ½ tbsp juice", "¼ lemon", "2 lemons"]);
});

test("a note says how much of the row it is for", async () => {
  const raw = { ...line("egg", "2"), note: "pasteurized, beaten" };
  const app = await launchWith([[raw], [line("egg", "4")]], "a");
  expect(app.rows()).toEqual(["2 eggs [Pasteurized]"]);
  await app.list("b");
  expect(app.rows()).toEqual(["6 eggs [Pasteurized: 2]"]);
});

describe("varieties", () => {
  const cloves = (count, note) => ({ ...garlic(count), note });

  test.each([
    ["1 head garlic [3 cloves] [Purple]", [cloves(2, "purple"), garlic(1)]],
    ["1 head garlic [5 cloves] [Purple]", [cloves(2, "purple"), cloves(3, "purple")]],
    [
      "2 heads garlic [17 cloves] [Purple: 1 head] [White: 1 head]",
      [cloves(2, "purple"), garlic(12), cloves(3, "white")],
    ],
    [
      "3 heads garlic [25 cloves] [Purple: 1 head] [White: 1 head]",
      [cloves(2, "purple"), garlic(20), cloves(3, "white")],
    ],
    [
      "1 head garlic [5 cloves] [Large: 2 cloves] [Small: 3 cloves]",
      [cloves(2, "large"), cloves(3, "small")],
    ],
  ])("are bought apart, and other lines share them: %s", async (row, lines) => {
    const app = await launchWith(lines.map((each) => [each]));
    expect(app.rows()).toEqual([row]);
  });

  test("each keep their share of whole pieces", async () => {
    const lemons = (note) => ({ ...line("lemon", "2"), note });
    const app = await launchWith([[lemons("Meyer")], [lemons("Eureka")]], "a");
    expect(app.rows()).toEqual(["2 lemons [Meyer]"]);
    await app.list("b");
    expect(app.rows()).toEqual(["4 lemons [Meyer: 2] [Eureka: 2]"]);
  });

  test("can leave more than a pack over", async () => {
    const app = await launchWith([[cloves(2, "purple")], [cloves(3, "white")]]);
    expect(packText(app.rowWith("garlic").items, "us")).toBe(
      "A head holds about 10 cloves. About 1 ½ head will be left over.",
    );
  });

  test.each([
    [0, [cloves(2, "purple")], cloves(3, "purple")],
    [0, [cloves(2, "purple")], garlic(3)],
    [1, [cloves(2, "purple")], cloves(3, "white")],
    [1, [garlic(2)], cloves(3, "white")],
    [0, [garlic(2), cloves(2, "white")], cloves(6, "white")],
    [0, [cloves(2, "purple"), cloves(3, "white")], garlic(15)],
    [1, [cloves(2, "purple"), cloves(3, "white")], cloves(9, "white")],
  ])(
    "cover only a later meal that they suit, also after a restart (%#)",
    async (toBuy, first, later) => {
      const app = await launchWith(
        [later, ...first].map((each) => [each]),
        "bc",
      );
      await app.tapRow("garlic");
      await comeToRest();
      const restarted = await app.device.launch();
      await restarted.list("a");
      expect(restarted.select(selectCountToBuy)).toBe(toBuy);
    },
  );
});

test("an update that changes only a pack changes the list, which then needs no catalog", async () => {
  const app = await launchWith([[garlic(12)]]);
  const larger = SHOP_FOODS.map((food) =>
    food.id === "garlic" ? { ...food, sold: { ...food.sold, qty: 16 } } : food,
  );
  app.device.api.publish([recipe("a", [garlic(12)])], larger);
  await app.update();
  expect(packText(app.rowWith("garlic").items, "us")).toBe(
    "A head holds about 16 cloves. About ¼ head will be left over.",
  );

  await comeToRest();
  app.device.disk.set("arrowroot.catalog", "damaged");
  app.device.goOffline();
  const restarted = await app.device.launch();
  expect(restarted.select(selectCatalog).isMissing).toBe(true);
  expect(restarted.rows()).toEqual(["1 head garlic [12 cloves]"]);
});

describe("what was bought whole", () => {
  test.each([
    [["✓ 1 head garlic [9 cloves]"], [garlic(4)], [garlic(5)], 8],
    [["1 head garlic [6 cloves]", "✓ 1 head garlic [10 cloves]"], [garlic(4)], [garlic(12)], 1],
    [["✓ 1 can coconut milk [1 ¾ cup]"], [milk("3/4")], [milk(1)], 1],
    [["1 can coconut milk [1 cup]", "✓ 1 can coconut milk [¾ cup]"], [milk("3/4")], [milk(1)], 8],
    [
      ["✓ 1 lemon [½ whole + 1 ½ tbsp juice + ½ tbsp zest]"],
      [line("lemon", "1/2")],
      [JUICE, ZEST],
      1,
    ],
  ])("covers a later meal while it lasts: %j", async (rows, first, later, days) => {
    const app = await launchWith([first, later], "a");
    await app.tapRow(first[0].name);
    app.device.clock.passHours(24 * days);
    await app.list("b");
    expect(app.rows()).toEqual(rows);
  });

  test("is forgotten when its row is unchecked", async () => {
    const app = await launchWith([[JUICE, ZEST]]);
    await app.tapRow("lemon");
    await app.tapRow("lemon juice", "recipe");
    expect(app.rows("recipe")).toEqual(["1 ½ tbsp lemon juice", "✓ ½ tbsp lemon zest"]);
  });

  test("is not given twice", async () => {
    const app = await launchWith([[garlic(4)], [garlic(5)], [garlic(3)]], "a");
    await app.tapRow("garlic");
    await app.list("b");
    await app.list("c");
    await app.list("a", { servings: 8 });
    expect(app.rows()).toEqual(["1 head garlic [6 cloves]", "✓ 1 head garlic [10 cloves]"]);
  });
});

test.each([
  [4, ["6 eggs", "✓ 4 eggs"], [[line("egg", "3")], [line("egg", "7")]]],
  [4, ["1 head garlic [9 cloves]", "✓ 1 head garlic [4 cloves]"], [[garlic(13)]]],
  [0.5, ["1 ½ lb beef", "✓ ½ lb beef"], [[line("beef", "1 lb")], [line("beef", "16 oz")]]],
  [
    1,
    ["1 lemon", "✓ 1 lemon [3 tbsp juice + ½ tbsp zest]"],
    [[JUICE, JUICE, ZEST], [line("lemon", "1")]],
  ],
  [1, ["✓ 1 tsp salt [plus to taste]"], [[line("salt", "1 tsp")], [toTaste("salt")]]],
])("with %d at home the list reads %j, until Undo", async (had, rows, meals) => {
  const app = await launchWith(meals);
  const before = app.rows();
  const { items } = app.rowWith("");
  const shares = sharesCovered(items, had, homeScaleOf(items, "us"), "us");
  const { undo } = await app.dispatch(checkShares(shares));
  expect(app.rows()).toEqual(rows);
  await app.dispatch(undo);
  expect(app.rows()).toEqual(before);
});

describe("the pantry", () => {
  test("staples are asked about once for each meal", async () => {
    const app = await launchWith(
      [
        [BUTTER, toTaste("salt"), garlic(2)],
        [BUTTER, toTaste("salt")],
      ],
      "a",
    );
    expect(app.select(selectStaplesToReview)).toBe(2);
    await app.keep("salt");
    app.dispatch(staplesReviewed());
    expect(app.select(selectStaplesToReview)).toBe(0);
    await app.list("b");
    expect(app.select(selectStaplesToReview)).toBe(1);
  });

  test("a food that ran out is bought once, in one row, and is then kept again", async () => {
    const app = await launchWith([[garlic(2)], [garlic(12)]], "a");
    await app.keep("garlic");
    expect(app.sections()).toEqual([["Check your pantry", "2 cloves garlic"]]);
    await app.dispatch(refill(app.select(selectPantry)));
    await app.dispatch(refill(app.select(selectPantry)));
    expect(app.sections()).toEqual([["Produce", "1 head garlic [2 cloves] [Ran out]"]]);
    expect(app.select(selectCountToBuy)).toBe(1);

    await app.tapRow("garlic");
    await app.dispatch(clearChecked());
    await app.list("b");
    expect(app.sections().map(([title]) => title)).toEqual(["Check your pantry"]);
  });

  test("a kept bottle of juice is not lemons", async () => {
    const app = await launchWith([[JUICE, line("lemon", "1")]]);
    await app.keep("lemon juice");
    expect(app.rows()).toEqual(["1 lemon", "1 ½ tbsp lemon juice"]);
  });
});

test.each([
  ["garlic", garlic(3), garlic(9), "1 head garlic [5 cloves]"],
  ["lemon", line("lemon", "1/2"), line("lemon", "1"), "1 lemon"],
])("%s that is checked meal by meal counts as bought once", async (food, little, more, left) => {
  const app = await launchWith([[little], [little], [more]], "ab");
  for (const { rows } of app.groups("recipe")) {
    await app.dispatch(checkItems([rows[0].items[0].id], true));
  }
  await app.list("c");
  expect(app.rows()[0]).toBe(left);
});

test.each([
  ["2027-01-10", 0],
  ["2027-01-20", 1],
])("the rest of a can opened today leaves a meal on %s with %i to buy", async (day, count) => {
  const app = await launchWith([[milk("1/2")], [milk("1/2")]], "a");
  await app.tapRow("coconut milk");
  await app.queue("b", { day });
  await app.addAll();
  expect(app.select(selectCountToBuy)).toBe(count);
});
