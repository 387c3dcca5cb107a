import { totalsByUnit } from "@arrowroot/recipe-rules/amounts";
import fc from "fast-check";
import { ANY_SWAP } from "../../src/domain/catalog/swaps";
import { amountOf } from "../../src/domain/shopping/listItems";
import { checkItems } from "../../src/store/shopping";
import { line, toTaste } from "../fixtures/foods";
import { BUTTER, recipe } from "../fixtures/recipes";
import { launchApp } from "../support/device";
import { forAll } from "../support/forAll";

// Every amount below is a whole number of these, so the expected totals need no rounding.
const PARTS_PER_UNIT = 24 * 24;

const food = fc.constantFrom("honey", "lemon", "coconut oil");
const size = fc.constantFrom(2, 4, 6, 8);
const measuredLine = fc
  .tuple(food, fc.constantFrom("1/8", "1/3", "1/2", "3"), fc.constantFrom("", " tbsp", " cup"))
  .map(([name, number, unit]) => line(name, number + unit));
const anyLine = fc.oneof({ arbitrary: measuredLine, weight: 5 }, food.map(toTaste));
const anyDish = fc.record({
  lines: fc.array(anyLine, { maxLength: 6 }).map((lines) => [BUTTER, ...lines]),
  baseServings: size,
  servings: size,
  laterServings: size,
  fat: fc.constantFrom(null, ANY_SWAP),
});
const anyWeek = fc.record({
  dishes: fc.array(anyDish, { minLength: 1, maxLength: 4 }),
  checks: fc.array(fc.boolean(), { minLength: 28, maxLength: 28 }),
  pantry: fc.subarray(["honey", "butter"]),
});

async function shopPartOf({ dishes, checks, pantry }) {
  const app = await launchApp({
    recipes: dishes.map(({ lines, baseServings }, id) => recipe(`${id}`, lines, { baseServings })),
  });
  await app.set({ pantry });
  dishes.forEach(({ servings, fat }, id) => app.queue(`${id}`, { servings, fat }));
  await app.addAll();
  const ids = app.records().shopping.flatMap(({ id }, index) => (checks[index] ? [id] : []));
  await app.dispatch(checkItems(ids, true));
  return app;
}

const resize = (app, dishes) =>
  dishes.forEach(({ laterServings: servings, fat }, id) => app.queue(`${id}`, { servings, fat }));

function sumParts(amounts) {
  const totals = {};
  for (const { name, qty, unitUS } of amounts.filter((amount) => amount.qty)) {
    const parts = Math.round(qty * PARTS_PER_UNIT);
    expect(qty * PARTS_PER_UNIT).toBeCloseTo(parts, 8);
    totals[`${unitUS} ${name}`] = (totals[`${unitUS} ${name}`] ?? 0) + parts;
  }
  return totals;
}

const neededFor = (dishes, sizeField) =>
  sumParts(
    dishes.flatMap((dish) =>
      dish.lines
        .map((each) => (dish.fat && each.swap) || each)
        .map((each) => ({ ...each, qty: (each.qty * dish[sizeField]) / dish.baseServings })),
    ),
  );

const totalsIn = (groups) =>
  sumParts(
    groups
      .flatMap(({ rows }) => rows)
      .flatMap(({ items }) =>
        totalsByUnit(items.map(amountOf), "us").map((total) => ({ ...total, name: items[0].name })),
      ),
  );

test("both views hold exactly what the queued recipes need", () =>
  forAll([anyWeek], async (week) => {
    const app = await shopPartOf(week);
    const needed = neededFor(week.dishes, "servings");
    expect(totalsIn(app.groups("aisle"))).toEqual(needed);
    expect(totalsIn(app.groups("recipe"))).toEqual(needed);
  }));

test("after a change to larger sizes, the checked and the unchecked add up to the new need", () =>
  forAll([anyWeek], async (week) => {
    const dishes = week.dishes.map((dish) => ({
      ...dish,
      laterServings: Math.max(dish.servings, dish.laterServings),
    }));
    const app = await shopPartOf(week);
    resize(app, dishes);
    await app.addAll();
    for (const view of ["aisle", "recipe"]) {
      expect(totalsIn(app.groups(view))).toEqual(neededFor(dishes, "laterServings"));
    }
  }));

test("Add all changes nothing the second time, whatever was checked or resized", () =>
  forAll([anyWeek], async (week) => {
    const app = await shopPartOf(week);
    async function expectNoChange() {
      const before = app.records().shopping;
      expect((await app.addAll()).told).toBe("Already on your list. Nothing changed.");
      expect(app.records().shopping).toEqual(before);
    }
    await expectNoChange();
    resize(app, week.dishes);
    await app.addAll();
    await expectNoChange();
  }));
