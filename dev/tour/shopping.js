export async function shopping({ page, app, stop }) {
  for (const id of ["butternut-squash-soup", "sheet-pan-salmon", "roast-chicken-with-carrots"]) {
    await app.open(`/recipe/${id}`);
    await app.press("Add to Shopping List");
  }
  await app.open("/shopping");
  await app
    .checkbox(/asparagus;/)
    .first()
    .click();
  // A checked row sinks after a pause, and overlaps the others on its way.
  await page
    .getByRole("checkbox")
    .first()
    .filter({ hasNotText: /^Asparagus/ })
    .waitFor();
  await stop("shopping");
  await app.press(/you may already have/);
  await app.checkbox(/^Black pepper/).click();
  await stop("already-have");
  await app.choose("Close");
  await app.press("Actions for garlic");
  await app.press("More at home");
  await stop("list-row");
  await app.choose("Close");
  await app.fromMenu("List menu", "Share");
  await stop("share-list");
  await app.choose("Close");
  await app.press("Actions for sea salt");
  await app.choose("I keep this at home");
  await app.press(/^Check your pantry/i);
  await app.checkbox(/sea salt/).scrollIntoViewIfNeeded();
  await stop("pantry-group");
  await app.radio("By Recipe").click();
  await stop("by-recipe");
  await app.press(/^Actions for Butternut Squash Soup/);
  await stop("listed-recipe-menu");
  await app.choose("Close");
  await app.fromMenu("List menu", "Aisle order");
  await stop("aisle-order");
  await app.choose("Close");
  await app.press("Add an item");
  await app.textbox("Item").fill("Parchment paper");
  await stop("add-item");
  await app.choose("Add to list");
  await app.press("List menu");
  await stop("list-menu");
  await app.choose("Clear all");
  await app.button("Cancel").waitFor();
  await stop("clear-all");
  await app.open("/settings/pantry");
  await stop("pantry");
  await app.press("Add a food");
  await stop("add-to-pantry");
  await page.clock.fastForward("25:00:00");
  await app.open("/recipe/sheet-pan-salmon");
  await app.press("Add to Shopping List");
  await stop("buy-again");
}
