import { coverTable } from "../forms/table.js";
import { lighten } from "../paint/color.js";
import { clouds, noise } from "../paint/noise.js";

export function draw(brush, { color = 0xe6dac6 }) {
  coverTable(brush, (pixel) => {
    const trowel = clouds(pixel, 260) * 0.6 + clouds(pixel, 34) * 0.3;
    pixel.color = lighten(color, trowel * (trowel > 0 ? 0.11 : 0.07));
    pixel.height = noise(pixel, 4) * 0.06 + trowel;
  });
}
