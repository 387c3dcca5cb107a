import { proposeWeek } from "../../src/domain/plan/weekProposal";
import { selectPlanner } from "../../src/store/plan/planSelectors";
import { line } from "../fixtures/foods";
import { recipe } from "../fixtures/recipes";
import { SHOP_FOODS } from "../fixtures/shopFoods";
import { launchApp } from "../support/device";

const curry = (meat, cups) =>
  recipe(meat, [line(meat, "1 lb"), line("coconut milk", `${cups} cup`)]);

/** What is proposed for the day before a beef curry. */
async function proposalBeside({ cups, servings = 4 }, others, date = "07") {
  const recipes = [curry("beef", cups), ...others];
  const app = await launchApp({ recipes, foods: SHOP_FOODS, time: `2027-01-${date}T12:00` });
  await app.queue("beef", { day: "2027-01-12", servings });
  return proposeWeek(app.select(selectPlanner), { days: ["2027-01-11"] })[0];
}

test.each([
  [{ cups: "7/8" }, "7/8", "Uses the other half of the coconut milk"],
  [{ cups: "5/4" }, "1/2", "Uses the rest of the coconut milk"],
  [{ cups: "1/2" }, "1/2", "Uses some of the spare coconut milk"],
  [{ cups: "5/4" }, "1", expect.not.stringContaining("Uses")],
  [{ cups: "7/8", servings: 8 }, "7/8", expect.not.stringContaining("Uses")],
])("beside %j, a dish with %s cup claims only what is true", async (planned, cups, reason) => {
  expect(await proposalBeside(planned, [curry("lamb", cups)])).toMatchObject({ reason });
});

test.each(["07", "08", "09", "10"])("on January %s, it prefers to finish the can", async (date) => {
  const others = [
    curry("lamb", "7/8"),
    curry("chicken", "5/4"),
    recipe("fish", [line("salmon", "1 lb")]),
  ];
  expect((await proposalBeside({ cups: "7/8" }, others, date)).summary.id).toBe("lamb");
});
