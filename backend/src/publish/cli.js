import { Option, program } from "commander";
import path from "node:path";
import { DEFAULT_CONTENT_DIR, DEFAULT_PUBLISHED_DIR } from "../folders.js";
import { ContentError, refuseIfAny } from "./ContentError.js";
import { readContent, readRecipeFiles } from "./readContent.js";
import { describeReading } from "./report/describeReading.js";
import * as messages from "./report/messages.js";

const PROGRESS_INTERVAL_MS = 1000;

// npm runs a script from the project's root, and keeps the editor's own folder in INIT_CWD.
const typedFrom = process.env.INIT_CWD ?? process.cwd();
const resolveTyped = (typed) => path.resolve(typedFrom, typed);

const folderOption = (flags, description, folder) =>
  new Option(flags, description)
    .argParser(resolveTyped)
    .default(folder, path.relative(typedFrom, folder));
const contentOption = folderOption("--content <dir>", "the editor's files", DEFAULT_CONTENT_DIR);

function check(files, { content: contentDir }) {
  if (files.length > 0) {
    const { readings, problems } = readRecipeFiles(contentDir, files.map(resolveTyped));
    readings.forEach((reading) => console.log(`${describeReading(reading)}\n`));
    refuseIfAny(problems);
  } else {
    const content = readContent(contentDir);
    console.log(messages.describeContent(content));
    content.notices.forEach((notice) => console.log(messages.describeNotice(notice)));
  }
  console.log("No problems.");
}

async function publish({ content: contentDir, out: outDir }) {
  // Loaded here, so that a check does not wait for the picture library.
  const { publishCatalog } = await import("./publishCatalog.js");
  let shownAt = 0;
  const onProgress = ({ done, total }) => {
    if (Date.now() - shownAt < PROGRESS_INTERVAL_MS) return;
    shownAt = Date.now();
    console.log(`Preparing pictures: ${done} of ${total} done`);
  };
  const result = await publishCatalog({ contentDir, outDir, onProgress });
  console.log(messages.describePublishing(result));
}

program.name("catalog").description("Checks and publishes Arrowroot's recipe catalog.");
program
  .command("check")
  .description("check all the content, or show what is read from the given recipe files")
  .argument("[files...]", "recipe files")
  .addOption(contentOption)
  .action(check);
program
  .command("publish")
  .description("check the content and, if it changed, write the next version")
  .addOption(contentOption)
  .addOption(folderOption("--out <dir>", "where to write catalog/", DEFAULT_PUBLISHED_DIR))
  .action(publish);

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = 1;
  if (error instanceof ContentError) {
    console.error(messages.describeProblems(error.problems, typedFrom));
  } else if (error.code === "ELOCKED") {
    console.error("Someone else is publishing to this folder. Try again when they are done.");
  } else if (error.syscall) {
    console.error(`Stopped, with nothing published: ${error.message}`);
  } else throw error;
}
