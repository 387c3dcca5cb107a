import { paintShard, shadeCrust, studs } from "../forms/baking.js";
import { paintSlab } from "../forms/slab.js";
import { mix } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

export const depicts = ["pecan"];

const PECAN = [0x54220c, 0x8a4018, 0xa85c26, 0xe0b070];

function shadeSand(pixel, crust) {
  shadeCrust(pixel, crust);
  pixel.color = mix(pixel.color, PECAN[1], ease(0.55, 0.85, noise(pixel, 7)) * 0.55);
}

/** A thick, sandy round, freckled with ground pecans and studded with chopped ones. */
export function draw(brush) {
  const seed = brush.random.between(0, 99);
  const insetAt = (x, y) => 118 - distance(x, y * 1.1) + 3 * noiseAt(x / 110 + seed, y / 110);
  paintSlab(
    brush,
    { insetAt, reach: 135, depth: 30, rest: 1 },
    {
      top(pixel) {
        pixel.height += 10 * bevel(pixel.inset, 16);
        shadeSand(pixel, { tone: 0.3 + ease(40, 0, pixel.inset) * 0.15, cracks: 0.6 });
      },
      side: (pixel, share) => shadeSand(pixel, { tone: 0.45 + share * 0.25 }),
    },
  );
  for (const piece of studs(brush, { count: 10, radiusX: 92, radiusY: 80 }))
    paintShard(piece, { radius: brush.random.between(9, 16), colors: PECAN });
}
