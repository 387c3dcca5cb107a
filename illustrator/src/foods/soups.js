import { tonesOf } from "../forms/cooking.js";
import { deepen, mix, ramp } from "../paint/color.js";
import { bell, distance, ease, fraction, TURN } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** A thin liquid beaded with fat. Given a `depth`, it is poured over the pieces, which show through. */
export const broth = part({}, (brush, look) => {
  const { area, color = 0xdca43c, fat = 0xf6cf5e, beads = 0.35, depth = 0 } = look;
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
});

/** A smooth soup, custard or dip that fills its area. `ripple` is the depth of the ladle's rings. */
export const puree = part({}, (brush, look) => {
  const { area, color, colors = tonesOf(color), ripple = 2.6, gloss = 0.7 } = look;
  const speck = deepen(colors[0], 0.8);
  const shape = { ...area.outline, level: area.level, wobble: 0.003, gloss, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    const { radial } = pixel;
    const wave =
      Math.sin(radial * 19 + pixel.bearing + noise(pixel, 130) * 2.4) * ease(0, 0.2, radial);
    const grain = noise(pixel, 3);
    pixel.height =
      4 +
      (wave * ripple + clouds(pixel, 40) * ripple * 0.23) * ease(0.98, 0.8, radial) +
      grain * 0.06;
    const tone =
      0.5 +
      clouds(pixel, 150) * 0.25 +
      wave * ripple * 0.027 +
      grain * 0.06 -
      ease(0.9, 1, radial) * 0.3;
    pixel.color = mix(ramp(colors, tone), speck, ease(0.86, 0.96, noise(pixel, 2.5)) * 0.3);
  });
});

/** A spiral of cream or oil stirred into a soup. */
export const swirl = part({}, (brush, { area, color = 0xfff5de }) => {
  const shape = { radius: area.outline.radiusY, angle: brush.random.angle() };
  brush.blob({ ...shape, coat: true, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const winding = (pixel.radial + noise(pixel, 300) * 0.035) * 3.7 - pixel.bearing / TURN;
    const turns = Math.round(winding) + pixel.bearing / TURN;
    const offTrack = winding - Math.round(winding);
    const width =
      (0.21 + 0.12 * noiseAt(turns * 3, pixel.seed)) *
      ease(3.45, 2.3, turns) *
      ease(-0.1, 0.5, turns);
    const streak = noiseAt(turns * 4, offTrack * 17);
    const inset = width - Math.abs(offTrack) + streak * 0.05 * ease(0, 0.1, width);
    const halo = 0.24 * ease(-0.2, 0, inset) * ease(0, 0.1, width);
    pixel.opacity = ease(0, 0.08, inset) * (0.8 - 0.45 * ease(0.1, 0.9, streak)) + halo;
    pixel.height = ease(-0.02, 0.14, inset) * 1.6;
    pixel.color = color;
  });
});

/** A drop of cream on a soup, pulled into a heart by the tip of a knife. */
export const creamHeart = part({ vary: 0.1 }, (brush) => {
  const outline = { radiusX: 110, radiusY: 50, corner: 1 };
  brush.blob({ ...outline, coat: true, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const pull = 46 * Math.exp(-Math.abs(pixel.y) / 13);
    const inset = 38 - distance((pixel.x + 14 - pull) * 1.15, pixel.y) + noise(pixel, 36) * 2;
    pixel.opacity = ease(-1, 4, inset) * 0.92 + bell(inset, 5) * 0.15;
    pixel.height = ease(0, 9, inset) * 1.4;
    pixel.color = 0xfff7e4;
  });
});
