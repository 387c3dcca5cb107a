import { weekFrom } from "../../src/domain/calendar";
import { daysText, emptyDays, listMismatch, queueUpdateLabel } from "../../src/domain/plan/queue";
import { selectRecipeSummary } from "../../src/store/catalog";
import {
  acceptProposals,
  clearQueue,
  queueAgain,
  queueItemMoved,
  queueReordered,
  queueSortedByDay,
  removeFromQueue,
  selectWeek,
} from "../../src/store/queue";
import { selectListedRecipes } from "../../src/store/shopping";
import { recipeIdsOf } from "../support/cook";
import { comeToRest, launchApp } from "../support/device";

let app;
const order = () => recipeIdsOf(app.records().queue).join(" ");

beforeEach(async () => {
  app = await launchApp();
  await app.queue("soup", { days: ["Monday"] });
  await app.queue("stew");
  await app.queue("curry", { days: ["Tuesday", "Friday"] });
});

test("queueing a recipe again updates its one entry, which keeps its place and days", async () => {
  await app.queue("soup", { servings: 8, fat: "coconut-oil" });
  expect(order()).toBe("soup stew curry");
  expect(app.records().queue[0]).toMatchObject({
    servings: 8,
    fat: "coconut-oil",
    days: ["Monday"],
  });
});

test.each([
  ["curry soup stew", queueReordered(["curry", "soup", "stew"])],
  ["stew soup curry", queueReordered(["stew", "gone", "soup"])],
  ["stew soup curry", queueItemMoved({ recipeId: "soup", by: 1 })],
  ["soup stew curry", queueItemMoved({ recipeId: "soup", by: -1 })],
  ["soup stew curry", queueItemMoved({ recipeId: "curry", by: 1 })],
  ["curry soup stew", queueSortedByDay(weekFrom("2027-01-07"))],
  ["soup curry stew", queueSortedByDay(weekFrom("2027-01-10"))],
])("the order %s outlasts a restart (%#)", async (expected, event) => {
  app.dispatch(event);
  await comeToRest();
  app = await app.device.launch();
  expect(order()).toBe(expected);
  expect(app.records().queue.map(({ position }) => position)).toEqual([0, 1, 2]);
});

test.each([
  ["Remove", removeFromQueue("stew"), "soup curry"],
  ["Clear queue", clearQueue(), ""],
])("%s can be undone", async (_, removal, left) => {
  const before = app.records().queue;
  const { undo } = await app.dispatch(removal);
  expect(order()).toBe(left);
  await app.dispatch(undo);
  expect(app.records().queue).toEqual(before);
});

test("the week runs from today", () => {
  const week = app.select(selectWeek);
  expect(emptyDays(app.records().queue, week).join(" ")).toBe("Thursday Saturday Sunday Wednesday");
  expect(daysText(["Tuesday", "Friday"], week)).toBe("Fri, Tue");
});

test("days neither expire nor multiply amounts", async () => {
  app.device.clock.passHours(24 * 30);
  app = await app.device.launch();
  await app.addAll();
  expect(app.records().queue[2].days).toEqual(["Tuesday", "Friday"]);
  expect(app.rows()).toContain("1 lb shrimp");
});

test.each([
  [{ servings: 4, fat: null }, null, null],
  [{ servings: 8, fat: null }, "Update queue to 8 servings", "List has 4 servings"],
  [{ servings: 4, fat: "coconut-oil" }, "Update queue with coconut oil", "List has butter"],
])("the list changes to %j only on request", async (choice, offer, notice) => {
  const summary = app.select(selectRecipeSummary, "soup");
  const mismatch = () => listMismatch(summary, choice, app.select(selectListedRecipes).get("soup"));
  await app.addAll();
  const before = app.rows();

  expect(queueUpdateLabel(summary, app.records().queue[0], choice)).toBe(offer);
  await app.queue("soup", choice);
  expect(app.rows()).toEqual(before);
  expect(mismatch()).toBe(notice);
  await app.addAll();
  expect(mismatch()).toBeNull();
});

test("a dairy-free household's proposals and repeats are queued with the swap", async () => {
  await app.setDiet({ freeOf: ["dairy"] });
  const [saute, pancakes] = ["saute", "pancakes"].map((id) => app.select(selectRecipeSummary, id));
  await app.dispatch(acceptProposals([{ summary: saute, weekday: "Sunday" }]));
  await app.dispatch(queueAgain(pancakes, { servings: 6 }));
  expect(app.records().queue.slice(3)).toMatchObject([
    { recipeId: "saute", servings: 4, fat: "coconut-oil", days: ["Sunday"] },
    { recipeId: "pancakes", servings: 6, fat: "coconut-oil", days: [] },
  ]);
});
