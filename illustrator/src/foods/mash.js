import { tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, ease, TURN } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

/** A soft mound over a round area, swept by the back of a spoon. */
export function draw(brush, { area, color, thickness = 34, sweeps = 2.4, gloss = 0.4 }) {
  const colors = tonesOf(color);
  brush.blob(
    {
      ...area.outline,
      level: Math.max(area.level ?? 0, brush.levelAt()),
      wobble: 0.03,
      wobbleRate: 1.6,
      gloss,
      translucency: 0.85,
    },
    (pixel) => {
      const sweep = pixel.radial * sweeps + pixel.bearing / TURN;
      const trough = Math.sin((sweep + noise(pixel, 190) * 0.14) * Math.PI);
      const crest =
        (1 - Math.sqrt(trough * trough + 0.03)) *
        ease(0, 0.25, pixel.radial) *
        ease(1, 0.8, pixel.radial);
      const lumps = clouds(pixel, 46);
      pixel.height =
        thickness * (0.4 * bevel(pixel.inset, 26) + 0.6 * dome(pixel.radial) + crest * 0.55) +
        lumps * 0.5;
      pixel.color = ramp(colors, 0.48 + crest * 0.3 + lumps * 0.1);
    },
  );
}
