import { paintDrapedStrip } from "../forms/draped-strip.js";
import { mix, ramp } from "../paint/color.js";
import { bell, dome, fraction } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["smoked salmon"];

const FLESH = [0xe04a2c, 0xf86c44, 0xfd8c62];

export function draw(brush) {
  const radius = (along) => 16 + 30 * dome(along * 2 - 1) + 3 * Math.sin(along * 19);
  paintDrapedStrip(brush, { length: 200, radius, folds: 2.4 }, (pixel, fold) => {
    const fat = bell(fraction((pixel.x * 0.6 - pixel.y + fold * 5) / 19) - 0.5, 0.1);
    const flesh = ramp(FLESH, 0.55 + fold * 0.25 + noise(pixel, 50) * 0.2);
    pixel.color = mix(flesh, 0xffd8c0, fat * 0.7);
  });
}
