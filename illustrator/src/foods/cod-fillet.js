import { flakeAt } from "../forms/flaked-fish.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["cod"];

const FLESH = [0xfffdf6, 0xf8eedc, 0xe8cb98, 0xc8903e];

/** A thick, steamed piece, stained at its foot by the sauce that it stands in. */
export function draw(brush) {
  const outline = { radiusX: 160, radiusY: 96, squareness: 4, wobble: 0.05 };
  brush.blob({ ...outline, gloss: 0.6, translucency: 0.85 }, (pixel) => {
    const { rise, gap } = flakeAt(pixel, 40);
    const inset = pixel.inset + rise * 3;
    pixel.opacity = inset;
    pixel.height = 34 * bevel(inset, 26) + 10 * dome(pixel.across) + rise * 5;
    pixel.color = ramp(
      FLESH,
      0.2 +
        gap * 0.42 +
        clouds(pixel, 70) * 0.26 +
        noise(pixel, 14, 3) * 0.05 +
        ease(22, 0, inset) * 0.5,
    );
  });
}
