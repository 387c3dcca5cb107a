import { coverTable } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export function draw(brush, { color = 0xebe6df, veins = 0xb4aea8 }) {
  coverTable(brush, (pixel) => {
    const drift = clouds(pixel, 190);
    const fromVein = Math.abs(
      noiseAt(
        pixel.x / 700 + drift * 0.22 + noise(pixel, 14) * 0.012,
        (pixel.y + pixel.x * 0.6) / 330 + drift * 0.2,
      ),
    );
    pixel.color = mix(
      color,
      veins,
      (ease(0.14, 0, fromVein) * 0.14 + ease(0.5, 0, fromVein) * 0.2) * (0.7 + drift),
    );
  });
}
