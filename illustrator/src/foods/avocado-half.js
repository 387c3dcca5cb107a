import { AVOCADO_FLESH } from "../forms/avocado.js";
import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["avocado"];

export function draw(brush) {
  const taper = (along) => 1.02 - 0.36 * ease(-0.35, 0.6, along);
  const level = brush.blob(
    { radiusX: 122, radiusY: 86, taper, gloss: 0.45, translucency: 0.6 },
    (pixel) => {
      const flesh = ramp(AVOCADO_FLESH, ease(0.35, 1, pixel.radial) + noise(pixel, 40) * 0.05);
      pixel.height = 30 + 8 * bevel(pixel.inset, 6);
      pixel.color = mix(flesh, 0x26351a, ease(0.92, 0.945, pixel.radial));
    },
  );
  brush.blob(
    { x: -26, radiusX: 46, radiusY: 40, level, lift: 37, gloss: 0.9, translucency: 0.3 },
    (pixel) => {
      pixel.height = 2 + 28 * dome(pixel.radial);
      pixel.color = ramp(tonesOf(0x94522a), 0.5 + clouds(pixel, 30) * 0.35);
    },
  );
}
