import { tonesOf } from "../forms/cooking.js";
import { deepen, mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

/** A smooth soup, custard or dip that fills its area. `ripple` is the depth of the ladle's rings. */
export function draw(brush, { area, color, colors = tonesOf(color), ripple = 2.6, gloss = 0.7 }) {
  const speck = deepen(colors[0], 0.8);
  brush.blob(
    { ...area.outline, level: area.level, wobble: 0.003, gloss, translucency: 0.7 },
    (pixel) => {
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
    },
  );
}
