import { Option, program } from "commander";
import path from "node:path";
import { DEFAULT_CACHE_DIR, DEFAULT_CONTENT_DIR, DEFAULT_PUBLISHED_DIR } from "../folders.js";
import { openCache } from "./cache/cache.js";
import { ContentError, refuseIfAny } from "./ContentError.js";
import { checkPictures } from "./output/pictures.js";
import { PublishError } from "./PublishError.js";
import { gatherContent, readRecipeFiles } from "./readContent.js";
import { checkAsJson } from "./report/checkAsJson.js";
import { describeDraft } from "./report/describeDraft.js";
import { describeReading } from "./report/describeReading.js";
import * as messages from "./report/messages.js";

const PROGRESS_INTERVAL_MS = 1000;
const NO_ROOM_CODES = ["ENOSPC", "EDQUOT", "EFBIG"];

// npm runs a script from the project's root, and keeps the editor's own folder in INIT_CWD.
const typedFrom = process.env.INIT_CWD ?? process.cwd();
const resolveTyped = (typed) => path.resolve(typedFrom, typed);

const cache = openCache(resolveTyped(process.env.CATALOG_CACHE_DIR || DEFAULT_CACHE_DIR));

const folderOption = (flags, description, folder) =>
  new Option(flags, description)
    .argParser(resolveTyped)
    .default(folder, path.relative(typedFrom, folder));
const contentOption = folderOption("--content <dir>", "the editor's files", DEFAULT_CONTENT_DIR);
const liveOption = new Option(
  "--live <origin>",
  "follow on from the catalog that is online there",
).env("LIVE_CATALOG_URL");
const originOption = new Option(
  "--origin <origin>",
  "where the catalog will be served, if not at the live origin",
).env("EXPO_PUBLIC_CATALOG_URL");

async function readEverything(contentDir) {
  const problems = [];
  const content = gatherContent(contentDir, problems, cache);
  const shelf = cache.shelfFor(path.join(contentDir, "pictures"));
  problems.push(...(await checkPictures(content?.pictures ?? [], shelf)));
  return { content, readings: content?.readings ?? [], problems };
}

async function check(files, { content: contentDir, json }) {
  const { content, readings, problems } =
    files.length > 0
      ? readRecipeFiles(contentDir, files.map(resolveTyped), cache)
      : await readEverything(contentDir);
  if (json) {
    process.exitCode = problems.length > 0 ? 1 : 0;
    return console.log(checkAsJson({ readings, problems }, { contentDir, from: typedFrom }));
  }
  if (!content) readings.forEach((reading) => console.log(`${describeReading(reading)}\n`));
  refuseIfAny(problems);
  if (content) console.log(messages.describeContent(content));
  content?.notices.forEach((notice) => console.log(messages.describeNotice(notice)));
  console.log("No problems.");
}

async function importSaved(files, { content: contentDir, author }) {
  const { importPages } = await import("./importing/importPages.js");
  const { drafts, problems } = importPages(files.map(resolveTyped), { author, contentDir, cache });
  drafts.forEach((draft) => console.log(describeDraft(draft, typedFrom)));
  refuseIfAny(problems);
}

async function publish({ content: contentDir, out: outDir, live: liveUrl, ...options }) {
  // Loaded here, so that a check does not wait for what only publishing needs.
  const { publishCatalog } = await import("./publishCatalog.js");
  let shownAt = 0;
  const onProgress = ({ done, total }) => {
    if (Date.now() - shownAt < PROGRESS_INTERVAL_MS) return;
    shownAt = Date.now();
    console.log(`Preparing pictures: ${done} of ${total} done`);
  };
  const result = await publishCatalog({
    contentDir,
    outDir,
    liveUrl,
    cache,
    onProgress,
    ...options,
  });
  console.log(messages.describePublishing(result, options));
}

/** What to tell the editor. A fault in this program is thrown on, to keep its stack trace. */
function describeFailure(error) {
  if (error instanceof ContentError) return messages.describeProblems(error.problems, typedFrom);
  if (!(error instanceof PublishError) && !error.syscall) throw error;
  const cause = NO_ROOM_CODES.includes(error.code)
    ? `The disk has no room left (${error.code}). Free some space, and publish again.`
    : error.message;
  return `Stopped, with nothing published: ${cause}`;
}

program.name("catalog").description("Checks and publishes Arrowroot's recipe catalog.");
program
  .command("check")
  .description("check all the content, or show what is read from the given recipe files")
  .argument("[files...]", "recipe files")
  .addOption(contentOption)
  .option("--json", "print only {recipes, problems}")
  .action(check);
program
  .command("import")
  .description("turn saved web pages into draft recipe files")
  .argument("<files...>", "pages saved as HTML")
  .requiredOption("--author <id>", "whose recipes they are, from authors.yaml")
  .addOption(contentOption)
  .action(importSaved);
program
  .command("publish")
  .description("check the content and, if it changed, write the next version")
  .addOption(contentOption)
  .addOption(folderOption("--out <dir>", "where to write catalog/", DEFAULT_PUBLISHED_DIR))
  .addOption(liveOption)
  .addOption(originOption)
  .option("--allow-removals", "publish although many recipes or resources are gone")
  .action(publish);
program
  .command("draft")
  .description("publish for development only, apart from the releases and numbered below them")
  .addOption(contentOption)
  .action((options) => publish({ ...options, isDraft: true }));

// The lock library would let this signal end the run, where a limit on file size needs a message.
process.on("SIGXFSZ", () => {});

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = 1;
  console.error(describeFailure(error));
}
