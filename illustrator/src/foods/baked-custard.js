import { COOKED_EGG } from "../forms/baking.js";
import { ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["egg"];

/** Beaten eggs or a batter that fills its area, puffed and browned at the rim. */
export function draw(brush, { area, colors = COOKED_EGG }) {
  const shape = { ...area.outline, level: area.level, wobble: 0.01, wobbleRate: 4 };
  brush.blob({ ...shape, gloss: 0.45, translucency: 0.75 }, (pixel) => {
    const swell = clouds(pixel, 85);
    const freckle = clouds(pixel, 16);
    const rim = bell(pixel.inset - 18 + swell * 16, 30);
    pixel.height = 8 * bevel(pixel.inset, 12) + rim * 10 + swell * 3.5 + freckle * 0.4;
    pixel.color = ramp(
      colors,
      0.18 +
        ease(0, 0.9, swell + freckle * 0.3) * 0.36 +
        rim * (0.5 + freckle * 0.15) +
        noise(pixel, 40) * 0.06,
    );
  });
}
