import { ramp } from "../paint/color.js";
import { distance, dome } from "../paint/curves.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["raspberry"];

const DRUPELET = [0xee3a58, 0xb80f36];
const RADIUS = 27;

export function draw(brush) {
  const level = brush.levelUnder({ radius: RADIUS });
  for (const point of sunflower(45)) {
    // Drupelets crowd toward the outline, as they do on a ball seen from above.
    const flat = distance(point.x, point.y);
    const radial = Math.sin(flat * 1.45);
    const center = { x: (point.x / flat) * radial * RADIUS, y: (point.y / flat) * radial * RADIUS };
    brush.blob(
      {
        ...center,
        radius: 7,
        level,
        lift: 4 + RADIUS * dome(radial),
        gloss: 0.75,
        translucency: 0.8,
      },
      (pixel) => {
        pixel.height = 6 * dome(pixel.radial);
        pixel.color = ramp(DRUPELET, pixel.radial ** 2);
      },
    );
  }
}
