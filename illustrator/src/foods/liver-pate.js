import { mix, ramp } from "../paint/color.js";
import { bevel, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const depicts = ["chicken liver"];
export const defaults = { of: "butter" };

const PATE = [0x946c4c, 0xc49c78, 0xe0c4a0];
const BUTTER = [0xe8bc58, 0xf6dc88, 0xfcf0c0];
const SMEAR = { radiusX: 70, radiusY: 28, corner: 26, rough: 9, roughScale: 36, rest: 1 };

/** Matte and grainy, in the straight strokes of a knife: gloss or a swirl would make it chocolate. */
function shadePate(pixel) {
  const stroke = fraction((pixel.y + noise(pixel, 220) * 26 + noise(pixel, 16) * 2) / 84);
  const ridge = stroke ** 3 * ease(1, 0.88, stroke);
  const grain = noise(pixel, 4);
  const pit = ease(0.5, 0.8, noise(pixel, 13, 7));
  pixel.height += ridge * 12 + noise(pixel, 70, 8) * 0.6 + grain * 0.14 - pit * 0.5;
  pixel.color = ramp(PATE, 0.5 + ridge * 0.3 + clouds(pixel, 40) * 0.14 + grain * 0.1 - pit * 0.2);
}

/** Fills its area under a seal of butter, partly cut away, or is one `smear` from a knife. */
export function draw(brush, { area, smear = false }) {
  const shape = smear ? SMEAR : { ...area.outline, angle: -0.6, level: area.level, lift: -10 };
  brush.blob({ ...shape, translucency: 0.6 }, (pixel) => {
    pixel.height = 2 + 6 * bevel(pixel.inset, 10);
    shadePate(pixel);
    if (smear) return;
    const seal = Math.max(
      ease(-0.2, -0.215, pixel.across + clouds(pixel, 90) * 0.1),
      ease(18, 15, pixel.inset + noise(pixel, 70) * 10),
    );
    pixel.height += (20 - pixel.height) * seal;
    pixel.color = mix(pixel.color, ramp(BUTTER, 0.5 + clouds(pixel, 90) * 0.25), seal);
    pixel.gloss = 0.1 + seal * 0.6;
  });
}
