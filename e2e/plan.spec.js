// The clock starts on Wednesday, January 13.
import { expect } from "@playwright/test";
import { drag } from "../dev/gestures.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { removeRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const dayButton = (app, name) => app.button(new RegExp(`^${name}`));
const section = (app, name) => app.overlay().getByRole("group", { name, exact: true });

async function tapsOf(page, job) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => (window.taps += 1), { capture: true });
  });
  await job();
  return page.evaluate(() => window.taps);
}

test.describe("taps", () => {
  test("a card goes to Tuesday, at the household's size, in 3", async ({ app, page }) => {
    await app.open("/settings/diet");
    await app.press("More servings");
    await app.press("More servings");
    await app.press("Back");
    await app.search(SOUP.title);
    expect(await tapsOf(page, () => app.planFromCard(SOUP.title, "Tuesday, Jan 19"))).toBe(3);
    await app.tab("Queue");
    await expect(app.button(`Tuesday, Jan 19: ${SOUP.title}`)).toBeVisible();
    await expect(app.queueRow(SOUP)).toContainText("6 servings");
  });

  test("tonight's dinner is 1 from launch", async ({ app, page }) => {
    await app.plan([CHICKEN, "Thursday, Jan 14"]);
    await app.tab("Browse");
    await app.restartNextDay();
    await expect(app.button(/^Who do you cook for/)).toBeHidden();
    expect(await tapsOf(page, () => app.press("Start cooking"))).toBe(1);
    await expect(page).toHaveURL(new RegExp(`/recipe/${CHICKEN.id}/cook`));
  });

  test("two nights swap in 3", async ({ app, page }) => {
    await app.plan([SOUP, "Thursday, Jan 14"], [CHICKEN, "Friday, Jan 15"]);
    const taps = await tapsOf(page, async () => {
      await dayButton(app, "Thursday").click();
      await app.fromMenu("Swap days", /^Friday, Jan 15/);
    });
    expect(taps).toBe(3);
    await expect(app.button(`Thursday, Jan 14: ${CHICKEN.title}`)).toBeVisible();
    await expect(app.button(`Friday, Jan 15: ${SOUP.title}`)).toBeVisible();
  });

  test("yesterday's dinner is cooked in 2, and Undo takes all of it back", async ({
    app,
    page,
  }) => {
    await app.plan([SOUP, "Today"]);
    await app.press("Add all to shopping list");
    await app.sees(/ to buy$/);
    await app.returnAfter("25:00:00");
    await app.sees("Nothing planned yet");
    async function confirm() {
      await app.press("Cooked");
      await expect(app.dialog("Remove from queue?")).toContainText("ingredients are off your list");
      await app.choose("Yes");
    }
    await confirm();
    await app.press("Undo");
    expect(await tapsOf(page, confirm)).toBe(2);
    await app.sees("Queue recipes you want to try this week.");
    await app.tab("History");
    await expect(app.meals).toHaveText([/Wed, Jan 13/]);
    await app.tab("Shopping");
    await app.sees("Add ingredients from a recipe.");
  });

  test("next week is planned and listed in 5, without what is only to try", async ({
    app,
    page,
  }) => {
    await app.open("/recipe/banana-walnut-loaf");
    await app.press("Add to Queue");
    await app.sees("Added to your queue");
    await app.open("/queue");
    const taps = await tapsOf(page, async () => {
      await app.press("Next week");
      await app.fromMenu("Fill my week", "Add 7 dinners to the queue");
      await app.fromMenu("Add all to shopping list", /^Only planned meals \(\d+\)$/);
    });
    expect(taps).toBe(5);
    await app.sees("7 of 7 days planned");
    await app.tab("Shopping");
    await app.radio("By Recipe").click();
    const body = await app.mailBody();
    expect(body).toMatch(/\(Wed, Jan 20\).*\(Tue, Jan 26\)/s);
    expect(body).not.toContain("Banana Walnut Loaf");
  });
});

