import { BACKED_UP_KINDS } from "../../src/domain/records/recordKinds";
import { launch } from "../../src/store/launch";
import {
  dismissReadError,
  exportSetAside,
  selectReadErrors,
} from "../../src/store/records/storageHealth";
import { settingsChanged } from "../../src/store/settings";
import { recipeIdsOf } from "../support/cook";
import { comeToRest, launchApp } from "../support/device";

let device, disk, before;

beforeEach(async () => {
  const app = await launchApp();
  await app.useEverywhere("soup");
  await app.useEverywhere("stew");
  await app.setDiet({ freeOf: ["nut"] });
  ({ device } = app);
  ({ disk } = device);
  before = app.records();
  disk.writes = [];
});

function rewrite(kind, change) {
  const stored = JSON.parse(disk.get(`arrowroot.${kind}`));
  change(stored);
  disk.set(`arrowroot.${kind}`, JSON.stringify(stored));
  return JSON.stringify(stored);
}

const setAside = async (app) => (await app.dispatch(exportSetAside())).text;

/** Launches, and checks that only this kind of record is in readError. */
async function launchWithReadError(kind, readError) {
  const app = await device.launch();
  expect(app.select(selectReadErrors)).toEqual({ [kind]: readError });
  expect(app.records()).toEqual({ ...before, [kind]: expect.anything() });
  return app;
}

/** Runs `act` while one kind cannot be read, and gives the next launch, when it can. */
async function afterUnreadableSpell(kind, act) {
  disk.unreadable.add(`arrowroot.${kind}`);
  await act(await launchWithReadError(kind, "unreadable"));
  expect(disk.writes).not.toContain(`arrowroot.${kind}`);
  disk.unreadable.clear();
  await device.launch();
  return device.launch();
}

test("a launch writes nothing, and nothing is written before loading ends", async () => {
  const app = device.start();
  app.dispatch(settingsChanged({ units: "metric" }));
  await comeToRest();
  await app.dispatch(launch());
  await comeToRest();
  expect(disk.writes).toEqual([]);
  expect(app.records()).toEqual(before);
});

describe.each(BACKED_UP_KINDS)("%s", (kind) => {
  test.each(['{"format":1,"data":[{"reci', "", "null", "[]", '{"format":1,"data":7}'])(
    "stored as %j is set aside and reported until dismissed, and the other keys load",
    async (text) => {
      disk.set(`arrowroot.${kind}`, text);
      const app = await launchWithReadError(kind, "damaged");
      expect(await setAside(app)).toBe(text);

      await (await launchWithReadError(kind, "damaged")).dispatch(dismissReadError(kind));
      const later = await device.launch();
      expect(later.select(selectReadErrors)).toEqual({});
      expect(await setAside(later)).toBe(text);
    },
  );

  test("in a newer format is left exactly as it is", async () => {
    const text = rewrite(kind, (stored) => (stored.format = 99));
    const app = await launchWithReadError(kind, "newer");
    await app.useEverywhere("curry");
    await app.set({ units: "metric" });
    expect(disk.get(`arrowroot.${kind}`)).toBe(text);
    expect((await device.launch()).records()).toEqual(app.records());
  });
});

describe.each(BACKED_UP_KINDS.filter((kind) => kind !== "settings"))("among the %s", (kind) => {
  test("one bad record is set aside, and the good ones load", async () => {
    const text = rewrite(kind, ({ data }) => data.splice(1, 0, { ...data[0], recipeId: 7 }, null));
    const app = await launchWithReadError(kind, "damaged");
    expect(app.records()).toEqual(before);
    expect(await setAside(app)).toBe(text);
  });

  test("what is added while the key cannot be read joins the rest once it can", async () => {
    const app = await afterUnreadableSpell(kind, (cook) => cook.useEverywhere("curry"));
    expect([...new Set(recipeIdsOf(app.records()[kind]))]).toEqual(["soup", "stew", "curry"]);
    expect(app.records().queue.map(({ position }) => position)).toEqual([0, 1, 2]);
    expect([...disk.values.keys()].join()).not.toContain("fallback");
  });
});

describe("while a key cannot be read", () => {
  test("a new note on a recipe does not cost the one that could not be seen", async () => {
    const app = await afterUnreadableSpell("notes", (cook) => cook.note("soup", "More ginger."));
    expect(app.records().notes[0].text).toBe("Less salt.\n\nMore ginger.");
  });

  test("a new restriction does not cost the one that could not be seen", async () => {
    const app = await afterUnreadableSpell("settings", (cook) => cook.setDiet({ freeOf: ["egg"] }));
    expect(app.records().settings.household.everyone.freeOf).toEqual(["nut", "egg"]);
  });

  test("listing a recipe again does not double it", async () => {
    const app = await afterUnreadableSpell("shopping", (cook) => cook.list("stew"));
    expect(app.rows()).toContain("1 lb lamb");
  });
});

test.each([
  ["an unknown unit system", (settings) => (settings.units = "imperial")],
  ["an unknown restriction", (settings) => settings.household.everyone.freeOf.push("lectin")],
  ["a broken part of the diet", (settings) => (settings.household.everyone.avoid = null)],
  ["no aisles", (settings) => (settings.aisleOrder = [])],
])("%s in the settings does not cost the nut-free diet", async (_, spoil) => {
  rewrite("settings", ({ data }) => spoil(data));
  expect((await launchWithReadError("settings", "damaged")).records()).toEqual(before);
});

test("with no room to set a value aside, it stays where it is and can be exported", async () => {
  disk.set("arrowroot.notes", "{half a note");
  disk.fillUp();
  const app = await launchWithReadError("notes", "damaged");
  expect(await app.note("soup", "New")).toMatchObject({ status: "refused" });
  expect(disk.get("arrowroot.notes")).toBe("{half a note");
  expect(await setAside(app)).toBe("{half a note");
});
