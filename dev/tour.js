// A walk through every screen, sheet and dialog. Each part starts from a fresh install and calls
// `stop(name)` wherever there is something new to see.

const SOUP = "Butternut Squash Soup with Sage";

async function start({ page, app, stop }) {
  await page.route("**/catalog/manifest.json", (route) => route.abort(), { times: 1 });
  await app.open();
  await stop("first-launch");
  await app.press("Retry");
  await app.button("Filters").waitFor();
  await stop("browse");
  await app.search("zuchini");
  await stop("slip");
  await app.search("cabbage chicken thighs");
  await stop("using-up");
  for (const tab of ["Queue", "Shopping", "History"]) {
    await app.tab(tab);
    await stop(`${tab.toLowerCase()}-empty`);
  }
  for (const path of ["favorites", "notes", "nowhere"]) {
    await app.open(`/${path}`);
    await stop(`${path}-empty`);
  }
}

async function finding({ page, app, stop }) {
  await app.open();
  await app.press("Filters");
  await app.checkbox("Nut-free").click();
  await app.checkbox("Dairy-free").click();
  await page.getByRole("switch").click();
  await stop("filters");
  await app.press("Avoid an ingredient");
  await page.getByRole("searchbox", { name: "Search all ingredients" }).fill("coco");
  await app.checkbox(/^Coconut Covers/).click();
  await stop("avoid");
  await app.choose("Done");
  await app.choose(/^Show /);
  await app.search("lemon");
  await stop("results");
  await app.press(/^Order/);
  await stop("order");
  await app.choose("Quickest first", "radio");
  await app.search("lamb");
  await app.checkbox("Breakfast").click();
  await stop("no-results");
  await app.open("/author/slow-hearth");
  await stop("author");
  await app.open("/recipe/banana-walnut-loaf");
  await stop("conflict");
}

async function household({ page, app, stop }) {
  await app.open();
  await app.press(/^Who do you cook for/);
  await stop("household-empty");
  await app.press("More servings");
  await app.addPerson("Youngest", "Nut-free", "Egg-free");
  await app.press("Add a person");
  await app.press("Partner");
  await app.checkbox("Dairy-free").click();
  await stop("add-person");
  await app.choose("Save");
  await app.press(/^Everyone/);
  await app.press("Avoid an ingredient");
  await app.checkbox(/^Shellfish/).click();
  await stop("avoid-families");
  await app.choose("Done");
  await app.choose("Save");
  await page.getByRole("switch").click();
  await stop("household");
  await app.press(/^Youngest/);
  await stop("person");
  await app.choose("Close");
  await app.press("Back");
  await app.press(/^Household/);
  await app.checkbox(/^Partner/).click();
  await stop("who-is-eating");
  await app.choose(/^Show /);
  await app.press("Filters");
  await app.checkbox("FODMAP-free").click();
  await stop("household-filters");
}

async function recipe({ page, app, stop }) {
  await app.open();
  await app.openRecipe(SOUP);
  await app.checkbox("Favorite").click();
  await stop("recipe");
  await app.radio("8 servings").click();
  await page.getByRole("switch").click();
  await page.getByText(/^Contains/).scrollIntoViewIfNeeded();
  await stop("ingredients");
  await page.getByText("Keeping").scrollIntoViewIfNeeded();
  await stop("steps");
  await app.press("Notes");
  await app
    .textbox("Your note")
    .fill("Roast the squash first. The children like it without the seeds.");
  await stop("note");
  await app.press("Back");
  await stop("save-or-discard");
  await app.choose("Save");
  await app.press("Add to Queue");
  await app.radio("4 servings").click();
  await stop("queued");
  await app.open("/recipe/ginger-switchel");
  await app.press(/^Other sweeteners/);
  await page.getByText(/^Contains/).scrollIntoViewIfNeeded();
  await stop("sweeteners");
  await app.open("/recipe/chicken-piccata");
  await page.getByRole("group", { name: "Nutrition" }).scrollIntoViewIfNeeded();
  await stop("sides-and-nutrition");
  await app.open("/favorites");
  await stop("favorites");
  await app.open("/notes");
  await stop("notes");
}