test("a day's sheet builds a dinner, leftovers and a night out, which can be shared", async ({
  app,
}) => {
  await app.open("/queue");
  await dayButton(app, "Today").click();
  await app.overlay().getByRole("searchbox").fill(CHICKEN.title);
  await section(app, "Recipes").getByRole("button", { name: CHICKEN.title }).click();
  await section(app, "Add a side").getByRole("button").first().click();
  await expect(section(app, "Planned")).toContainText(new RegExp(`${CHICKEN.title}.*Side`));
  await app.choose("Done");

  await dayButton(app, "Thursday").click();
  await app.press("Leftovers");
  await section(app, "Leftovers").getByRole("button", { name: CHICKEN.title }).click();
  await app.choose("Done");
  await dayButton(app, "Friday").click();
  await app.press("Add a note");
  await app.textbox("Plan").fill("Eating out");
  await app.choose("Save");
  await app.choose("Done");

  await app.sees("3 of 7 days planned");
  const { text } = await app.fileSavedBy(() => app.fromMenu("Queue menu", "Share the week"));
  expect(text).toContain(`Jan 14: Leftovers of ${CHICKEN.title}\nFriday, Jan 15: Eating out\n`);

  await app.fromMenu(`Actions for ${CHICKEN.title}`, "Mark Cooked");
  await app.choose("Save");
  await app.choose("Yes");
  await app.sees(`Wednesday's ${CHICKEN.title}`);
  await app.sees("3 of 7 days planned");
});

test("a main that moves offers to take its side along", async ({ app }) => {
  await app.plan([CHICKEN, "Today"]);
  await dayButton(app, "Today").click();
  await section(app, "Add a side").getByRole("button").first().click();
  await app.choose("Done");
  await app.fromMenu(`Actions for ${CHICKEN.title}`, "Move to…");
  await app.choose(/^Friday, Jan 15/);
  await app.press("Side too");
  await expect(app.button(/^Today.*nothing planned$/)).toBeVisible();
  await expect(dayButton(app, `Friday, Jan 15: ${CHICKEN.title} and `)).toBeVisible();
});

test("a second date is shopped for, and outlasts the cooking of the first", async ({ app }) => {
  await app.plan([CHICKEN, "Today"]);
  await app.fromMenu(`Actions for ${CHICKEN.title}`, "Cook again on…");
  await app.choose(/^Sunday, Jan 17/);
  await app.press("Add all to shopping list");
  await app.sees("Added 2 meals to your list");
  await app.fromMenu(`Actions for ${CHICKEN.title}`, "Mark Cooked");
  await app.choose("Save");
  await expect(app.dialog("Remove from queue?")).toContainText("planned for Sunday");
  await app.choose("No");
  await expect(app.queueRows).toHaveText([/ to buy$/]);
});

test("a dish's menu plans its leftovers, on a later day only", async ({ app }) => {
  await app.plan([SOUP, "Thursday, Jan 14"]);
  await app.fromMenu(`Actions for ${SOUP.title}`, "Leftovers on…");
  await expect(app.overlay().getByRole("button", { name: /^Today/ })).toBeDisabled();
  await app.choose(/^Friday, Jan 15/);
  await expect(app.button(`Friday, Jan 15: Leftovers of ${SOUP.title}`)).toBeVisible();
});

test("leftovers of a dish that is too small come with the offer of a larger size", async ({
  app,
}) => {
  await app.open("/settings/diet");
  await app.press("Fewer servings");
  await app.plan([SOUP, "Thursday, Jan 14"]);
  await expect(app.queueRow(SOUP)).toContainText("2 servings");
  await app.fromMenu(`Actions for ${SOUP.title}`, "Leftovers on…");
  await app.choose(/^Friday, Jan 22/);
  await app.press("Cook 4 servings");
  await expect(app.queueRows).toContainText(["4 servings", `${SOUP.title}, from the freezer`]);
});

test("dragging a dish onto another day moves it there", async ({ app }) => {
  await app.plan([SOUP, "Thursday, Jan 14"], [CHICKEN, "Saturday, Jan 16"]);
  await drag(app.queueRow(SOUP).getByTestId("drag-handle"), "mouse", { down: 110 });
  await expect(app.button(`Saturday, Jan 16: ${CHICKEN.title} and ${SOUP.title}`)).toBeVisible();
});

