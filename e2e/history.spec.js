import { expect } from "@playwright/test";
import { POINTERS, swipeLeft } from "../dev/gestures.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

test("History is newest first by month, and filters by recipe", async ({ app, page }) => {
  await app.open();
  await app.onRecipe(CHICKEN, () => app.markCooked({ day: "2027-01-02" }));
  await app.openRecipe(SOUP.title);
  await app.markCooked();
  await app.markCooked({ day: "2026-12-24" });
  await app.press("Cooked 2 times, last on Jan 13");
  await expect(app.meals).toHaveText([/Soup/, /Soup/]);

  await app.press("Show all");
  await expect
    .poll(() => app.textsFromTop(app.groupHeadings.or(app.meals.getByText(/ · /))))
    .toEqual([
      "January 2027",
      "Wed, Jan 13 · 4 servings · butter",
      "Sat, Jan 2 · 4 servings · butter",
      "December 2026",
      "Thu, Dec 24 · 4 servings · butter",
    ]);

  await app.press("Filter by recipe: All recipes");
  await page.getByRole("searchbox", { name: "Search cooked recipes" }).fill("roast");
  await expect(app.overlay()).not.toContainText(SOUP.title);
  await app.choose(new RegExp(`^${CHICKEN.title}`));
  await expect(app.meals).toHaveCount(1);
  await app.meals.click();
  await expect(app.heading(CHICKEN.title)).toBeVisible();
});

test("an entry is edited within its limits, and queued again", async ({ app }) => {
  const comment = app.textbox("Comment (optional)");
  await app.visit(SOUP);
  await app.radio("8 servings").click();
  await app.markCooked({ comment: "Froze half." });
  await app.press(/^Cooked /);

  await app.fromMenu(/^Actions for/, "Edit date or comment");
  await expect(comment).toHaveValue("Froze half.");
  await comment.fill("a".repeat(501));
  await app.textbox("Date").fill("2027-01-14");
  await app.press("Save");
  await app.sees("501 / 500");
  await expect(app.overlay().getByRole("alert")).toHaveText([
    "Date can't be in the future.",
    "Too long by 1 character. Shorten it to save.",
  ]);
  await comment.fill("Ate it all.");
  await app.textbox("Date").fill("2027-01-10");
  await app.choose("Save");
  await expect(app.meals).toHaveText([/Sun, Jan 10 · 8 servings.*Ate it all\./]);

  await app.fromMenu(/^Actions for/, "Queue it again");
  await app.tab("Queue");
  await expect(app.queueRow(SOUP)).toContainText("8 servings");
});

test("a double tap on Save records one meal, and No keeps it queued", async ({ app }) => {
  await app.visit(SOUP);
  await app.press("Add to Queue");
  await app.press("Mark Cooked");
  await app.button("Save").dblclick();
  await app.press("No");
  await expect(app.button("Remove from Queue")).toBeVisible();
  await app.press(/^Cooked /);
  await expect(app.meals).toHaveCount(1);
});

test("closing the sheet over a typed comment asks first", async ({ app }) => {
  await app.visit(SOUP);
  await app.press("Mark Cooked");
  await app.textbox("Comment (optional)").fill("Froze half.");
  await app.press("Close");
  await app.dialog("Save your changes?").getByRole("button", { name: "Save" }).click();
  await app.press(/^Cooked /);
  await expect(app.meals).toContainText("Froze half.");
});

for (const pointer of Object.keys(POINTERS)) {
  test.describe(() => {
    test.use({ hasTouch: pointer === "touch" });

    test(`a swipe by ${pointer} deletes an entry, with Undo`, async ({ app }) => {
      await app.visit(SOUP);
      await app.markCooked({ comment: "Froze half." });
      await app.press(/^Cooked /);
      await swipeLeft(app.meals, pointer);
      await app.press("Delete");
      await app.sees("Recipes you mark cooked appear here.");
      await app.press("Undo");
      await expect(app.meals).toContainText("Froze half.");
      await expect(app.button("Delete")).toBeHidden();
    });
  });
}

test("a long comment unfolds in place, and a recipe's link opens at its newest meal", async ({
  app,
  page,
}) => {
  await app.visit(SOUP);
  await app.markCooked({ comment: `${"More sage.\n".repeat(44)}The end.` });
  await app.press(/^Cooked 1 time/);
  await app.press("Read all");
  await app.button("Show less").scrollIntoViewIfNeeded();
  await expect(app.heading("Cooked History")).not.toBeInViewport();

  await app.openRecipe(SOUP.title);
  await app.press(/^Cooked 1 time/);
  await expect(app.heading("Cooked History")).toBeInViewport();

  await app.fromMenu(/^Actions for/, "Edit date or comment");
  await app.textbox("Date").fill("2027-01-02");
  await page.keyboard.press("Escape");
  await expect(app.dialog("Save your changes?")).toBeVisible();
});
