import { expect } from "@playwright/test";
import { TOUR } from "../../dev/tour/parts.js";
import { FAILED_REQUEST, test } from "./test.js";

/** A test for each part of the tour: `findProblems(page, stopName)` must find none at any stop. */
export function atEveryStop(findProblems) {
  // The tour cuts the connection to reach the screens that say so.
  test.use({ expectedErrors: FAILED_REQUEST });

  for (const [part, walk] of Object.entries(TOUR)) {
    test(part, async ({ page, app }) => {
      test.slow();
      async function stop(name) {
        await app.settle();
        expect.soft(await findProblems(page, name), name).toEqual([]);
      }
      await walk({ page, app, stop });
    });
  }
}
