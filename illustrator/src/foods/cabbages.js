import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

const CABBAGE_LEAVES = [0xf8f0b8, 0xecf0b0, 0xcce28c, 0x5ca034];

/** The cut face, with its core at the bottom. */
export const cabbageHalf = part({ depicts: ["green cabbage"] }, (brush) => {
  const shape = { radiusX: 150, radiusY: 140, wobble: 0.03, wobbleRate: 2 };
  brush.blob({ ...shape, gloss: 0.4, translucency: 0.8 }, (pixel) => {
    const fromHeart = distance(pixel.along, pixel.across - 0.25 * (1 - pixel.radial));
    const crinkle =
      (noise(pixel, 17) * 0.4 + noise(pixel, 50) * 0.6) * ease(1.1, 0.6, pixel.radial);
    const core = ease(
      0,
      0.05,
      0.24 * Math.sqrt(Math.max(0, pixel.across - 0.05)) - Math.abs(pixel.along),
    );
    const gap = ease(0.22, 0.04, Math.abs(fraction(fromHeart * 9 + crinkle) - 0.5)) * (1 - core);
    pixel.height = 18 * bevel(pixel.inset, 14) - gap * 1.6;
    pixel.color = mix(
      mix(ramp(CABBAGE_LEAVES, pixel.radial ** 2), 0x7c9c38, gap * 0.5),
      0xfaf8dc,
      core,
    );
  });
});

const STRAND_LENGTH = 190;
const FERMENTED = [0xb0b450, 0xe0dc8c, 0xfafad8];

/** A limp, glassy shred, seen from the side, so it sags whichever way it was dealt. */
export const sauerkrautStrand = part({ depicts: ["green cabbage"] }, (brush) => {
  const { random } = brush;
  const seed = random.between(0, 99);
  const sag = random.between(-0.1, 0.3) * STRAND_LENGTH;
  const tone = random.between(0.1, 0.95);
  const path = trace(24, (share) => ({
    x: (share - 0.5) * STRAND_LENGTH,
    y: noiseAt(share * 1.5, seed) * 10 + sag * (0.6 - Math.sin(share * Math.PI)),
  }));
  const radius = (along) => 6 + 4.2 * noiseAt(seed, along * 4);
  const angle = random.within(0.6) - brush.frame.angle;
  const strand = { path, radius, angle, stiffness: 2, lift: -0.5, gloss: 0.9, translucency: 1 };
  brush.tube(strand, (pixel) => {
    pixel.height = 1.2 + pixel.height * 0.2;
    pixel.color = ramp(FERMENTED, tone - pixel.across * 0.2);
  });
});

const HEART_TO_LEAF = [0xf6eeb0, 0xe4e484, 0xa8cc4c, 0x4c9426];
const OUTER_LEAVES = [0x2c6a1a, 0x58a02c, 0xb8d874];

function shadeCutFace(pixel, browning) {
  const fromHeart = distance((pixel.x + 6) * 0.85, pixel.y);
  const gap = ease(0.35, 1, Math.sin(fromHeart * 0.72 + noise(pixel, 17) * 1.9));
  const core = ease(2, -2, Math.abs(pixel.y) - 3 + pixel.x * 0.2);
  const seam = gap * (1 - core);
  pixel.height = 18 + 9 * bevel(pixel.inset, 7) + pixel.across * 4 - seam * 1.5;
  pixel.color = ramp(HEART_TO_LEAF, (pixel.radial ** 2 * 0.95 + seam * 0.25) * (1 - core * 0.85));
  brown(
    pixel,
    browning *
      ease(-0.7, 0.6, clouds(pixel, 50)) *
      ease(0.95, 0.75, pixel.radial) *
      (0.5 + pixel.radial * 0.7) *
      (1 - seam * 0.55),
  );
}

function shadeBack(pixel, browning) {
  const overlap =
    Math.abs(pixel.across + noise(pixel, 90) * 0.2) - 0.62 * dome(pixel.along * 0.9 + 0.25);
  const vein = ease(0.3, 0, Math.abs(Math.sin(bearingOf(pixel.x + 60, pixel.y) * 8)));
  pixel.height = 8 + 32 * dome(pixel.radial) + ease(0.03, -0.03, overlap) * 2.5 + vein * 0.5;
  pixel.color = ramp(
    OUTER_LEAVES,
    0.42 -
      pixel.along * 0.2 +
      vein * 0.25 +
      bell(overlap, 0.05) * 0.3 -
      ease(0, 0.1, overlap) * 0.15,
  );
  brown(pixel, browning * ease(0.2, 0.8, clouds(pixel, 44)));
}

/** A seared half. Most lie with the cut side up. */
export const brusselsSprout = part({ depicts: ["Brussels sprout"], vary: 0.1 }, (brush) => {
  const { random } = brush;
  const shade = random.chance(0.66) ? shadeCutFace : shadeBack;
  const browning = random.between(0.55, 1);
  const outline = {
    radiusX: 56,
    radiusY: 47,
    wobble: 0.04,
    wobbleRate: 1.5,
    taper: (along) => 1 + 0.08 * along,
  };
  brush.blob({ ...outline, rest: 0.62, lift: -4, gloss: 0.7, translucency: 0.55 }, (pixel) =>
    shade(pixel, browning),
  );
});
