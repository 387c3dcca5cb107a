import { tonesOf } from "../forms/cooking.js";
import { coatGlass, TILT } from "../forms/glassware.js";
import { mix, ramp } from "../paint/color.js";
import { clamp, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

/** What fills an upright vessel. A second, faint one after the pieces puts them under the surface. */
export function draw(brush, { area, color, colors = tonesOf(color), opacity = 1, specks }) {
  const { glass } = area;
  if (!glass) throw new Error("A liquid needs an upright vessel: glass, jar, bottle or mug.");
  const surfaceRadius = glass.radiusAt(glass.fillLine);
  coatGlass(brush, glass, (pixel, { side, aboveBase, inset }) => {
    const surfaceX = pixel.x / surfaceRadius;
    const surfaceY = (pixel.y - glass.fillLine) / (surfaceRadius * TILT);
    const fromCenter = distance(surfaceX, surfaceY);
    const grain = specks === undefined ? 0 : noise(pixel, 4) * 0.06;
    const lowerLight = 0.16 * ease(150, 330, aboveBase + Math.sin(side * 3 + pixel.seed) * 30);
    const body = ramp(
      colors,
      0.46 - side * 0.16 + clouds(pixel, 130, 90) * 0.05 + grain + lowerLight,
    );
    const top = ramp(
      colors,
      0.8 +
        Math.sin(fromCenter * 13 + Math.atan2(surfaceY, surfaceX)) * 0.07 +
        grain +
        ease(0.85, 1, fromCenter) * 0.2,
    );
    pixel.color = mix(body, top, ease(1.02, 0.98, fromCenter));
    if (specks !== undefined)
      pixel.color = mix(
        pixel.color,
        specks,
        ease(0.7, 0.85, noise(pixel, 6)) * ease(-0.3, 0.5, noise(pixel, 13)) * 0.7,
      );
    pixel.opacity = opacity * clamp(inset - 2) * (surfaceY > 0 ? 1 : ease(1.01, 0.98, fromCenter));
  });
}
