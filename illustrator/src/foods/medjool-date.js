import { ramp } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { clouds } from "../paint/noise.js";

export const depicts = ["date"];

export function draw(brush) {
  const outline = { radiusX: 68, radiusY: 36, squareness: 2.5, wobble: 0.06 };
  brush.blob({ ...outline, gloss: 0.8, translucency: 0.5 }, (pixel) => {
    const wrinkle = Math.abs(clouds(pixel, 80, 22));
    pixel.height = 4 + 24 * dome(pixel.radial) + wrinkle * 6;
    pixel.color = ramp([0x3c140c, 0x7c3214, 0xb06024], 0.2 + wrinkle * 1.1);
  });
}
