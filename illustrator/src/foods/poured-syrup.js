import { mix, tint } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

export const depicts = ["maple syrup", "honey"];

const RADIUS = 155;
const RUNS = [
  { x: 96, length: 325, width: 24 },
  { x: -78, length: 251, width: 13 },
];
// The distance over which the pool, its runs and the puddle flow into one another.
const MERGE = 18;

const pull = (inset) => Math.exp(inset / MERGE);

function syrupInset(pixel, isOnPlate) {
  const { x, y, bearing } = pixel;
  let total = pull(
    RADIUS * (1 + 0.12 * noiseAt(Math.cos(bearing) + pixel.seed, Math.sin(bearing))) -
      distance(x * 0.88, y),
  );
  for (const run of RUNS) {
    const offRun = x - run.x - ease(RADIUS, RADIUS * 2.2, y) * 26 + 2 * Math.sin(y / 10);
    total +=
      pull(run.width - distance(y - Math.min(run.length, Math.max(0, y)), offRun)) +
      pull(6 - distance(y - run.length, offRun));
  }
  const offPuddle = x - RADIUS * 0.8;
  if (isOnPlate)
    total += pull(
      68 - distance(offPuddle * 0.42, y - RADIUS * 1.95 + offPuddle * 0.36 + offPuddle ** 2 / 900),
    );
  return MERGE * Math.log(total);
}

/** A pool on top of a stack that runs down its front into a puddle. */
export function draw(brush) {
  const plateLevel = brush.levelAt({ x: 110, y: 385 }) + 6;
  brush.blob(
    { radiusX: 340, radiusY: 420, corner: 1, coat: true, gloss: 1, translucency: 0.7 },
    (pixel) => {
      const inset = syrupInset(pixel, pixel.floor < plateLevel);
      pixel.opacity = inset;
      if (inset <= 0) return;
      pixel.height = 6 * bevel(inset, 16) + ease(0, 20, inset) * noise(pixel, 90) * 4.2;
      const depth =
        0.16 + 0.3 * bell(inset - 3, 5) + ease(10, 60, inset) * (0.26 + 0.12 * noise(pixel, 130));
      pixel.color = mix(tint(pixel.under, 0xf0b030, 0.85), 0x96520a, depth);
    },
  );
}
