import { daysAfter, weekFrom } from "../../src/domain/calendar";
import { dayPhrase, rangeText } from "../../src/domain/plan/dayText";
import {
  leftoversFor,
  leftoversSource,
  sizeForMoreLeftovers,
} from "../../src/domain/plan/leftovers";
import { dinnerOn } from "../../src/domain/plan/mealtimes";
import { moveByDrag, moveByStep } from "../../src/domain/plan/outline";
import { stillQueuedText, weekAsText } from "../../src/domain/plan/planText";
import { contentsText } from "../../src/domain/records/backup";
import { selectCatalog } from "../../src/store/catalog/catalog";
import {
  cookAgain,
  moveEntry,
  planLeftovers,
  removeEntries,
  savePlanNote,
  swapDays,
} from "../../src/store/plan/planActions";
import {
  selectCalendar,
  selectCookings,
  selectOutline,
  selectOverdueMeals,
  selectPlanner,
} from "../../src/store/plan/planSelectors";
import { confirmCooked } from "../../src/store/records/history";
import { line } from "../fixtures/foods";
import { recipe, RECIPES } from "../fixtures/recipes";
import { recipeIdsOf } from "../support/cook";
import { launchApp } from "../support/device";

const [THU, FRI, SAT, SUN, MON] = weekFrom("2027-01-07");
const NAMES = { [THU]: "Thu", [FRI]: "Fri", [SAT]: "Sat", [SUN]: "Sun", [MON]: "Mon", null: "-" };

const dish = (id, fields) => recipe(id, [line("lemon", "1")], fields);
const MORE = [
  dish("slaw", { courses: ["side"] }),
  dish("fudge", { courses: ["dessert"] }),
  dish("chia", { courses: ["breakfast"], totalMin: 250 }),
  dish("pickle", { courses: ["condiment"], totalMin: 3 * 24 * 60 }),
];

let app;
const plan = () =>
  app
    .records()
    .queue.map(
      ({ type, recipeId, day }) => `${type === "meal" ? recipeId : type}:${NAMES[day] ?? day}`,
    )
    .join(" ");
const meal = (recipeId) => app.meals(recipeId)[0];

async function restartAfter(days) {
  app.device.clock.passHours(24 * days);
  app = await app.device.launch();
}

beforeEach(async () => {
  app = await launchApp({ recipes: [...RECIPES, ...MORE] });
  await app.queue("stew");
  await app.queue("curry", { day: SAT });
  await app.queue("soup", { day: THU });
  await app.queue("saute");
});

test("the queue is days in order, then To try in the order of adding", () => {
  expect(plan()).toBe("soup:Thu curry:Sat stew:- saute:-");
  expect(app.records().queue.map(({ position }) => position)).toEqual([0, 1, 2, 3]);
});

test("adding a recipe again updates it, and moves it only if a day is given", async () => {
  await app.queue("soup", { servings: 8, fat: "coconut-oil" });
  await app.queue("curry", { day: FRI });
  expect(plan()).toBe("soup:Thu curry:Fri stew:- saute:-");
  expect(meal("soup")).toMatchObject({ servings: 8, fat: "coconut-oil" });
});

test("a further date shares the size, and is removed alone", async () => {
  await app.dispatch(cookAgain(meal("soup"), MON));
  await app.queue("soup", { servings: 2 });
  expect(app.meals("soup").map(({ servings }) => servings)).toEqual([2, 2]);
  await app.dispatch(removeEntries([meal("soup")]));
  expect(plan()).toBe("curry:Sat soup:Mon stew:- saute:-");
});

// The rows are: Today, soup, curry, To try, stew, saute.
test.each([
  [4, 5, "soup:Thu curry:Sat saute:- stew:-"],
  [5, 4, "soup:Thu curry:Sat saute:- stew:-"],
  [5, 3, "soup:Thu curry:Sat saute:Sat stew:-"],
  [5, 2, "soup:Thu saute:Sat curry:Sat stew:-"],
  [5, 0, "saute:Thu soup:Thu curry:Sat stew:-"],
  [1, 2, "curry:Sat soup:Sat stew:- saute:-"],
  [1, 3, "curry:Sat soup:- stew:- saute:-"],
  [1, 0, "soup:Thu curry:Sat stew:- saute:-"],
])("dragging row %i to place %i gives %s, for good", async (from, to, expected) => {
  await app.dispatch(moveEntry(moveByDrag(app.select(selectOutline), from, to)));
  await restartAfter(0);
  expect(plan()).toBe(expected);
});

