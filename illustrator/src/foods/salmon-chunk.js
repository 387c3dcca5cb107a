import { flakeAt } from "../forms/flaked-fish.js";
import { mix, ramp } from "../paint/color.js";
import { bevel } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const depicts = ["salmon fillet"];
export const defaults = { vary: 0.12 };

const FLESH = [0xee7448, 0xf89264, 0xfcb48c];

/** A poached piece that is starting to flake. */
export function draw(brush) {
  const outline = { radiusX: 66, radiusY: 48, squareness: 4, wobble: 0.12 };
  brush.blob({ ...outline, rest: 0.6, gloss: 0.55, translucency: 0.7 }, (pixel) => {
    const { rise, gap } = flakeAt(pixel, 24);
    pixel.opacity = pixel.inset + rise * 4;
    pixel.height = 6 + 22 * bevel(pixel.inset, 14) + rise * 3;
    pixel.color = mix(ramp(FLESH, 0.45 + clouds(pixel, 40) * 0.4), 0xffe2cc, gap * 0.8);
  });
}
