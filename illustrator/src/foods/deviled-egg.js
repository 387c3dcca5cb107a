import { EGG_OUTLINE, EGG_WHITE, YOLK } from "../forms/boiled-egg.js";
import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";

export const depicts = ["egg"];
export const defaults = { vary: 0.03 };

/** Half a white with a piped rosette of yolk. */
export function draw(brush) {
  const level = brush.blob(EGG_OUTLINE, (pixel) => {
    pixel.height = 12 + 12 * bevel(pixel.inset, 10);
    pixel.color = EGG_WHITE;
  });
  brush.blob(
    { x: -8, radiusX: 42, radiusY: 39, level, lift: 24, gloss: 0.35, translucency: 0.9 },
    (pixel) => {
      const flute = Math.abs(Math.sin(pixel.bearing * 4.5 + pixel.radial * 4.5 + pixel.seed));
      const inset = pixel.inset - 4 * (1 - flute);
      pixel.opacity = inset * 2;
      pixel.height =
        1 +
        6 * bevel(inset, 7) +
        20 * (1 - pixel.radial) +
        flute * 4.5 * ease(0, 0.5, pixel.radial);
      pixel.color = ramp(YOLK, 0.42 + flute * 0.45);
    },
  );
}
