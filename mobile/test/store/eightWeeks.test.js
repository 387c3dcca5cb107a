import fc from "fast-check";
import { cookAgain, moveEntry, removeEntries, swapDays } from "../../src/store/plan/planActions";
import { selectOverdueMeals } from "../../src/store/plan/planSelectors";
import {
  checkItems,
  clearChecked,
  clearList,
  removeItems,
} from "../../src/store/shopping/listActions";
import { readToday } from "../../src/store/today";
import { line, toTaste, withSwap } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";
import { travelHome, travelTo } from "../support/clock";
import { launchApp } from "../support/device";
import { forAll } from "../support/forAll";
import { createPaperPlan, dayPlus } from "../support/paperPlan";

const TIME_ZONE = "America/New_York";
// Half an hour before midnight, three weeks before the clocks go forward, and before they go back.
const STARTS = ["2027-02-20T23:30", "2027-10-16T23:30"];
const HALF_DAYS = 8 * 7 * 2;
const SMALL_UNITS = { cup: 48, tbsp: 3, lb: 16 };

const BOOK = {
  cake: { egg: 3, butter: 12, honey: 16, lemon: 0.5 },
  fish: { salmon: 24, butter: 6, lemon: 1, salt: 1 },
  stew: { lamb: 32, honey: 4, salt: 1 },
  hash: { egg: 2, lamb: 8, lemon: 0.5 },
};
const RECIPE_IDS = Object.keys(BOOK);

// Honey takes two lines, in two units, and meat changes its unit with its amount.
function linesOf([food, amount]) {
  const inTbsp = (teaspoons) => `${teaspoons}/3 tbsp`;
  if (food === "butter")
    return withSwap(line(food, inTbsp(amount)), "coconut oil", inTbsp(amount * 0.75));
  if (food === "honey") return [line(food, `${amount / 2}/48 cup`), line(food, inTbsp(amount / 2))];
  if (food === "salt") return line(food, `${amount} tsp`);
  if (["egg", "lemon"].includes(food)) return line(food, `${amount}`);
  return line(food, amount > 16 ? `${amount}/16 lb` : `${amount} oz`);
}

const recipesOf = (book) => [
  recipe("water", [toTaste("water")]),
  ...Object.entries(book)
    .filter(([, needs]) => needs)
    .map(([id, needs]) => recipe(id, Object.entries(needs).flatMap(linesOf))),
];

/** Each step is done to the app and to the paper plan alike. */
const STEPS = {
  async queue({ app, paper, book }, { id, choice, day }) {
    if (!book[id]) return;
    await app.queue(id, { ...choice.app, day });
    paper.do("queue", id, choice.paper, day);
  },
  async move({ app, paper }, { id, meal, entry, day }) {
    if (!meal || paper.mealsOf(id).some((other) => other.day === day)) return;
    await app.dispatch(moveEntry({ id: entry.id, day }));
    paper.do("move", meal, day);
  },
  async cookAgain({ app, paper }, { id, meal, entry, day }) {
    if (!meal || !day || paper.mealsOf(id).some((other) => other.day === day)) return;
    await app.dispatch(cookAgain(entry, day));
    paper.do("cookAgain", meal, day);
  },
  async swapDays({ app, paper, today }, { day }) {
    if (!day) return;
    await app.dispatch(swapDays(today, day));
    paper.do("swapDays", today, day);
  },
  async drop({ app, paper }, { meal, entry, answer }) {
    if (!meal) return;
    await app.dispatch(removeEntries([entry], { keepsRows: answer }));
    paper.do("drop", meal, answer);
  },
  async cook({ app, paper, book }, { id, meal }) {
    if (!book[id] && !meal) return;
    await app.markCooked(id);
    paper.do("cook", id);
  },
  async listRecipe({ app, paper, book }, { id, choice, answer }) {
    if (!book[id]) return;
    await app.list(id, choice.app, { buysAgain: answer });
    paper.do("listRecipe", id, choice.paper, answer);
  },
  async addAll({ app, paper, book }) {
    const inOrder = app
      .records()
      .queue.filter(({ recipeId }) => book[recipeId])
      .map(({ recipeId, day }) => paper.mealsOf(recipeId).find((meal) => meal.day === day));
    await app.addAll();
    paper.do("listMeals", inOrder);
    expect((await app.addAll()).told).toMatch("Nothing changed.");
  },
  async check({ app, paper }, { food }) {
    await app.dispatch(checkItems(idsOfRow(app, food, false), true));
    paper.do("check", food);
  },
  async uncheck({ app, paper }, { food }) {
    await app.dispatch(checkItems(idsOfRow(app, food, true), false));
    paper.do("uncheck", food);
  },
  async remove({ app, paper }, { food }) {
    await app.dispatch(removeItems(idsOfRow(app, food, false)));
    paper.do("remove", food);
  },
  async clearChecked({ app, paper }) {
    await app.dispatch(clearChecked());
    paper.do("clearChecked");
  },
  async clearAll({ app, paper }) {
    await app.dispatch(clearList());
    paper.do("clearAll");
  },
  async update(world, { id, food, servings, answer }) {
    const corrected = food === "coconut oil" ? {} : { [food]: servings * 0.75 };
    world.book = {
      ...world.book,
      [id]: answer && world.book[id] ? null : { ...BOOK[id], ...corrected },
    };
    world.app.device.api.publish(recipesOf(world.book));
    expect(await world.app.update()).toBe("updated");
    world.paper.do("publish", world.book);
  },
  async restart(world) {
    world.app = await world.app.device.launch();
  },
};

