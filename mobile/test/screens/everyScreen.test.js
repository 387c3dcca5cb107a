import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { plain } from "../fixtures/catalogs";
import { RECIPES, SOUP, STEW } from "../fixtures/recipes";
import { createDevice } from "../support/device";
import { expectNotShown, expectShown, openApp, tap, type } from "../support/phone";

async function settleIn(cook) {
  await cook.useEverywhere("soup");
  await cook.set({ shoppingView: "recipe" });
  await cook.setDiet({ freeOf: ["nut"] });
}

const openAfterUpdate = (path, recipes) =>
  openApp({
    path,
    async prepare(cook) {
      await settleIn(cook);
      cook.device.api.publish(recipes);
      await cook.update();
    },
  });

test.each([
  ["", ["5 of 6 recipes", "Hunter's Stew"]],
  ["queue", ["Butternut Squash Soup", "4 to buy"]],
  ["shopping", ["Butternut Squash Soup", "Butter", "2 tbsp"]],
  ["history", ["January 2027", "Butternut Squash Soup"]],
  ["more", ["1 recipe", "1 note"]],
  ["recipe/soup", ["Non-dairy swap: 2 tbsp coconut oil", "Contains: dairy", "Less salt."]],
  ["recipe/soup/notes", ["10 / 5,000"]],
  ["recipe/soup/cook?servings=8", ["Get ready", /^4 lb/]],
  ["author/bakery", ["Almond Pancakes", "Visit Bakery"]],
  ["favorites", ["Butternut Squash Soup"]],
  ["notes", ["Less salt."]],
  ["resources", ["Lard", "Where to find: Butchers."]],
  ["settings", ["Catalog version 1", "Delete my data"]],
  ["settings/diet", ["5 of 6 recipes fit everyone"]],
  ["settings/pantry", ["Produce"]],
  ["about", ["Test Kitchen", "Diet principles"]],
  ["recipe/unknown", ["Recipe no longer available"]],
  ["nowhere", ["There's nothing at this address"]],
])("/%s works on a catalog with only the required fields", async (path, texts) => {
  const device = createDevice({ recipes: plain(RECIPES) });
  await openApp({ device, path, prepare: settleIn });
  expectShown(...texts);
});

describe.each([
  ["recipe/soup", true],
  ["queue", true],
  ["favorites", true],
  ["shopping", false],
  ["history", false],
  ["notes", false],
])("/%s", (path, warnsOfDiet) => {
  test("says what a removed recipe was", async () => {
    await openAfterUpdate(path, [STEW]);
    expectShown("Recipe no longer available", "Was: Butternut Squash Soup");
  });

  test("says that a recipe is no longer nut-free, until that is acknowledged", async () => {
    await openAfterUpdate(path, [{ ...SOUP, freeOf: { ...SOUP.freeOf, nut: false } }]);
    expectShown(/Changed: no longer nut-free/);
    await tap("Got it");
    expectNotShown(/Changed/, "Nut-free");
    if (warnsOfDiet) expectShown("Not nut-free");
  });
});

test("a resource's link opens in the browser", async () => {
  await openApp({ path: "resources" });
  await tap("Read more about Lard");
  expect(Linking.openURL).toHaveBeenCalledWith("https://lard.test/");
});

test("Delete my data asks first", async () => {
  const app = await openApp({ path: "settings", prepare: (cook) => cook.note("soup", "Mine") });
  await tap("Delete my data", "Cancel");
  expect(app.records().notes).toHaveLength(1);
  await tap("Delete my data", "Delete");
  expectShown("Your data is deleted");
  expect(app.records().notes).toEqual([]);
});

test("a note that cannot be written stays in the editor, and is not called saved", async () => {
  const { device } = await openApp({ path: "recipe/soup/notes" });
  device.disk.fillUp();
  await type("Your note", "Typed with care");
  await tap("Save");
  expectShown(/Couldn't save your notes/);
  expectNotShown("Note saved");
  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Typed with care");

  device.disk.capacity = Infinity;
  await tap("Save");
  expectShown("Note saved");
  expectNotShown(/Couldn't save/);
});

test("a value that was set aside is told", async () => {
  await openApp({ device: createDevice({ stored: { "arrowroot.history": "{" } }) });
  expectShown(/history couldn't be read and was set aside/);
});
