import { writeFile } from "node:fs/promises";
import sharp from "sharp";
import { light } from "./lighting/light.js";
import { compose } from "./scene/compose.js";
import { loadScene } from "./scene/library.js";

// Painting larger and scaling down smooths the edges.
const OVERSAMPLING = 1.5;

/** A scene as WebP bytes. */
export async function drawPicture(scene, width) {
  const canvas = compose(scene, width * OVERSAMPLING);
  return sharp(light(canvas), { raw: { width: canvas.width, height: canvas.height, channels: 3 } })
    .resize(width)
    .sharpen({ sigma: 0.7, m1: 0.4, m2: 0.8 })
    .webp({ quality: 82, smartSubsample: true })
    .toBuffer();
}

/** A worker's task. Returns the size of the file. */
export async function writePicture({ id, width, file }) {
  const bytes = await drawPicture(await loadScene(id), width);
  await writeFile(file, bytes);
  return bytes.length;
}
