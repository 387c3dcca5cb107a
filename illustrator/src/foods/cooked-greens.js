import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, noise, noiseAt } from "../paint/noise.js";
import { line, polar, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

const SPINACH_GREENS = [0x123c12, 0x25661c, 0x4a942c];

/** A limp, folded leaf that trails its stem. */
export const blanchedSpinach = part({ depicts: ["spinach"], vary: 0.18 }, (brush) => {
  const { random } = brush;
  const tone = random.between(0.35, 0.75);
  const bow = random.within(30);
  const limp = { stiffness: 5, gloss: 0.8, translucency: 0.45 };
  const radius = (along) => 5 + 23 * dome(along * 2 - 1) * (1 + 0.25 * noiseAt(along * 4, bow));
  const strand = { ...limp, path: line({ length: 120, bow, steps: 14 }), radius, lift: -3 };
  brush.tube(strand, (pixel) => {
    const fold = noise(pixel, 70, 17);
    pixel.height = 3 + pixel.height * 0.3 + fold * 2.6;
    pixel.color = ramp(SPINACH_GREENS, tone + fold * 0.22 + bell(pixel.y, 1.8) * 0.35);
  });
  if (random.chance(0.45)) return;
  const stem = {
    x: -16,
    path: line({ length: 130, bow, steps: 14 }),
    radius: (along) => 6 - along * 4,
  };
  brush.tube({ ...limp, ...stem, lift: -1 }, (pixel) => {
    pixel.color = mix(0x9ccc54, 0x4a942c, pixel.along);
  });
});

/** A limp, creased leaf that drapes over what is beneath it. */
export const wiltedSpinach = part({ depicts: ["spinach"], vary: 0.2 }, (brush) => {
  const path = line({ length: 140, bow: brush.random.within(34) });
  const radius = (along) => 3 + bell(along - 0.62, 0.27) * (28 + 3 * Math.sin(along * 24));
  brush.tube({ path, radius, stiffness: 14, gloss: 0.6, translucency: 0.4 }, (pixel) => {
    const crease = Math.abs(noise(pixel, 60, 22));
    pixel.height = 2 + 5 * bevel(pixel.inset, 8) + crease * 5;
    const tone = 0.25 + crease * 0.4 + bell(pixel.y, 2) * 0.45;
    pixel.color = ramp([0x1c4a16, 0x347a22, 0x7cb044], tone);
  });
});

function paintBokChoyLeaf(brush) {
  const shape = { radiusX: 74, radiusY: 52, wobble: 0.16, wobbleRate: 1.5 };
  brush.blob({ ...shape, rest: 0.65, gloss: 0.8, translucency: 0.4 }, (pixel) => {
    const fromVein = Math.abs(Math.sin((pixel.x - Math.abs(pixel.y) * 1.1) / 12));
    const rib = bell(pixel.y, 7 - pixel.along * 5.5);
    pixel.height = 7 + 8 * dome(pixel.radial) + noise(pixel, 44) * 5 + fromVein * 1.6 + rib * 3;
    const tone =
      0.24 + noise(pixel, 40) * 0.14 + Math.max(rib * 0.75, ease(0.24, 0, fromVein) * 0.3);
    pixel.color = ramp([0x16501a, 0x2c7c24, 0x7cb850, 0xe0f0bc], tone);
  });
}

function paintBokChoyStem(brush) {
  const shape = { radiusX: 46, radiusY: 36, squareness: 6, taper: (along) => 1 - 0.2 * along };
  brush.blob({ ...shape, gloss: 0.85, translucency: 0.85 }, (pixel) => {
    const fiber = noise(pixel, 120, 6);
    pixel.height = 6 + (10 + 9 * pixel.across ** 2) * bevel(pixel.inset, 7) + fiber * 0.5;
    pixel.color = ramp([0xf4f6d8, 0xd4e8a0, 0x86bc50], 0.42 + pixel.along * 0.38 + fiber * 0.12);
  });
}

/** A wilted piece of leaf, or a crisp piece of `stem`. */
export const bokChoyPiece = part(
  { depicts: ["bok choy"], vary: 0.12 },
  (brush, { stem = false }) => (stem ? paintBokChoyStem(brush) : paintBokChoyLeaf(brush)),
);

const KALE = [0x1c3a12, 0x34621c, 0x5c8c2c, 0xa4c05c];
const FINISH = { gloss: 0.42, translucency: 0.4 };

/** A blistered leaf whose frilled edge has curled up in the oven. */
export const kaleChip = part({ depicts: ["kale"], vary: 0.16 }, (brush) => {
  const { random } = brush;
  const seed = random.between(0, 99);
  const tone = random.between(0.24, 0.48);
  const reachAt = (angle) =>
    56 +
    13 * Math.cos(2 * angle) +
    17 * noiseAt(Math.cos(angle) * 1.1 + seed, Math.sin(angle) * 1.1);
  const level = brush.levelUnder({ radius: 62, rest: 0.85 });
  brush.blob({ ...FINISH, radius: 92, level }, (pixel) => {
    const inset = reachAt(pixel.bearing) - distance(pixel.x, pixel.y);
    const fromMidrib = Math.abs(pixel.y + noise(pixel, 90) * 6);
    const fromVein = Math.abs(Math.sin((pixel.x - fromMidrib) / 10 + noise(pixel, 30) * 0.4));
    const vein = Math.max(bell(fromMidrib, 1.9 - pixel.along), ease(0.18, 0, fromVein) * 0.55);
    const blister = cells(pixel, 11).fromCenter;
    pixel.opacity = inset + 2;
    pixel.height =
      8 + 10 * ease(34, 0, inset) + fromVein * 2 - blister ** 2 * 2.5 + noise(pixel, 44) * 3;
    pixel.color = ramp(KALE, tone + vein * 0.5 - blister * 0.1);
  });
  // The edge loops back on itself, which is what makes kale curly.
  const path = trace(340, (share) => {
    const angle = (share - 0.5) * 5.7;
    const curl = angle * 16 + 3 * noiseAt(angle * 1.5, seed);
    return polar(angle + 0.055 * Math.sin(2 * curl), reachAt(angle) + 6.5 * Math.sin(curl));
  });
  brush.tube({ ...FINISH, path, radius: 4.6, level, lift: 21 }, (pixel) => {
    pixel.opacity = pixel.inset - 0.4 + noise(pixel, 4) * 1.6;
    pixel.height = pixel.height * 0.4 - pixel.across * 2 + noise(pixel, 30) * 3;
    pixel.color = ramp(KALE, tone + 0.2 - pixel.across * 0.28);
    pixel.color = mix(pixel.color, 0x8c6a20, ease(0.1, 0.9, noise(pixel, 190)) * 0.55);
  });
});

export const curlyKale = part({ depicts: ["kale"], vary: 0.18 }, (brush) =>
  kaleChip.draw(brush.at({ size: 0.68 })),
);
