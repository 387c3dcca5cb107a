import { METALS, shadeMetal } from "../forms/materials.js";
import { deepen, mix, tint } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { line, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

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
export const pouredSyrup = part({ depicts: ["maple syrup", "honey"] }, (brush) => {
  const plateLevel = brush.levelAt({ x: 110, y: 385 }) + 6;
  const shape = { radiusX: 340, radiusY: 420, corner: 1, coat: true, gloss: 1, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    const inset = syrupInset(pixel, pixel.floor < plateLevel);
    pixel.opacity = inset;
    if (inset <= 0) return;
    pixel.height = 6 * bevel(inset, 16) + ease(0, 20, inset) * noise(pixel, 90) * 4.2;
    const depth =
      0.16 + 0.3 * bell(inset - 3, 5) + ease(10, 60, inset) * (0.26 + 0.12 * noise(pixel, 130));
    pixel.color = mix(tint(pixel.under, 0xf0b030, 0.85), 0x96520a, depth);
  });
});

/** From the side: a ribbon of sauce that falls to the origin from a spoon `drop` above it. */
export const pouringSpoonful = part({}, (brush, { color, drop }) => {
  const level = brush.levelAt() + 2;
  const spoon = brush.at({ x: 66, y: -drop, angle: -0.2 });
  spoon.tube(
    {
      x: 320,
      y: -6,
      path: line({ length: 480, bow: -14 }),
      radius: (along) => 8 + 9 * along,
      level,
    },
    (pixel) => {
      pixel.height *= 0.4;
      shadeMetal(pixel, METALS.brass);
    },
  );
  spoon.blob({ radiusX: 96, radiusY: 46, level, lift: 4 }, (pixel) =>
    shadeMetal(pixel, METALS.brass),
  );

  const sauce = { level, lift: 5, gloss: 0.7, translucency: 0.9 };
  const shadeSauce = (pixel) => {
    pixel.height = 8 * dome(pixel.radial);
    pixel.color = color;
  };
  spoon.blob({ ...sauce, x: -4, y: -11, radiusX: 88, radiusY: 34 }, shadeSauce);
  const radius = (along) => 9 + 17 * ease(0.5, 0, along) + 5 * ease(0.8, 1, along);
  brush.tube(
    {
      ...sauce,
      y: 6 - drop / 2,
      angle: TURN / 4,
      path: line({ length: drop - 12, bow: 4 }),
      radius,
    },
    shadeSauce,
  );
  const shape = { y: 8, radiusX: 95, radiusY: 32, coat: true, gloss: 0.7, translucency: 0.9 };
  brush.blob(shape, (pixel) => {
    const fold = Math.cos(pixel.radial * 15);
    pixel.height = (1 - pixel.radial) * (6 + fold * 2);
    pixel.opacity = ease(1, 0.5, pixel.radial);
    pixel.color = deepen(color, 0.1 - fold * 0.1);
  });
});

/** A thin stream that went back and forth over its area. */
export const drizzle = part({}, (brush, { area: { outline }, color }) => {
  const path = trace(240, (share) => ({
    x: (share * 2 - 1 + noiseAt(share * 9, 3) * 0.05) * outline.radiusX,
    y: Math.sin(share * 4.5 * TURN) * (0.85 + noiseAt(share * 5, 9) * 0.3) * outline.radiusY,
  }));
  const radius = (along) => 6.5 + 3 * noiseAt(along * 22, 0);
  brush.tube({ path, radius, coat: true, gloss: 0.9, translucency: 0.8 }, (pixel) => {
    pixel.height *= 0.5;
    pixel.color = color;
  });
});
