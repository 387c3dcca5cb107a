import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { editRecipe, removeRecipe } from "./support/site.js";
import { test } from "./support/test.js";

const REMOVED = "Recipe no longer available";

/** From the recipe's screen, through every other that shows a record of it, and back. */
async function onEveryScreen(app, check) {
  const checkOn = async (heading) => {
    await expect(app.heading(heading)).toBeVisible();
    await test.step(heading, () => check(app.screen));
  };
  await check(app.screen);
  await app.press(/^Cooked /);
  await checkOn("Cooked History");
  await app.tab("Queue");
  await checkOn("Cooking Queue");
  await app.tab("Shopping");
  await app.radio("By Recipe").click();
  await checkOn("Shopping list");
  for (const name of ["Favorites", "My notes"]) {
    await app.openFromMore(name);
    await checkOn(name);
    await app.press("Back");
  }
  await app.tab("History");
  await app.meals.getByRole("button").first().click();
}

/** The update arrives while the app is open, as it returns to the foreground a day later. */
async function update({ app, site }, edit) {
  await site.release(edit);
  await app.returnAfter("25:00:00");
}

test.beforeEach(({ app }) => app.recordEverything(SOUP));

test("a removed recipe keeps its records, and comes back renamed", async ({ app, site }) => {
  const records = await app.storedRecords();
  await update({ app, site }, removeRecipe(SOUP));
  await onEveryScreen(app, (screen) =>
    expect(screen).toContainText(`${REMOVED}Was: ${SOUP.title}`),
  );
  await expect(app.button(/^My note/i)).toContainText("More sage.");

  await update(
    { app, site },
    editRecipe(SOUP, (soup) => (soup.title = "Golden Soup")),
  );
  await onEveryScreen(app, async (screen) => {
    await expect(screen).toContainText("Golden Soup");
    await expect(screen).not.toContainText(new RegExp(`${REMOVED}|${SOUP.title}|Changed:`));
  });
  expect(await app.storedRecords()).toEqual(records);
});

test("a removed recipe's rows still follow the units, into the e-mail", async ({ app, site }) => {
  await update({ app, site }, removeRecipe(SOUP));
  await app.sees(REMOVED);
  await app.open("/settings");
  await app.radio("Metric").click();
  await app.open("/shopping");
  await app.radio("By Recipe").click();
  await expect(app.listRow(/coconut milk$/)).toContainText("500 ml");
  expect(await app.mailBody()).toContain(`${REMOVED} (Was: ${SOUP.title})`);
});

test("a lost nut-free flag shows everywhere until it is acknowledged", async ({ app, site }) => {
  const notice = "Changed: no longer nut-free";
  await update(
    { app, site },
    editRecipe(SOUP, (soup) => {
      soup.freeOf.nut = false;
      Object.assign(soup.ingredients[1], { name: "pecans", allergens: ["nut"] });
    }),
  );
  await app.sees(/^Contains: tree nuts/);
  await app.restart();
  await onEveryScreen(app, (screen) => expect(screen).toContainText(notice));
  await expect(app.heading(SOUP.title)).toBeVisible();
  await expect(app.screen.getByText("Nut-free", { exact: true })).toBeHidden();

  await app.press("Got it");
  await app.restart();
  await onEveryScreen(app, async (screen) => {
    await expect(screen).toContainText(SOUP.title);
    await expect(screen).not.toContainText(notice);
  });
});

test("a lost size becomes the nearest one, with a notice", async ({ app, site }) => {
  const notice = "Changed: no longer offered for 8, so it is set to 6 servings";
  await update(
    { app, site },
    editRecipe(SOUP, (soup) => (soup.servingOptions = [2, 4, 6])),
  );
  await app.sees(notice);
  await expect(app.radio("6 servings")).toBeChecked();

  await app.open("/queue");
  await expect(app.queueRow(SOUP)).toContainText(/6 servings.*to buy/);
  await app.sees(notice);
  await app.press("Got it");
  await expect(app.text(notice)).toBeHidden();
  await app.tab("Shopping");
  await app.sees(`An update changed what to buy for ${SOUP.title}.`);
});

test("a lost swap brings the butter back, and says so", async ({ app, site }) => {
  await app.swapSwitch.click();
  await app.press("Update queue with coconut oil");
  await app.press("Add to Shopping List");
  await update(
    { app, site },
    editRecipe(SOUP, ({ ingredients }) => {
      const butter = ingredients.find(({ name }) => name === "butter");
      Object.assign(butter, { dairySwap: null, swap: undefined, swaps: undefined });
    }),
  );
  await onEveryScreen(app, (screen) =>
    expect(screen).toContainText("Changed: no longer has a non-dairy swap"),
  );
  await expect(app.ingredient(/^4 tbsp butter$/)).toBeVisible();
  await expect(app.swapSwitch).toBeHidden();
  await app.sees("Contains: dairy, coconut, celery");
});

test("a note being typed outlives its recipe", async ({ app, page, site }) => {
  await app.press("Notes");
  await app.textbox("Your note").fill("Less salt.");
  await Promise.all([
    page.waitForResponse("**/catalog/v*"),
    update({ app, site }, removeRecipe(SOUP)),
  ]);
  await app.press("Save");
  await app.sees(REMOVED);
  await expect(app.button(/^My note/i)).toContainText("Less salt.");
});
