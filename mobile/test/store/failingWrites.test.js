import { selectCatalog } from "../../src/store/catalog";
import { recordsReplaced } from "../../src/store/events";
import { commit, saveChanges } from "../../src/store/saving";
import { selectSaveFailure, selectTroubles } from "../../src/store/storageHealth";
import { deleteMyData } from "../../src/store/userData";
import { launchApp } from "../support/device";

let app, device, disk;

beforeEach(async () => {
  app = await launchApp();
  ({ device } = app);
  ({ disk } = device);
  await app.useEverywhere("soup");
});

describe("on a full disk", () => {
  beforeEach(() => disk.fillUp());

  test.each([
    ["favorites", () => app.favorite("stew")],
    ["notes", async () => (await app.note("stew", "Typed with care")).saved],
    ["queue", () => app.queue("stew")],
    ["history", () => app.markCooked("stew")],
    ["shopping", () => app.type("foil")],
    ["settings", () => app.setDiet({ freeOf: ["nut"] })],
  ])("a change to the %s says that it failed, is kept, and can be retried", async (kind, act) => {
    const before = app.records();
    expect(await act()).toBe(false);
    expect(await app.dispatch(saveChanges())).toBe(false);
    expect(app.select(selectSaveFailure)).toEqual({ kind, cause: "full" });
    expect(app.records()[kind]).not.toEqual(before[kind]);

    disk.capacity = Infinity;
    expect(await app.dispatch(saveChanges())).toBe(true);
    expect(app.select(selectSaveFailure)).toBeNull();
    expect((await device.launch()).records()).toEqual(app.records());
  });

  test("a restart finds what was stored before", async () => {
    const before = app.records();
    await app.useEverywhere("stew");
    expect((await device.launch()).records()).toEqual(before);
  });

  test("repeating a change that failed does not pass for having stored it", async () => {
    await app.list("stew");
    expect((await app.list("stew")).saved).toBe(false);
  });
});

describe("a value over 1.8 MB", () => {
  // Few enough characters to pass a count of them, but three bytes each.
  function growHistoryTo(length) {
    const meal = { ...app.records().history[0], comment: "汤".repeat(500) };
    const history = Array.from({ length }, (_, id) => ({ ...meal, id: `${id}` }));
    return app.dispatch(commit(recordsReplaced({ records: { history } })));
  }

  test("is refused before it is written", async () => {
    expect(await growHistoryTo(1000)).toBe(true);
    expect(await growHistoryTo(1100)).toBe(false);
    expect(app.select(selectSaveFailure)).toEqual({ kind: "history", cause: "limit" });
    expect((await device.launch()).records().history).toHaveLength(1000);
  });

  test("does not make a note that was stored look lost", async () => {
    await growHistoryTo(1100);
    expect(await app.note("stew", "Fine")).toEqual({ saved: true });
    expect(app.select(selectSaveFailure)).toMatchObject({ kind: "history" });
  });
});

describe("Delete my data", () => {
  const keysAboutSoup = () =>
    [...disk.values].filter(([, text]) => text.includes('"soup"')).map(([key]) => key);

  test("removes the five kinds of record, and keeps recipes and settings", async () => {
    await app.set({ units: "metric", pantry: ["salt"] });
    const { settings } = app.records();
    expect(await app.dispatch(deleteMyData())).toBe(true);

    device.goOffline();
    app = await device.launch();
    const empty = { favorites: [], notes: [], queue: [], history: [], shopping: [] };
    expect(app.records()).toEqual({ ...empty, settings });
    expect(app.select(selectCatalog)).not.toBeNull();
  });

  test.each([
    ["with room on the disk", () => {}],
    ["on a full disk", () => disk.fillUp()],
  ])("%s also removes what could not be read", async (_, prepare) => {
    disk.values.set("arrowroot.notes", `${disk.values.get("arrowroot.notes")}${" ".repeat(9000)}}`);
    disk.values.set("arrowroot.queue", '{"format":2,"data":["soup"]}');
    disk.unreadable.add("arrowroot.history");
    prepare();
    app = await device.launch();

    expect(await app.dispatch(deleteMyData())).toBe(true);
    expect(keysAboutSoup()).toEqual([]);
    disk.unreadable.clear();
    expect((await device.launch()).select(selectTroubles)).toEqual({});
  });

  test("says so if it fails, and Retry finishes it", async () => {
    disk.values.set("arrowroot.notes", '{"soup"');
    app = await device.launch();
    disk.isReadOnly = true;
    expect(await app.dispatch(deleteMyData())).toBe(false);
    expect(app.select(selectSaveFailure)).not.toBeNull();

    disk.isReadOnly = false;
    expect(await app.dispatch(saveChanges())).toBe(true);
    expect(keysAboutSoup()).toEqual([]);
  });
});