const WEIGHTS = {
  queue: 6,
  check: 10,
  addAll: 4,
  listRecipe: 3,
  uncheck: 2,
  clearChecked: 2,
  cook: 2,
};

const anyStep = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  id: fc.constantFrom(...RECIPE_IDS),
  food: fc.constantFrom("lemon", "egg", "butter", "coconut oil", "honey", "lamb", "salt"),
  servings: fc.constantFrom(2, 4, 6, 8),
  daysAhead: fc.option(fc.integer({ min: 0, max: 9 })),
  which: fc.nat(2),
  answer: fc.boolean(),
});
const anyLife = fc.noBias(
  fc.array(fc.array(anyStep, { maxLength: 3 }), { minLength: HALF_DAYS, maxLength: HALF_DAYS }),
);

const itemsIn = (app, view) =>
  app.groups(view).flatMap(({ rows }) => rows.flatMap((row) => row.items));

const idsOfRow = (app, food, checked) =>
  itemsIn(app, "aisle")
    .filter((item) => item.name === food && item.checked === checked)
    .map(({ id }) => id);

function toBuyIn(app, view) {
  const totals = {};
  for (const { name, qty, unitUS } of itemsIn(app, view).filter(({ checked }) => !checked)) {
    totals[name] = (totals[name] ?? 0) + qty * (SMALL_UNITS[unitUS] ?? 1);
  }
  for (const name of Object.keys(totals)) totals[name] = Math.round(totals[name] * 1e6) / 1e6;
  return totals;
}

function detailsOf(step, { app, paper, today }) {
  const { id, servings, daysAhead, which, answer } = step;
  const swapped = answer && "butter" in BOOK[id];
  const place = which % paper.mealsOf(id).length;
  return {
    ...step,
    day: daysAhead === null ? null : dayPlus(today, daysAhead),
    choice: {
      paper: { servings, swapped },
      app: { servings, fat: swapped ? "coconut-oil" : null },
    },
    meal: paper.mealsOf(id)[place],
    entry: app.meals(id)[place],
  };
}

function expectAgreement({ app, paper, today }) {
  expect(toBuyIn(app, "aisle")).toEqual(paper.toBuy());
  expect(toBuyIn(app, "recipe")).toEqual(paper.toBuy());
  const inWords = ({ day, servings }) => `${day} for ${servings}`;
  const planned = RECIPE_IDS.flatMap(paper.mealsOf);
  expect(RECIPE_IDS.flatMap(app.meals).map(inWords)).toEqual(planned.map(inWords));
  expect(app.select(selectOverdueMeals)).toHaveLength(
    planned.filter(({ day }) => day && day < today).length,
  );
}

afterAll(travelHome);

test("for eight weeks, the open list is what the listed meals need less what was got", async () => {
  travelTo(TIME_ZONE);
  const calendar = new Intl.DateTimeFormat("en-CA", { timeZone: TIME_ZONE });
  let stepsWithShopping = 0;

  await forAll(
    [fc.constantFrom(...STARTS), anyLife],
    async (time, life) => {
      const app = await launchApp({ recipes: recipesOf(BOOK), time });
      const world = { app, book: BOOK, paper: createPaperPlan(BOOK) };
      for (const steps of life) {
        app.device.clock.passHours(12);
        world.today = calendar.format(app.device.clock.now());
        world.paper.do("setToday", world.today);
        world.app.dispatch(readToday());
        for (const step of steps) {
          await STEPS[step.name](world, detailsOf(step, world));
          expectAgreement(world);
          if (Object.keys(world.paper.toBuy()).length > 0) stepsWithShopping += 1;
        }
      }
    },
    15,
  );
  expect(stepsWithShopping).toBeGreaterThan(1000);
}, 120_000);
