import { Directory, File, Paths } from "expo-file-system";
import { deleteCachedFiles } from "../../src/services/cachedFiles";
import { createDevice } from "../support/device";
import { expectNotShown, expectShown, openApp, sharedFile, tap } from "../support/phone";

test("with a damaged catalog and no network, the records and Back up can be reached", async () => {
  const device = createDevice();
  await (await device.launch()).useEverywhere("soup");
  device.disk.set("arrowroot.catalog", "damaged");
  device.goOffline();

  await openApp({ device });
  expectShown("Connect to the internet to download recipes");
  await tap(/^Shopping/);
  expectShown(/butternut squash/i);
  for (const tab of [/^Queue/, /^History/]) {
    await tap(tab);
    expectShown("Butternut Squash Soup");
    expectNotShown("Recipe no longer available");
  }
  await tap("More", "My notes");
  expectShown("Less salt.");
  await tap("Back", "Settings", "Back up");
  expect(JSON.parse(sharedFile().textSync()).data.notes).toHaveLength(1);

  device.goOnline();
  await tap("Back", "Browse", "Retry");
  expectShown("Hunter's Stew");
});

test("Delete my data also removes what sharing and restoring left in the cache", async () => {
  const device = Object.assign(createDevice(), { deleteCachedFiles });
  await openApp({ device, path: "settings", prepare: (cook) => cook.useEverywhere("soup") });
  const [picked, pictures] = ["DocumentPicker", "pictures"].map((name) => {
    new Directory(Paths.cache, name).create();
    const file = new File(Paths.cache, name, "file");
    file.create();
    return file;
  });
  await tap("Back up");
  expect(sharedFile().exists).toBe(true);

  await tap("Delete my data", "Delete");
  expect([sharedFile().exists, picked.exists, pictures.exists]).toEqual([false, false, true]);
});
