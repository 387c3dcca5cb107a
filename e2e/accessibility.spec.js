import { expect } from "@playwright/test";
import { SETTLE_MS, TOUR } from "../dev/tour.js";
import { violationsOn } from "./support/axe.js";
import { FAILED_REQUEST, test } from "./support/test.js";

/** Words and controls that reach past either side, except in a strip that scrolls sideways. */
function findOverflow() {
  const isInStrip = (element) => {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (overflowX === "auto" && overflowY === "hidden") || isInStrip(element.parentElement);
  };
  const sticksOut = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > innerWidth + 1;
  };
  const found = [...document.querySelectorAll("[dir], [role], input, textarea, select")]
    .filter((element) => sticksOut(element) && !isInStrip(element))
    .map((element) => element.ariaLabel ?? element.textContent);
  return document.documentElement.scrollWidth > innerWidth ? ["the page", ...found] : found;
}

function atEveryStop(findProblems) {
  for (const [part, walk] of Object.entries(TOUR)) {
    test(part, async ({ page, app }) => {
      test.slow();
      async function stop(name) {
        await page.waitForTimeout(SETTLE_MS);
        expect.soft(await findProblems(page), name).toEqual([]);
      }
      await walk({ page, app, stop });
    });
  }
}

// The tour cuts the connection to reach the screens that say so.
test.use({ expectedErrors: FAILED_REQUEST });

for (const colorScheme of ["light", "dark"]) {
  test.describe(`no WCAG A or AA violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    atEveryStop(violationsOn);
  });
}

test.describe("nothing overflows sideways at 320 wide", () => {
  test.use({ viewport: { width: 320, height: 568 } });
  atEveryStop((page) => page.evaluate(findOverflow));
});
