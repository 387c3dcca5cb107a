import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["delicata squash"];
export const defaults = { vary: 0.08 };

const FLESH = [0xe8880e, 0xf9ae20, 0xfdcc4c];
const HOLLOW = 55;

/** A glazed half-moon, with a green stripe in each furrow of its scalloped skin. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 95, radiusY: 50, rest: 0.82 });
  brush.blob(
    { y: -48, radius: 104, wobble: 0.02, level, gloss: 0.9, translucency: 0.7 },
    (pixel) => {
      const rib = Math.abs(Math.sin(pixel.bearing * 6));
      const fromSkin = pixel.inset - 6 * (1 - rib);
      const inset = Math.min(
        fromSkin,
        distance(pixel.x, pixel.y) - HOLLOW + noise(pixel, 24) * 2,
        pixel.y + 4,
      );
      const patch = clouds(pixel, 48);
      const skin = mix(0xf8dc84, 0x2c5a1a, ease(0.88, 0.7, rib));
      pixel.opacity = inset;
      pixel.height = 8 + 10 * bevel(inset, 8) + patch * 1.3 + pixel.along * 3;
      pixel.color = ramp(FLESH, 0.9 - fromSkin / 60 + noise(pixel, 6) * 0.08);
      brown(pixel, ease(-0.3, 0.75, patch) * ease(3, 12, inset) * 0.66);
      pixel.color = mix(pixel.color, skin, ease(9, 6.5, fromSkin));
    },
  );
}
