import { shadeMince } from "../forms/meat.js";
import { paintSlab } from "../forms/slab.js";
import { mix } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["ground pork"];
export const defaults = { vary: 0.04, of: "sage" };

const FRIED = [0xe8d0b0, 0xcc9c68, 0xb06c2c, 0x743612, 0x40200c];
const RADIUS = 112;

function shadeSausage(pixel, sear) {
  shadeMince(pixel, FRIED, sear);
  pixel.color = mix(pixel.color, 0x5c6c28, ease(0.66, 0.76, noise(pixel, 15, 10)) * 0.85);
}

/** A thick patty, seared on its face and flecked with sage. One that is `cut` shows its pale inside. */
export function draw(brush, { cut = false }) {
  const seed = brush.random.between(0, 99);
  const fromEdge = (x, y) => RADIUS - distance(x, y / 0.8) + noiseAt(x / 34 + seed, y / 34) * 3;
  const insetAt = cut ? (x, y) => Math.min(fromEdge(x, y), -y) : fromEdge;
  paintSlab(
    brush,
    { insetAt, reach: RADIUS + 8, depth: cut ? 56 : 40 },
    {
      top(pixel) {
        pixel.height += 5 * bevel(pixel.inset, 12);
        shadeSausage(pixel, 0.6 + ease(0, 16, pixel.inset) * (0.12 + clouds(pixel, 70) * 0.18));
      },
      side: (pixel, share) =>
        shadeSausage(pixel, 0.56 - bell(share - 0.5, 0.42) * (cut ? 0.56 : 0.2)),
    },
  );
}
