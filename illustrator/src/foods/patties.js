import { shadeMince } from "../forms/meat.js";
import { paintRound } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const SAUSAGE = { colors: [0xe8d0b0, 0xcc9c68, 0xb06c2c, 0x743612, 0x40200c], herb: 0x5c6c28 };
const SALMON = { colors: [0xfcb898, 0xf8a070, 0xeca448, 0xc87424, 0x844012], herb: 0x4c8c28 };
const MEATLOAF = { colors: [0xc8a07c, 0xa87448, 0x8c5028, 0x643014, 0x40200c], herb: 0x6c4420 };

/** A thick patty, seared on its face. One that is `cut` shows its pale inside. */
function paintPatty(brush, { colors, herb, glaze, cut = false, radius = 112, tilt, depth = 40 }) {
  const shadeFlecked = (pixel, sear) => {
    shadeMince(pixel, colors, sear);
    pixel.color = mix(pixel.color, herb, ease(0.66, 0.76, noise(pixel, 15, 10)) * 0.85);
  };
  const shadeGlazed = (pixel) => {
    const stroke = noise(pixel, 34, 90);
    pixel.height += 5 + 7 * ease(0, 90, pixel.inset) + stroke * 0.7 + noise(pixel, 12) * 0.3;
    pixel.color = ramp(glaze, 0.5 + stroke * 0.16 + clouds(pixel, 50) * 0.3);
    pixel.gloss = 0.95;
  };
  const top = (pixel) => {
    if (glaze && pixel.inset > 18 + noise(pixel, 80) * 14) return shadeGlazed(pixel);
    pixel.height += 5 * bevel(pixel.inset, 12);
    shadeFlecked(pixel, 0.6 + ease(0, 16, pixel.inset) * (0.12 + clouds(pixel, 70) * 0.18));
  };
  const side = (pixel, share) =>
    shadeFlecked(pixel, 0.56 - bell(share - 0.5, 0.42) * (cut ? 0.56 : 0.2));
  paintRound(brush, { radius, tilt, cut, depth: cut ? depth * 1.4 : depth }, { top, side });
}

export const sausagePatty = part(
  { depicts: ["ground pork"], of: "sage", vary: 0.04, ...SAUSAGE },
  paintPatty,
);
export const salmonCake = part({ depicts: ["salmon"], vary: 0.04, ...SALMON }, paintPatty);
export const meatloaf = part(
  { depicts: ["ground beef"], vary: 0.03, ...MEATLOAF, radius: 150, tilt: 0.52, depth: 62 },
  paintPatty,
);
