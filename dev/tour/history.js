const LONG_COMMENT = "Froze half, and it was as good a week later. ".repeat(6);

export async function history({ app, stop }) {
  for (const [id, day, comment] of [
    ["butternut-squash-soup", "2027-01-10", LONG_COMMENT],
    ["blueberry-pancakes", "2026-12-27", "With raspberries."],
    ["beef-and-root-stew", "2026-12-19", ""],
  ]) {
    await app.open(`/recipe/${id}`);
    await app.press("Mark Cooked");
    await app.textbox("Date").fill(day);
    await app.textbox("Comment (optional)").fill(comment);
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
