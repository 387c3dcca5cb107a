import { expect } from "@playwright/test";
import { setTextSize } from "../dev/chromium.js";
import { atEveryStop } from "./support/atEveryStop.js";
import { findMisfits } from "./support/findMisfits.js";
import { test } from "./support/test.js";

// A swiped row has left by the side on purpose, so only its actions are looked at.
const misfitsAt = (page, stop) =>
  stop === "swiped-row"
    ? page.getByRole("button", { name: "Remove", exact: true }).locator("..").evaluate(findMisfits)
    : page.locator("body").or(page.getByRole("dialog")).last().evaluate(findMisfits);

test.describe("everything fits at 320 wide", () => {
  test.use({ viewport: { width: 320, height: 568 } });
  atEveryStop(misfitsAt);
});

test.describe("everything fits with text at 200%", () => {
  test.beforeEach(({ page }) => setTextSize(page, 200));
  atEveryStop(misfitsAt);

  test("which is the browser's own setting", async ({ app, page }) => {
    await app.open();
    await expect(page.getByRole("searchbox")).toHaveCSS("font-size", "32px");
    await expect(app.checkbox("Main").getByText("Main")).toHaveCSS("font-size", "28px");
  });
});

test("each kind of misfit is noticed", async ({ page }) => {
  await page.setContent(`
    <p style="height: 8px; overflow: hidden">Cut</p>
    <p style="width: 30px; overflow-wrap: break-word">Cauliflower</p>
    <p style="height: 0; margin: 0">Over</p><p style="margin: 0">Under</p>
    <p dir="ltr" style="position: fixed; left: 380px">Aside</p>
    <button style="position: fixed; top: 900px">Below</button>`);
  expect(await misfitsAt(page)).toEqual([
    'past the side: "Aside"',
    'out of its box: "Cut"',
    'split mid-word: "Cauliflower"',
    'overlapping: "Over"',
    'out of reach: "Below"',
  ]);
});
