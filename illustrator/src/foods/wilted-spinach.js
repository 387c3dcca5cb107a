import { ramp } from "../paint/color.js";
import { bell, bevel } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["spinach"];
export const defaults = { vary: 0.2 };

const GREENS = [0x1c4a16, 0x347a22, 0x7cb044];

/** A limp, creased leaf that drapes over what is beneath it. */
export function draw(brush) {
  const path = line({ length: 140, bow: brush.random.within(34) });
  const radius = (along) => 3 + bell(along - 0.62, 0.27) * (28 + 3 * Math.sin(along * 24));
  brush.tube({ path, radius, stiffness: 14, gloss: 0.6, translucency: 0.4 }, (pixel) => {
    const crease = Math.abs(noise(pixel, 60, 22));
    pixel.height = 2 + 5 * bevel(pixel.inset, 8) + crease * 5;
    pixel.color = ramp(GREENS, 0.25 + crease * 0.4 + bell(pixel.y, 2) * 0.45);
  });
}
