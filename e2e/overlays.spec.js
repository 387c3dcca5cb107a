import { expect } from "@playwright/test";
import { setTextSize } from "../dev/chromium.js";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

test("a toast moves clear of the next screen's main button", async ({ app }) => {
  await app.open();
  await app.queue(SOUP);
  await app.tab("Browse");
  await app.checkbox(`Favorite ${SOUP.title}`).dblclick();
  await app.sees("Removed from Favorites");
  await app.tab("Queue");
  await app.button("Add all to shopping list").waitFor();
  await app.settle();
  const button = await app.button("Add all to shopping list").boundingBox();
  const undo = await app.button("Undo").boundingBox();
  expect(undo.y + undo.height).toBeLessThan(button.y);
});

test("a toast's two actions stay side by side on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.visit(SOUP);
  await app.press("Add to Queue");
  const day = await app.button("Pick a day").boundingBox();
  const undo = await app.button("Undo").boundingBox();
  expect(undo.y).toBe(day.y);
});

test.describe("a toast over a sheet on a small phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  async function spanOf(...parts) {
    const boxes = await Promise.all(parts.map((part) => part.boundingBox()));
    const edges = boxes.flatMap(({ y, height }) => [y, y + height]);
    return { top: Math.min(...edges), bottom: Math.max(...edges) };
  }

  /** From the top down, once it is known that no two of them overlap. */
  async function orderOfParts(app, mainButton) {
    await app.button("Undo").waitFor();
    await app.settle();
    const sheet = app.overlay();
    const spans = Object.entries({
      toast: await spanOf(sheet.getByRole("status").locator("> *")),
      head: await spanOf(sheet.getByRole("heading", { level: 1 }), app.button("Close")),
      button: await spanOf(app.button(mainButton)),
    }).toSorted(([, a], [, b]) => a.top - b.top);
    const edges = spans.flatMap(([, { top, bottom }]) => [top, bottom]);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    return spans.map(([name]) => name);
  }

  for (const [textSize, overShortSheet] of [
    [100, ["toast", "head", "button"]],
    [200, ["head", "toast", "button"]],
  ]) {
    test(`hides no title, Close or main button with text at ${textSize}%`, async ({
      app,
      page,
    }) => {
      await setTextSize(page, textSize);
      await app.visit(SOUP);
      await app.press("Add to Queue");
      await app.press("Mark Cooked");
      expect(await orderOfParts(app, "Save")).toEqual(overShortSheet);

      await app.open();
      await app.press("Filters");
      for (const flag of ["Nut-free", "Egg-free"]) await app.checkbox(flag).click();
      await app.press("Keep for my household");
      expect(await orderOfParts(app, /^Show \d+ recipes/)).toEqual(["head", "toast", "button"]);
    });
  }
});

test("a sheet's title and Close stay put while it scrolls", async ({ app }) => {
  await app.open();
  await app.press("Filters");
  await app.settle();
  const places = () =>
    Promise.all([app.heading("Filters"), app.button("Close")].map((each) => each.boundingBox()));
  const before = await places();
  await app.checkbox("Slow Hearth").scrollIntoViewIfNeeded();
  await expect(app.checkbox("Nut-free")).not.toBeInViewport();
  expect(await places()).toEqual(before);
});

test("the browser's Back does not take a typed comment with it", async ({ app, page }) => {
  await app.open();
  await app.openRecipe(SOUP.title);
  await app.press("Mark Cooked");
  await app.textbox("Comment (optional)").fill("Froze half.");
  await page.goBack();
  await app.choose("Save");
  await app.tab("History");
  await expect(app.meals).toContainText(["Froze half."]);
});

test("Add an item opens ready for typing", async ({ app }) => {
  await app.open("/shopping");
  await app.press("Add an item");
  await expect(app.textbox("Item")).toBeFocused();
});

test("a question about deleting starts on Cancel", async ({ app }) => {
  await app.open("/settings");
  await app.press("Delete my data");
  await expect(app.button("Cancel")).toBeFocused();
});

const WAYS_TO_PRESS = {
  pointer: (button) => button.click(),
  async keyboard(button) {
    await button.page().keyboard.press("Shift+Tab");
    await expect(button).toBeFocused();
    await button.page().keyboard.press("Enter");
  },
};

for (const [way, press] of Object.entries(WAYS_TO_PRESS)) {
  test(`Undo can be reached over an open sheet by ${way}`, async ({ app }) => {
    await app.visit(SOUP);
    await app.checkbox("Favorite").dblclick();
    await app.press("Mark Cooked");
    await app.settle();
    await press(app.dialog("Mark Cooked").getByRole("button", { name: "Undo" }));
    await app.choose("Close");
    await expect(app.checkbox("Favorite")).toBeChecked();
  });
}
