import { expect } from "@playwright/test";
import { readStored, untilStored } from "./browserStorage.js";
import { drive } from "./driver.js";
import { untilStill } from "./stillness.js";

/** The driver, kept from outrunning the app: a script can reload a millisecond after a tap. */
export function driveSteadily(page, url) {
  const driver = drive(page, url);
  const hasCatalogOrFailed = async () =>
    (await readStored(page, "arrowroot.catalog")) !== null || driver.button("Retry").isVisible();
  let isRunning = false;
  let lastScript;
  page.on("request", (request) => {
    if (request.resourceType() === "script") lastScript = request;
  });

  // A screen whose code is still on its way is blank, and quite still.
  async function untilDrawn() {
    const script = lastScript;
    await (await script?.response())?.finished();
    await untilStill(page);
    if (script !== lastScript) await untilDrawn();
  }

  async function launch(load) {
    if (isRunning) await untilStored(page);
    await load();
    await page.getByRole("button").first().waitFor();
    // A first catalog is shown before it is stored.
    await expect.poll(hasCatalogOrFailed, { intervals: [100], timeout: 30_000 }).toBe(true);
    isRunning = true;
  }

  return {
    ...driver,
    open: (path = "/") => launch(() => page.goto(url + path)),
    restart: () => launch(() => page.reload()),

    /** Waits until all that the last action set off is stored and drawn. */
    async settle() {
      await untilStored(page);
      await untilDrawn();
    },
  };
}
