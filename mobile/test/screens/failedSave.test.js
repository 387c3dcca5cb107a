import { expectNotShown, expectShown, openApp, restart, tap, type } from "../support/phone";

describe("after a note failed to save", () => {
  let app;
  beforeEach(async () => {
    app = await openApp({ path: "recipe/soup/notes", prepare: (cook) => cook.note("soup", "Old") });
    app.device.disk.fillUp();
    await type("Your note", "Newer text");
    await tap("Save");
    expectShown(/Couldn't save your notes.*Your text is still here/);
    app.device.disk.capacity = Infinity;
  });

  test("Save stores what was typed", async () => {
    await tap("Save");
    expect((await restart(app)).records().notes).toMatchObject([{ text: "Newer text" }]);
  });

  test("Discard goes back to the stored note", async () => {
    await tap("Back", "Discard");
    expect(app.records().notes).toMatchObject([{ text: "Old" }]);
  });
});

test.each([
  ["in the same sheet", []],
  ["in a new sheet", ["Close", "Mark Cooked"]],
])("a meal that failed to save, marked again %s, is one entry", async (_, between) => {
  const app = await openApp({ path: "recipe/soup" });
  app.device.disk.fillUp();
  await tap("Mark Cooked", "Save");
  expectShown(/Couldn't save your history/);
  expectNotShown(/Cooked 1 time/, "Saved to History");

  app.device.disk.capacity = Infinity;
  await tap(...between, "Save");
  expect((await restart(app)).records().history).toHaveLength(1);
});
