import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";

export const depicts = ["zucchini"];
export const defaults = { vary: 0.1 };

const FLESH = [0xe4e6a4, 0xf2f0bc, 0xeaeeb0, 0x94be48];

export function draw(brush) {
  brush.blob({ x: -24, radius: 56, wobble: 0.02, gloss: 0.7, translucency: 0.7 }, (pixel) => {
    const inset = Math.min(pixel.inset, pixel.x);
    const seed = bell(pixel.radial - 0.4, 0.09) * ease(0.3, 0.9, Math.cos(pixel.bearing * 11));
    pixel.opacity = inset;
    pixel.height = 8 + 10 * bevel(inset, 5);
    const flesh = mix(ramp(FLESH, pixel.radial), 0xbcc070, seed);
    pixel.color = mix(flesh, 0x215a1a, ease(9, 6, pixel.inset));
  });
}
