import { seasonOn } from "../../src/domain/calendar";
import { cookedText, findCookedRecipes, historyRows } from "../../src/domain/records/history";
import { selectCatalog } from "../../src/store/catalog/catalog";
import {
  removeMeal,
  selectHistory,
  selectHistoryByRecipe,
  selectMealsOf,
} from "../../src/store/records/history";
import { selectNote } from "../../src/store/records/notes";
import { recipeIdsOf } from "../support/cook";
import { launchApp } from "../support/device";

let app;
beforeEach(async () => {
  app = await launchApp();
});

describe("history", () => {
  test.each([
    [{ cookedOn: "2027-01-08" }, { cookedOn: "Date can't be in the future." }],
    [{ cookedOn: "" }, { cookedOn: "Enter the date you cooked it." }],
    [{ cookedOn: "2026-02-30" }, { cookedOn: "Enter the date you cooked it." }],
    [{ cookedOn: "0026-01-01" }, { cookedOn: "Enter the date you cooked it." }],
    [{ cookedOn: "20270-01-01" }, { cookedOn: "Enter the date you cooked it." }],
    [{ comment: "x".repeat(501) }, { comment: "Too long by 1 character. Shorten it to save." }],
  ])("refuses a meal, and says why (%#)", async (meal, problems) => {
    expect(await app.markCooked("stew", meal)).toMatchObject({ status: "refused", problems });
    expect(app.records().history).toEqual([]);
  });

  test("takes the same recipe twice in a day, and 500 emoji as 500 characters", async () => {
    await app.markCooked("stew");
    await app.markCooked("stew", { comment: "🥕".repeat(500) });
    expect(cookedText(app.select(selectMealsOf, "stew"), "2027-01-07")).toBe(
      "Cooked 2 times, last on Jan 7",
    );
  });

  test("an edit changes the entry, but not to a future date", async () => {
    await app.markCooked("stew");
    await app.editMeal({ cookedOn: "2026-12-31" });
    await app.editMeal({ cookedOn: "2027-01-08" });
    expect(cookedText(app.select(selectHistory), "2027-01-07")).toBe(
      "Cooked 1 time, last on Dec 31, 2026",
    );
  });

  describe("of several meals", () => {
    const rows = () =>
      historyRows(app.select(selectHistory))
        .map(({ key, entry }) => entry?.recipeId ?? key)
        .join(" ");
    const ALL = "2027-01 saute soup 2026-12 curry 2026-01 stew";

    beforeEach(async () => {
      await app.markCooked("soup");
      await app.markCooked("stew", { cookedOn: "2026-01-20" });
      await app.markCooked("curry", { cookedOn: "2026-12-31" });
      await app.markCooked("saute");
    });

    test("runs newest first, by month", () => {
      expect(rows()).toBe(ALL);
    });

    test("loses a month with its last entry, and Undo brings both back", async () => {
      const { undo } = await app.dispatch(removeMeal(app.select(selectMealsOf, "curry")[0].id));
      expect(rows()).toBe("2027-01 saute soup 2026-01 stew");
      await app.dispatch(undo);
      expect(rows()).toBe(ALL);
    });

    test("can be searched by recipe", () => {
      const cooked = app.select(selectHistoryByRecipe);
      const found = findCookedRecipes(cooked, app.select(selectCatalog), " SAUTE");
      expect(recipeIdsOf(found)).toEqual(["saute"]);
    });
  });
});

test.each([
  ["replaces the note", "  <b>🥕</b>\nجزر 100%", "  <b>🥕</b>\nجزر 100%"],
  ["of 5,000 characters is kept", "x".repeat(5000), "x".repeat(5000)],
  ["of 5,001 characters is refused, not cut", "x".repeat(5001), "First"],
  ["that is empty deletes the note", "", undefined],
  ["of only whitespace deletes the note", " \n\t\u00a0", undefined],
])("a note's text %s", async (_, typed, kept) => {
  await app.note("stew", "First");
  await app.note("stew", typed);
  expect((await app.device.launch()).select(selectNote, "stew")?.text).toBe(kept);
});

test.each([
  ["2027-02-28", "winter", "summer"],
  ["2027-03-01", "spring", "autumn"],
  ["2027-06-01", "summer", "winter"],
  ["2027-11-30", "autumn", "spring"],
  ["2027-12-01", "winter", "summer"],
])("%s is %s in the north and %s in the south", (day, north, south) => {
  expect([seasonOn(day, "north"), seasonOn(day, "south")]).toEqual([north, south]);
});