test("Move up and Move down stay within a day", async () => {
  const step = (recipeId, by) => moveByStep(app.select(selectOutline), meal(recipeId).id, by);
  expect([step("soup", 1), step("stew", -1), step("saute", 1)]).toEqual([null, null, null]);
  await app.dispatch(moveEntry(step("stew", 1)));
  expect(plan()).toBe("soup:Thu curry:Sat saute:- stew:-");
});

test.each([
  ["curry:Thu soup:Sat stew:- saute:-", () => swapDays(THU, SAT)],
  ["soup:Thu curry:Sun stew:- saute:-", () => swapDays(SUN, SAT)],
  ["soup:Thu curry:Sat saute:-", () => removeEntries([meal("stew")])],
  ["soup:Thu curry:Sat stew:Sat saute:-", () => moveEntry({ id: meal("stew").id, day: SAT })],
  ["", () => removeEntries(app.records().queue)],
])("the change to %j can be undone", async (changed, change) => {
  const before = app.records().queue;
  const { undo } = await app.dispatch(change());
  expect(plan()).toBe(changed);
  await app.dispatch(undo);
  expect(app.records().queue).toEqual(before);
});

test("a day that has passed never comes round again, and is cooked on its own date", async () => {
  await restartAfter(7);
  expect(recipeIdsOf(app.select(selectOverdueMeals))).toEqual(["soup", "curry"]);
  expect(app.select(selectOutline).filter(({ day }) => day)).toMatchObject([{ kind: "overdue" }]);

  await app.dispatch(confirmCooked([meal("curry")]));
  expect(app.records().history).toMatchObject([{ recipeId: "curry", cookedOn: SAT, servings: 4 }]);
  expect(plan()).toBe("soup:Thu curry:- stew:- saute:-");
});

test("cooking uses up the earliest date, and the question names those to come", async () => {
  await app.dispatch(cookAgain(meal("curry"), MON));
  await app.dispatch(cookAgain(meal("curry"), FRI));
  await app.markCooked("curry");
  expect(stillQueuedText(app.meals("curry"), THU)).toMatch("planned for Saturday and Monday");
});

test("a meal logged for a day before it was queued uses nothing up", async () => {
  await app.addAll();
  const { history, ...before } = app.records();
  await app.markCooked("curry", { cookedOn: "2027-01-06" });
  expect(app.records()).toMatchObject(before);
});

test.each([
  ["salmon", undefined, true],
  ["pancakes", undefined, false],
  ["pancakes", "dinner", true],
  ["salmon", "lunch", false],
  ["slaw", undefined, false],
  ["fudge", undefined, false],
])("%s for %s makes a day planned: %s", async (recipeId, mealtime, isPlanned) => {
  await app.queue(recipeId, { day: FRI, mealtime });
  expect(Boolean(dinnerOn(app.records().queue, FRI, app.select(selectCatalog)))).toBe(isPlanned);
});

test("today stays planned once its dinner is cooked", async () => {
  await app.markCooked("soup");
  expect(dinnerOn(app.select(selectCalendar), THU, app.select(selectCatalog)).recipeId).toBe(
    "soup",
  );
});

