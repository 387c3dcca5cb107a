import { coverTable } from "../forms/table.js";
import { lighten } from "../paint/color.js";
import { ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export function draw(brush, { color = 0x3b4046 }) {
  coverTable(brush, (pixel) => {
    const strata = clouds(pixel, 520, 210) * 3 + noise(pixel, 22) * 0.07;
    const ledges = Math.floor(strata) + ease(0.85, 1, fraction(strata));
    const grit = noise(pixel, 3);
    pixel.color = lighten(color, 0.03 + ledges * 0.012 + grit * 0.015);
    pixel.height = 1 + ledges * 0.6 + grit * 0.1;
    pixel.gloss = 0.2;
  });
}
