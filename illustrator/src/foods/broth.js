import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { ease, fraction } from "../paint/curves.js";
import { cells, clouds } from "../paint/noise.js";

/** A thin liquid beaded with fat. Given a `depth`, it is poured over the pieces, which show through. */
export function draw(brush, { area, color = 0xdca43c, fat = 0xf6cf5e, beads = 0.35, depth = 0 }) {
  const colors = tonesOf(color);
  const surface = area.level + 4 + depth;
  brush.blob({ ...area.outline, level: surface, gloss: 0.95, translucency: 0.9 }, (pixel) => {
    const drift = clouds(pixel, 190);
    const { fromCenter, shade } = cells(pixel, 30);
    const beadRadius = shade < beads + drift * beads ? 0.12 + fraction(shade * 37) * 0.26 : 0;
    const bead = ease(beadRadius, beadRadius - 0.07, fromCenter);
    pixel.height = bead * 0.7 + 2 * ease(10, 0, pixel.inset) + drift * 0.8;
    pixel.color = mix(
      ramp(colors, 0.36 + drift * 0.18 + ease(0.6, 1, pixel.radial) * 0.4),
      fat,
      bead * 0.55,
    );
    if (depth > 0) pixel.opacity = 0.25 + 0.75 * ease(0, depth, surface - pixel.floor);
  });
}
