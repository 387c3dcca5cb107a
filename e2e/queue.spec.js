import { expect } from "@playwright/test";
import { drag, POINTERS, swipeLeft } from "./support/gestures.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const expectOrder = (app, ...recipes) =>
  expect.poll(app.queueOrder).toEqual(recipes.map(({ title }) => title));

/** `act(recipe, name)` reaches a row's action, by whatever means. */
async function favoriteRemoveAndCook(app, act) {
  await app.open();
  await app.queue(SOUP, CHICKEN);
  await act(SOUP, "Favorite");
  await app.sees("Added to Favorites");

  await act(CHICKEN, "Remove");
  await expectOrder(app, SOUP);
  await app.press("Undo");
  await expectOrder(app, SOUP, CHICKEN);

  await act(SOUP, "Mark Cooked");
  await app.choose("Save");
  await expect(app.dialog("Remove from queue?")).toBeVisible();
  await app.choose("Yes");
  await expectOrder(app, CHICKEN);
}

for (const pointer of Object.keys(POINTERS)) {
  test.describe(`by ${pointer}`, () => {
    test.use({ hasTouch: pointer === "touch" });

    test("dragging a handle reorders the queue for good", async ({ app }) => {
      await app.open();
      await app.queue(SOUP, CHICKEN);
      await expectOrder(app, SOUP, CHICKEN);
      await drag(app.queueRow(SOUP).getByTestId("drag-handle"), pointer, { down: 170 });
      await expectOrder(app, CHICKEN, SOUP);
      await app.restart();
      await expectOrder(app, CHICKEN, SOUP);
    });

    test("a swipe offers Favorite, Remove and Mark Cooked", async ({ app }) => {
      await favoriteRemoveAndCook(app, async (recipe, name) => {
        await swipeLeft(app.button(recipe.title), pointer);
        const action = app.queueRow(recipe).getByRole("button", { name, exact: true });
        await (pointer === "touch" ? action.tap() : action.click());
      });
    });

    test("a swiped row closes on a tap, and then opens its recipe", async ({ app, page }) => {
      await app.open();
      await app.queue(SOUP);
      await swipeLeft(app.button(SOUP.title), pointer);
      await app.button("Favorite").hover();
      const position = { x: 20, y: 20 };
      const row = app.queueRow(SOUP);
      await (pointer === "touch" ? row.tap({ position }) : row.click({ position }));
      await expect(app.button("Remove")).toBeHidden();
      await expect(page).toHaveURL(/\/queue$/);

      await app.press(SOUP.title);
      await expect(app.button("Remove from Queue")).toBeVisible();
    });
  });
}

test.describe(() => {
  test.use({ hasTouch: true });

  test("a finger on a row scrolls a long queue", async ({ app }) => {
    await app.open("/queue");
    await app.press("Fill my week");
    await app.choose("Add 7 dinners to the queue");
    await expect(app.queueRows).toHaveCount(7);
    await drag(app.queueRows.nth(1), "touch", { down: -300 });
    await expect(app.heading("Cooking Queue")).not.toBeInViewport();
  });
});

test("a row's menu does all that a swipe does", async ({ app }) => {
  await favoriteRemoveAndCook(app, ({ title }, name) => app.fromMenu(`Actions for ${title}`, name));
});

test("the menus move rows, and clear the queue with Undo", async ({ app }) => {
  await app.open();
  await app.queue(SOUP, CHICKEN);
  await app.fromMenu(`Actions for ${SOUP.title}`, "Move down");
  await expectOrder(app, CHICKEN, SOUP);

  await app.fromMenu("Queue menu", "Clear queue");
  await expectOrder(app);
  await app.press("Undo");
  await expectOrder(app, CHICKEN, SOUP);
  await app.fromMenu(`Actions for ${SOUP.title}`, "Move up");
  await expectOrder(app, SOUP, CHICKEN);
});

test("the week strip plans days, which reorder only on request", async ({ app, page }) => {
  const days = page.getByRole("group", { name: "This week" }).getByRole("button", { name: ":" });
  await app.open();
  await app.queue(SOUP, CHICKEN);
  await expect(days).toHaveText(["Today", "Thu", "Fri", "Sat", "Sun", "Mon", "Tue"]);

  await app.press("Monday: nothing planned");
  await expect(app.overlay()).toContainText(/From your queue.*Suggestions/);
  await app.choose(SOUP.title);
  await app.queueRow(CHICKEN).getByRole("button", { name: "Days: No day" }).click();
  await app.checkbox("Thursday").click();
  await app.checkbox("Friday").click();
  await app.choose("Done");

  await expect(app.button(`Monday: ${SOUP.title}`)).toBeVisible();
  await expect(app.button(`Friday: ${CHICKEN.title}`)).toBeVisible();
  await app.sees("2 recipes · 3 of 7 days planned");
  await expectOrder(app, SOUP, CHICKEN);
  await app.fromMenu("Queue menu", "Sort by day");
  await expectOrder(app, CHICKEN, SOUP);
});

test("Fill my week queues nothing until it is accepted", async ({ app }) => {
  await app.open("/queue");
  await app.press("Fill my week");
  await app.choose("Close");
  await app.sees("Queue recipes you want to try this week.");

  await app.press("Fill my week");
  await app.press("Skip Saturday");
  await expect(app.button("Add 6 dinners to the queue")).toBeVisible();
  const proposed = await app.overlay().textContent();
  await app.press("Replace Thursday's dinner");
  await expect(app.overlay()).not.toHaveText(proposed);
  await app.choose("Add 6 dinners to the queue");
  await expect(app.button(/nothing planned$/)).toHaveText(["Sat"]);
});

test("a row says when the list no longer matches it", async ({ app }) => {
  await app.open();
  await app.queue(SOUP);
  await app.press("Add all to shopping list");
  await app.sees("On list");
  await app.press("Add all to shopping list");
  await app.sees("Already on your list. Nothing changed.");

  await app.press("Size: 4 servings");
  await app.choose("8 servings", "radio");
  await app.press("List has 4 servings · Update");
  await app.sees("On list");
  await app.swapSwitch.click();
  await app.press("List has the dairy · Update");
  await app.tab("Shopping");
  await expect(app.listRow("4 tbsp coconut oil")).toBeVisible();
  await expect(app.listRow(/tbsp butter$/)).toBeHidden();
});
