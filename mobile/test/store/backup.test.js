import { Buffer } from "node:buffer";
import { contentsText, lossText, readBackupFile } from "../../src/domain/records/backup";
import { selectReadErrors } from "../../src/store/records/storageHealth";
import {
  createBackup,
  deleteMyData,
  restoreBackup,
  undoRestore,
} from "../../src/store/records/userData";
import backup from "../fixtures/format1/backup.json";
import { RECIPES } from "../fixtures/recipes";
import { readAsBackup as read } from "../support/backupFile";
import { launchApp } from "../support/device";

const changed = (fields) => JSON.stringify({ ...backup, ...fields });
const withData = (data) => changed({ data: { ...backup.data, ...data } });

test("a backup carries everything to another device, and replaces what is there", async () => {
  const old = await launchApp();
  await old.useEverywhere("soup");
  await old.type("🥕 جزر");
  await old.setDiet({ freeOf: ["nut"] });
  const file = old.dispatch(createBackup());
  expect(file.name).toBe("arrowroot-backup-2027-01-07.json");

  const app = await launchApp({ time: "2027-02-01T09:00" });
  await app.useEverywhere("stew");
  app.device.api.publish(RECIPES);
  await app.update();
  const { lastCheckedAt } = app.records().settings;

  const { records } = await read(file.text);
  expect(contentsText(records)).toMatch(
    "1 favorite, 1 note, 1 queued recipe, 1 cooked meal, 5 list items",
  );
  expect(await app.dispatch(restoreBackup(records))).toMatchObject({ status: "saved" });
  expect((await app.device.launch()).records()).toEqual({
    ...old.records(),
    settings: {
      ...old.records().settings,
      catalogVersion: 2,
      lastCheckedAt,
      restoredAt: expect.any(String),
    },
  });
});

test("the question names what a restore would lose, and nothing else", async () => {
  const app = await launchApp();
  await app.useEverywhere("soup");
  const { records } = await read(app.dispatch(createBackup()).text);
  expect(lossText(app.records(), records)).toBe("");

  await app.note("soup", "Rewritten.");
  await app.markCooked("stew");
  await app.markCooked("curry");
  await app.setDiet({ freeOf: ["nut"] });
  expect(lossText(app.records(), records)).toMatch(/^1 note, 2 cooked meals and .*nut-free/);
});

test("a restore can be undone, also after a restart, until the data is deleted", async () => {
  let app = await launchApp();
  await app.useEverywhere("curry");
  await app.setDiet({ freeOf: ["egg"] });
  const before = app.records();
  const { records } = await read(changed({}));

  await app.dispatch(restoreBackup(records));
  app = await app.device.launch();
  await app.dispatch(undoRestore());
  expect((app = await app.device.launch()).records()).toEqual(before);

  await app.dispatch(restoreBackup(records));
  await app.dispatch(deleteMyData());
  expect(await app.dispatch(undoRestore())).toMatchObject({ status: "refused" });
});

test("a setting that a backup or a stored value lacks takes its default", async () => {
  const { hemisphere, ...older } = backup.data.settings;
  const { records } = await read(`\uFEFF${withData({ settings: older })}`);
  expect(records.settings).toMatchObject({ hemisphere: "north", units: "metric" });

  const stored = { "arrowroot.settings": '{"format":2,"data":{"units":"metric"}}' };
  const app = await launchApp({ stored });
  expect(app.records().settings).toMatchObject({ hemisphere: "north", units: "metric" });
  expect(app.select(selectReadErrors)).toEqual({});
});

const [note] = backup.data.notes;
const [meal] = backup.data.history;
const [item] = backup.data.shopping;
const accented = withData({ notes: [{ ...note, text: "Sauté" }] });

test.each([
  ["CRLF and a byte-order mark", (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}\r\n`],
  ["CR", (text) => text.replaceAll("\n", "\r")],
  ["blank lines", (text) => `\n${text.replaceAll("\n", " \t\n\n")}\n\n`],
])("a backup saved again with %s reads the same", async (_, saveAgain) => {
  const text = "Sauté.\n\nThen rest.";
  const clean = withData({ notes: [{ ...note, text }] });
  const result = await read(saveAgain(JSON.stringify(JSON.parse(clean), null, 2)));
  expect(result.records.notes).toMatchObject([{ text }]);
  expect(result).toEqual(await read(clean));
});

test.each(["2027-01-07T23:30:00+05:30", "2027-01-07T13:00:00-05:00", "2027-01-07 18:00:00Z"])(
  "%s is restored in UTC, so that it sorts among the app's own times",
  async (updatedAt) => {
    const { records } = await read(withData({ notes: [{ ...note, updatedAt }] }));
    expect(records.notes[0].updatedAt).toBe("2027-01-07T18:00:00.000Z");
  },
);

test.each([
  ["an empty file", "not an Arrowroot backup", ""],
  ["a shopping list", "not an Arrowroot backup", "[ ] 2 eggs"],
  ["other JSON", "not an Arrowroot backup", '{"recipes":[]}'],
  ["null", "not an Arrowroot backup", "null"],
  ["half a backup", "cut short", changed({}).slice(0, 500)],
  ["a newer backup", "from a newer Arrowroot", changed({ format: 99, data: "anything" })],
  ["no format", "its format or date", changed({ format: undefined })],
  ["no date", "its format or date", changed({ createdAt: "yesterday" })],
  ["a number for a date", "its format or date", changed({ createdAt: 5 })],
  ["an ambiguous date", "its format or date", changed({ createdAt: "01/02/2027" })],
  ["no data", "its favorites can't be read", changed({ data: null })],
  ["no queue", "its queue can't be read", withData({ queue: undefined })],
  ["a repeated note", "its notes can't be read", withData({ notes: [note, note] })],
  ["February 30", "its history", withData({ history: [{ ...meal, cookedOn: "2026-02-30" }] })],
  ["an amount in quotes", "its shopping list", withData({ shopping: [{ ...item, qty: "3" }] })],
  ["a negative amount", "its shopping list", withData({ shopping: [{ ...item, qty: -1 }] })],
  ["no diet", "its settings", withData({ settings: { ...backup.data.settings, diet: null } })],
  ["Windows-1252", "Windows-1252, save it as UTF-8", Buffer.from(accented, "latin1")],
  ["UTF-16", "as UTF-16", Buffer.from(`\uFEFF${accented}`, "utf16le")],
  ["UTF-16 with no mark", "as UTF-16", Buffer.from(withData({ notes: [] }), "utf16le")],
])("%s is refused: %s", async (_, cause, text) => {
  const { problem, records } = await read(text);
  expect(problem).toContain(cause);
  expect(records).toBeUndefined();
});

test("an oversized file is refused without being read", async () => {
  const readBytes = jest.fn();
  expect((await readBackupFile({ size: 500e6, readBytes })).problem).toMatch(/too large.* MB/);
  expect(readBytes).not.toHaveBeenCalled();
});
