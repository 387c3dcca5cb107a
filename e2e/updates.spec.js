import { readFile } from "node:fs/promises";
import { MAX_DOWNLOAD_BYTES } from "@arrowroot/recipe-rules/storageLimit";
import { expect } from "@playwright/test";
import { readStored } from "../dev/browserStorage.js";
import { untilStill } from "../dev/stillness.js";
import { SOUP } from "./support/recipes.js";
import { dropConnection, editRecipe } from "./support/site.js";
import { FAILED_REQUEST, test } from "./support/test.js";

const MANIFEST = "/catalog/manifest.json";
const CATALOG = "/catalog/v";
const START_OF_BODY = '{"recipes": [';
const SIGN_IN_PAGE = "<!doctype html><h1>Sign in to the Wi-Fi</h1>";

const answering = (path, respond) => async (site) => {
  await site.release();
  site.answer(path, respond);
};
const sending = (path, body) => answering(path, (response) => response.send(body));
const failing = (path, status) => answering(path, (response) => response.sendStatus(status));
const editing = (edit) => (site) => site.release(editRecipe(SOUP, edit));
const adding = (name) => editing((soup) => (soup.ingredients[0].name = name));

/** By the cause that Settings gives, the updates that should end in it. */
const BAD_UPDATES = {
  "answered with an error": {
    "a 404": failing(CATALOG, 404),
    "a 500": failing(MANIFEST, 500),
  },
  "could not be reached": {
    "a dropped connection": answering(MANIFEST, dropConnection),
    "a cut-off body": answering(CATALOG, (response) =>
      response.write(START_OF_BODY, () => response.destroy()),
    ),
  },
  "not a recipe catalog": {
    "a captive portal": sending("/catalog/", SIGN_IN_PAGE),
    "half a file": sending(CATALOG, START_OF_BODY),
    "a malformed manifest": sending(MANIFEST, { version: "next" }),
  },
  "larger than this version": {
    "a body past the limit": answering(CATALOG, (response) =>
      response.end(Buffer.alloc(MAX_DOWNLOAD_BYTES + 1, " ")),
    ),
  },
  "did not pass Arrowroot's checks": {
    "a wrong count": (site) => site.release(undefined, { recipeCount: 3 }),
    "the body of the version before": (site) => sending(CATALOG, site.catalog)(site),
    "a grain": adding("brown rice"),
    gluten: adding("seitan"),
    corn: adding("cornstarch"),
    soy: adding("tofu"),
    "a legume": adding("peanuts"),
    "refined sugar": adding("brown sugar"),
    "an unlisted sweetener": adding("agave nectar"),
    "other dairy": adding("heavy cream"),
    "a missing flag": editing((soup) => delete soup.contains.soy),
    "a wrong type": editing((soup) => (soup.freeOf.nut = "yes")),
    "no catalog at all": sending(CATALOG, "null"),
  },
};

const checkButton = (app) => app.button("Check for updates");
const lastCheck = (app) => app.screen.getByTestId("last-check");
const checksMade = (site) => site.requests.filter((path) => path === MANIFEST).length;

/** Runs `failToUpdate` on Settings; then all must be as it was, and a good version must apply. */
async function expectNoHarmFrom({ app, site }, failToUpdate) {
  await app.recordEverything(SOUP);
  await app.open("/settings");
  const { version } = site;
  const records = await app.storedRecords();

  await failToUpdate();
  await app.restart();
  await app.sees(`Catalog version ${version}`);

  site.recover();
  await site.release(editRecipe(SOUP, (soup) => (soup.title = "Golden Soup")));
  await checkButton(app).click();
  await expect(lastCheck(app)).toContainText(/Updated\. You now have \d+ recipes/);
  await app.sees(`Catalog version ${site.version}`);
  await app.press("Back");
  await app.tab("Queue");
  await expect(app.queueRows).toContainText(["Golden Soup"]);
  expect(await app.storedRecords()).toEqual(records);
}

test.use({ expectedErrors: FAILED_REQUEST });

test("each bad update shows the banner and its cause, and harms nothing", async ({ app, site }) => {
  test.slow();
  const { version } = site;
  await expectNoHarmFrom({ app, site }, async () => {
    for (const [cause, updates] of Object.entries(BAD_UPDATES)) {
      for (const [name, serve] of Object.entries(updates)) {
        await test.step(name, async () => {
          site.recover();
          await serve(site);
          await checkButton(app).click();
          await expect(app.updateBanner).toBeVisible();
          await expect(lastCheck(app)).toContainText(cause);
          await app.sees(`Catalog version ${version}`);
          await app.press("Dismiss");
          await expect(app.updateBanner).toBeHidden();
        });
      }
    }
  });
});

test("a body that stalls is given up after 15 seconds", async ({ app, page, site }) => {
  await expectNoHarmFrom({ app, site }, async () => {
    const start = START_OF_BODY + JSON.stringify(site.recipe(SOUP));
    await answering(CATALOG, (response) => response.type("json").write(start))(site);
    await checkButton(app).click();
    await expect(lastCheck(app)).toContainText("Downloading the recipes…");
    await page.clock.fastForward(15_000);
    await expect(lastCheck(app)).toContainText("took too long to answer");
    await expect(app.updateBanner).toBeVisible();
  });
});

