export async function recipe({ page, app, stop }) {
  await app.open();
  await app.openRecipe("Butternut Squash Soup with Sage");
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
