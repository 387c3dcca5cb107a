import { mix, ramp } from "../paint/color.js";
import { dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

/** Herbs in oil over its area, in flecks `grain` wide. `puddles` (0 to 1) lets the oil show. */
export function draw(brush, { area, colors, oil, grain, thickness, puddles = 0 }) {
  const level = Math.max(area.level ?? 0, brush.levelAt());
  brush.blob({ ...area.outline, level, wobble: 0.01, translucency: 0.6 }, (pixel) => {
    const swell = clouds(pixel, 75);
    const sweep = Math.sin(pixel.radial * 12 + pixel.bearing + swell) * ease(0, 0.3, pixel.radial);
    const { shade } = cells(pixel, grain, grain * 0.8, noise(pixel, 12) * 0.5);
    const herbs =
      ease(0.96, 0.9, pixel.radial - swell * 0.1 + (shade - 0.5) * 0.2) *
      (1 - puddles * ease(0.1, 0.5, swell + (shade - 0.5) * 0.5));
    pixel.height =
      4 +
      thickness *
        (dome(pixel.radial) + (swell * 0.2 + sweep * 0.34) * ease(1, 0.75, pixel.radial)) +
      herbs * noise(pixel, 14) * 0.8;
    pixel.color = mix(oil, ramp(colors, shade + sweep * 0.06), herbs * (0.85 + swell * 0.2));
    pixel.gloss = 0.95 - herbs * 0.4;
  });
}