async function cooking({ app, stop }) {
  await app.open("/recipe/butternut-squash-soup");
  await app.press("Add to Queue");
  await app.press("Start cooking");
  await stop("get-ready");
  for (let step = 0; step < 4; step += 1) await app.press("Next step");
  await app.press("Cook 7 min, timer");
  await stop("first-timer");
  await app.choose("Got it");
  await stop("cook-mode");
  await app.press("Back");
  await stop("back-to-cooking");
  await app.press(/^Cancel the timer/);
  await app.press(/^Back to cooking/);
  await app.press("Add a dish");
  await stop("add-a-dish");
  await app.choose("Close");
  await app.press("All ingredients");
  await stop("cook-ingredients");
  await app.choose("Close");
  while (await app.button("Next step").isVisible()) await app.press("Next step");
  await app.press("Mark Cooked");
  await app.textbox("Comment (optional)").fill("Froze half.");
  await stop("mark-cooked");
  await app.choose("Save");
  await app.button("Yes").waitFor();
  await stop("remove-from-queue");
  await app.choose("Yes");
  for (const [id, day] of [
    ["blueberry-pancakes", "2026-12-27"],
    ["beef-and-root-stew", "2026-12-19"],
  ]) {
    await app.open(`/recipe/${id}`);
    await app.press("Mark Cooked");
    await app.textbox("Date").fill(day);
    await app.choose("Save");
  }
  await app.open("/history");
  await stop("history");
  await app.press(/^Filter by recipe/);
  await stop("history-filter");
  await app.choose(/^Blueberry/);
  await app.press(/^Actions for/);
  await stop("history-menu");
  await app.choose("Edit date or comment");
  await app.textbox("Date").fill("2999-01-01");
  await app.press("Save");
  await stop("future-date");
}

async function planning({ page, app, stop }) {
  const goToDay = (day) => page.clock.setSystemTime(new Date(`${day}T10:00`));
  const section = (name) => app.overlay().getByRole("group", { name });
  await goToDay("2027-01-11");
  await app.open("/recipe/banana-walnut-loaf");
  await app.press("Add to Queue");
  await app.press("Pick a day");
  await stop("pick-a-day");
  await app.open("/queue");
  await app.press("Fill my week");
  await stop("fill-week");
  await section("Monday").getByRole("button").first().click();
  await stop("proposal");
  await app.choose("Close");
  for (const day of ["Wednesday", "Friday", "Saturday", "Sunday"]) await app.press(`Skip ${day}`);
  await app.choose(/^Add \d dinners/);
  await app.press(/^Wednesday/);
  await stop("day");
  await app.press("Leftovers");
  await section("Leftovers").getByRole("button").first().click();
  await stop("day-planned");
  await app.choose("Done");
  await app.press(/^Friday/);
  await app.press("Type a line");
  await app.press("Eating out");
  await stop("typed-line");
  await app.choose("Save");
  await app.choose("Done");
  await app.press("Add all to shopping list");
  await stop("add-all");
  await app.choose(/^Only planned/);
  await page.getByText(/to your list/).waitFor();
  await app.open("/queue");
  await stop("queue");
  await app
    .button(/^Actions for/)
    .first()
    .click();
  await stop("queue-row-menu");
  await app.choose("Remove");
  await stop("drop-rows");
  await app.open();
  await stop("tonight");
  await goToDay("2027-01-18");
  await app.open("/queue");
  await stop("did-you-cook");
}

async function shopping({ page, app, stop }) {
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
  await page.clock.setSystemTime("2099-01-01");
  await app.open("/recipe/sheet-pan-salmon");
  await app.press("Add to Shopping List");
  await stop("buy-again");
}

async function more({ page, app, stop }) {
  for (const path of ["more", "resources", "about", "settings"]) {
    await app.open(`/${path}`);
    await stop(path);
  }
  await page.route("**/catalog/manifest.json", (route) => route.abort());
  await app.press("Check for updates");
  await page.getByText("Update failed").waitFor();
  await stop("update-failed");
  const [backup] = await Promise.all([page.waitForEvent("download"), app.press(/^Back up/)]);
  for (const [name, file, answer] of [
    ["restore", await backup.path(), "Cancel"],
    ["restore-refused", import.meta.filename, "OK"],
  ]) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      app.press("Restore from a backup"),
    ]);
    await chooser.setFiles(file);
    await app.button(answer).waitFor();
    await stop(name);
    await app.choose(answer);
  }
  await app.press("Delete my data");
  await stop("delete-data");
}

export const TOUR = { start, finding, household, recipe, cooking, planning, shopping, more };

/** Long enough for a sheet to slide in and pictures to fade in. */
export const SETTLE_MS = 600;
