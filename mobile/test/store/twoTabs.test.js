import { selectCatalog } from "../../src/store/catalog/catalog";
import { cookAgain, moveEntry } from "../../src/store/plan/planActions";
import { removeMeal, saveMeal } from "../../src/store/records/history";
import { deleteMyData } from "../../src/store/records/userData";
import { SOUP } from "../fixtures/recipes";
import { recipeIdsOf } from "../support/cook";
import { comeToRest, createDevice } from "../support/device";

let device, first, second;

async function letTabsHear() {
  await comeToRest();
  await device.disk.tellTabs();
  await comeToRest();
}

/** The records, once both tabs and a third that opens afterward agree on them. */
async function agreedRecords() {
  await letTabsHear();
  const records = (await device.launch({ isTab: true })).records();
  expect(first.records()).toEqual(records);
  expect(second.records()).toEqual(records);
  return records;
}

beforeEach(async () => {
  device = createDevice();
  first = await device.launch({ isTab: true });
  for (const id of ["soup", "stew", "curry"]) await first.queue(id);
  await first.setDiet({ freeOf: ["fodmap"] });
  second = await device.launch({ isTab: true });
});

test("a tab shows what the other stored, and writes nothing back", async () => {
  await first.useEverywhere("salmon");
  device.disk.writes = [];
  expect((await agreedRecords()).notes).toHaveLength(1);
  expect(device.disk.writes).toEqual([]);
});

test("a tab takes the catalog that the other downloaded", async () => {
  device.api.publish([SOUP]);
  await first.update();
  await agreedRecords();
  expect(second.select(selectCatalog).meta.version).toBe(2);
});

describe("before either has heard of the other's change", () => {
  test("records added in both are all kept", async () => {
    await first.useEverywhere("salmon");
    await second.useEverywhere("saute");
    const { settings, ...lists } = await agreedRecords();
    for (const records of Object.values(lists)) {
      expect(recipeIdsOf(records)).toEqual(expect.arrayContaining(["salmon", "saute"]));
    }
  });

  test("settings and restrictions changed in both are all kept", async () => {
    await first.set({ units: "metric" });
    await first.setDiet({ freeOf: ["fodmap", "nut"] });
    await second.setDiet({ freeOf: ["egg"], avoid: ["fish"] });
    expect((await agreedRecords()).settings).toMatchObject({
      units: "metric",
      household: { everyone: { freeOf: ["nut", "egg"], avoid: [{ name: "fish" }] } },
    });
  });

  test("two notes on one recipe are both kept", async () => {
    await first.note("soup", "More ginger.");
    await second.note("soup", "Less salt.");
    expect((await agreedRecords()).notes).toMatchObject([{ text: "More ginger.\n\nLess salt." }]);
  });

  test("a new order in one and a new size in the other are both kept", async () => {
    await first.queue("stew", { servings: 8 });
    const [soup, , curry] = second.records().queue;
    await second.dispatch(moveEntry({ id: curry.id, day: null, beforeId: soup.id }));
    expect((await agreedRecords()).queue).toMatchObject([
      { recipeId: "curry", position: 0 },
      { recipeId: "soup", position: 1 },
      { recipeId: "stew", position: 2, servings: 8 },
    ]);
  });

  test("a date added in one takes the size chosen in the other", async () => {
    device.clock.passHours(1);
    await first.dispatch(cookAgain(first.meals("stew")[0], "2027-01-11"));
    await second.queue("stew", { servings: 8 });
    await agreedRecords();
    expect(first.meals("stew").map(({ servings }) => servings)).toEqual([8, 8]);
  });

  test("what each removed stays removed", async () => {
    await first.unqueue("curry");
    await second.unqueue("soup");
    expect((await agreedRecords()).queue).toMatchObject([{ recipeId: "stew", position: 0 }]);
  });

  test("Add all in both lists each recipe once", async () => {
    await first.addAll();
    await second.addAll();
    await agreedRecords();
    expect(first.rows()).toContain("1 lb lamb");
  });

  test("a recipe queued and listed in both is there once", async () => {
    for (const tab of [first, second]) await Promise.all([tab.queue("salmon"), tab.list("salmon")]);
    expect(recipeIdsOf((await agreedRecords()).queue)).toEqual(["soup", "stew", "curry", "salmon"]);
    expect(first.rows()).toContain("1 lb salmon");
  });

  test("a row checked in both is got once, and each one's other checks are kept", async () => {
    await first.list("stew");
    await letTabsHear();
    await Promise.all([first.tapRow("lamb"), first.tapRow("salt")]);
    await Promise.all([second.tapRow("lamb"), second.tapRow("bay")]);
    await agreedRecords();
    await first.queue("stew", { servings: 8 });
    expect(first.rows()).toEqual(
      expect.arrayContaining(["1 lb lamb", "✓ 1 lb lamb", "✓ salt, to taste", "✓ 1 bay leaf"]),
    );
  });

  test("deleted data does not come back with the other tab's next change", async () => {
    await first.dispatch(deleteMyData());
    await second.queue("salmon");
    expect(recipeIdsOf((await agreedRecords()).queue)).toEqual(["salmon"]);
  });
});

test("an entry that is edited while the other tab deletes it returns, and uses up no meal", async () => {
  await first.markCooked("soup");
  await first.queue("soup", { day: "2027-01-09" });
  await first.addAll();
  const { history, queue, shopping } = await agreedRecords();
  await second.dispatch(removeMeal(history[0].id));
  await letTabsHear();
  await first.dispatch(saveMeal({ ...history[0], comment: "Good" }));
  const records = await agreedRecords();
  expect(records.history).toEqual([{ ...history[0], comment: "Good" }]);
  expect([records.queue, records.shopping]).toEqual([queue, shopping]);
});
