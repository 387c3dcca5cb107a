import { paintSeed } from "../forms/specks.js";
import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

const BAKED = [0xe8bc74, 0xcc9048, 0x94561e];
const HALF_WIDTH = 92;
// Chia, sesame, sunflower and pumpkin, each spread over a loose grid of `rows` by `rows`.
const SEEDS = [
  { rows: 8, length: 7, width: 5, colors: [0x3a302a, 0x5a4a3c] },
  { rows: 7, length: 13, width: 7, colors: [0xf8e6b8, 0xf0d498] },
  { rows: 4, length: 27, width: 14, colors: [0xecd09a, 0xdcb474] },
  { rows: 3, length: 38, width: 21, colors: [0x5c742a, 0x728430, 0x868434] },
];

function pressIn(brush, level, { rows, colors, ...seed }) {
  const { random } = brush;
  const pitch = (2 * HALF_WIDTH - seed.length) / rows;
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
export function draw(brush) {
  const outline = { radius: HALF_WIDTH, corner: 9, rough: 5, roughScale: 26 };
  const level = brush.blob({ ...outline, rest: 1, lift: 2, translucency: 0.35 }, (pixel) => {
    const grain = noise(pixel, 6);
    pixel.height = 3 + 5 * bevel(pixel.inset, 4) + grain * 0.6;
    pixel.color = ramp(
      BAKED,
      0.35 + clouds(pixel, 50) * 0.2 + grain * 0.14 + ease(20, 0, pixel.inset) * 0.4,
    );
  });
  for (const seed of SEEDS) pressIn(brush, level, seed);
}
