import { brown } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["Brussels sprout"];
export const defaults = { vary: 0.1 };

const HEART_TO_LEAF = [0xf6eeb0, 0xe4e484, 0xa8cc4c, 0x4c9426];
const OUTER_LEAVES = [0x2c6a1a, 0x58a02c, 0xb8d874];

function shadeCutFace(pixel, browning) {
  const fromHeart = distance((pixel.x + 6) * 0.85, pixel.y);
  const gap = ease(0.35, 1, Math.sin(fromHeart * 0.72 + noise(pixel, 17) * 1.9));
  const core = ease(2, -2, Math.abs(pixel.y) - 3 + pixel.x * 0.2);
  const seam = gap * (1 - core);
  pixel.height = 18 + 9 * bevel(pixel.inset, 7) + pixel.across * 4 - seam * 1.5;
  pixel.color = ramp(HEART_TO_LEAF, (pixel.radial ** 2 * 0.95 + seam * 0.25) * (1 - core * 0.85));
  brown(
    pixel,
    browning *
      ease(-0.7, 0.6, clouds(pixel, 50)) *
      ease(0.95, 0.75, pixel.radial) *
      (0.5 + pixel.radial * 0.7) *
      (1 - seam * 0.55),
  );
}

function shadeBack(pixel, browning) {
  const overlap =
    Math.abs(pixel.across + noise(pixel, 90) * 0.2) - 0.62 * dome(pixel.along * 0.9 + 0.25);
  const vein = ease(0.3, 0, Math.abs(Math.sin(bearingOf(pixel.x + 60, pixel.y) * 8)));
  pixel.height = 8 + 32 * dome(pixel.radial) + ease(0.03, -0.03, overlap) * 2.5 + vein * 0.5;
  pixel.color = ramp(
    OUTER_LEAVES,
    0.42 -
      pixel.along * 0.2 +
      vein * 0.25 +
      bell(overlap, 0.05) * 0.3 -
      ease(0, 0.1, overlap) * 0.15,
  );
  brown(pixel, browning * ease(0.2, 0.8, clouds(pixel, 44)));
}

/** A seared half. Most lie with the cut side up. */
export function draw(brush) {
  const { random } = brush;
  const shade = random.chance(0.66) ? shadeCutFace : shadeBack;
  const browning = random.between(0.55, 1);
  const outline = {
    radiusX: 56,
    radiusY: 47,
    wobble: 0.04,
    wobbleRate: 1.5,
    taper: (along) => 1 + 0.08 * along,
  };
  brush.blob({ ...outline, rest: 0.62, lift: -4, gloss: 0.7, translucency: 0.55 }, (pixel) =>
    shade(pixel, browning),
  );
}
