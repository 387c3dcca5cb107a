import { tonesOf } from "../forms/cooking.js";
import { lighten, ramp } from "../paint/color.js";
import { distance, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["olive"];
export const defaults = { vary: 0.1 };

const SKIN = tonesOf(0x4a2034);

/** A pitted Kalamata. */
export function draw(brush) {
  const taper = (along) => 1 + 0.1 * along;
  brush.blob({ radiusX: 31, radiusY: 22, taper, gloss: 1, translucency: 0.3 }, (pixel) => {
    const hole = ease(8, 5, distance((pixel.x - 21) * 1.6, pixel.y));
    pixel.height = 6 + 20 * dome(pixel.radial) - hole * 6;
    pixel.color = lighten(ramp(SKIN, 0.5 + noise(pixel, 30) * 0.2), -0.5 * hole);
  });
}
