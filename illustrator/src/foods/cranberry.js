import { mix, ramp } from "../paint/color.js";
import { distance, dome, ease } from "../paint/curves.js";

export const depicts = ["cranberry"];
export const defaults = { vary: 0.12 };

export function draw(brush) {
  const ripeness = brush.random.between(0, 0.5);
  brush.blob({ radiusX: 24, radiusY: 21, gloss: 1, translucency: 0.6 }, (pixel) => {
    const eye = ease(4, 2, distance(pixel.x - 14, pixel.y));
    pixel.height = 3 + 20 * dome(pixel.radial) - eye;
    pixel.color = mix(ramp([0xe02838, 0x860a22], ripeness + pixel.radial ** 2 / 2), 0x3a0c10, eye);
  });
}
