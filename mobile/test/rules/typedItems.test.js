import { AISLES } from "@arrowroot/recipe-rules/vocabulary";
import { guessAisle, itemsToOffer } from "../../src/domain/shopping/typedItems";
import { selectCatalog } from "../../src/store/catalog/catalog";
import { deleteMyData } from "../../src/store/records/userData";
import { selectTypedBefore } from "../../src/store/settings";
import { selectList } from "../../src/store/shopping/shopping";
import { SHOP_FOODS } from "../fixtures/shopFoods";
import { launchApp } from "../support/device";

let app;
const aisleOf = (text) =>
  guessAisle(text, {
    earlier: app.select(selectTypedBefore),
    catalog: app.select(selectCatalog),
    aisles: AISLES,
  });
const offersFor = (text) =>
  itemsToOffer(app.select(selectTypedBefore), text, app.select(selectList)).map(({ name }) => name);

beforeEach(async () => {
  app = await launchApp({ foods: SHOP_FOODS });
});

test.each([
  ["3 Lemons", "Produce"],
  ["courgettes, small", "Produce"],
  ["beef 500g", "Meat & Seafood"],
  ["butter for the cake", "Eggs & Dairy"],
  ["frozen zucchini", "Frozen"],
  ["shea butter", "Other"],
  ["lemon dish soap", "Other"],
  ["🧻", "Other"],
])("%s is guessed to be in %s", (text, aisle) => {
  expect(aisleOf(text)).toBe(aisle);
});

test("the aisle last chosen for a text comes before the table's, also after a restart", async () => {
  await app.type("lemons", "Spices");
  await app.type("2 Lemons", "Frozen");
  app = await app.device.launch();
  expect(aisleOf("lemon")).toBe("Frozen");
});

test("earlier items are offered unless they are waiting, until Delete my data", async () => {
  for (const name of ["foil", "twine", "floss"]) await app.type(name);
  await app.removeRow("foil");
  await app.tapRow("twine");
  expect(offersFor("")).toEqual(["twine", "foil"]);
  expect(offersFor("fo")).toEqual(["foil"]);
  await app.dispatch(deleteMyData());
  expect(offersFor("")).toEqual([]);
});
