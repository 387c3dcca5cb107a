// The clock starts on Wednesday, January 13.
import { expect } from "@playwright/test";
import { MASH, PICCATA } from "./support/recipes.js";
import { removeRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const PLAN_MASH = `Plan ${MASH.title} on the same day`;

const sidesOn = (page) => page.getByRole("group", { name: "Serve with" });
const brothLink = (page) => page.getByRole("button", { name: /^chicken bone broth.*recipe$/ });

test("a side joins its main's day and size in one tap, and leaves in another", async ({ app }) => {
  await app.plan([PICCATA, "Friday, Jan 15"]);
  await app.openRecipe(PICCATA.title);
  await app.radio("6 servings").click();
  await app.checkbox(PLAN_MASH).click();
  await app.sees("Planned for Friday");
  await app.open("/queue");
  await expect(app.button(/^Friday, Jan 15: .*Piccata.*Parsnip/)).toBeVisible();
  await expect(app.queueRow(MASH)).toContainText("6 servings");

  await app.visit(PICCATA);
  await app.checkbox(PLAN_MASH).click();
  await app.sees("Removed from your queue");
  await expect(app.checkbox(PLAN_MASH)).not.toBeChecked();
});

test("a main with no day gets one with its side, which keeps its other day", async ({ app }) => {
  for (const [id, day] of [
    [PICCATA.id, "Friday"],
    ["sheet-pan-salmon", "Sunday"],
  ]) {
    await app.visit({ id });
    await app.checkbox(PLAN_MASH).click();
    await app.choose(new RegExp(`^${day}, Jan 1`));
    await app.sees(`Both planned for ${day}`);
    await expect(app.checkbox(PLAN_MASH)).toBeChecked();
  }
  await app.press("Back");
  await app.tab("Queue");
  await expect(app.button(/^Friday, Jan 15: .*Piccata.*Parsnip/)).toBeVisible();
  await expect(app.button(/^Sunday, Jan 17: .*Salmon.*Parsnip/)).toBeVisible();
});

test("only the sides that fit the household are shown", async ({ app, page }) => {
  await app.open("/settings/diet");
  await app.addPerson("Child", "Nut-free");
  await app.visit(PICCATA);
  await expect(sidesOn(page).getByRole("button")).toHaveText([/^Parsnip/, /^Strawberry/]);
  await app.sees("1 suggestion doesn't fit your household.");
});

test("a side and an ingredient open their recipes, and Back returns", async ({ app, page }) => {
  await app.visit(PICCATA);
  await app.radio("6 servings").click();
  await brothLink(page).press("Enter");
  await expect(app.heading("Chicken Bone Broth")).toBeVisible();
  await app.press("Back");
  await sidesOn(page).getByRole("button", { name: MASH.title }).click();
  await expect(page).toHaveURL(new RegExp(MASH.id));
  await page.goBack();
  await expect(app.radio("6 servings")).toBeChecked();
});

test("a link to a recipe that is gone is not shown", async ({ app, page, site }) => {
  await site.release((catalog) =>
    [MASH, { id: "chicken-bone-broth" }].forEach((recipe) => removeRecipe(recipe)(catalog)),
  );
  await app.visit(PICCATA);
  await expect(sidesOn(page).getByRole("checkbox")).toHaveCount(2);
  await expect(brothLink(page)).toBeHidden();
});
