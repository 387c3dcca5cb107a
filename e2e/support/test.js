import { test as base, expect } from "@playwright/test";
import { START_TIME } from "../../dev/chromium.js";
import { driveApp } from "./app.js";
import { startSite } from "./site.js";

const PLAYWRIGHTS_OWN = /Service Worker registration blocked by Playwright/;

/** What Chromium itself logs when a request fails. */
export const FAILED_REQUEST = /^Failed to load resource/;

function recordOpenedLinks() {
  window.openedLinks = [];
  window.open = (address) => window.openedLinks.push(address);
}

function turnOnDataSaver() {
  Object.defineProperty(navigator.connection, "saveData", { value: true });
}

export const test = base.extend({
  startTime: [START_TIME, { option: true }],

  /** A pattern for the console errors that a test brings about on purpose. */
  expectedErrors: [null, { option: true }],

  /** The browser's Data Saver, which spares each test the download of every card's picture. */
  savesData: [true, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async site({}, use) {
    const site = await startSite();
    await use(site);
    await site.close();
  },

  /** Fails the test on a request to a third party, or on anything unexpected in the console. */
  async context({ context, site, startTime, expectedErrors, savesData }, use) {
    const complaints = [];
    context.on("request", (request) => {
      const { origin, protocol, href } = new URL(request.url());
      if (origin !== site.url && protocol !== "data:") complaints.push(`Request to ${href}`);
    });
    context.on("weberror", (failure) => complaints.push(`Uncaught ${failure.error()}`));
    context.on("console", (message) => {
      const text = message.text();
      const isExpected = PLAYWRIGHTS_OWN.test(text) || expectedErrors?.test(text);
      if (["error", "warning"].includes(message.type()) && !isExpected) complaints.push(text);
    });
    await context.clock.install({ time: startTime });
    await context.addInitScript(recordOpenedLinks);
    if (savesData) await context.addInitScript(turnOnDataSaver);
    await use(context);
    expect(complaints).toEqual([]);
  },

  app: ({ page, site }, use) => use(driveApp(page, site.url)),
});
