import fc from "fast-check";
import { selectCatalog } from "../../src/store/catalog/catalog";
import { swapDays } from "../../src/store/plan/planActions";
import { removeFavorite } from "../../src/store/records/favorites";
import { removeMeal } from "../../src/store/records/history";
import { selectReadErrors } from "../../src/store/records/storageHealth";
import { deleteMyData } from "../../src/store/records/userData";
import { clearChecked } from "../../src/store/shopping/listActions";
import { RECIPES } from "../fixtures/recipes";
import { comeToRest, createDevice, launchApp } from "../support/device";
import { forAll } from "../support/forAll";

const ACTIONS = {
  favorite: (app, id) => app.favorite(id),
  unfavorite: (app, id) => app.dispatch(removeFavorite(id)),
  note: (app, id, size) => app.note(id, `Good for ${size} 🥕`),
  eraseNote: (app, id) => app.note(id, ""),
  queue: (app, id, servings) => app.queue(id, { servings, day: "2027-01-11" }),
  swapDays: (app) => app.dispatch(swapDays("2027-01-11", "2027-01-12")),
  dequeue: (app, id) => app.unqueue(id),
  cook: (app, id, servings) => app.markCooked(id, { servings }),
  deleteMeal: (app) => app.dispatch(removeMeal(app.records().history[0]?.id)),
  list: (app, id, servings) =>
    app.list(id, { servings, fat: id === "soup" ? "coconut-oil" : null }),
  addAll: (app) => app.addAll(),
  type: (app, id) => app.type(`Bowls for the ${id}`),
  check: (app) => app.rows().length > 0 && app.tapRow(""),
  clearChecked: (app) => app.dispatch(clearChecked()),
  diet: (app, id) => app.setDiet({ avoid: [id] }),
  deleteMyData: (app) => app.dispatch(deleteMyData()),
};

const anyActions = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom("soup", "stew", "salmon"),
    fc.constantFrom(2, 4, 6, 8),
  ),
  { minLength: 15, maxLength: 25 },
);

const KILLED = Symbol("killed");
const unlessKilled = (app, work) => Promise.race([work, app.storage.stopped.then(() => KILLED)]);

let stored;
beforeAll(async () => {
  stored = Object.fromEntries((await launchApp()).device.disk.values);
});

/** The records before the first action and after each, when nothing goes wrong. */
async function recordsAtEachStep(actions) {
  const app = await createDevice({ stored }).launch();
  const steps = [app.records()];
  for (const [name, ...details] of actions) {
    await ACTIONS[name](app, ...details);
    steps.push(app.records());
  }
  return steps;
}

/** Runs the actions until write `stopAt`, then reloads. Gives whether that write was reached. */
async function expectNothingLost(actions, steps, stopAt) {
  const app = await createDevice({ stored }).launch({ stopAt });
  let done = 0;
  for (const [name, ...details] of actions) {
    if ((await unlessKilled(app, ACTIONS[name](app, ...details))) === KILLED) break;
    done += 1;
  }
  const [acknowledged, intended] = steps.slice(done);
  const wasKilled = done < actions.length;

  const reloaded = await app.device.launch();
  expect(reloaded.select(selectReadErrors)).toEqual({});
  // The action that was cut short may or may not have reached the disk.
  expect([acknowledged, intended]).toContainEqual(reloaded.records());
  return wasKilled;
}

test("killed at any write of any actions, the app finds every acknowledged change", async () => {
  let kills = 0;
  async function killAtEveryWrite(actions) {
    const steps = await recordsAtEachStep(actions);
    for (let stopAt = 1; await expectNothingLost(actions, steps, stopAt); stopAt += 1) kills += 1;
  }
  await forAll([anyActions], killAtEveryWrite, 20);
  expect(kills).toBeGreaterThan(200);
});

test("a form shows only once it is stored, and a tap at any moment before that is kept", async () => {
  for (let turns = 0, isShown = false; !isShown; turns += 1) {
    const app = await createDevice({ stored }).launch();
    const saving = app.type("foil");
    for (let turn = 0; turn < turns; turn += 1) await null;
    isShown = app.rows().includes("foil");
    const isStored = app.device.disk.get("arrowroot.shopping") !== undefined;
    expect({ isShown, isStored }).not.toEqual({ isShown: true, isStored: false });

    await Promise.all([app.list("stew"), saving]);
    expect(app.rows()).toEqual(expect.arrayContaining(["foil", "1 lb lamb"]));
    expect((await app.device.launch()).records()).toEqual(app.records());
  }
});

test("actions fired without waiting are stored in order", () =>
  forAll([anyActions], async (actions) => {
    const app = await createDevice({ stored }).launch();
    for (const [name, id, size] of actions) {
      ACTIONS[name](app, id, size);
      for (let turn = 2; turn < size; turn += 1) await null;
    }
    await comeToRest();
    expect((await app.device.launch()).records()).toEqual(app.records());
  }));

test.each([
  [1, 1],
  [2, 2],
])("killed at write %i of an update, it holds all of version %i", async (stopAt, version) => {
  const app = await createDevice({ stored }).launch({ stopAt });
  app.device.api.publish(RECIPES.slice(1));
  app.update();
  await app.storage.stopped;

  app.device.goOffline();
  const { meta, summaries } = (await app.device.launch()).select(selectCatalog);
  expect(meta).toMatchObject({ version, recipeCount: summaries.length });
});

test.each([1, 2, 3, 4, 5, 6])(
  "killed at write %i of setting a value aside, it still has it",
  async (stopAt) => {
    const device = createDevice({ stored: { ...stored, "arrowroot.notes": "{half a note" } });
    await device.launch({ stopAt });
    await device.launch();
    expect([...device.disk.values.values()]).toContain("{half a note");
  },
);
