import { tonesOf } from "../forms/cooking.js";
import { coatGlass, GLASS_LEVEL, TILT } from "../forms/glassware.js";
import { rounded } from "../forms/standing.js";
import { deepen, mix, ramp } from "../paint/color.js";
import { bearingOf, clamp, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** What fills an upright vessel. A second, faint one after the pieces puts them under the surface. */
export const liquid = part({}, (brush, look) => {
  const { area, color, colors = tonesOf(color), opacity = 1, specks } = look;
  const { glass } = area;
  if (!glass) throw new Error("A liquid needs an upright vessel: glass, jar, bottle or mug.");
  const surfaceRadius = glass.radiusAt(glass.fillLine);
  coatGlass(brush, glass, (pixel, { side, aboveBase, inset }) => {
    const surfaceX = pixel.x / surfaceRadius;
    const surfaceY = (pixel.y - glass.fillLine) / (surfaceRadius * TILT);
    const fromCenter = distance(surfaceX, surfaceY);
    const grain = specks === undefined ? 0 : noise(pixel, 4) * 0.06;
    const lowerLight = 0.16 * ease(150, 330, aboveBase + Math.sin(side * 3 + pixel.seed) * 30);
    const tone = 0.46 - side * 0.16 + clouds(pixel, 130, 90) * 0.05 + grain + lowerLight;
    const body = ramp(colors, tone);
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
});

/** Whisked foam, swirled over the drink in an upright vessel. */
export const froth = part({}, (brush, { area: { glass }, color }) => {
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
});

/** A set cream in the lower `share` of an upright vessel, with swollen `seeds` of a color. */
export const pudding = part({}, (brush, { area: { glass }, color, share, seeds }) => {
  const top = glass.bottom + (glass.top - glass.bottom) * share;
  coatGlass(brush, glass, (pixel, { side, sag, inset }) => {
    pixel.opacity = clamp(Math.min(inset - 2, pixel.y - sag - top));
    pixel.height =
      ((GLASS_LEVEL - pixel.floor) / glass.frame.size + 3 * dome(side)) * pixel.opacity;
    pixel.color = rounded(color, side);
    if (seeds === undefined) return;
    const { fromCenter, shade } = cells(pixel, 10, 8);
    const seed =
      ease(0.3, 0.2, fromCenter) * (0.1 + shade * 0.9) + ease(0.55, 0.35, fromCenter) * 0.13;
    pixel.color = mix(pixel.color, seeds, seed);
  });
});
