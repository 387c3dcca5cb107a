import { brownEdges, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["potato"];
export const defaults = { vary: 0.12 };

const SKIN = tonesOf(0xd6a458);

/** Half a small potato. Most lie with the cut side up. */
export function draw(brush, { browning = 0 }) {
  const showsFlesh = brush.random.chance(0.7);
  brush.blob({ radiusX: 52, radiusY: 41, wobble: 0.04, gloss: 0.6, translucency: 0.6 }, (pixel) => {
    const freckle = ease(0.7, 0.95, noise(pixel, 6));
    pixel.height = 6 + 28 * dome(pixel.radial);
    pixel.color = ramp(SKIN, 0.55 + clouds(pixel, 36) * 0.3 - freckle * 0.6);
    if (showsFlesh) {
      const flesh = mix(0xfdeeae, 0xf6d878, pixel.radial + clouds(pixel, 24) * 0.3);
      pixel.height = 15 + 8 * bevel(pixel.inset, 6) + pixel.along * 5;
      pixel.color = mix(pixel.color, flesh, ease(3, 5, pixel.inset));
    }
    brownEdges(pixel, browning);
  });
}
