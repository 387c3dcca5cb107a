import { ANY_SWAP } from "@arrowroot/recipe-rules/dish/swaps";
import { ALLERGENS, FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { selectRecipeSummary } from "../../src/store/catalog/catalog";
import { acknowledgeChange, selectChangeText } from "../../src/store/records/recipeChanges";
import { plain } from "../fixtures/catalogs";
import { line } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";
import { launchApp } from "../support/device";

const FOOD_WITH = {
  coconut: "coconut milk",
  fish: "salmon",
  shellfish: "shrimp",
  sesame: "tahini",
  mustard: "Dijon mustard",
  celery: "celery",
};

const dish = (...lines) => recipe("dish", [line("chicken", "1 lb"), ...lines]);
const butterOr = (...fats) => ({
  ...line("butter", "2 tbsp"),
  swaps: fats.map((fat) => line(fat, "2 tbsp")),
});

let app;
const change = () => app.select(selectChangeText, "dish");

async function publish(next) {
  app.device.api.publish([next]);
  expect(await app.update()).toBe("updated");
  app = await app.device.launch();
}

async function expectToldUntilAcknowledged(text) {
  expect(change()).toBe(text);
  await app.dispatch(acknowledgeChange(app.select(selectRecipeSummary, "dish")));
  app = await app.device.launch();
  expect(change()).toBeNull();
}

beforeEach(async () => {
  app = await launchApp({ recipes: [dish()] });
});

describe.each(ALLERGENS.filter((each) => !FREE_OF_FLAGS.includes(each)))("%s", (allergen) => {
  test.each([
    ["hidden in a food", dish({ ...line("broth", "1 cup"), allergens: [allergen] })],
    ["stated by the recipe", { ...dish(), allergens: [allergen] }],
    ["only named, in a plain catalog", plain(dish(line(FOOD_WITH[allergen], "1 cup")))],
  ])("that arrives %s is told", async (_, next) => {
    await app.favorite("dish");
    await publish(next);
    expect(change()).toBe(`Changed: now contains ${allergen}`);
  });
});

test.each([
  ["a favorite", () => app.favorite("dish")],
  ["a note", () => app.note("dish", "More salt")],
  ["a queue entry", () => app.queue("dish")],
  ["a meal", () => app.markCooked("dish")],
  ["a list", () => app.list("dish")],
])("%s is enough to be told of a lost flag and a new allergen together", async (_, use) => {
  await use();
  await publish(dish(line("almond flour", "1 cup"), line("salmon", "1 lb")));
  await expectToldUntilAcknowledged("Changed: no longer nut-free; now contains fish");
});

test("an allergen that comes back is told, if the recipe was queued again without it", async () => {
  const withFish = dish(line("salmon", "1 lb"));
  for (const next of [withFish, dish()]) {
    await publish(next);
    await app.queue("dish");
    expect(change()).toBeNull();
  }
  await publish(withFish);
  expect(change()).toBe("Changed: now contains fish");
});

describe("in a swap", () => {
  const [OLIVE, COCONUT, WALNUT] = ["olive oil", "coconut oil", "walnut oil"];
  const favoriteOf = (diet) => async () => {
    await app.setDiet({ includeSwaps: true, ...diet });
    await app.favorite("dish");
  };
  const HOUSEHOLDS = {
    "eats butter": favoriteOf({}),
    "is dairy-free": favoriteOf({ freeOf: ["dairy"] }),
    "avoids dairy and olive oil": favoriteOf({ freeOf: ["dairy"], avoid: [OLIVE] }),
    "queued olive oil": () => app.queue("dish", { fat: "olive-oil" }),
    "queued coconut oil": () => app.queue("dish", { fat: "coconut-oil" }),
    "queued any swap": () => app.queue("dish", { fat: ANY_SWAP }),
    "listed olive oil": () => app.list("dish", { fat: "olive-oil" }),
  };

  test.each([
    ["is dairy-free", [OLIVE], [COCONUT], "coconut"],
    ["is dairy-free", [OLIVE], [WALNUT], "tree nuts"],
    ["is dairy-free", [OLIVE, COCONUT], [COCONUT, OLIVE], "coconut"],
    ["is dairy-free", [OLIVE], [OLIVE, COCONUT], null],
    ["is dairy-free", [COCONUT], [OLIVE], null],
    ["avoids dairy and olive oil", [OLIVE, COCONUT], [OLIVE, COCONUT], null],
    ["avoids dairy and olive oil", [OLIVE, COCONUT], [OLIVE, WALNUT], "tree nuts"],
    ["eats butter", [OLIVE], [COCONUT], null],
    ["queued olive oil", [COCONUT, OLIVE], [COCONUT], "coconut"],
    ["queued olive oil", [OLIVE], [COCONUT, OLIVE], null],
    ["queued coconut oil", [OLIVE, COCONUT], [COCONUT, OLIVE], null],
    ["queued any swap", [OLIVE], [COCONUT], "coconut"],
    ["listed olive oil", [OLIVE], [COCONUT], "coconut"],
  ])("a household that %s, when %j becomes %j, is told of %s", async (who, before, after, told) => {
    await publish(dish(butterOr(...before)));
    await HOUSEHOLDS[who]();
    expect(change()).toBeNull();
    await publish(dish(butterOr(...after)));
    await expectToldUntilAcknowledged(told && `Changed: its swap now contains ${told}`);
  });

  test("an allergen that the dish has anyway is no news", async () => {
    const milk = line("coconut milk", "1 cup");
    await publish(dish(milk, butterOr(OLIVE)));
    await HOUSEHOLDS["is dairy-free"]();
    await publish(dish(milk, butterOr(COCONUT)));
    expect(change()).toBeNull();
  });
});
