import { brown, tonesOf } from "../forms/cooking.js";
import { lighten, mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A square-cut stick, with `skin` of another color along one side, or tipped onto a `ridge`. */
export const baton = part({ vary: 0.12, length: 190, width: 30 }, (brush, look) => {
  const { color, skin, length, width, browning = 0, ridge = 0, rest = 0.85 } = look;
  const own = ramp(tonesOf(color), brush.random.between(0.35, 0.75));
  const radiusX = (length / 2) * brush.random.between(0.8, 1.1);
  const outline = { radiusX, radiusY: width / 2, corner: width * 0.2, rough: width * 0.06 };
  brush.blob({ ...outline, rest, lift: -width * 0.15, gloss: 0.55, translucency: 0.6 }, (pixel) => {
    const blister = clouds(pixel, 50, 22) * 0.5;
    pixel.height = width * (0.3 + 0.25 * bevel(pixel.inset, width * 0.22) + pixel.across * 0.08);
    pixel.height += ridge * (0.5 + blister * 0.4 - Math.abs(pixel.across));
    pixel.color = lighten(own, noise(pixel, 40, 6) * 0.05);
    if (skin)
      pixel.color = mix(pixel.color, ramp(skin, 0.4 + blister), ease(0.2, 0.32, pixel.across));
    brown(pixel, browning * ease(0.1, 1.3, pixel.along ** 4 + pixel.radial * 0.35 + blister));
  });
});

const MATCHSTICK = {
  color: 0xfbf1cc,
  skin: [0xa8121e, 0xd42a28, 0xf09044],
  length: 168,
  width: 22,
};
const FRY = { color: 0xf4841c, length: 295, width: 36, browning: 0.85, ridge: 6, rest: 0.92 };

export const appleMatchstick = part({ depicts: ["apple"], vary: 0.12, ...MATCHSTICK }, baton.draw);
export const sweetPotatoFry = part({ depicts: ["sweet potato"], vary: 0.1, ...FRY }, baton.draw);

/** One limp strand of cabbage, carrot, onion, zest or pulled meat; `edge` colors one side. */
export const shred = part({ vary: 0.2 }, (brush, look) => {
  const { color, edge, length = 120, width = 11, curl = 0.22, gloss = 0.65 } = look;
  const { random } = brush;
  const own = ramp(tonesOf(color), random.between(0.25, 1));
  const path = line({
    length: length * random.between(0.7, 1.15),
    bow: random.within(length * curl),
    steps: 12,
  });
  const radius = (along) => (width / 2) * (0.55 + 0.45 * dome(along * 2 - 1));
  brush.tube({ path, radius, stiffness: 4, lift: -1.5, gloss, translucency: 0.85 }, (pixel) => {
    pixel.height = 2 + 4 * bevel(pixel.inset, 3.5) + pixel.across;
    pixel.color = mix(
      lighten(own, noise(pixel, 50, 4) * 0.08),
      edge ?? own,
      ease(0, 0.5, pixel.across),
    );
  });
});
