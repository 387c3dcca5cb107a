import { expect } from "@playwright/test";
import { doubleTap, tapQuickly } from "../dev/gestures.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

test.use({ hasTouch: true });

// `reach` leads to the control and gives it; `check` is what must hold after two taps on it.
const COUNTS_ONCE = {
  "Save in Mark Cooked": {
    async reach(app) {
      await app.visit(SOUP);
      await app.press("Mark Cooked");
      return app.button("Save");
    },
    async check(app) {
      await app.sees("Saved to History");
      await app.open("/history");
      await expect(app.meals).toHaveCount(1);
      await app.tab("Shopping");
      await expect(app.listRows).toHaveCount(0);
    },
  },
  "Save in Notes": {
    async reach(app) {
      await app.visit(SOUP);
      await app.press("Notes");
      await app.textbox("Your note").fill("More sage.");
      return app.button("Save");
    },
    async check(app) {
      await app.sees("Note saved");
      await expect(app.checkbox("Favorite")).not.toBeChecked();
    },
  },
  "a star in Favorites": {
    async reach(app) {
      await app.open();
      for (const each of [SOUP, CHICKEN])
        await app.onRecipe(each, () => app.checkbox("Favorite").click());
      await app.openFromMore("Favorites");
      return app.checkbox(/^Favorite /).first();
    },
    check: (app) => expect(app.checkbox(/^Favorite /)).toHaveCount(1),
  },
  "Skip in Fill my week": {
    async reach(app) {
      await app.open("/queue");
      await app.press("Fill my week");
      return app.button(/^Skip \w+$/).nth(1);
    },
    check: (app) => expect(app.button(/^Add 6 dinners/)).toBeVisible(),
  },
  "Add all": {
    async reach(app) {
      await app.open();
      await app.queue(SOUP);
      return app.button(/^Add all/);
    },
    async check(app) {
      await app.press("Undo");
      await app.tab("Shopping");
      await expect(app.listRows).toHaveCount(0);
    },
  },
  "Delete my data": {
    async reach(app) {
      await app.open("/settings");
      return app.button("Delete my data");
    },
    check: (app) => expect(app.dialog("Delete your data?")).toBeVisible(),
  },
  "a choice that closes its menu": {
    async reach(app) {
      await app.open();
      await app.press(/^Order/);
      return app.overlay().getByRole("radio").last();
    },
    async check(app) {
      await expect(app.overlay()).toBeHidden();
      await expect(app.button(/^Order/)).toBeVisible();
    },
  },
};

const COUNTS_TWICE = {
  "Next step": {
    async reach(app) {
      await app.open(`/recipe/${SOUP.id}/cook`);
      return app.button("Next step");
    },
    check: (app) => app.sees(/^Step 2 of/),
  },
  "a row of the list": {
    async reach(app) {
      await app.open();
      await app.shopFor(SOUP);
      return app.listRows.first();
    },
    check: (app) => expect(app.screen.getByRole("checkbox", { checked: true })).toHaveCount(0),
  },
};

for (const [times, cases] of Object.entries({ once: COUNTS_ONCE, twice: COUNTS_TWICE })) {
  for (const [name, { reach, check }] of Object.entries(cases)) {
    test(`a double tap on ${name} counts ${times}`, async ({ app }) => {
      await doubleTap(await reach(app));
      await check(app);
    });
  }
}

test("a quick tap on the next button is not lost", async ({ app }) => {
  await app.visit(SOUP);
  await tapQuickly(app.button("Add to Queue"), app.button("Add to Shopping List"));
  await expect(app.button("Remove from Queue")).toBeVisible();
  await app.sees(/^Added .* to your list/);
});

test("a double click on a choice selects nothing on the page", async ({ app, page }) => {
  await app.visit(SOUP);
  await app.checkbox("Favorite").dblclick();
  expect(await page.evaluate(() => getSelection().isCollapsed)).toBe(true);
});

test("a key is not held back by a tap, or by another key", async ({ app, page }) => {
  await app.visit(SOUP);
  await app.press("Add to Queue");
  await page.keyboard.press("Enter");
  await expect(app.button("Add to Queue")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(app.button("Remove from Queue")).toBeVisible();
});
