import { expect } from "@playwright/test";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

// At each of these moments it is another day in UTC. The last is the day the clocks go forward.
const MOMENTS = [
  ["America/Los_Angeles", "2027-01-31T23:00:00-08:00", "Sun, Jan 31", "2027-02-01"],
  ["Australia/Brisbane", "2027-02-01T00:30:00+10:00", "Mon, Feb 1", "2027-02-02"],
  ["America/Los_Angeles", "2027-03-14T23:00:00-07:00", "Sun, Mar 14", "2027-03-15"],
];

for (const [timezoneId, startTime, today, tomorrow] of MOMENTS) {
  test.describe(() => {
    test.use({ timezoneId, startTime });

    test(`today is the local day in ${timezoneId} at ${startTime}`, async ({ app }) => {
      await app.visit(SOUP);
      await app.markCooked();
      await app.open("/history");
      await app.sees(`${today} · 4 servings · butter`);

      await app.fromMenu(/^Actions for/, "Edit date or comment");
      await expect(app.textbox("Date")).toHaveValue(startTime.split("T")[0]);
      await app.textbox("Date").fill(tomorrow);
      await app.press("Save");
      await app.sees("Date can't be in the future.");
    });
  });
}

test.describe("when midnight passes", () => {
  test.use({ startTime: "2027-01-13T23:50:00-05:00" });

  test("with the sheet open, the meal is saved on the new day", async ({ app, page }) => {
    await app.visit(SOUP);
    await app.press("Mark Cooked");
    await expect(app.textbox("Date")).toHaveValue("2027-01-13");
    await page.clock.setSystemTime("2027-01-14T00:01:00-05:00");
    await app.choose("Save");
    await expect(app.button(/^Cooked .* Jan 14/)).toBeVisible();
  });

  test("on the queue, the week starts from the new day", async ({ app, page }) => {
    await app.open("/queue");
    await expect(app.button(/^Today, Wednesday/)).toBeVisible();
    await page.clock.fastForward("15:00");
    await expect(app.button(/^Today, Thursday/)).toBeVisible();
  });
});
