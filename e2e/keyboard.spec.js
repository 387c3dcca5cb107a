import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

const MOST_TABS = 80;

async function tabTo(target, key = "Tab") {
  await target.waitFor();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs += 1) {
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
}

async function reachAndPress(target, key = "Enter") {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

/** Presses Tab `times`, and names each stop for which `isWrong` holds in the page. */
async function wrongStops(page, times, isWrong) {
  const stops = [];
  for (let tabs = 0; tabs < times; tabs += 1) {
    await page.keyboard.press("Tab");
    const focused = await page.evaluateHandle(() => document.activeElement);
    if (await focused.evaluate(isWrong)) {
      stops.push(await focused.evaluate((element) => element.ariaLabel ?? element.textContent));
    }
  }
  return stops;
}

test("the core job can be done by keyboard alone", async ({ app, page }) => {
  const tab = (name) => page.getByRole("tab", { name });
  await app.open();
  await reachAndPress(app.button("Filters"));
  await reachAndPress(app.checkbox("Nut-free"), "Space");
  await reachAndPress(app.checkbox("Egg-free"), "Space");
  await reachAndPress(app.button(/^Show /));
  await expect(app.button("Filters, 2 active")).toBeFocused();

  await tabTo(page.getByRole("searchbox"), "Shift+Tab");
  await page.keyboard.type("squash soup");
  await expect(app.cards).toHaveCount(1);
  await reachAndPress(app.cards.getByRole("button"));
  await reachAndPress(app.radio("8 servings"), "Space");
  await reachAndPress(app.button("Add to Queue"));
  await reachAndPress(app.button("Back"));

  await reachAndPress(tab("Queue"));
  await reachAndPress(app.button("Add all to shopping list"));
  await reachAndPress(tab("Shopping"), "Space");
  await reachAndPress(app.listRow("4 tbsp butter"), "Space");
  await reachAndPress(app.button("List menu"));
  const link = await app.linkOpenedBy(() => reachAndPress(app.button("E-mail")));
  expect(link.searchParams.get("body")).toContain("[x] Butter: 4 tbsp");
});

for (const [path, opener] of [
  ["/", "Filters"],
  ["/", /^Order/],
  ["/queue", "Fill my week"],
  ["/shopping", "Add an item"],
  [`/recipe/${SOUP.id}`, "Mark Cooked"],
  ["/settings", "Delete my data"],
]) {
  test(`${opener} holds the focus until Escape hands it back`, async ({ app, page }) => {
    await app.open(path);
    await app.button(opener).press("Enter");
    await expect(app.overlay()).toBeVisible();
    expect(await wrongStops(page, 12, (element) => Boolean(element.closest("#root")))).toEqual([]);
    await page.keyboard.press("Escape");
    await expect(app.overlay()).toBeHidden();
    await expect(app.button(opener)).toBeFocused();
  });
}

test("Escape closes one sheet at a time, also from a text field", async ({ app, page }) => {
  await app.open();
  await app.button("Filters").press("Enter");
  await reachAndPress(app.button("Avoid an ingredient"));
  await reachAndPress(app.overlay().getByRole("searchbox"), "Escape");
  await expect(app.dialog("Ingredients to avoid")).toBeHidden();
  await expect(app.button("Avoid an ingredient")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(app.button("Filters")).toBeFocused();
});

test("Tab never reaches a screen that is not showing", async ({ app, page }) => {
  const isConcealed = (element) => Boolean(element.closest("[aria-hidden=true]"));
  await app.open();
  await app.queue(SOUP);
  for (const name of ["Shopping", "History", "More"]) await app.tab(name);
  expect(await wrongStops(page, 30, isConcealed)).toEqual([]);

  await app.press(/^Settings/);
  await expect(app.heading("Settings")).toBeVisible();
  expect(await wrongStops(page, 30, isConcealed)).toEqual([]);
});

test("a checked row keeps the focus as it sinks", async ({ app, page }) => {
  const squash = app.listRow(/butternut squash$/);
  await app.open();
  await app.shopFor(SOUP);
  await expect(app.listRows.first()).toContainText("Butternut squash");
  await squash.press("Space");
  await expect(app.listRows.first()).not.toContainText("Butternut squash");
  await page.keyboard.press("Space");
  await expect(squash).not.toBeChecked();
});

test("Tab goes through the cards in reading order, also past the first screens", async ({
  app,
  page,
}) => {
  const order = [];
  await app.open();
  await app.press(/^Order/);
  await app.choose("A–Z", "radio");
  await tabTo(app.button(/^Order/));
  for (let cards = 0; cards < 24; cards += 1) {
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
    const star = page.locator(":focus");
    await expect(star).toHaveAccessibleName(/^Favorite /);
    await expect(star).toBeInViewport();
    order.push(await star.getAttribute("aria-label"));
    await page.keyboard.press("Tab");
  }
  expect(order).toEqual([...new Set(order)].sort((a, b) => a.localeCompare(b)));
});

test("Back from a recipe returns the focus to its card", async ({ app }) => {
  const card = app.cards.getByRole("button").nth(1);
  await app.open();
  await card.press("Enter");
  await reachAndPress(app.button("Back"));
  await expect(card).toBeFocused();
});
