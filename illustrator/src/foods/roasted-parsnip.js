import { brown } from "../forms/cooking.js";
import { mix } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["parsnip"];
export const defaults = { vary: 0.12 };

/** A baton split from the root, so that it narrows to a caramelized tip. */
export function draw(brush) {
  const browning = brush.random.between(0, 0.2);
  const taper = (along) => 0.68 - 0.4 * along;
  brush.blob(
    {
      radiusX: 140,
      radiusY: 34,
      squareness: 6,
      taper,
      wobble: 0.04,
      rest: 0.8,
      gloss: 0.65,
      translucency: 0.6,
    },
    (pixel) => {
      const core = bell(pixel.across, 0.35);
      pixel.height = 6 + 13 * bevel(pixel.inset, 10) + core * 3 + noise(pixel, 36, 18) * 0.9;
      pixel.color = mix(0xfbe9b8, 0xf0cc78, core);
      brown(
        pixel,
        browning +
          clouds(pixel, 44, 32) * 0.32 +
          ease(0.2, 1.1, pixel.along) * 0.45 +
          ease(0.6, 1, pixel.radial) * 0.26,
      );
    },
  );
}
