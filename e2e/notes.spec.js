import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const NOTE = "Roast the squash first.";
const RECIPE_ADDRESS = new RegExp(`/recipe/${SOUP.id}$`);
const EDITOR_ADDRESS = new RegExp(`/recipe/${SOUP.id}/notes$`);
const QUESTION = "Save your changes?";

const WAYS_OUT = {
  "the Back button": ({ app }) => app.press("Back"),
  "the browser's Back": ({ page }) => page.evaluate(() => history.back()),
};

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openRecipe(SOUP.title);
  await app.press("Notes");
});

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  for (const answer of ["Save", "Discard"]) {
    test(`${way} asks each time, and ${answer} returns to the recipe`, async ({ app, page }) => {
      await app.textbox("Your note").fill(NOTE);
      await leave({ app, page });
      await expect(app.dialog(QUESTION)).toBeVisible();
      await expect(page).toHaveURL(EDITOR_ADDRESS);
      await page.keyboard.press("Escape");
      await expect(app.dialog(QUESTION)).toBeHidden();
      await expect(app.textbox("Your note")).toHaveValue(NOTE);

      await leave({ app, page });
      await app.choose(answer);
      await expect(app.heading(SOUP.title)).toBeVisible();
      await expect(page).toHaveURL(RECIPE_ADDRESS);
      await expect(app.text(NOTE)).toBeVisible({ visible: answer === "Save" });

      await page.goBack();
      await expect(app.resultCount).toBeVisible();
      await expect(page).toHaveURL(({ pathname }) => pathname === "/");
    });
  }

  test(`${way} does not ask about a note of only spaces`, async ({ app, page }) => {
    await app.textbox("Your note").fill(" \n ");
    await leave({ app, page });
    await expect(app.heading(SOUP.title)).toBeVisible();
    await expect(page).toHaveURL(RECIPE_ADDRESS);
  });
}

test("going back two pages at once asks too", async ({ app, page }) => {
  await app.textbox("Your note").fill(NOTE);
  await page.evaluate(() => history.go(-2));
  await app.choose("Save");
  await expect(app.resultCount).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === "/");
  await app.openFromMore("My notes");
  await app.sees(NOTE);
});

test("the browser's Back asks in an editor that was reloaded", async ({ app, page }) => {
  await expect(page).toHaveURL(EDITOR_ADDRESS);
  await app.restart();
  await app.textbox("Your note").fill(NOTE);
  await page.evaluate(() => history.back());
  await expect(app.dialog(QUESTION)).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL(EDITOR_ADDRESS);

  await page.evaluate(() => history.back());
  await app.choose("Save");
  await expect(page).toHaveURL(RECIPE_ADDRESS);
  await expect(app.button(/^My note/i)).toContainText(NOTE);
});

test("closing the tab raises the browser's own question", async ({ app, page }) => {
  await app.textbox("Your note").fill(NOTE);
  const asking = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  const question = await asking;
  expect(question.type()).toBe("beforeunload");
  await question.dismiss();
  await expect(app.textbox("Your note")).toHaveValue(NOTE);
});

test("a note past 5,000 characters is kept whole and refused", async ({ app }) => {
  const longest = "sage ".repeat(999) + "thyme";
  await app.textbox("Your note").fill(`${longest}!`);
  await app.sees("5,001 / 5,000");
  await app.press("Save");
  await app.press("Back");
  await app.choose("Save");
  await app.sees("Too long by 1 character. Shorten it to save.");
  await expect(app.textbox("Your note")).toHaveValue(`${longest}!`);

  await app.textbox("Your note").fill(longest);
  await app.sees("5,000 / 5,000");
  await app.press("Save");
  await expect(app.button(/^My note/i)).toContainText(longest);
});

test("a second Back while the question is open loses nothing", async ({ app, page }) => {
  await app.textbox("Your note").fill(NOTE);
  for (let presses = 0; presses < 2; presses += 1) {
    await page.goBack();
    await expect(app.dialog(QUESTION)).toBeVisible();
    await expect(page).toHaveURL(EDITOR_ADDRESS);
  }
  await app.choose("Save");
  await expect(page).toHaveURL(RECIPE_ADDRESS);
  await expect(app.button(/^My note/i)).toContainText(NOTE);
  await page.goBack();
  await expect(app.resultCount).toBeVisible();
});
