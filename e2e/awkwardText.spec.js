import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";
import { publishCatalog } from "../backend/src/publish/publishCatalog.js";
import { CONTENT_DIR } from "./support/publishOnce.js";
import { SOUP } from "./support/recipes.js";
import { test } from "./support/test.js";

// If the markup were ever run, its error would fail the test.
const AWKWARD = "🥕 شوربة <script>throw 1</script> &bcc=x 100% #1";
const TWO_LINES = `${AWKWARD}\n<img src=x onerror="throw 2"> %0A`;

async function replaceIn(file, before, after) {
  const text = await readFile(file, "utf8");
  await writeFile(file, text.replace(before, JSON.stringify(after)));
}

test("what a cook types stays text, on screen and in the e-mail", async ({ app }) => {
  const expectBothLines = () =>
    expect.poll(() => app.screen.getByText(AWKWARD).innerText()).toBe(TWO_LINES);
  await app.visit(SOUP);
  await app.writeNote(TWO_LINES);
  await app.markCooked({ comment: TWO_LINES });
  await expectBothLines();
  for (const path of ["/notes", "/history"]) {
    await app.open(path);
    await expectBothLines();
  }

  await app.tab("Shopping");
  await app.addItem(AWKWARD);
  await expect(app.listRows).toHaveText([AWKWARD]);
  expect(await app.mailBody()).toContain(`[ ] ${AWKWARD}\r\n`);
});

test("what an editor publishes stays text, also on authors' pages", async ({ app, page, site }) => {
  const [title, byline] = [`Soup ${AWKWARD}`, `Cook ${AWKWARD}`];
  const author = site.catalog.authors.find(({ id }) => id === site.recipe(SOUP).authorId);
  const contentDir = path.join(site.publishedDir, "content");
  const filter = (source) => path.basename(path.dirname(source)) !== "pictures";
  await cp(CONTENT_DIR, contentDir, { recursive: true, filter });
  await replaceIn(path.join(contentDir, "recipes", `${SOUP.id}.yaml`), SOUP.title, title);
  await replaceIn(path.join(contentDir, "authors.yaml"), author.displayName, byline);
  await publishCatalog({ contentDir, outDir: site.publishedDir });

  await app.open();
  await app.shopFor({ title });
  await app.radio("By Recipe").click();
  await expect(app.groupHeadings).toHaveText([title]);
  expect(await app.mailBody()).toContain(`\r\n${title}\r\n`);

  await app.openRecipe(title);
  await app.press(`by ${byline}`);
  await expect(app.heading(byline)).toBeVisible();
  const link = await app.linkOpenedBy(() => app.press(`Visit ${byline}`));
  expect(link.origin).toBe(site.url);
  await page.goto(link.href);
  await expect(app.heading(byline)).toBeVisible();
  await expect(app.heading(title)).toBeVisible();
});

test("a link that is not http or https is not offered", async ({ app, site }) => {
  const [author] = site.catalog.authors;
  await site.release(({ authors }) => (authors[0].siteUrl = "javascript:throw 3"));
  await app.open(`/author/${author.id}`);
  await app.sees(author.introduction);
  await expect(app.button(/^Visit/)).toBeHidden();
});
