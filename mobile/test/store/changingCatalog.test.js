import { withdrawnText } from "../../src/domain/household/choice";
import { titleOf } from "../../src/domain/records/recipeSnapshot";
import { selectCatalog, selectRecipeSummary } from "../../src/store/catalog/catalog";
import { selectDiners } from "../../src/store/household/household";
import {
  acknowledgeChange,
  selectChangeText,
  selectRecipeSnapshot,
} from "../../src/store/records/recipeChanges";
import { line } from "../fixtures/foods";
import { recipe, SAUTE, STEW } from "../fixtures/recipes";
import { launchApp } from "../support/device";

const WITH_NUTS = { ...SAUTE, freeOf: { ...SAUTE.freeOf, nut: false } };
const madeWith = (fat) => recipe("saute", [line(fat, "2 tbsp")], { freeOf: { fodmap: true } });

let app;
const summary = () => app.select(selectRecipeSummary, "saute");
const heading = () =>
  titleOf(
    { recipeId: "saute", recipeSnapshot: app.select(selectRecipeSnapshot, "saute") },
    app.select(selectCatalog),
  );
const change = () => app.select(selectChangeText, "saute");

/** Publishes, updates and restarts, and checks that this rewrote no record but the list. */
async function publish(...recipes) {
  const { settings, shopping, ...before } = app.records();
  app.device.api.publish([STEW, ...recipes]);
  expect(await app.update()).toBe("updated");
  app = await app.device.launch();
  expect({ ...app.records(), settings, shopping }).toEqual({ ...before, settings, shopping });
}

beforeEach(async () => {
  app = await launchApp();
});

test("a removed recipe keeps its records, and takes them up again when it returns", async () => {
  await app.useEverywhere("saute");
  await publish();
  expect(heading()).toEqual({ title: "Recipe no longer available", was: "Was: Chicken Sauté" });
  await app.set({ units: "metric" });
  await app.addAll();
  expect(app.mail("recipe")).toContain(
    "Recipe no longer available (Was: Chicken Sauté)\r\n[ ] Chicken: 450 g\r\n[ ] Butter: 28 g",
  );
  expect(await app.note("saute", "Still mine")).toMatchObject({ status: "saved" });
  expect(await app.markCooked("saute")).toMatchObject({ status: "saved" });

  await publish(SAUTE);
  expect([heading(), change()]).toEqual([{ title: "Chicken Sauté", was: null }, null]);
});

test("a renamed recipe shows under its new name, with no notice", async () => {
  await app.useEverywhere("saute");
  await publish({ ...SAUTE, title: "Skillet Chicken" });
  expect([app.sections("recipe")[0][0], change()]).toEqual(["Skillet Chicken", null]);
  expect((await app.addAll()).told).toBe("Already on your list. Nothing changed.");
});

describe.each([
  ["a favorite", () => app.favorite("saute")],
  ["a note", () => app.note("saute", `Note ${app.records().notes.length}`)],
  ["a queue entry", () => app.queue("saute")],
  ["a meal", () => app.markCooked("saute")],
  ["a list", () => app.list("saute")],
])("with %s made while the recipe was nut-free", (_, use) => {
  test("the loss is told until it is acknowledged, even if the record is used again", async () => {
    await use();
    await publish(WITH_NUTS);
    await use();
    expect(change()).toBe("Changed: no longer nut-free");

    await app.dispatch(acknowledgeChange(summary()));
    app = await app.device.launch();
    expect(change()).toBeNull();
  });
});

test.each([
  ["queued", () => app.queue("saute")],
  ["listed", () => app.list("saute")],
])("a flag that a recipe gained is missed too, if it was %s again meanwhile", async (_, use) => {
  await publish(WITH_NUTS);
  await use();
  await publish(SAUTE);
  await use();
  await publish(WITH_NUTS);
  expect(change()).toBe("Changed: no longer nut-free");
});

test("a flag that comes back ends the notice", async () => {
  await app.favorite("saute");
  await publish(WITH_NUTS);
  await publish(SAUTE);
  expect(change()).toBeNull();
});

test("a lost size becomes the nearest offered one, with a notice", async () => {
  await app.queue("saute", { servings: 8 });
  await publish({ ...SAUTE, servingOptions: [6, 2, 4] });
  expect(withdrawnText(summary(), app.select(selectDiners), app.records().queue[0])).toMatch(
    /for 8, .* 6 servings/,
  );
  await app.addAll();
  expect(app.rows()).toContain("1 ½ lb chicken");
});

test("a lost swap is told, and the list follows", async () => {
  await app.queue("saute", { fat: "coconut-oil" });
  await app.addAll();
  await publish(madeWith("butter"));
  expect(change()).toBe("Changed: no longer has a non-dairy swap");
  expect(app.rows()).toEqual(["2 tbsp butter"]);
});

test("a recipe that drops its butter has lost nothing", async () => {
  await app.queue("saute", { fat: "coconut-oil" });
  await publish(madeWith("olive oil"));
  expect(change()).toBeNull();
});
