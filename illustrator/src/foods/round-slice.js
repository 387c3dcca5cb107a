import { deepen, lighten, mix } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";

export const defaults = { vary: 0.12 };

/** A coin cut across a carrot, cucumber, sausage or the like. */
export function draw(
  brush,
  { color, core = lighten(color, 0.2), skin = deepen(color, 0.5), thickness = 9, rest = 0.9 },
) {
  brush.blob(
    {
      radiusX: 38,
      radiusY: brush.random.between(33, 38),
      wobble: 0.02,
      rest,
      gloss: 0.7,
      translucency: 0.7,
    },
    (pixel) => {
      const rays = noiseAt(pixel.bearing * 4, pixel.seed) * 0.08;
      pixel.height = thickness * bevel(pixel.inset, 4) + 2 + pixel.along * 3;
      pixel.color = mix(
        mix(core, color, ease(0.4, 0.6, pixel.radial + rays)),
        skin,
        ease(0.85, 0.92, pixel.radial),
      );
    },
  );
}
