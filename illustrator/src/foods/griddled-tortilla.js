import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["cassava flour"];

const GRIDDLED = [0xfcf2d8, 0xf2d8a0, 0xd89c4c, 0x9a5420, 0x542a12];
const ROUND = { radius: 260, wobble: 0.022, wobbleRate: 1.6, ragged: 0.004, translucency: 0.55 };

function shadeBlisters(pixel) {
  const mottle = clouds(pixel, 22);
  const { fromCenter, shade } = cells(pixel, 74, 62, mottle * 0.12);
  const blister = ease(0.12 + shade * 0.36, 0, fromCenter);
  const freckle = ease(0.45, 0.9, noise(pixel, 13) + noise(pixel, 110) * 0.25);
  pixel.height = 4 + 5 * bevel(pixel.inset, 6) + noise(pixel, 130) * 3 + blister * 3 + mottle * 0.3;
  pixel.color = ramp(
    GRIDDLED,
    0.13 +
      clouds(pixel, 120) * 0.12 +
      blister * (0.35 + shade * 0.5 + mottle * 0.2) +
      freckle * 0.25,
  );
}

/** A soft, blistered round, lying flat or `folded` over along the x axis. */
export function draw(brush, { folded = false }) {
  if (!folded) {
    brush.blob({ ...ROUND, rest: 1, lift: 3 }, shadeBlisters);
    return;
  }
  const level = brush.levelUnder({ radius: ROUND.radius, rest: 1 });
  for (const half of [{ lift: 4 }, { lift: 17, radiusY: 222 }]) {
    brush.blob({ ...ROUND, ...half, level }, (pixel) => {
      const fromFold = 14 * (1 - pixel.along ** 2) - pixel.y;
      pixel.opacity = fromFold;
      if (fromFold <= 0) return;
      shadeBlisters(pixel);
      pixel.height += half.lift * bevel(fromFold, 28) * (0.3 + ease(170, 30, fromFold));
    });
  }
}
