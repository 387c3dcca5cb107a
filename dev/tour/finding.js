export async function finding({ page, app, stop }) {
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
  await app.checkbox("Slow Hearth").scrollIntoViewIfNeeded();
  await stop("filters-scrolled");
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
