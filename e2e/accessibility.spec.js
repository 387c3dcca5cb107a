import { atEveryStop } from "./support/atEveryStop.js";
import { violationsOn } from "./support/axe.js";
import { test } from "./support/test.js";

for (const colorScheme of ["light", "dark"]) {
  test.describe(`no WCAG A or AA violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    atEveryStop(violationsOn);
  });
}
