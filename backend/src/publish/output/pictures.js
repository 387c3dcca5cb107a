import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import pLimit from "p-limit";
import sharp from "sharp";
import { refuseIfAny } from "../ContentError.js";
import { hashOf } from "../hashOf.js";

const SIZES = {
  imageUrl: { width: 1200, quality: 80 },
  thumbnailUrl: { width: 510, quality: 75 },
};

class UnreadablePicture extends Error {}

const isReadyAt = (wantedWidth, { format, width, pages = 1, exif, icc, xmp }) =>
  format === "webp" && width === wantedWidth && pages === 1 && !exif && !icc && !xmp;

/** Upright, at most `width` wide, and without metadata, which may tell where a photo was taken. */
async function resize(source, { width, quality }) {
  try {
    const picture = sharp(source, { autoOrient: true });
    if (isReadyAt(width, await picture.metadata())) return source;
    return await picture.resize({ width, withoutEnlargement: true }).webp({ quality }).toBuffer();
  } catch (error) {
    const [cause] = error.message.split("\n");
    throw new UnreadablePicture(`This picture cannot be read (${cause}). Export it again.`);
  }
}

async function publishPicture(id, file, folder, onWork) {
  const source = await readFile(file);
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

/** Writes both sizes of each picture. Gives a map of recipe id → `{imageUrl, thumbnailUrl}`. */
export async function publishPictures(pictures, folder, onProgress) {
  const limit = pLimit(availableParallelism());
  const addresses = new Map();
  const problems = [];
  const onWork = () => onProgress({ done: addresses.size, total: pictures.size });
  const publish = async ([id, file]) => {
    try {
      addresses.set(id, await publishPicture(id, file, folder, onWork));
    } catch (error) {
      if (!(error instanceof UnreadablePicture)) throw error;
      problems.push({ file, message: error.message });
    }
  };
  await Promise.all([...pictures].map((picture) => limit(publish, picture)));
  refuseIfAny(problems);
  return addresses;
}
