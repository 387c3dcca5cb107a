import { contentsText, readBackup } from "../../src/domain/backup";
import { createBackup, restoreBackup } from "../../src/store/userData";
import backup from "../fixtures/format1/backup.json";
import { RECIPES } from "../fixtures/recipes";
import { launchApp } from "../support/device";

const read = (text) => readBackup({ size: text.length, readText: async () => text });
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
  expect(await app.dispatch(restoreBackup(records))).toBe(true);
  expect((await app.device.launch()).records()).toEqual({
    ...old.records(),
    settings: { ...old.records().settings, catalogVersion: 2, lastCheckedAt },
  });
});

const [note] = backup.data.notes;
const [meal] = backup.data.history;
const [item] = backup.data.shopping;

test.each([
  ["an empty file", "not an Arrowroot backup", ""],
  ["a shopping list", "not an Arrowroot backup", "[ ] 2 eggs"],
  ["other JSON", "not an Arrowroot backup", '{"recipes":[]}'],
  ["null", "not an Arrowroot backup", "null"],
  ["half a backup", "cut short", changed({}).slice(0, 500)],
  ["a newer backup", "from a newer Arrowroot", changed({ format: 2, data: "anything" })],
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
  ["a huge note", "notes won't fit", withData({ notes: [{ ...note, text: "x".repeat(2e6) }] })],
])("%s is refused: %s", async (_, cause, text) => {
  const { problem, records } = await read(text);
  expect(problem).toContain(cause);
  expect(records).toBeUndefined();
});

test("an oversized file is refused without being read", async () => {
  const readText = jest.fn();
  expect((await readBackup({ size: 500e6, readText })).problem).toMatch(/too large.* MB/);
  expect(readText).not.toHaveBeenCalled();
});
