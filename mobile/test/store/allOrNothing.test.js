import { RECORDS_FORMAT } from "../../src/domain/records/migrate";
import { RECORD_KINDS } from "../../src/domain/records/recordKinds";
import { CATALOG_KEY } from "../../src/store/persistence/storedCatalog";
import { selectReadErrors } from "../../src/store/records/storageHealth";
import { deleteMyData, restoreBackup, undoRestore } from "../../src/store/records/userData";
import backup from "../fixtures/format1/backup.json";
import format1 from "../fixtures/format1/storage.json";
import { readAsBackup } from "../support/backupFile";
import { comeToRest, createDevice, launchApp } from "../support/device";

let inUse, restored, backedUp;

beforeAll(async () => {
  ({ records: backedUp } = await readAsBackup(JSON.stringify(backup)));
  const app = await launchApp();
  await app.useEverywhere("curry");
  await app.setDiet({ freeOf: ["egg"] });
  inUse = Object.fromEntries(app.device.disk.values);
  await app.dispatch(restoreBackup(backedUp));
  restored = Object.fromEntries(app.device.disk.values);
});

const offlineDevice = (stored) => {
  const device = createDevice({ stored });
  device.goOffline();
  return device;
};

/** Runs `attempt` with a kill at the first write, then at the second, until one is not reached. */
async function stopAtEveryWrite(stored, attempt) {
  const outcomes = [];
  for (let stopAt = 1, wasKilled = true; wasKilled; stopAt += 1) {
    wasKilled = false;
    const app = await offlineDevice(stored).launch({ stopAt });
    app.storage.stopped.then(() => (wasKilled = true));
    outcomes.push(await attempt(app));
  }
  return outcomes.join(" ");
}

describe.each([
  ["a restore", () => inUse, () => restoreBackup(backedUp)],
  ["undoing a restore", () => restored, undoRestore],
  ["Delete my data", () => restored, deleteMyData],
])("%s", (_, storedValues, change) => {
  let before, after;

  beforeAll(async () => {
    const app = await offlineDevice(storedValues()).launch();
    before = app.records();
    await app.dispatch(change());
    after = app.records();
  });

  async function outcomeAfterRestart({ device }) {
    const app = await device.launch();
    expect(app.select(selectReadErrors)).toEqual({});
    expect([before, after]).toContainEqual(app.records());
    return app.records().settings.restoredAt === before.settings.restoredAt ? "undone" : "done";
  }

  test("stopped at any write is wholly undone or wholly done", async () => {
    const outcomes = await stopAtEveryWrite(storedValues(), async (app) => {
      app.dispatch(change());
      await comeToRest();
      return outcomeAfterRestart(app);
    });
    expect(outcomes).toMatch(/^(undone )+(done ?)+$/);
  });

  test("with any room left says truly whether it was done", async () => {
    for (let room = 0; room <= 12_000; room += 400) {
      const app = await offlineDevice(storedValues()).launch();
      app.device.disk.fillUp(room);
      const isSaved = (await app.dispatch(change())).status === "saved";
      expect(app.records()).toEqual(isSaved ? after : before);
      expect(await outcomeAfterRestart(app)).toBe(isSaved ? "done" : "undone");
    }
  });
});

test("once Delete my data has taken effect, a kill leaves none of it on the disk", async () => {
  const outcomes = await stopAtEveryWrite(inUse, async (app) => {
    app.dispatch(deleteMyData());
    await comeToRest();
    const { notes } = (await app.device.launch()).records();
    const isOnDisk = [...app.device.disk.values].some(
      ([key, text]) => key !== CATALOG_KEY && text.includes("curry"),
    );
    expect(isOnDisk).toBe(notes.length > 0);
    return isOnDisk ? "kept" : "gone";
  });
  expect(outcomes).toMatch(/^(kept )+(gone ?)+$/);
});

describe("a migration", () => {
  let expected;
  beforeAll(async () => {
    expected = (await offlineDevice(format1).launch()).records();
  });

  /** The formats that the next launch will find, before it migrates. */
  async function storedFormats({ disk }) {
    const storage = disk.connectPhone({});
    const texts = await Promise.all(RECORD_KINDS.map((kind) => storage.read(`arrowroot.${kind}`)));
    return [...new Set(texts.filter(Boolean).map((text) => JSON.parse(text).format))].join("+");
  }

  test("stopped at any write leaves one format, and loses nothing", async () => {
    const outcomes = await stopAtEveryWrite(format1, async ({ device }) => {
      const formats = await storedFormats(device);
      const app = await device.launch();
      expect(app.records()).toEqual(expected);
      expect(app.select(selectReadErrors)).toEqual({});
      return formats;
    });
    expect(outcomes).toMatch(new RegExp(`^(1 )+(${RECORDS_FORMAT} ?)+$`));
  });

  test.each([0, 1500, 3000])("with room for %i characters still opens whole", async (room) => {
    const device = offlineDevice(format1);
    device.disk.fillUp(room);
    expect((await device.launch()).records()).toEqual(expected);
    expect(await storedFormats(device)).toBe("1");
  });
});
