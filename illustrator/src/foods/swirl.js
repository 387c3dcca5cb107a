import { ease, TURN } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";

/** A spiral of cream or oil stirred into a soup. */
export function draw(brush, { area, color = 0xfff5de }) {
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
}
