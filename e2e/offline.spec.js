import { execFileSync } from "node:child_process";
import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";
import { WEB_BUILD } from "../dev/serveRelease.js";
import { CHICKEN, SOUP } from "./support/recipes.js";
import { dropConnection, editRecipe } from "./support/site.js";
import { FAILED_REQUEST, test } from "./support/test.js";

const PICTURES = "/catalog/images/";
const WORKER_SCRIPT = path.join(import.meta.dirname, "../mobile/scripts/writeServiceWorker.js");

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The paths of the pictures that have been drawn on the screen. */
const picturesOn = (app) =>
  app.screen
    .locator("img")
    .evaluateAll((images) =>
      images.filter((image) => image.naturalWidth > 0).map(({ src }) => new URL(src).pathname),
    );

const expectPictures = (app, paths) =>
  expect.poll(() => picturesOn(app)).toEqual(expect.arrayContaining(paths));

const cardPictures = (site) =>
  site.catalog.recipes.flatMap(({ thumbnailUrl }) => thumbnailUrl ?? []);

/** The type of what the service worker keeps for each path, or null where it keeps nothing. */
const keptTypes = (page, paths) =>
  page.evaluate(async (paths) => {
    const kept = await Promise.all(paths.map((path) => caches.match(path, { ignoreVary: true })));
    return kept.map((response) => response?.headers.get("Content-Type") ?? null);
  }, paths);

const untilKept = (page, paths) =>
  expect
    .poll(() => keptTypes(page, paths), { timeout: 45_000 })
    .toEqual(paths.map(() => "image/webp"));

/** Also empties the HTTP cache, which a browser may do at any time. */
async function goOffline({ page, site }) {
  site.answer("/", dropConnection);
  await page.context().setOffline(true);
  const session = await page.context().newCDPSession(page);
  await session.send("Network.clearBrowserCache");
}

test.use({ serviceWorkers: "allow", expectedErrors: FAILED_REQUEST });

test("one visit is enough to open offline, with the pictures it showed", async ({
  app,
  page,
  site,
}) => {
  // On a first visit, pictures can arrive before the service worker does.
  const heldWorker = new Promise((resolve) =>
    site.answer("/service-worker.js", (_, next) => resolve(next)),
  );
  const { imageUrl, thumbnailUrl } = site.recipe(SOUP);
  await app.visit(SOUP);
  await expectPictures(app, [imageUrl, thumbnailUrl]);
  (await heldWorker)();
  site.recover();
  await untilInstalled(page);
  await untilKept(page, [imageUrl, thumbnailUrl]);

  await goOffline({ page, site });
  // Unlike a real outage, Playwright's is not reported to a page that the service worker reloads.
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await app.restartNextDay();
  await expectPictures(app, [imageUrl, thumbnailUrl]);
  await app.recordEverything(SOUP);
  await app.open("/shopping");
  await app.listRow("4 tbsp butter").click();
  await app.sees(/^1 of \d+ in the basket$/);
  await expect(app.updateBanner).toBeHidden();
});

test("the pictures of favorite and queued recipes are fetched ahead", async ({
  app,
  page,
  site,
}) => {
  const paths = [SOUP, CHICKEN].map((recipe) => site.recipe(recipe).imageUrl);
  await site.release((catalog) => (catalog.recipes = [SOUP, CHICKEN].map(site.recipe)));
  await app.open();
  await app.checkbox(`Favorite ${SOUP.title}`).click();
  await app.checkbox(`Queue ${CHICKEN.title}`).click();
  await untilInstalled(page);
  await untilKept(page, paths);

  await goOffline({ page, site });
  for (const recipe of [SOUP, CHICKEN]) {
    await app.visit(recipe);
    await expectPictures(app, [site.recipe(recipe).imageUrl]);
  }
});

