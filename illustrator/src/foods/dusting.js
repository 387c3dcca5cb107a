import { ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

/** A sifted powder over its area: cocoa, cinnamon, paprika. */
export function draw(brush, { area, color, density = 0.5 }) {
  brush.blob({ ...area.outline, coat: true, gloss: 0 }, (pixel) => {
    const fall = density * ease(1, 0.45, pixel.radial) * (1 + clouds(pixel, 60) * 0.7);
    pixel.opacity = fall * 0.45 + ease(0.95, 1.25, noise(pixel, 3) + fall) * 0.7;
    pixel.color = color;
  });
}
