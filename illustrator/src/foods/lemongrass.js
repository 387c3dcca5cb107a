import { ramp } from "../paint/color.js";
import { bell } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["lemongrass"];

const LENGTH = 400;
const BULB_TO_TIP = [0xf4ead0, 0xe6e2a4, 0xb8cc70, 0x7ca844];

/** A stalk, trimmed square at both ends. */
export function draw(brush) {
  const path = line({ length: LENGTH, bow: brush.random.within(9) });
  const radius = (along) => 11 + 9 * bell(along - 0.1, 0.25);
  brush.tube({ path, radius, stiffness: 80, gloss: 0.4, translucency: 0.5 }, (pixel) => {
    const rib = noise(pixel, 200, 3);
    pixel.opacity = Math.min(pixel.x, LENGTH - pixel.x);
    pixel.height += rib * 0.4;
    pixel.color = ramp(BULB_TO_TIP, pixel.along + rib * 0.12);
  });
}
