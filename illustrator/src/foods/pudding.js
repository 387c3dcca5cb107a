import { coatGlass, GLASS_LEVEL } from "../forms/glassware.js";
import { rounded } from "../forms/standing.js";
import { mix } from "../paint/color.js";
import { clamp, dome, ease } from "../paint/curves.js";
import { cells } from "../paint/noise.js";

/** A set cream in the lower `share` of an upright vessel, with swollen `seeds` of a color. */
export function draw(brush, { area: { glass }, color, share, seeds }) {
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
}
