import { choiceBeside } from "../../src/domain/cooking/dishes";
import { selectRecipeSummary } from "../../src/store/catalog/catalog";
import { selectDish } from "../../src/store/cooking/cooking";
import { selectDiets } from "../../src/store/household/household";
import { planLeftovers } from "../../src/store/plan/planActions";
import { BUTTER, recipe, SAUTE, SOUP } from "../fixtures/recipes";
import { launchApp } from "../support/device";

const MASH = recipe("mash", [BUTTER], { courses: ["side"] });

let app;

beforeEach(async () => {
  app = await launchApp({ recipes: [SAUTE, SOUP, MASH] });
  await app.startCooking("saute", { servings: 6, fat: "coconut-oil" });
});

const choiceOf = (id) =>
  choiceBeside(
    app.select(selectDish, "saute"),
    app.select(selectRecipeSummary, id),
    app.select(selectDiets),
    app.meals(id)[0],
  );

test("a dish joins at the same size, and swapped if the first is", () => {
  expect(choiceOf("mash")).toEqual({ servings: 6, fat: "coconut-oil" });
});

test("a swap that the household avoids is not chosen for it", async () => {
  await app.setDiet({ avoid: ["coconut"] });
  expect(choiceOf("mash")).toEqual({ servings: 6, fat: null });
});

test("a queued dish joins as it is queued, though its leftovers are planned too", async () => {
  await app.queue("soup", { servings: 8, day: "2027-01-07" });
  await app.dispatch(planLeftovers(app.meals("soup")[0], "2027-01-08"));
  expect(choiceOf("soup")).toEqual({ servings: 8, fat: null });
});
