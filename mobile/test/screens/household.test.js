import stored from "../fixtures/format1/storage.json";
import { createDevice } from "../support/device";
import { expectNotShown, expectShown, openApp, restart, tap, type } from "../support/phone";

test("a household is set up from Browse, and is still there after a restart", async () => {
  const app = await openApp();
  await tap("Set up", "More servings", "More servings", "Add a person", "Child", "Nut-free");
  await tap("Avoid an ingredient");
  await type("Search all ingredients", "seafood");
  await tap("Seafood", "Done", "Save");
  expectShown("Nut-free, no seafood", "3 of 6 recipes fit everyone");

  await restart(app, "recipe/curry");
  expectShown("Not for Child: shrimp (seafood)", /^1\s½\slb/);
});

test("closing the form asks before an unsaved allergy is dropped", async () => {
  await openApp({ path: "settings/diet" });
  await tap("Everyone", "Egg-free", "Close");
  expectShown("Save your changes?");
});

test("a diet that cannot be stored stays in its form, and can be saved again", async () => {
  const app = await openApp({ path: "settings/diet" });
  app.device.disk.fillUp();
  await tap("Add a person", "Child", "Nut-free", "Save");
  expectShown(/Couldn't save your settings/);
  app.device.disk.capacity = Infinity;
  await tap("Save");
  expect(app.person("Child").freeOf).toEqual(["nut"]);
});

test("a diet can be set while the recipes wait to be downloaded again", async () => {
  const device = createDevice({ stored: { "arrowroot.notes": stored["arrowroot.notes"] } });
  device.goOffline();
  await openApp({ device, path: "settings/diet" });
  await tap("Everyone", "Dairy-free", "Save");
  expectShown("Dairy-free with swaps");
  expectNotShown(/recipes fit/);
});
