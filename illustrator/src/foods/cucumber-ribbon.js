import { paintDrapedStrip } from "../forms/draped-strip.js";
import { mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["cucumber"];
export const defaults = { vary: 0.12 };

const FLESH = [0xeef5cc, 0xdcecac, 0xa6d066];

export function draw(brush) {
  paintDrapedStrip(brush, { length: 230, radius: 30, folds: 1.8 }, (pixel) => {
    const flesh = ramp(FLESH, Math.abs(pixel.across) + noise(pixel, 60, 4) * 0.14);
    pixel.color = mix(flesh, 0x2c7020, ease(0.78, 0.86, Math.abs(pixel.across)));
  });
}
