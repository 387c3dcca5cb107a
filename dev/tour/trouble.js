import { fillStorage, writeStored } from "../browserStorage.js";

const REMOVED = "blueberry-pancakes";
const CHANGED = "butternut-squash-soup";

/** Answers for the host with a next version, in which one recipe is gone and one has changed. */
async function serveUpdate(page) {
  const fetchJson = async (name) =>
    (await page.request.get(new URL(`/catalog/${name}.json`, page.url()).href)).json();
  const manifest = await fetchJson("manifest");
  const catalog = await fetchJson(`v${manifest.version}`);
  const version = manifest.version + 1;
  const recipes = catalog.recipes.filter(({ id }) => id !== REMOVED);
  const changed = recipes.find(({ id }) => id === CHANGED);
  changed.freeOf.nut = false;
  Object.assign(changed.ingredients[1], { name: "pecans", allergens: ["nut"] });

  const answer = (name, json) =>
    page.route(`**/catalog/${name}.json`, (route) => route.fulfill({ json }));
  await answer("manifest", { ...manifest, version, recipeCount: recipes.length });
  await answer(`v${version}`, { ...catalog, version, recipes });
}

export async function trouble({ page, app, stop }) {
  for (const id of [REMOVED, CHANGED]) {
    await app.open(`/recipe/${id}`);
    await app.checkbox("Favorite").click();
    await app.fromMenu("Mark Cooked", "Save");
    await app.press("Add to Queue");
    await app.press("Add to Shopping List");
  }
  await serveUpdate(page);
  await app.open("/settings");
  await app.press("Check for updates");
  await page.getByText(/^Updated\./).waitFor();
  await stop("updated");
  for (const [name, path] of Object.entries({
    "recipe-removed": `/recipe/${REMOVED}`,
    "recipe-changed": `/recipe/${CHANGED}`,
    "queue-changed": "/queue",
    "shopping-changed": "/shopping",
    "history-changed": "/history",
    "favorites-changed": "/favorites",
  })) {
    await app.open(path);
    await stop(name);
  }

  await writeStored(page, { "arrowroot.notes": "damaged" });
  await app.open("/recipe/parsnip-mash");
  await page.getByRole("alert").waitFor();
  await app.button("Add to Queue").waitFor();
  await stop("unreadable");
  await app.press("Dismiss");
  await app.settle();
  await fillStorage(page);
  await app.press("Add to Queue");
  await app.button("Retry").waitFor();
  await stop("no-room");
}
