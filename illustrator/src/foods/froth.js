import { coatGlass, TILT } from "../forms/glassware.js";
import { deepen } from "../paint/color.js";
import { bearingOf, clamp, distance, ease } from "../paint/curves.js";
import { cells, noise } from "../paint/noise.js";

/** Whisked foam, swirled over the drink in an upright vessel. */
export function draw(brush, { area: { glass }, color }) {
  const radius = glass.radiusAt(glass.fillLine);
  coatGlass(brush, glass, (pixel, { inset }) => {
    const x = pixel.x / radius;
    const y = (pixel.y - glass.fillLine) / (radius * TILT);
    const radial = distance(x, y);
    const swirl = ease(-0.3, 0.8, Math.sin(radial * 14 + bearingOf(x, y) + noise(pixel, 50, 16)));
    const { fromCenter, shade } = cells(pixel, 10, 7);
    pixel.color = deepen(color, ease(0.06, 0, fromCenter - shade * 0.5 + 0.15) * radial);
    pixel.opacity =
      Math.max(swirl * 0.75, ease(0.7, 0.85, radial)) * ease(1.12, 1, radial) * clamp(inset - 2);
  });
}
