// Writes the app's icons from mark.svg.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { MARK_FILE, MOBILE_FOLDER } from "./folders.js";

const PALE_GREEN = "#F1F8E9";
const CLEAR = "#00000000";
// Android may crop all but a central circle, 66 of 108 units wide.
const ANDROID_SAFE_SHARE = 0.54;

const ICONS = [
  { file: "assets/icon.png", side: 1024, markShare: 0.74, ground: PALE_GREEN },
  { file: "assets/adaptive-icon.png", side: 1024, markShare: ANDROID_SAFE_SHARE },
  {
    file: "assets/adaptive-icon-monochrome.png",
    side: 1024,
    markShare: ANDROID_SAFE_SHARE,
    silhouette: true,
  },
  { file: "assets/mark.png", side: 512, markShare: 1 },
  { file: "assets/favicon.png", side: 48, markShare: 1 },
  { file: "public/icon-192.png", side: 192, markShare: 0.72, ground: PALE_GREEN },
  { file: "public/icon-512.png", side: 512, markShare: 0.72, ground: PALE_GREEN },
];

async function writeIcon({ file, side, markShare, ground, silhouette }) {
  const mark = sharp(MARK_FILE).resize(2 * Math.round((side * markShare) / 2));
  if (silhouette) mark.modulate({ brightness: 0, saturation: 0 });
  const icon = sharp({
    create: { width: side, height: side, channels: 4, background: ground ?? CLEAR },
  }).composite([{ input: await mark.png().toBuffer() }]);
  if (ground) icon.removeAlpha();
  const target = path.join(MOBILE_FOLDER, file);
  await mkdir(path.dirname(target), { recursive: true });
  await icon.png({ compressionLevel: 9 }).toFile(target);
  console.log(`mobile/${file}`);
}

await Promise.all(ICONS.map(writeIcon));
