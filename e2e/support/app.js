import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { readStored } from "../../dev/browserStorage.js";
import { driveSteadily } from "../../dev/steadyDriver.js";
import { everyCard } from "./everyCard.js";

const RECORD_KINDS = ["favorites", "notes", "queue", "history", "shopping"];

/** A list row is spoken as "2 tbsp butter; Unsalted". This matches what precedes the semicolon. */
function spokenFirst(line) {
  const words = line.source ? `[^;]*${line.source}` : `${line.replace(/[.+()]/g, "\\$&")}$`;
  return new RegExp(`^${words.replace(/\$$/, "(;|$$)")}`);
}

/** The driver, with the look-ups and errands that many tests share. */
export function driveApp(page, url) {
  const driver = driveSteadily(page, url);
  const screen = page.getByRole("main");
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });

  const app = {
    ...driver,
    screen,
    text,
    cards: screen.getByTestId("recipe-card"),
    resultCount: screen.getByText(/^\d+ of \d+ recipes$/),
    ingredients: screen.getByRole("list", { name: "Ingredients" }).getByRole("listitem"),
    steps: screen.getByRole("list", { name: "Steps" }).getByRole("listitem"),
    swapSwitch: page.getByRole("switch", { name: "Use non-dairy swap" }),
    queueRows: screen.getByTestId("queue-row"),
    listRows: screen.getByRole("checkbox"),
    meals: screen.getByTestId("history-entry"),
    groupHeadings: screen.getByRole("heading", { level: 2 }),
    updateBanner: text("Update failed, using saved recipes"),
    heading: (name) => page.getByRole("heading", { name, exact: true }).first(),
    dialog: (name) => page.getByRole("dialog", { name }),
    queueRow: ({ title }) => page.getByRole("group", { name: title }),
    ingredient: (words) => app.ingredients.filter({ hasText: words }),
    listRow: (line) => screen.getByRole("checkbox", { name: spokenFirst(line) }),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    visit: ({ id }) => driver.open(`/recipe/${id}`),

    /** A launch at which a check for updates is due. */
    async restartNextDay() {
      await page.clock.fastForward("25:00:00");
      await app.restart();
    },

    /** Brings the app back to the foreground once `absence` ("hh:mm:ss") has passed. */
    async returnAfter(absence) {
      await page.clock.fastForward(absence);
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    },

    async openFromMore(name) {
      await driver.tab("More");
      await driver.press(new RegExp(`^${name}`));
    },

    /** From any tab: opens the recipe, does `errand` there, and comes back to Browse. */
    async onRecipe({ title }, errand) {
      await driver.openRecipe(title);
      await errand();
      await driver.press("Back");
    },

    async queue(...recipes) {
      for (const each of recipes) await app.onRecipe(each, () => driver.press("Add to Queue"));
      await driver.tab("Queue");
    },

    /** Opens the app, plans each `[recipe, day]` and goes to the Queue. */
    async plan(...meals) {
      await driver.open();
      for (const [{ title }, day] of meals) {
        await driver.search(title);
        await driver.planFromCard(title, day);
      }
      await driver.tab("Queue");
    },

    async shopFor(...recipes) {
      for (const each of recipes) {
        await app.onRecipe(each, () => driver.press("Add to Shopping List"));
      }
      await driver.tab("Shopping");
    },

    async writeNote(note) {
      await driver.press("Notes");
      await driver.textbox("Your note").fill(note);
      await driver.press("Save");
      await driver.textbox("Your note").waitFor({ state: "hidden" });
    },

    async markCooked({ day, comment } = {}) {
      await driver.press("Mark Cooked");
      if (day) await driver.textbox("Date").fill(day);
      if (comment) await driver.textbox("Comment (optional)").fill(comment);
      await driver.choose("Save");
    },

    async addItem(name, aisle) {
      await driver.press("Add an item");
      await driver.textbox("Item").fill(name);
      if (aisle) await page.getByRole("combobox", { name: "Aisle" }).selectOption(aisle);
      await driver.choose("Add to list");
    },

    /** Makes one record of every kind about the recipe, and stays on its screen. */
    async recordEverything(recipe) {
      await app.visit(recipe);
      await driver.checkbox("Favorite").click();
      await app.writeNote("More sage.");
      await app.markCooked({ comment: "Froze half." });
      await driver.radio("8 servings").click();
      await driver.press("Add to Queue");
      await driver.press("Add to Shopping List");
      await app.sees("Added 1 recipe to your list");
    },

    storedRecords: () =>
      Promise.all(
        RECORD_KINDS.map(async (kind) => JSON.parse(await readStored(page, `arrowroot.${kind}`))),
      ),

    /** The address that `action` hands to the system's browser or mail app. */
    async linkOpenedBy(action) {
      await action();
      await expect.poll(() => page.evaluate(() => window.openedLinks.length)).toBe(1);
      return new URL(await page.evaluate(() => window.openedLinks.pop()));
    },

    async mailBody() {
      const link = await app.linkOpenedBy(() => driver.fromMenu("List menu", "E-mail"));
      expect(link.href).toMatch(/^mailto:\?subject=[^&]+&body=[^&#]+$/);
      return link.searchParams.get("body");
    },

    async fileSavedBy(action) {
      const [download] = await Promise.all([page.waitForEvent("download"), action()]);
      const text = await readFile(await download.path(), "utf8");
      return { name: download.suggestedFilename(), text };
    },

    /** Lists that recycle or drag their rows keep them out of order in the document. */
    textsFromTop: (locator) =>
      locator.evaluateAll((elements) =>
        elements
          .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.ariaLabel ?? element.textContent),
      ),

    queueOrder: () => app.textsFromTop(app.queueRows),

    drawnCards: () =>
      app.cards.getByRole("button").evaluateAll((cards) => cards.map((card) => card.ariaLabel)),
    everyCard: () => everyCard(app.cards),
  };
  return app;
}

/** The lines of an e-mail under one heading. */
export const mailGroup = (body, title) =>
  body.split("\r\n\r\n").find((group) => group.startsWith(`${title}\r\n`));
