import { coverTable } from "../forms/table.js";
import { lighten } from "../paint/color.js";
import { noise } from "../paint/noise.js";

export function draw(brush, { color = 0xd9cdb8 }) {
  coverTable(brush, (pixel) => {
    const weave = noise(pixel, 1.8, 30) + noise(pixel, 30, 1.8);
    pixel.color = lighten(color, weave * 0.05);
    pixel.height = 1 + weave * 0.16 + noise(pixel, 260, 620) * 2.4;
  });
}
