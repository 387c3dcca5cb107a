import { deepen, mix, ramp, tint } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

const SEAR = [0xd8902e, 0x9a4e16, 0x4a200c];

/** A dark, a middle and a light tone of one color, for `ramp`. */
export const tonesOf = (color) => [deepen(color, 0.5), color, mix(color, 0xfff2c8, 0.25)];

/** The outline of a rough lump. A strong `wobble` would crease it from the center, like a star. */
export const craggy = (radius) => ({
  radiusX: radius * 1.2,
  radiusY: radius,
  corner: radius,
  rough: radius * 0.35,
  roughScale: radius * 1.2,
});

/** Browns a pixel from gold to nearly black as `amount` goes from 0 to 1. */
export function brown(pixel, amount) {
  if (amount > 0)
    pixel.color = mix(tint(pixel.color, 0xe8a850, amount * 1.6), ramp(SEAR, amount), amount * 0.85);
}

/** Browns a cut piece where a pan would: in patches, and most at its edges. */
export function brownEdges(pixel, browning) {
  if (browning > 0)
    brown(pixel, browning * ease(0.2, 1.15, pixel.radial + clouds(pixel, 30) * 0.55));
}
