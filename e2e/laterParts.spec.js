import { expect } from "@playwright/test";
import { dropConnection } from "./support/site.js";
import { FAILED_REQUEST, test } from "./support/test.js";

test.use({ expectedErrors: FAILED_REQUEST });

test("Browse works without the rest of the app, which comes when it can", async ({
  app,
  page,
  site,
}) => {
  site.answer("/_expo/static/js/web/laterParts", dropConnection);
  await app.open();
  await expect(app.cards.first()).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("hasn't downloaded yet");

  await app.tab("Shopping");
  site.recover();
  await app.returnAfter("00:10:00");
  await expect(page.getByText("Add ingredients from a recipe.")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});
