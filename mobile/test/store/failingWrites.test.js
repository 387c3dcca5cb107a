import { Buffer } from "node:buffer";
import { MAX_STORED_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import { MAX_BACKUP_MEGABYTES } from "../../src/domain/records/backup";
import { RECORD_KINDS } from "../../src/domain/records/recordKinds";
import { MAX_KIND_BYTES } from "../../src/domain/records/storedValue";
import { selectCatalog } from "../../src/store/catalog/catalog";
import { recordsReplaced } from "../../src/store/events";
import { dispatchAndSave, saveChanges } from "../../src/store/records/saving";
import { selectSaveProblem, selectReadErrors } from "../../src/store/records/storageHealth";
import { createBackup, deleteMyData, restoreBackup } from "../../src/store/records/userData";
import { readAsBackup } from "../support/backupFile";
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
    ["queue", () => app.queue("stew")],
    ["shopping", () => app.list("stew")],
    ["settings", () => app.setDiet({ freeOf: ["nut"] })],
  ])("a change to the %s says that it failed, is kept, and can be retried", async (kind, act) => {
    const before = app.records();
    expect(await act()).toMatchObject({ status: "unsaved" });
    expect(await app.dispatch(saveChanges())).toMatchObject({ status: "unsaved" });
    expect(app.select(selectSaveProblem)).toMatch(new RegExp(`your ${kind}.*out of space`));
    expect(app.records()[kind]).not.toEqual(before[kind]);

    disk.capacity = Infinity;
    expect(await app.dispatch(saveChanges())).toMatchObject({ status: "saved" });
    expect(app.select(selectSaveProblem)).toBeNull();
    expect((await device.launch()).records()).toEqual(app.records());
  });

  test.each([
    ["a note", () => app.note("stew", "Typed with care")],
    ["a cooked meal", () => app.markCooked("stew")],
    ["a typed item", () => app.type("foil")],
  ])("%s is refused, so that its form can be saved again without doubling it", async (_, act) => {
    const before = app.records();
    expect(await act()).toMatchObject({
      status: "refused",
      problems: { storage: expect.stringMatching(/out of space/) },
    });
    expect(app.records()).toEqual(before);
  });

  test("a change that has no room does not hold up a removal", async () => {
    await app.list("stew");
    await app.list("curry");
    expect(await app.note("soup", "")).toMatchObject({ status: "saved" });
    expect(app.select(selectSaveProblem)).not.toBeNull();
    expect((await device.launch()).records().notes).toEqual([]);
  });

  test("a restart finds what was stored before", async () => {
    const before = app.records();
    await app.useEverywhere("stew");
    expect((await device.launch()).records()).toEqual(before);
  });

  test("repeating a change that failed does not pass for having stored it", async () => {
    await app.list("stew");
    expect((await app.list("stew")).status).toBe("unsaved");
  });
});

describe("a long History", () => {
  // Few enough characters to pass a count of them, but three bytes each.
  const comment = "汤".repeat(500);
  function growHistoryTo(bytes) {
    const meal = { ...app.records().history[0], id: "0000", comment };
    const length = Math.floor(bytes / (Buffer.byteLength(JSON.stringify(meal)) + 1));
    const history = Array.from({ length }, (_, id) => ({ ...meal, id: `${1000 + id}` }));
    return app.dispatch(dispatchAndSave(recordsReplaced({ records: { history } })));
  }

  test("is stored in no more than Android can read back", async () => {
    await growHistoryTo(MAX_STORED_BYTES * 1.5);
    expect(Buffer.byteLength(disk.get("arrowroot.history"))).toBeLessThan(MAX_STORED_BYTES);
    expect((await device.launch()).records()).toEqual(app.records());
  });

  test("at its limit takes no meal that it would lose, and its backup restores", async () => {
    await growHistoryTo(MAX_KIND_BYTES - 100);
    const { length } = app.records().history;
    const refusal = {
      status: "refused",
      problems: { storage: expect.stringMatching(/size limit/) },
    };
    expect(await app.markCooked("stew", { comment: "🥕".repeat(500) })).toMatchObject(refusal);
    expect(await growHistoryTo(MAX_KIND_BYTES + 5000)).toMatchObject(refusal);
    expect(await app.note("stew", "Fine")).toMatchObject({ status: "saved" });
    expect(app.records().history).toHaveLength(length);
    expect(app.select(selectSaveProblem)).toBeNull();

    disk.capacity = 6_000_000;
    const { records } = await readAsBackup(app.dispatch(createBackup()).text);
    expect(await app.dispatch(restoreBackup(records))).toMatchObject({ status: "saved" });
    expect((await device.launch()).records().history).toHaveLength(length);
  });

  test("with every other kind at its limit too is still within a backup's", () => {
    expect(RECORD_KINDS.length * MAX_KIND_BYTES).toBeLessThan(MAX_BACKUP_MEGABYTES * 1e6);
  });
});

test("a fault of the app's own is reported, and not blamed on the disk", async () => {
  device.reportError = jest.fn();
  const stringify = jest.spyOn(JSON, "stringify").mockImplementationOnce(() => null.length);
  await app.favorite("stew");
  stringify.mockRestore();
  expect(app.select(selectSaveProblem)).toMatch("Something went wrong in Arrowroot itself.");
  expect(device.reportError).toHaveBeenCalledWith(expect.any(TypeError));
});

describe("Delete my data", () => {
  const keysAboutSoup = () =>
    [...disk.values].filter(([, text]) => text.includes('"soup"')).map(([key]) => key);

  test("removes the five kinds of record, and keeps recipes and settings", async () => {
    await app.set({ units: "metric" });
    await app.keep("salt");
    const { settings } = app.records();
    expect(await app.dispatch(deleteMyData())).toMatchObject({ status: "saved" });

    device.goOffline();
    app = await device.launch();
    const empty = { favorites: [], notes: [], queue: [], history: [], shopping: [] };
    expect(app.records()).toEqual({ ...empty, settings });
    expect(app.select(selectCatalog).meta.version).toBe(1);
  });

  test.each([
    ["with room on the disk", () => {}],
    ["on a full disk", () => disk.fillUp()],
  ])("%s also removes what could not be read", async (_, prepare) => {
    disk.set("arrowroot.notes", `${disk.get("arrowroot.notes")}${" ".repeat(9000)}}`);
    disk.set("arrowroot.queue", '{"format":99,"data":["soup"]}');
    disk.unreadable.add("arrowroot.history");
    prepare();
    app = await device.launch();

    expect(await app.dispatch(deleteMyData())).toMatchObject({ status: "saved" });
    expect(keysAboutSoup()).toEqual([]);
    disk.unreadable.clear();
    expect((await device.launch()).select(selectReadErrors)).toEqual({});
  });

  test("says so if it fails, and changes nothing", async () => {
    const before = app.records();
    disk.isReadOnly = true;
    expect(await app.dispatch(deleteMyData())).toMatchObject({ status: "refused" });
    expect(app.records()).toEqual(before);
  });
});
