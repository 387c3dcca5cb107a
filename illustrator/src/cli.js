import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { InvalidArgumentError, program } from "commander";
import Tinypool from "tinypool";
import { PICTURES_FOLDER, SHEETS_FOLDER } from "./folders.js";
import { STAGE } from "./paint/canvas.js";
import { sceneIds } from "./scene/library.js";
import { writePreview, writeSheets } from "./sheets.js";

function parseJobs(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError("Give a whole number from 1 up.");
  return Number(text);
}

function reportFailure(id, reason) {
  console.error(`${id}: ${reason}`);
  process.exitCode = 1;
}

/** Draws as many of the pictures as it can, and returns those. */
async function drawAll(pictures, { jobs, draft }) {
  const threads = Math.min(jobs, pictures.length);
  const pool = new Tinypool({
    filename: new URL("./picture.js", import.meta.url).href,
    name: "writePicture",
    minThreads: threads,
    maxThreads: threads,
  });
  const width = draft ? STAGE.width / 2 : STAGE.width;
  let finished = 0;
  const drawn = await Promise.all(
    pictures.map(async (picture) => {
      try {
        const bytes = await pool.run({ ...picture, width });
        console.log(
          `[${++finished}/${pictures.length}] ${picture.file} ${Math.round(bytes / 1024)} KB`,
        );
        return [picture];
      } catch (error) {
        // A plain Error is a message about the scene; any other is a fault in a part's code.
        reportFailure(
          `[${++finished}/${pictures.length}] ${picture.id}`,
          error.name === "Error" ? error.message : error.stack,
        );
        return [];
      }
    }),
  );
  await pool.destroy();
  return drawn.flat();
}

function alreadyDrawn({ id, file }) {
  const exists = existsSync(file);
  if (!exists) reportFailure(id, `${file} has not been drawn.`);
  return exists;
}

async function writeProofs(pictures, { out: folder = SHEETS_FOLDER, png, sheets, sheetsOnly }) {
  await mkdir(folder, { recursive: true });
  if (png) for (const picture of pictures) console.log(await writePreview(picture, folder));
  if (sheets || sheetsOnly) console.log((await writeSheets(pictures, folder)).join("\n"));
}

async function run(ids, options) {
  // Drafts stay out of the catalog.
  const folder =
    options.out ?? (options.draft ? path.join(SHEETS_FOLDER, "drafts") : PICTURES_FOLDER);
  const wanted = (ids.length > 0 ? ids : sceneIds()).map((id) => ({
    id,
    file: path.join(folder, `${id}.webp`),
  }));
  await mkdir(folder, { recursive: true });
  const pictures = options.sheetsOnly
    ? wanted.filter(alreadyDrawn)
    : await drawAll(wanted, options);
  await writeProofs(pictures, options);
}

await program
  .name("npm run pictures --")
  .description("Draws recipe pictures from illustrator/scenes.")
  .argument("[recipe-ids...]", "the recipes to draw (default: all)")
  .option("--draft", "half size, written to illustrator/sheets/drafts")
  .option("--out <folder>", "write the pictures and sheets here")
  .option("--jobs <count>", "pictures to draw at once", parseJobs, availableParallelism())
  .option("--png", "also copy each picture to a PNG, in illustrator/sheets")
  .option("--sheets", "also make contact sheets, in illustrator/sheets")
  .option("--sheets-only", "make contact sheets of pictures that are already drawn")
  .action(run)
  .parseAsync();
