import { mix, ramp } from "../paint/color.js";
import { ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const EGG_OUTLINE = {
  radiusX: 68,
  radiusY: 50,
  taper: (along) => 1 - 0.13 * along,
  rest: 0.9,
  gloss: 0.55,
  translucency: 0.8,
};
export const EGG_WHITE = 0xfffcf4;
export const YOLK = [0xf5a814, 0xfbc432, 0xfedd6c];

/** Colors a cut face; `fromYolk` is 0 at the yolk's center and 1 at its edge. */
export function shadeCutEgg(pixel, fromYolk) {
  const yolk = ease(1.03, 0.97, fromYolk);
  const crumb = noise(pixel, 6);
  pixel.height += yolk * (crumb * 0.25 - 0.8);
  pixel.color = mix(EGG_WHITE, ramp(YOLK, 0.1 + fromYolk ** 2 * 0.7 + crumb * 0.08), yolk);
}
