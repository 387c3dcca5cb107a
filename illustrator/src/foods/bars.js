import { shadeCrust } from "../forms/baking.js";
import { boxOutline, paintSlab } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, clamp, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const FUDGE = [0x24100a, 0x3a1b0e, 0x552a16];
const BROWNIE_CRUST = [0x4e2814, 0x6e3e22, 0x8e5a36];

/** A square with a crackled top, tipped back a little to show its fudgy side. */
export const brownie = part({ depicts: ["cocoa powder", "chocolate"] }, (brush) => {
  const square = { radiusX: 122, radiusY: 108, corner: 10, rough: 3.5, roughScale: 36 };
  const shape = { ...square, y: 20, rest: 0.95, gloss: 0.7, translucency: 0.3 };
  const level = brush.blob(shape, (pixel) => {
    const crumb = clouds(pixel, 15);
    pixel.height = 8 * bevel(pixel.inset, 5) + 24 * clamp((108 - pixel.y) / 44) + crumb * 1.6;
    pixel.color = ramp(FUDGE, 0.75 + crumb * 0.4);
  });
  brush.blob({ ...square, y: -20, level, lift: 33, translucency: 0.3 }, (pixel) => {
    const plate = cells(pixel, 62, 48, clouds(pixel, 44) * 0.16);
    const opening = 0.075 * ease(-0.5, 0.6, noise(pixel, 90));
    const crack = ease(opening + 0.012, opening * 0.5, plate.fromBorder) * ease(0, 0.02, opening);
    const sheen = clouds(pixel, 60);
    pixel.height =
      3 +
      6 * bevel(pixel.inset, 6) +
      plate.shade * 1.2 * ease(0, 0.2, plate.fromBorder) +
      sheen * 1.6 -
      crack * 2.5 +
      noise(pixel, 6) * 0.1;
    pixel.color = mix(
      ramp(BROWNIE_CRUST, 0.4 + plate.shade * 0.22 + sheen * 0.3 - ease(14, 0, pixel.inset) * 0.3),
      FUDGE[1],
      crack,
    );
    pixel.gloss = 0.5 - crack * 0.3;
  });
});

const CURD = [0xfff08a, 0xfedc36, 0xf4be16];

function shadeCurd(pixel) {
  const zest = ease(0.7, 0.9, noise(pixel, 9, 5));
  const tone = 0.2 + ease(0, 12, pixel.inset) * 0.3 + clouds(pixel, 90) * 0.15 + zest * 0.5;
  pixel.height += 5 * bevel(pixel.inset, 9) + noise(pixel, 70) * 1.3;
  pixel.color = ramp(CURD, tone);
  pixel.gloss = 0.9;
}

function shadeCurdOnCrust(pixel, share) {
  if (share + noise(pixel, 20) * 0.03 > 0.55)
    return shadeCrust(pixel, { tone: share * 0.7 - 0.22 + noise(pixel, 8) * 0.1 });
  pixel.color = ramp(CURD, 0.65 + share * 0.5 + noise(pixel, 8, 50) * 0.08);
  pixel.gloss = 0.7;
}

/** A square of curd on a thick crust, with one corner forward so that two sides show. */
export const lemonBar = part({ depicts: ["lemon"] }, (brush) => {
  const insetAt = boxOutline({ radiusX: 112, twist: brush.random.between(0.22, 0.42), rough: 0.8 });
  paintSlab(brush, { insetAt, reach: 160, depth: 74 }, { top: shadeCurd, side: shadeCurdOnCrust });
});
