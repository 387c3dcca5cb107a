import { expect } from "@playwright/test";
import { CHICKEN, LOAF, MASH, PANCAKES, PICCATA } from "./support/recipes.js";
import { editRecipe, removeRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const MAIN = { id: "chicken-makhani", title: "Chicken Makhani" };
const SIDE = { id: "cilantro-lime-cauliflower-rice", title: "Cilantro-Lime Cauliflower Rice" };

test("a doubled, swapped, metric dinner is cooked across a restart and an update", async ({
  app,
  page,
  site,
}) => {
  const timer = ({ title }) => page.getByRole("timer", { name: title });
  const switchTo = ({ title }) => app.radio(new RegExp(`^${title}`)).click();
  const pressNext = async (times) => {
    for (let count = 0; count < times; count += 1) await app.press("Next step");
  };

  await app.visit(MAIN);
  await app.radio("8 servings").click();
  await app.radio("Metric").click();
  await app.swapSwitch.click();
  await app.press("Start cooking");
  await app.checkbox("2 yellow onions, sliced").click();
  await pressNext(2);
  const firstHalf = app.checkbox(/^\d+ (g|ml|tbsp) .*oil, Keep the rest for step 6$/);
  const [half] = (await firstHalf.getAttribute("aria-label")).split(",");
  await app.sees("From step 1: boneless chicken thighs");
  await pressNext(2);
  await app.press("Start 15 min, timer");
  await app.choose("Got it");

  await app.press("Add a dish");
  await app.overlay().getByRole("searchbox").fill("cauliflower rice");
  await app.choose(new RegExp(`^${SIDE.title} 8 servings`));
  await pressNext(3);
  await app.press("Cook 3 min, timer");

  await site.release((catalog) => {
    removeRecipe(SIDE)(catalog);
    editRecipe(MAIN, (recipe) => {
      recipe.steps = [{ order: 1, textUS: "Stir.", textMetric: "Stir." }];
      recipe.freeOf.egg = false;
    })(catalog);
  });
  await app.open("/settings");
  await app.press(/^Check for updates/);
  await expect(timer(MAIN)).toContainText(/1[34]:\d\d/);
  await expect(timer(SIDE)).toContainText(/[12]:\d\d/);
  await app.press(/^Back to cooking/);
  await app.sees(/^Changed: no longer egg-free/);
  await app.sees("Step 4 of 6");

  await page.clock.fastForward("08:00");
  await expect(app.dialog("Time's up")).toContainText(/Rice, step 3.*Ended [56] min ago/);
  await app.choose("Dismiss");
  await switchTo(SIDE);
  await pressNext(1);
  await app.markCooked();

  await expect(app.heading(MAIN.title)).toBeVisible();
  await app.fromMenu("Cooking menu", "All steps");
  await app.choose("Get ready", "radio");
  await expect(app.checkbox("2 yellow onions, sliced")).toBeChecked();
  await pressNext(6);
  await expect(app.checkbox(`${half}, The rest`)).toBeVisible();
  await app.press(/^Cancel the timer/);
  await app.markCooked();
  await expect(app.heading("Settings")).toBeVisible();
  await expect(page.getByRole("region", { name: "Cooking now" })).toHaveCount(0);

  await app.open("/history");
  await expect(app.meals).toContainText([/8 servings · .*oil/, /8 servings · .*oil/]);
});

test("starting a recipe at another size asks before it gives up the one in progress", async ({
  app,
}) => {
  await app.visit(MAIN);
  await app.press("Start cooking");
  await app.press("Next step");
  await app.press("Back");
  await app.radio("8 servings").click();
  await app.press("Keep cooking");
  await app.choose("Continue");
  await app.sees("Goes in now · 4 servings");
  await app.press("Back");
  await app.press("Keep cooking");
  await app.choose("Start over");
  await app.sees(/^8 servings · /);

  await app.fromMenu("Cooking menu", "Stop cooking");
  await expect(app.button("Start cooking")).toBeVisible();
  await app.press("Undo");
  await expect(app.button(/^Back to cooking/)).toBeVisible();
});

test("cook mode leaves an Undo behind, and offers the dish's own sides first", async ({ app }) => {
  await app.visit(PICCATA);
  await app.press("Add to Queue");
  await expect(app.button("Undo")).toBeVisible();
  await app.press("Start cooking");
  await app.press("Add a dish");
  const sides = app.overlay().getByRole("group", { name: "Goes well with it" });
  await expect(sides.getByRole("button")).toHaveCount(3);
  expect(await app.button("Undo").count()).toBe(0);
  await sides.getByRole("button", { name: MASH.title }).click();
  await expect(app.screen.getByRole("radio")).toHaveCount(2);
});

test("a later day's dinner can be cooked ahead, from its sheet", async ({ app }) => {
  await app.plan([PICCATA, "Friday, Jan 15"], [MASH, "Friday, Jan 15"]);
  await app.fromMenu(/^Friday, Jan 15/, "Start cooking");
  await expect(app.screen.getByRole("radio")).toHaveCount(2);
  await expect(app.button("Next step")).toBeVisible();
});

test("Start cooking on today opens all of its dishes, the longest first", async ({ app }) => {
  await app.open();
  for (const { title } of [SIDE, MAIN]) {
    await app.search(title);
    await app.checkbox(`Queue ${title}`).click();
    await app.press("Pick a day");
    await app.choose(/^Today/);
  }
  await app.tab("Queue");
  await app.press("Start cooking");
  const dishes = app.screen.getByRole("radio");
  await expect(dishes).toHaveText(["Makhani · 0/6", "Rice · 0/4"]);
  await expect(dishes.first()).toBeChecked();

  await app.fromMenu("Cooking menu", "Mark Cooked");
  await app.choose("Save");
  await app.choose("Yes");
  await expect(app.heading(SIDE.title)).toBeVisible();
});

test("with many dishes, the current one's tab is in view", async ({ app }) => {
  for (const recipe of [CHICKEN, PANCAKES, PICCATA, LOAF, MASH]) {
    await app.visit(recipe);
    await app.press("Start cooking");
    await app.press("Next step");
  }
  await expect(app.radio(new RegExp(`^${MASH.title}`))).toBeInViewport({ ratio: 0.95 });
});
