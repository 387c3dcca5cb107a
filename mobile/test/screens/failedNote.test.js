import { expectNotShown, openApp, tap, type } from "../support/phone";

describe("after a note failed to save", () => {
  let app;
  beforeEach(async () => {
    app = await openApp({ path: "recipe/soup/notes", prepare: (cook) => cook.note("soup", "Old") });
    app.device.disk.fillUp();
    await type("Your note", "Newer text");
    await tap("Save");
    app.device.disk.capacity = Infinity;
  });

  test("the banner's Retry also ends the editor's complaint", async () => {
    await tap("Retry");
    expectNotShown(/Your note isn't saved yet/);
  });

  test("Discard goes back to the stored note", async () => {
    await tap("Back", "Discard");
    expect(app.records().notes).toMatchObject([{ text: "Old" }]);
  });
});
