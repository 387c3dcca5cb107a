import { mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

const MEAL = [0xe8cc98, 0xf6e4bc, 0xfdf2d8];

/** A soft, flecked porridge that fills its area, with a moat of milk. */
export function draw(brush, { area }) {
  brush.blob({ ...area.outline, level: area.level, gloss: 0.6, translucency: 0.9 }, (pixel) => {
    const swell = clouds(pixel, 80);
    const thick = ease(0.94, 0.86, pixel.radial - swell * 0.09);
    const grain = noise(pixel, 17, 13);
    const meal = mix(
      ramp(MEAL, 0.5 + swell * 0.25 + grain * 0.25),
      0x8c5c2c,
      ease(0.68, 0.82, noise(pixel, 6)) * 0.7,
    );
    pixel.height = 4 + thick * (7 + swell * 6 + grain * 0.9);
    pixel.color = mix(0xfdf6e6, meal, thick);
  });
}
