import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["scallop"];
export const defaults = { vary: 0.05 };

const SEAR = [0xfdf2de, 0xf8dca0, 0xe8a43c, 0xbc661a, 0x7c380e];

/** An ivory drum with a golden crust that has split toward its rim. */
export function draw(brush) {
  const outline = { radiusX: 72, radiusY: 67, wobble: 0.04, wobbleRate: 1.3 };
  brush.blob({ ...outline, rest: 0.85, gloss: 0.65, translucency: 0.6 }, (pixel) => {
    const { radial } = pixel;
    const patch = clouds(pixel, 34);
    const border = cells(pixel, 42, 42, noise(pixel, 24) * 0.12).fromBorder;
    const split = ease(0.1, 0, border) * ease(0.2, 0.75, radial + patch * 0.4);
    const face = ease(0.92, 0.76, radial + patch * 0.06);
    const crust = 0.6 + ease(0.25, 0.72, radial) * 0.22 + patch * 0.2 + noise(pixel, 5) * 0.07;
    pixel.height = 42 * bevel(pixel.inset, 17) - split * 2.5 + patch + noise(pixel, 7) * 0.35;
    pixel.color = ramp(SEAR, 0.06 + face * (crust - split * 0.42));
  });
}
