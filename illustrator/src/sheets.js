import path from "node:path";
import sharp from "sharp";
import { STAGE } from "./paint/canvas.js";

const GUTTER = 8;
const LABEL_HEIGHT = 18;
const FORMATS = [
  { name: "sheet", width: 480, columns: 4, perSheet: 12, fontSize: 14 },
  { name: "cards", width: 170, columns: 7, perSheet: 42, fontSize: 9.5 },
];

function label(text, { width, fontSize }) {
  const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text y="14" font-family="sans-serif" font-size="${fontSize}">${escaped}</text>
    </svg>`,
  );
}

async function writeSheet(pictures, format, target) {
  const { width } = format;
  const height = Math.round((width * STAGE.height) / STAGE.width);
  const columns = Math.min(format.columns, pictures.length);
  const leftOf = (column) => GUTTER + column * (width + GUTTER);
  const topOf = (row) => GUTTER + row * (height + LABEL_HEIGHT + GUTTER);
  const tiles = await Promise.all(
    pictures.map(async ({ id, file }, index) => {
      const left = leftOf(index % columns);
      const top = topOf(Math.floor(index / columns));
      return [
        {
          input: await sharp(file).resize(width, height).png({ compressionLevel: 0 }).toBuffer(),
          left,
          top,
        },
        { input: label(id, format), left, top: top + height },
      ];
    }),
  );
  const rows = Math.ceil(pictures.length / columns);
  await sharp({
    create: { width: leftOf(columns), height: topOf(rows), channels: 3, background: "white" },
  })
    .composite(tiles.flat())
    .toFile(target);
}

/** Writes labeled contact sheets, large and at the size of a card, and returns their paths. */
export async function writeSheets(pictures, folder) {
  const targets = [];
  for (const format of FORMATS) {
    for (let first = 0; first < pictures.length; first += format.perSheet) {
      const target = path.join(folder, `${format.name}-${first / format.perSheet + 1}.png`);
      await writeSheet(pictures.slice(first, first + format.perSheet), format, target);
      targets.push(target);
    }
  }
  return targets;
}

/** Copies a picture to a PNG, for viewers that lack WebP, and returns its path. */
export async function writePreview({ id, file }, folder) {
  const target = path.join(folder, `${id}.png`);
  await sharp(file).toFile(target);
  return target;
}
