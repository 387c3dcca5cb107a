import { listEffectText } from "../../src/domain/shopping/listStatus";
import { cookAgain, moveEntry } from "../../src/store/plan/planActions";
import { clearChecked } from "../../src/store/shopping/listActions";
import { selectListItems, selectListStatus } from "../../src/store/shopping/shopping";
import { line } from "../fixtures/foods";
import { BUTTER, recipe, STEW } from "../fixtures/recipes";
import { launchApp } from "../support/device";

const [MONDAY, FRIDAY] = ["2027-01-11", "2027-01-15"];
const SALMON = line("salmon", "1 lb");
const FISH = recipe("fish", [SALMON, BUTTER]);

let app;
const statuses = () => app.meals("fish").map((meal) => app.select(selectListStatus, meal).label);

async function effectOf(change) {
  const before = app.select(selectListItems);
  await change();
  return listEffectText(before, app.select(selectListItems));
}

async function publish(...recipes) {
  app.device.api.publish([STEW, ...recipes]);
  await app.update();
  app = await app.device.launch();
}

beforeEach(async () => {
  app = await launchApp({ recipes: [FISH, STEW] });
});

test("a meal is listed only on request, and its row follows the shopping", async () => {
  await app.queue("fish", { day: MONDAY });
  expect([app.rows(), statuses()]).toEqual([[], ["Add to list"]]);
  await app.addAll();
  expect(statuses()).toEqual(["2 to buy"]);
  await app.tapRow("salmon");
  await app.keep("Butter");
  expect(statuses()).toEqual(["Bought"]);
});

test("Add all says what it did", async () => {
  const addAll = async () => (await app.addAll()).told;
  await app.queue("fish");
  expect(await addAll()).toBe("Added 1 recipe to your list");
  expect(await addAll()).toBe("Already on your list. Nothing changed.");
  await app.queue("stew");
  expect(await addAll()).toBe("1 added and 1 already on your list");
  for (const row of app.rows()) await app.removeRow(row);
  expect(await addAll()).toBe("Already bought. Nothing changed.");
});

describe("a listed meal", () => {
  beforeEach(async () => {
    await app.queue("fish", { day: MONDAY });
    await app.addAll();
  });

  test("takes a new size or fat at once, and says so", async () => {
    await app.tapRow("butter");
    const told = await effectOf(() => app.queue("fish", { servings: 8, fat: "coconut-oil" }));
    expect(told).toBe("Your list has the new amounts.");
    expect(app.rows()).toEqual(["2 lb salmon", "3 tbsp coconut oil [Instead of butter]"]);
    expect(app.records().shopping[0].isCorrected).toBe(false);
  });

  test("on two dates is bought twice, and cooked one at a time", async () => {
    await app.dispatch(cookAgain(app.meals("fish")[0], FRIDAY));
    await app.addAll();
    expect(app.rows()).toEqual(["2 lb salmon", "4 tbsp butter"]);
    expect(app.mail("recipe")).toMatch(/fish \(Mon, Jan 11\).*fish \(Fri, Jan 15\)/s);
    expect(await effectOf(() => app.markCooked("fish"))).toBe("Its ingredients are off your list.");
    expect(app.rows()).toEqual(["1 lb salmon", "2 tbsp butter"]);
  });

  test.each([FRIDAY, null])("keeps what was bought when it moves to %s", async (day) => {
    await app.tapRow("salmon");
    const move = moveEntry({ id: app.meals("fish")[0].id, day });
    expect(await effectOf(() => app.dispatch(move))).toBeNull();
    expect(statuses()).toEqual(["1 to buy"]);
  });

  test.each([
    ["cooked", () => app.markCooked("fish"), []],
    ["dropped", () => app.unqueue("fish"), []],
    [
      "dropped with its rows kept",
      () => app.unqueue("fish", { keepsRows: true }),
      ["2 tbsp butter"],
    ],
  ])("starts afresh once %s", async (_, end, rowsLeft) => {
    await app.tapRow("salmon");
    await app.dispatch(clearChecked());
    await end();
    expect(app.rows()).toEqual(rowsLeft);

    await app.queue("fish");
    expect(statuses()).toEqual(["Add to list"]);
    await app.addAll();
    expect(app.rows()).toEqual(["1 lb salmon", "2 tbsp butter"]);
  });

  test("says when Recipe Detail has listed it otherwise", async () => {
    await app.list("fish", { servings: 2 });
    expect(statuses()).toEqual(["List has 2 servings · Update"]);
    await app.list("fish", { fat: "coconut-oil" });
    expect(statuses()).toEqual(["List has coconut oil · Update"]);
    await app.addAll();
    expect(statuses()).toEqual(["2 to buy"]);
  });
});

describe("a recipe listed from Recipe Detail", () => {
  beforeEach(async () => {
    await app.list("fish");
    await app.tapRow("salmon");
  });

  test.each([
    [3, "1 to buy"],
    [30, "Add to list"],
  ])("queued %i days later reads %s", async (days, status) => {
    app.device.clock.passHours(24 * days);
    await app.queue("fish");
    expect(statuses()).toEqual([status]);
  });

  test("leaves the list when it is cooked", async () => {
    await app.markCooked("fish");
    expect(app.records().shopping).toEqual([]);
  });

  test("follows a correction, and keeps those amounts once the recipe is removed", async () => {
    await publish(recipe("fish", [line("salmon", "24 oz"), BUTTER]));
    const rows = app.rows();
    expect(rows[0]).toBe("8 oz salmon");
    expect(app.records().shopping[0].isCorrected).toBe(true);
    await publish();
    expect(app.rows()).toEqual(rows);
  });

  test("keeps its checks and its pantry when a food is renamed", async () => {
    await app.keep("salmon");
    await publish(recipe("fish", [{ ...SALMON, name: "salmon fillet", foodId: "salmon" }, BUTTER]));
    expect(app.sections().at(-1)).toEqual(["Check your pantry", "✓ 1 lb salmon fillet"]);
    expect(app.records().shopping[0].isCorrected).toBe(false);
  });
});