test("a first launch at 5 KB a second finishes, and shows that it is getting on", async ({
  app,
  page,
  site,
}) => {
  const body = await readFile(`${site.publishedDir}${CATALOG}${site.version}.json.gz`);
  const asked = new Promise((resolve) => site.answer(CATALOG, resolve));
  await page.goto(site.url);
  const response = (await asked).type("json").set("Content-Encoding", "gzip");

  const counts = new Set();
  for (let sent = 0; sent < body.length; sent += 5000) {
    await page.clock.fastForward(1000);
    for (const count of await app.text(/^Received \d+ of/).allTextContents()) counts.add(count);
    await new Promise((resolve) => response.write(body.subarray(sent, sent + 5000), resolve));
    await untilStill(page);
  }
  response.end();
  await expect(app.cards.first()).toBeVisible();
  expect(body.length / 5000).toBeGreaterThan(15);
  expect(counts.size).toBeGreaterThan(1);
});

test("a bad body that a cache holds is passed over", async ({ app, site }) => {
  await app.open("/settings");
  await answering(CATALOG, (response, askHost) =>
    response.req.url.endsWith(".json") ? response.send(site.catalog) : askHost(),
  )(site);
  await checkButton(app).click();
  await app.sees(`Catalog version ${site.version}`);
  await expect(app.updateBanner).toBeHidden();
});

test("Settings says when and why the last check failed, also after a restart", async ({
  app,
  site,
}) => {
  const failure = /Last check failed Jan 14, 2027, 11:\d\d AM.*The recipe server answered with/;
  await app.open("/settings");
  await app.sees(new RegExp(`^${site.catalog.recipes.length} recipes, published `));
  await checkButton(app).click();
  await expect(lastCheck(app)).toContainText("up to date");

  await failing(MANIFEST, 500)(site);
  await app.returnAfter("25:00:00");
  await expect(app.updateBanner).toBeVisible();
  await expect(lastCheck(app)).toContainText(failure);
  await expect(lastCheck(app)).not.toContainText("up to date");
  await app.restart();
  await expect(lastCheck(app)).toContainText(failure);
  expect(checksMade(site)).toBe(3);
});

test("a captive portal does not use up the day's check", async ({ app, site }) => {
  await app.open("/settings");
  await sending("/catalog/", SIGN_IN_PAGE)(site);
  await app.returnAfter("25:00:00");
  await expect(app.updateBanner).toBeVisible();
  site.recover();
  await app.returnAfter("00:02:00");
  await app.sees(`Catalog version ${site.version}`);
  await expect(app.updateBanner).toBeHidden();
});

test("an equal or lower version does nothing", async ({ app, site }) => {
  const { version: lower } = site;
  await site.release();
  await app.open("/settings");
  for (const version of [lower + 1, lower]) {
    await site.release(undefined, { version });
    await app.restart();
    await checkButton(app).click();
    await expect(lastCheck(app)).toContainText("Your recipes are up to date.");
    await expect(app.updateBanner).toBeHidden();
  }
  const downloads = site.requests.filter((path) => path.startsWith(CATALOG));
  expect(downloads).toEqual([`${CATALOG}${lower + 1}.json`]);
});

test("a launch checks once a day, or when the clock was set back", async ({ app, page, site }) => {
  await app.open("/settings");
  await page.clock.fastForward("23:00:00");
  await app.restart();
  await app.sees(/^Last checked Jan 13/);

  await app.returnAfter("02:00:00");
  await app.sees(/^Last checked Jan 14, 2027, 11:/);
  expect(checksMade(site)).toBe(2);

  await page.clock.setSystemTime("2027-01-10T10:00:00-05:00");
  await app.restart();
  await app.sees(/^Last checked Jan 10/);
});

test("saved recipes show while the check is still waiting", async ({ app, page, site }) => {
  await app.open("/settings");
  await expect
    .poll(() => readStored(page, "arrowroot.settings"))
    .toEqual(expect.stringContaining('"lastCheckedAt":"'));
  await site.release(editRecipe(SOUP, (soup) => (soup.title = "Golden Soup")));
  const heldCheck = new Promise((resolve) => site.answer(MANIFEST, (_, next) => resolve(next)));
  await app.visit(SOUP);
  await app.restartNextDay();
  const letThrough = await heldCheck;
  await expect(app.heading(SOUP.title)).toBeVisible();
  letThrough();
  await expect(app.heading("Golden Soup")).toBeVisible();
});

test("a first launch that fails gives the cause, and Retry works", async ({ app, site }) => {
  await failing(MANIFEST, 500)(site);
  await app.visit(SOUP);
  await app.sees("Connect to the internet to download recipes");
  await app.sees("The recipe server answered with an error.");
  site.recover();
  await app.press("Retry");
  await expect(app.heading(SOUP.title)).toBeVisible();
  await expect(app.updateBanner).toBeHidden();
});
