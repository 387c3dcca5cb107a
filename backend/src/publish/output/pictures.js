import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import pLimit from "p-limit";
import { refuseIfAny } from "../ContentError.js";
import { hashOf } from "../hashOf.js";

const SIZES = {
  imageUrl: { width: 1200, quality: 80 },
  thumbnailUrl: { width: 510, quality: 75 },
};
const SMALLEST = { width: SIZES.imageUrl.width, height: 600 };

class UnfitPicture extends Error {}

function refuseAsUnreadable(error) {
  const [cause] = error.message.split("\n");
  throw new UnfitPicture(`This picture cannot be read (${cause}). Export it again.`);
}

function bytesOf(file) {
  try {
    return readFileSync(file);
  } catch (error) {
    return refuseAsUnreadable(error);
  }
}

/** Opens a picture's bytes upright, and refuses one that the app would have to enlarge. */
async function open(source) {
  // Loaded here, so that a publish with no new picture does not wait for it.
  const { default: sharp } = await import("sharp");
  if (source.length === 0) throw new UnfitPicture("This picture is empty. Export it again.");
  const picture = sharp(source, { autoOrient: true });
  const metadata = await picture.metadata().catch(refuseAsUnreadable);
  const { width, height } = metadata.autoOrient;
  if (width < SMALLEST.width || height < SMALLEST.height) {
    throw new UnfitPicture(
      `This picture is ${width}×${height} pixels. Use one at least ${SMALLEST.width} wide and ${SMALLEST.height} high.`,
    );
  }
  return { picture, metadata };
}

const isReadyAt = (wantedWidth, { format, width, pages = 1, exif, icc, xmp }) =>
  format === "webp" && width === wantedWidth && pages === 1 && !exif && !icc && !xmp;

/** Upright, `width` wide, and without metadata, which may tell where a photo was taken. */
async function resize(source, { width, quality }) {
  const { picture, metadata } = await open(source);
  if (isReadyAt(width, metadata)) return source;
  return picture.resize({ width }).webp({ quality }).toBuffer().catch(refuseAsUnreadable);
}

async function publishPicture(id, file, folder, onWork) {
  const source = bytesOf(file);
  const sourceHash = hashOf(source);
  const addresses = {};
  for (const [field, size] of Object.entries(SIZES)) {
    // Named from the source and the settings, so a finished picture is known without encoding it.
    const name = `images/${id}-${hashOf(sourceHash, JSON.stringify(size))}.webp`;
    addresses[field] = await folder.addOnce(name, () => {
      onWork();
      return resize(source, size);
    });
  }
  return addresses;
}

/** Runs `work(id, file)` on a few pictures at a time, and gives the problems of the unfit ones. */
async function problemsFrom(pictures, work) {
  const limit = pLimit(availableParallelism());
  const problems = [];
  const attempt = async ([id, file]) => {
    try {
      await work(id, file);
    } catch (error) {
      if (!(error instanceof UnfitPicture)) throw error;
      problems.push({ file, message: error.message });
    }
  };
  const attempts = [...pictures].map((picture) => limit(attempt, picture));
  await Promise.all(attempts).finally(limit.clearQueue);
  return problems;
}

/** The problems that the pictures' headers show, which is far quicker than decoding them. */
export async function checkPictures(pictures, shelf) {
  const problems = await problemsFrom(pictures, async (_id, file) => {
    const source = bytesOf(file);
    shelf.entryFor(source).value ??= Boolean(await open(source));
  });
  shelf.save();
  return problems;
}

/** Writes both sizes of each picture. Gives a map of recipe id → `{imageUrl, thumbnailUrl}`. */
export async function publishPictures(pictures, folder, onProgress) {
  const addresses = new Map();
  const onWork = () => onProgress({ done: addresses.size, total: pictures.size });
  const publish = async (id, file) =>
    addresses.set(id, await publishPicture(id, file, folder, onWork));
  refuseIfAny(await problemsFrom(pictures, publish));
  return addresses;
}
