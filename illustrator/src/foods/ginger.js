import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["fresh ginger"];

const SKIN = [0x9c6c38, 0xd4aa6c, 0xecd2a0];
const KNOBS = [
  { x: -42, y: -50, angle: -2.7, length: 34, girth: 16 },
  { x: -18, angle: -2, length: 72, girth: 22 },
  { x: 42, angle: -1.6, length: 54, girth: 21 },
  { x: 5, angle: 2.2, length: 58, girth: 21 },
  { x: 80, angle: Math.PI, length: 160, girth: 30 },
];

/** A knobbly root with one end cut. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 100, radiusY: 60, rest: 0.9 });
  for (const { length, girth, ...frame } of KNOBS) {
    const radius = (along) => girth * (0.95 + 0.1 * Math.cos(((1 - along) * length) / 9));
    const knob = { x: length / 2, path: line({ length, bow: 5 }), radius, level };
    brush.at(frame).tube({ ...knob, gloss: 0.25, translucency: 0.5 }, (pixel) => {
      const scar = ease(
        0.85,
        1,
        Math.sin((pixel.x + pixel.height * 0.4) / 3 + noise(pixel, 30) * 1.6),
      );
      pixel.height += 2 - scar * 0.6;
      pixel.color = ramp(SKIN, 0.6 + clouds(pixel, 30) * 0.25 - scar * 0.35);
    });
  }
  brush.blob(
    { x: 96, radiusX: 18, radiusY: 29, level, lift: 28, gloss: 0.5, translucency: 0.8 },
    (pixel) => {
      pixel.height = 3 * bevel(pixel.inset, 3);
      const flesh = ramp([0xfae47c, 0xeccc50, 0xfdefa4], pixel.radial + noise(pixel, 2) * 0.2);
      pixel.color = mix(flesh, SKIN[0], ease(3, 1, pixel.inset));
    },
  );
}
