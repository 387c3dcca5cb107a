export async function start({ page, app, stop }) {
  await page.route("**/catalog/manifest.json", (route) => route.abort(), { times: 1 });
  await app.open();
  await stop("first-launch");
  const [download] = await Promise.all([
    new Promise((hold) => page.route("**/catalog/v*.json", hold, { times: 1 })),
    app.press("Retry"),
  ]);
  await stop("downloading");
  await download.continue();
  await app.button("Filters").waitFor();
  await stop("browse");
  await app.search("zuchini");
  await app.button(/^Did you mean/).waitFor();
  await stop("slip");
  await app.search("cabbage chicken thighs");
  await page.getByText("Has 2 of your 3").first().waitFor();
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
