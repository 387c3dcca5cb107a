import { expect } from "@playwright/test";
import { PICCATA } from "./support/recipes.js";
import { test } from "./support/test.js";

test("nutrition is an estimate that follows the fat, not the size", async ({ app, page, site }) => {
  const { nutrition, fatNutrition } = site.recipe(PICCATA);
  const [[asWritten], [withOil]] = [nutrition, fatNutrition["olive-oil"]];
  expect(withOil).toBeLessThan(asWritten);
  const section = page.getByRole("group", { name: "Nutrition" });

  await app.visit(PICCATA);
  await app.radio("8 servings").click();
  await expect(section).toContainText(new RegExp(`Estimate.*One serving${asWritten}kcal`));
  await app.swapSwitch.click();
  await expect(section).toContainText(`One serving, with olive oil${withOil}kcal`);

  await app.visit({ id: "chicken-bone-broth" });
  await expect(app.heading("Steps")).toBeVisible();
  await expect(section).toBeHidden();
});
