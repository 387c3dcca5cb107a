export async function more({ page, app, stop }) {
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
