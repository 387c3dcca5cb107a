import { mix, tint } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";
import { trace } from "../paint/paths.js";

/** A zigzag of sauce across its area; honey and oil are `clear`. */
export function draw(brush, { area, color, passes = 7, thickness = 11, clear = false }) {
  const { radiusX, radiusY } = area.outline;
  const seed = brush.random.between(0, 99);
  const path = trace(passes * 24, (share) => ({
    x: (share * 2 - 1 + noiseAt(share * passes, seed) * 0.07) * radiusX * 0.85,
    y:
      Math.cos(share * passes * Math.PI) *
      radiusY *
      (0.4 + 0.4 * dome(share * 2 - 1) + 0.12 * noiseAt(seed, share * 5)),
  }));
  const radius = (along) =>
    (thickness / 2) *
    (1 + 0.45 * noiseAt(along * passes * 2.5, seed)) *
    (0.3 + 0.7 * ease(0.5, 0.44, Math.abs(along - 0.5)));
  brush.tube({ path, radius, coat: true, gloss: 0.95, translucency: 0.7 }, (pixel) => {
    pixel.height *= 0.6;
    pixel.color = clear ? mix(tint(pixel.under, color, 0.8), color, 0.4) : color;
  });
}