test("dropping a dish on the strip moves it to a day that has no row", async ({ app }) => {
  await app.plan([SOUP, "Thursday, Jan 14"], [CHICKEN, "Saturday, Jan 16"]);
  const handle = app.queueRow(CHICKEN).getByTestId("drag-handle");
  await handle.hover();
  const from = await handle.boundingBox();
  const to = await dayButton(app, "Monday, Jan 18").boundingBox();
  await drag(handle, "mouse", { right: to.x - from.x, down: to.y - from.y });
  await expect(app.button(`Monday, Jan 18: ${CHICKEN.title}`)).toBeVisible();
  await expect(app.button(`Thursday, Jan 14: ${SOUP.title}`)).toBeVisible();
});

test.describe("Fill my week", () => {
  const proposal = (app, day) => section(app, day).getByRole("button").first();

  async function lookAtThursday(app) {
    await app.open("/queue");
    await app.press("Fill my week");
    await proposal(app, "Thursday, Jan 14").click();
    await expect(app.overlay().getByRole("list", { name: "Ingredients" })).toBeVisible();
    return app.overlay().getByRole("heading").first().textContent();
  }

  test("queues nothing until it is accepted", async ({ app }) => {
    await app.open("/queue");
    await app.fromMenu("Fill my week", "Close");
    await app.sees("Queue recipes you want to try this week.");

    await app.press("Fill my week");
    await app.press("Skip Saturday");
    const proposed = await proposal(app, "Thursday, Jan 14").textContent();
    await app.press("Replace Thursday's dinner");
    await expect(proposal(app, "Thursday, Jan 14")).not.toHaveText(proposed);
    await app.choose("Add 6 dinners to the queue");
    await expect(app.button(/nothing planned$/)).toHaveText(["Sat 16"]);
  });

  test("gives a dish's size only where it is not the one asked for", async ({ app }) => {
    await app.open("/queue");
    await app.press("Fill my week");
    await expect(app.radio("4 servings")).toBeChecked();
    await expect(proposal(app, "Thursday, Jan 14")).toContainText("min");
    await expect(app.overlay()).not.toContainText("4 servings");
  });

  test("leaves out a dish for good, until Settings undoes that", async ({ app }) => {
    const title = await lookAtThursday(app);
    await app.choose("Never suggest this");
    await expect(app.dialog("Fill my week")).not.toContainText(title);
    await app.choose("Add 7 dinners to the queue");
    await app.openFromMore("Settings");
    await app.fromMenu(/^Never suggested/, title);
    await expect(app.button(/^Never suggested/)).toBeHidden();
  });

  test("drops a dish that an update removes while it is open", async ({ app, site }) => {
    const title = await lookAtThursday(app);
    await app.choose("Close");
    await site.release(removeRecipe(site.catalog.recipes.find((each) => each.title === title)));
    await app.returnAfter("25:00:00");
    await expect(app.overlay()).not.toContainText(title);
    await app.choose("Add 6 dinners to the queue");
    await app.sees("6 of 7 days planned");
    await expect(app.screen).not.toContainText(/no longer available|Did you cook this/i);
  });

  test("gives a family without nuts, eggs or dairy four different weeks", async ({ app, site }) => {
    test.slow();
    await app.open("/settings/diet");
    await app.addPerson("Youngest", "Nut-free", "Egg-free", "Dairy-free");
    await app.open("/queue");
    const titles = site.catalog.recipes.map(({ title }) => title);
    const weeks = [];
    for (let week = 0; week < 4; week += 1) {
      await app.fromMenu("Fill my week", "Add 7 dinners to the queue");
      await app.sees("7 of 7 days planned");
      const days = await app.button(/ \d+: /).evaluateAll((all) => all.map((day) => day.ariaLabel));
      weeks.push(titles.filter((title) => days.some((day) => day.includes(`: ${title}`))));
      await app.returnAfter(7 * 24 * 60 * 60 * 1000);
      await app.fromMenu("Cooked all", "Yes");
    }
    expect(new Set(weeks.map((week) => week.join())).size).toBe(4);
    for (const [index, week] of weeks.slice(1).entries()) {
      expect(week.filter((dinner) => weeks[index].includes(dinner))).toEqual([]);
    }
  });
});
