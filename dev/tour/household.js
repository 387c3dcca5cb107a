export async function household({ page, app, stop }) {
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
  await app.choose(/^Show /);
  await app.press("Remove filter: FODMAP-free");
  await app.search("Banana Walnut Loaf");
  await app.press("Show recipes that don't fit");
  await stop("unfit");
  await app.open("/recipe/banana-walnut-loaf");
  await app.press("Add to Queue");
  await app.press("Add to Shopping List");
  for (const path of ["queue", "shopping", "recipe/banana-walnut-loaf/cook"]) {
    await app.open(`/${path}`);
    await stop(`${path.split("/").at(-1)}-warned`);
  }
}
