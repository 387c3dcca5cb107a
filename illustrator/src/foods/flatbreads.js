import { paintStain, shadeCrust } from "../forms/baking.js";
import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";
import { olive } from "./tomatoes-and-olives.js";

const HALF_LENGTH = 420;
const HALF_WIDTH = 255;
// Each strip lies between two cuts, and has been slid away from the last.
const STRIPS = [
  { from: -440, to: 30, x: -30, y: 0, angle: 0 },
  { from: 30, to: 150, x: -10, y: 10, angle: 0.015 },
  { from: 150, to: 270, x: 14, y: -22, angle: 0.045 },
  { from: 270, to: 440, x: 40, y: -14, angle: 0.09 },
];

const ovalInset = (x, y) =>
  (1 - distance(x / HALF_LENGTH, y / HALF_WIDTH)) * HALF_WIDTH + 7 * noiseAt(x / 150, y / 150);

function shadeBread(pixel, { from, to }) {
  const fromEdge = ovalInset(pixel.x, pixel.y);
  const fromCut = Math.min(pixel.x - from, to - pixel.x);
  pixel.opacity = Math.min(fromEdge, fromCut);
  if (pixel.opacity <= 0) return;
  const dimple = ease(0.42, 0.05, cells(pixel, 66).fromCenter) * ease(15, 45, fromEdge);
  const blister = ease(0, 0.8, clouds(pixel, 80));
  pixel.height = 4 + 16 * bevel(fromEdge, 20) + 3 * bevel(fromCut, 4) - dimple * 8;
  shadeCrust(pixel, { tone: 0.26 + blister * 0.3 + ease(42, 0, fromEdge) * 0.32 - dimple * 0.2 });
  pixel.color = mix(pixel.color, 0xe2b42c, ease(0.5, 1, dimple) * 0.6);
  pixel.gloss = 0.4 + dimple * 0.55;
}

function paintOlive(brush) {
  paintStain(brush, { radius: 42, color: 0xc08a38 });
  olive.draw(brush);
}

/** A dimpled oval with olive halves pressed in, cut into strips at one end. */
export const oliveFlatbread = part({ depicts: ["olive"] }, (brush) => {
  const { random } = brush;
  const bounds = { radiusX: HALF_LENGTH + 20, radiusY: HALF_WIDTH + 20, corner: 1 };
  const level = brush.levelUnder({ ...bounds, rest: 1 });
  for (const strip of STRIPS) {
    const slid = brush.at(strip);
    slid.blob({ ...bounds, level, translucency: 0.5 }, (pixel) => shadeBread(pixel, strip));
    for (let x = strip.from + 60; x < strip.to - 40; x += 112) {
      for (let y = -HALF_WIDTH + random.between(0, 110); y < HALF_WIDTH; y += 132) {
        const spot = { x: x + random.within(20), y: y + random.within(18), angle: random.angle() };
        if (ovalInset(spot.x, spot.y) > 38) paintOlive(slid.at(spot));
      }
    }
  }
});

const CRACKER = [0xe8bc74, 0xcc9048, 0x94561e];
const CRACKER_RADIUS = 92;
// Chia, sesame, sunflower and pumpkin, each spread over a loose grid of `rows` by `rows`.
const SEEDS = [
  { rows: 8, length: 7, width: 5, colors: [0x3a302a, 0x5a4a3c] },
  { rows: 7, length: 13, width: 7, colors: [0xf8e6b8, 0xf0d498] },
  { rows: 4, length: 27, width: 14, colors: [0xecd09a, 0xdcb474] },
  { rows: 3, length: 38, width: 21, colors: [0x5c742a, 0x728430, 0x868434] },
];

function pressIn(brush, level, { rows, colors, ...seed }) {
  const { random } = brush;
  const pitch = (2 * CRACKER_RADIUS - seed.length) / rows;
  const offset = (cell) => (cell - (rows - 1) / 2 + random.within(0.38)) * pitch;
  for (let index = 0; index < rows * rows; index++) {
    const spot = { x: offset(index % rows), y: offset(Math.floor(index / rows)) };
    // A spot that lies under a neighbor gets no seed.
    if (brush.levelAt(spot) < level + 18 * brush.frame.size)
      paintSeed(brush.at({ ...spot, angle: random.angle() }), {
        ...seed,
        color: random.pick(colors),
      });
  }
}

/** A thin, square cracker crowded with seeds. */
export const cracker = part({}, (brush) => {
  const outline = { radius: CRACKER_RADIUS, corner: 9, rough: 5, roughScale: 26 };
  const level = brush.blob({ ...outline, rest: 1, lift: 2, translucency: 0.35 }, (pixel) => {
    const grain = noise(pixel, 6);
    pixel.height = 3 + 5 * bevel(pixel.inset, 4) + grain * 0.6;
    const tone = 0.35 + clouds(pixel, 50) * 0.2 + grain * 0.14 + ease(20, 0, pixel.inset) * 0.4;
    pixel.color = ramp(CRACKER, tone);
  });
  for (const seed of SEEDS) pressIn(brush, level, seed);
});
