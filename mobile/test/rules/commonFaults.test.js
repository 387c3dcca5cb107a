// Kinds of fault that recipe and shopping apps are prone to.
import { monthText } from "../../src/domain/calendar";
import { historyRows } from "../../src/domain/records/history";
import { mailtoLink } from "../../src/domain/shopping/listText";
import { selectCheck } from "../../src/store/catalog/catalog";
import { queryTyped, selectFoundRecipes } from "../../src/store/finding/browse";
import { selectHistory } from "../../src/store/records/history";
import { line, toTaste, withSwap } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";
import { travelHome, travelTo } from "../support/clock";
import { launchApp, launchWithList } from "../support/device";
import { readIngredients } from "../support/readIngredients";

afterEach(travelHome);

test("a tiny amount does not vanish", () => {
  const dish = recipe("dish", [line("cloves", "1/8 tsp")], { baseServings: 8 });
  expect(readIngredients(dish, { servings: 2 })).toEqual(["a pinch cloves"]);
});

test("amounts have no decimal tails", () => {
  const lines = [line("beef", "9 oz", "250 g"), line("broth", "7 tbsp", "100 ml")];
  const dish = recipe("dish", lines, { baseServings: 6 });
  expect(readIngredients(dish, { servings: 4, units: "metric" })).toEqual([
    "165 g beef",
    "67 ml broth",
  ]);
});

test("the plural is on the right word", () => {
  const dish = recipe("dish", [line("broth", "1 cup"), line("bay leaf", "1")]);
  expect(readIngredients(dish, { servings: 8 })).toEqual(["2 cups broth", "2 bay leaves"]);
});

test("unitless items merge", async () => {
  const app = await launchWithList([line("leek", "1")], [line("leek", "2")]);
  expect(app.rows()).toEqual(["3 leeks"]);
});

test("amounts are not joined as text after a restart", async () => {
  const { device } = await launchWithList([line("garlic", "3 clove")], [line("garlic", "4 clove")]);
  expect((await device.launch()).rows()).toEqual(["7 cloves garlic"]);
});

test("one food is not in two places", async () => {
  const app = await launchWithList([line("olive oil", "2 tbsp")], [line("olive oil", "1/4 cup")]);
  expect(app.rows()).toEqual(["6 tbsp olive oil"]);
});

test("there are not several salt rows", async () => {
  const salted = [toTaste("salt")];
  const app = await launchWithList(salted, salted, salted, [line("salt", "1 tsp")]);
  expect(app.rows()).toEqual(["1 tsp salt [plus to taste]"]);
});

test("a food twice in one recipe is summed", async () => {
  const app = await launchWithList([line("honey", "1 tbsp"), line("honey", "3 tbsp")]);
  expect(app.rows()).toEqual(["4 tbsp honey"]);
});

test("the list follows the planned servings", async () => {
  const app = await launchApp();
  await app.queue("stew", { servings: 6 });
  await app.addAll();
  expect(app.rows()).toContain("1 ½ lb lamb");
});

test("a recipe does not land twice", async () => {
  const app = await launchApp();
  await app.queue("salmon");
  await Promise.all([app.addAll(), app.addAll()]);
  expect(app.rows("recipe")).toEqual(["1 lb salmon", "1 lemon", "1 tbsp ghee"]);
});

test("aisles do not jump on checking", async () => {
  const foods = ["garlic", "leek", "lemon", "lamb", "egg"];
  const app = await launchWithList(foods.map((name) => line(name, "1")));
  await app.tapRow("garlic");
  await app.tapRow("leek");
  expect(app.sections()).toEqual([
    ["Produce", "1 lemon", "✓ 1 garlic", "✓ 1 leek"],
    ["Meat & Seafood", "1 lamb"],
    ["Eggs & Dairy", "1 egg"],
  ]);
});

test("substitutes reach the list", async () => {
  const butter = withSwap(line("butter", "3 tbsp"), "coconut oil", "3 tbsp");
  const app = await launchApp({ recipes: [recipe("dish", [butter])] });
  await app.list("dish", { fat: "coconut-oil" });
  expect(app.sections()).toEqual([["Oils & Vinegars", "3 tbsp coconut oil [Instead of butter]"]]);
});

test("a date does not slide back a day", async () => {
  travelTo("America/Los_Angeles");
  const app = await launchApp({ time: "2027-03-01T00:30" });
  await app.markCooked("stew");
  await app.editMeal({ comment: "Good" });
  await (await app.device.launch()).editMeal({ comment: "Very good" });

  const [heading, { entry }] = historyRows((await app.device.launch()).select(selectHistory));
  expect(monthText(heading.monthOf)).toBe("March 2027");
  expect(entry).toMatchObject({ cookedOn: "2027-03-01", comment: "Very good" });
});

test("the phone's curly apostrophe finds a straight one", async () => {
  const app = await launchApp();
  app.dispatch(queryTyped("hunter’s"));
  expect(app.select(selectFoundRecipes)).toMatchObject([{ title: "Hunter's Stew" }]);
});

test("the list does not hang on a weak signal", async () => {
  const { device } = await launchWithList([line("leek", "1")]);
  device.api.fault = "silent";
  device.clock.passHours(25);

  const app = await device.launch();
  expect(await app.tapRow("leek")).toMatchObject({ status: "saved" });
  expect(app.select(selectCheck)).toBe("running");
  expect((await device.launch()).rows()).toEqual(["✓ 1 leek"]);
});

test("the sent list is merged as it is on screen", async () => {
  const app = await launchWithList([line("ghee", "1 tbsp")], [line("ghee", "1 tbsp")]);
  expect(app.mail("aisle").match(/Ghee: \d tbsp/g)).toEqual(["Ghee: 2 tbsp"]);
  expect(app.mail("recipe").match(/Ghee: \d tbsp/g)).toEqual(["Ghee: 1 tbsp", "Ghee: 1 tbsp"]);
});

test("mail text does not break", async () => {
  const app = await launchWithList([line("olive oil", "1/2 cup")]);
  await app.type("100% cocoa");
  const body = new URL(mailtoLink(app.mail())).searchParams.get("body");
  expect(body).toMatch(/Oils & Vinegars.*Olive oil: ½ cup.*100% cocoa/s);
});
