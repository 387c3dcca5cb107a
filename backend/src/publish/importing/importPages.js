import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { refuseIfAny } from "../ContentError.js";
import { idFrom } from "../files/fields.js";
import { listFiles, readSource } from "../files/sourceFiles.js";
import { readTables } from "../readTables.js";
import { readRecipe, recipeIdOf } from "../recipe/readRecipe.js";
import { suggestAmong } from "../text/suggest.js";
import { draftRecipe } from "./draftRecipe.js";
import { readSavedPage } from "./savedPage.js";

const MOST_ID_WORDS = 8;
// An id stands in the page's address for good, so it must claim nothing that an edit could undo.
const DIET_CLAIM = /\b([a-z]+-free(?!-range)|vegan|eggless|low-fodmap)\b/g;

function readTablesFor(author, contentDir, cache) {
  const problems = [];
  const tables = readTables(contentDir, problems, cache);
  const ids = tables?.authors.map(({ id }) => id);
  if (ids && !ids.includes(author)) {
    const message = `Unknown author '${author}'. Add a new contributor here first. ${suggestAmong(author, ids)}`;
    problems.push({ file: path.join(contentDir, "authors.yaml"), message });
  }
  refuseIfAny(problems);
  return tables;
}

/** Each recipe file, by the web addresses that it credits. */
function indexByAddress(recipeFiles) {
  const addressesIn = (file) => readSource(file, [])?.text.match(/https?:[^\s"']+/g) ?? [];
  return new Map(recipeFiles.flatMap((file) => addressesIn(file).map((url) => [url, file])));
}

/** An id that no recipe has, so that moving the draft among them replaces nothing. */
function freeId(title, author, recipeFiles) {
  const taken = recipeFiles.map(recipeIdOf);
  const words = idFrom(title)
    .replace(DIET_CLAIM, "")
    .match(/[a-z\d]{1,20}/g) ?? ["recipe"];
  let id = words.slice(0, MOST_ID_WORDS).join("-");
  while (taken.includes(id)) id += `-${author}`;
  return id;
}

/**
 * Writes a draft of each saved page to the content's `drafts` folder, which publishing never reads.
 * Gives `drafts`, as `{file, remarks, problems}`, and the `problems` of pages that gave none.
 */
export function importPages(pageFiles, { author: typedAuthor, contentDir, cache }) {
  const author = idFrom(typedAuthor);
  const tables = readTablesFor(author, contentDir, cache);
  const recipeFiles = listFiles(path.join(contentDir, "recipes"));
  const filesByAddress = indexByAddress(recipeFiles);
  const [drafts, problems] = [[], []];
  for (const pageFile of pageFiles) {
    const page = readSavedPage(pageFile, problems);
    if (!page) continue;
    const imported = filesByAddress.get(page.source?.url);
    if (imported) {
      const message = `This recipe already has ${path.basename(pageFile)} as its source. Edit it, or remove its 'source' to import the page again.`;
      problems.push({ file: imported, message });
      continue;
    }
    const file = path.join(contentDir, "drafts", `${freeId(page.title, author, recipeFiles)}.yaml`);
    if (existsSync(file)) {
      const message = `This draft was left as it is. To import ${path.basename(pageFile)}, rename or remove it.`;
      problems.push({ file, message });
      continue;
    }
    const byline = tables.authors.find(({ id }) => id === author);
    const { text, remarks } = draftRecipe(page, byline, tables);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text, { flag: "wx" });
    const draft = { file, remarks, problems: [] };
    readRecipe({ file, text }, tables, draft.problems);
    drafts.push(draft);
  }
  return { drafts, problems };
}