describe("leftovers and typed lines", () => {
  const leftovers = () => app.records().queue.find(({ type }) => type === "leftovers");
  const source = () =>
    leftoversSource(leftovers(), { title: "curry" }, app.select(selectCookings), THU).text;

  beforeEach(async () => {
    await app.dispatch(planLeftovers(meal("curry"), SUN));
    await app.dispatch(savePlanNote({ day: FRI, text: " Eating out " }));
  });

  test("need no shopping, and outlast the recipe's entry", async () => {
    await app.addAll();
    expect(app.rows()).toContain("1 lb shrimp");
    await app.markCooked("curry");
    await app.unqueue("curry");
    expect(plan()).toBe("soup:Thu note:Fri leftovers:Sun stew:- saute:-");
    expect(source()).toBe("Thursday's curry");
  });

  test("say when their dish is not made in time", async () => {
    expect(source()).toBe("Saturday's curry");
    await app.queue("curry", { day: MON });
    expect(source()).toBe("curry isn't cooked until Monday");
    await app.unqueue("curry");
    expect(source()).toBe("curry isn't cooked yet");
  });

  test.each([
    ["the same day", 0],
    ["two days later", 2],
    ["ten days later, from the freezer", 10],
  ])("eaten %s keep the fat that their dish was cooked with", async (_, days) => {
    await app.dispatch(removeEntries([leftovers()]));
    await app.dispatch(planLeftovers(meal("soup"), daysAfter(THU, days)));
    await app.markCooked("soup", { fat: "coconut-oil" });
    await app.unqueue("soup");
    await restartAfter(days);
    const { fat, isDoubtful } = leftoversSource(
      leftovers(),
      { title: "soup", freezable: true },
      app.select(selectCookings),
    );
    expect([fat, isDoubtful]).toEqual(["coconut-oil", undefined]);
  });

  test.each([
    [4, false, "Saturday's curry", undefined],
    [5, false, "curry, 5 days old", true],
    [5, true, "curry, from the freezer", undefined],
    [30, true, "curry, from the freezer", undefined],
  ])("after %i days, of a dish that freezes (%s), read %s", (days, freezable, ...expected) => {
    const entry = { ...leftovers(), day: daysAfter(SAT, days) };
    const curry = { title: "curry", freezable };
    const { text, isDoubtful } = leftoversSource(entry, curry, app.select(selectCookings), THU);
    expect([text, isDoubtful]).toEqual(expected);
  });

  test.each([
    ["soup", 1, 2, null],
    ["soup", 2, 2, 4],
    ["soup", 5, 6, 8],
    ["soup", 5, 8, null],
    ["soup", null, 2, null],
    ["curry", 1, 2, 4],
    ["curry", 2, 4, 6],
  ])("of the %s for %s, queued at %i, call for the size %s", async (id, usual, servings, size) => {
    await app.queue(id, { servings });
    const planner = { ...app.select(selectPlanner), servings: usual };
    expect(sizeForMoreLeftovers(meal(id), app.select(selectCookings), planner)).toBe(size);
  });

  test("are told apart in what a backup holds", () => {
    expect(contentsText(app.records())).toContain("1 meal of leftovers, 1 day note");
  });

  test("of a meal whose fat was not noted count as having its dairy", async () => {
    await app.markCooked("soup");
    expect(leftoversFor(FRI, app.select(selectCookings))).toMatchObject([{ fat: null }]);
  });

  test("do not come from a meal of long before they were planned", async () => {
    await app.unqueue("curry");
    await app.markCooked("curry", { cookedOn: daysAfter(THU, -20) });
    expect(source()).toBe("curry isn't cooked yet");
  });

  test("are offered only of what is cooked, or planned earlier", async () => {
    const offered = (day) => recipeIdsOf(leftoversFor(day, app.select(selectCookings)));
    expect([offered(THU), offered(SAT), offered(SUN)]).toEqual([[], ["soup"], ["curry", "soup"]]);
    await app.markCooked("salmon");
    await restartAfter(1);
    expect(offered(SAT)).toEqual(["salmon"]);
  });

  test("are shared with the week", () => {
    expect(
      weekAsText(app.records().queue, [THU, FRI, SAT, SUN, MON], app.select(selectCatalog)),
    ).toBe(
      `Meals for Jan 7–11

Thursday, Jan 7: Butternut Squash Soup
Friday, Jan 8: Eating out
Saturday, Jan 9: Bay Shrimp Curry
Sunday, Jan 10: Leftovers of Bay Shrimp Curry
Monday, Jan 11: nothing planned
`,
    );
  });

  test("do not pile up", async () => {
    await restartAfter(30);
    await app.dispatch(savePlanNote({ day: "2027-02-07", text: "Away" }));
    expect(plan()).toBe("soup:Thu curry:Sat note:2027-02-07 stew:- saute:-");
  });

  test.each(["  ", "x".repeat(101)])(
    "a line that is blank or too long is refused",
    async (text) => {
      expect((await app.dispatch(savePlanNote({ day: FRI, text }))).status).toBe("refused");
    },
  );
});

test("a dish that needs a head start says so on the day to start it", async () => {
  await app.queue("chia", { day: SAT });
  await app.queue("pickle", { day: SUN });
  await app.queue("stew", { day: MON });
  const reminders = app.select(selectOutline).filter(({ kind }) => kind === "reminder");
  expect(reminders.map(({ entry, day }) => [entry.recipeId, day])).toEqual([
    ["pickle", THU],
    ["chia", FRI],
  ]);
});

test.each([
  ["2027-01-05", "Tue, Jan 5"],
  ["2027-01-06", "yesterday"],
  ["2027-01-08", "tomorrow"],
  ["2027-01-13", "Wednesday"],
  ["2027-01-14", "Thu, Jan 14"],
])("on Thursday the 7th, %s is %s", (day, phrase) => {
  expect(dayPhrase(day, THU)).toBe(phrase);
});

test("a week may span two months", () => {
  expect(rangeText(weekFrom(THU, 3))).toBe("Jan 28–Feb 3");
});