test.describe("without Data Saver", () => {
  test.use({ savesData: false });

  test("after the first download, every card has its picture offline", async ({
    app,
    page,
    site,
  }) => {
    await app.open();
    await untilKept(page, cardPictures(site));
    const fetched = new Set(site.requests.filter((path) => path.startsWith(PICTURES)));
    expect(site.catalog.recipes.filter(({ imageUrl }) => fetched.has(imageUrl))).toEqual([]);

    await goOffline({ page, site });
    await app.restart();
    const { title, thumbnailUrl } = site.catalog.recipes.at(-1);
    await app.search(title);
    await expectPictures(app, [thumbnailUrl]);
  });

  test("failed pictures come when the network returns, on screen or not", async ({
    app,
    page,
    site,
  }) => {
    const card = app.cards.first();
    const plate = card.getByTestId("picture-placeholder");
    site.answer(PICTURES, dropConnection);
    await app.open();
    await untilInstalled(page);
    await goOffline({ page, site });
    await expect(plate).toBeVisible();

    // With the clock stopped, only the news of the network can bring them.
    await page.clock.pauseAt("2027-01-13T11:00:00-05:00");
    await expect(card.locator("img")).toHaveCount(0);
    site.recover();
    await page.context().setOffline(false);
    await expect(plate).toBeHidden();
    await page.clock.resume();
    await untilKept(page, cardPictures(site));
  });
});

test("a web page is never kept as a picture, and one that 1.0 kept is dropped", async ({
  app,
  page,
  site,
}) => {
  const paths = [site.recipe(SOUP).imageUrl, site.recipe(SOUP).thumbnailUrl];
  await app.open("/settings");
  await untilInstalled(page);
  site.answer(PICTURES, (response) =>
    response.set("Cache-Control", "max-age=31536000, immutable").send("<h1>Sign in</h1>"),
  );
  await page.evaluate(async (path) => {
    const signIn = new Response("<h1>Sign in</h1>", { headers: { "Content-Type": "text/html" } });
    await (await caches.open("pictures")).put(path, signIn);
  }, paths[1]);

  await app.visit(SOUP);
  await expect(app.screen.getByTestId("picture-placeholder").first()).toBeVisible();
  expect(await keptTypes(page, paths)).toEqual([null, null]);

  site.recover();
  await app.returnAfter("00:00:01");
  await expectPictures(app, paths);
  await untilKept(page, paths);
});

test("offline, a recipe shows its card's picture in place of the full one", async ({
  app,
  page,
  site,
}) => {
  const { thumbnailUrl } = site.recipe(SOUP);
  await app.open();
  await untilInstalled(page);
  await app.search(SOUP.title);
  await untilKept(page, [thumbnailUrl]);

  await goOffline({ page, site });
  await app.visit(SOUP);
  await expect.poll(() => picturesOn(app)).toEqual([thumbnailUrl]);
});

test("the app is installable, and asks to keep its storage", async ({ app, page, context }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await app.open();
  await untilInstalled(page);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
  // Each test runs in a private window, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a new release of the app is picked up, and keeps the records", async ({
  app,
  page,
  site,
}) => {
  await app.visit(SOUP);
  await app.writeNote("More sage.");
  await untilInstalled(page);

  const root = path.join(site.publishedDir, "next-release");
  const index = path.join(root, "index.html");
  await cp(WEB_BUILD, root, { recursive: true });
  await writeFile(index, (await readFile(index, "utf8")).replace("<body", '<body id="next"'));
  execFileSync(process.execPath, [WORKER_SCRIPT, root]);
  for (const file of ["/index.html", "/service-worker.js"]) {
    site.answer(file, (response) => response.sendFile(file, { root }));
  }

  await page.addInitScript(() => {
    navigator.serviceWorker.oncontrollerchange = () => (window.hasNewWorker = true);
  });
  await app.restart();
  await page.waitForFunction(() => window.hasNewWorker);
  await app.restart();
  await expect(page.locator("body")).toHaveId("next");
  await app.sees("More sage.");
});

test("the offline cache never hides a new catalog", async ({ app, page, site }) => {
  await app.visit(SOUP);
  await untilInstalled(page);
  for (const title of ["Golden Soup", "Amber Soup"]) {
    await site.release(editRecipe(SOUP, (soup) => (soup.title = title)));
    await app.restartNextDay();
    await expect(app.heading(title)).toBeVisible();
  }

  const [author] = site.catalog.authors;
  await page.goto(site.url + author.siteUrl);
  await expect(app.heading(author.displayName)).toBeVisible();
});
