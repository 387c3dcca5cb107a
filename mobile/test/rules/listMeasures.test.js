// Thirds of a cup are published in teaspoons, which nobody would count out.
import { homeScaleOf } from "../../src/domain/shopping/partlyAtHome";
import { line } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";
import { SHOP_FOODS } from "../fixtures/shopFoods";
import { launchApp } from "../support/device";

const milk = (...amounts) => line("coconut milk", ...amounts);
const butter = (...amounts) => line("butter", ...amounts);

/** Each line is a listed meal of its own. */
async function launchWith(lines, units) {
  const recipes = lines.map((each, index) => recipe(`dish ${index}`, [each]));
  const app = await launchApp({ recipes, foods: SHOP_FOODS });
  await app.set({ units });
  for (const { id } of recipes) await app.list(id);
  return app;
}

test.each([
  ["1 can coconut milk [1 ⅓ cup]", "us", [milk("64 tsp", "320 ml")]],
  ["1 can coconut milk [320 ml]", "metric", [milk("64 tsp", "320 ml")]],
  ["1 can coconut milk [1 ⅓ cup (US)]", "metric", [milk("64 tsp")]],
  ["1 can coconut milk [1 cup]", "us", [milk("32 tsp"), milk("16 tsp")]],
  ["1 can coconut milk [1 ⅔ cup]", "us", [milk("32 tsp"), milk("1 cup")]],
  ["1 can coconut milk [4 tbsp]", "us", [milk("2 tbsp"), milk("2 tbsp")]],
  ["1 can coconut milk [⅜ tsp]", "us", [milk("3/8 tsp")]],
  ["3 cans coconut milk [1.2 L]", "metric", [milk("5 cup", "1200 ml")]],
  ["2 lemons [⅓ cup juice]", "us", [line("lemon juice", "16 tsp")]],
  ["3 lemons [1 whole + ⅓ cup juice]", "us", [line("lemon juice", "16 tsp"), line("lemon", "1")]],
  ["2 ¾ lb beef [2 lb 10 oz]", "us", [line("beef", "42 oz")]],
  ["2 lb beef", "us", [line("beef", "32 oz")]],
  ["4 tbsp butter", "us", [butter("2 tbsp"), butter("2 tbsp")]],
  ["32 tsp butter [⅔ cup]", "us", [butter("16 tsp"), butter("16 tsp")]],
  ["21 ½ tbsp butter [1 ⅓ cup]", "us", [butter("16 tsp"), butter("1 cup")]],
  [
    "48 tsp butter [1 cup] [Unsalted: ⅓ cup]",
    "us",
    [{ ...butter("16 tsp"), note: "unsalted" }, butter("32 tsp")],
  ],
])("By Aisle reads %s in %s units", async (row, units, lines) => {
  const app = await launchWith(lines, units);
  expect(app.rows()).toEqual([row]);
});

test("By Recipe, the e-mail and the pantry give the measure too", async () => {
  const app = await launchWith([milk("64 tsp", "320 ml")], "us");
  expect(app.rows("recipe")).toEqual(["64 tsp coconut milk [1 ⅓ cup]"]);
  expect(app.mail("recipe")).toContain("[ ] Coconut milk: 64 tsp (1 ⅓ cup)\r\n");
  expect(app.mail("aisle")).toContain("[ ] Coconut milk: 1 can (1 ⅓ cup)\r\n");
  await app.keep("coconut milk");
  expect(app.sections()).toEqual([["Check your pantry", "64 tsp coconut milk [1 ⅓ cup]"]]);
});

test.each([
  ["64 tsp", "", "us", "cup", 4 / 3, 1 / 4],
  ["16 tsp", "", "us", "tbsp", 16 / 3, 1],
  ["6 tsp", "", "us", "tbsp", 2, 1 / 2],
  ["2 tsp", "", "us", "tsp", 2, 1 / 4],
  ["40 oz", "", "us", "lb", 2.5, 1 / 4],
  ["64 tsp", "300 g", "metric", "g", 300, 50],
  ["30 tsp", "30 tsp", "metric", "ml", 150, 25],
  ["64 tsp", "", "metric", "cup", 4 / 3, 1 / 4],
])("at home, %s (%s) in %s units is counted by the %s", async (us, metric, units, ...scale) => {
  const [unit, total, step] = scale;
  const app = await launchWith([butter(us, metric)], units);
  const { items } = app.rowWith("butter");
  expect(homeScaleOf(items, units)).toEqual({ unit, total: expect.closeTo(total), step });
});
