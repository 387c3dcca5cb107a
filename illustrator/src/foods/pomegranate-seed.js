import { ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";

export const depicts = ["pomegranate seed"];
export const defaults = { vary: 0.14, evenness: 2 };

export function draw(brush) {
  const outline = {
    radiusX: 14,
    radiusY: 10.5,
    squareness: 2.4,
    taper: (along) => 0.95 - 0.25 * along,
  };
  brush.blob({ ...outline, gloss: 1, translucency: 0.8 }, (pixel) => {
    pixel.height = 2 + 10 * dome(pixel.radial);
    pixel.color = ramp(
      [0x940820, 0xcc1432, 0xf0707c],
      0.4 + pixel.along * 0.25 + ease(0.6, 1, pixel.along) * 0.4,
    );
  });
}
