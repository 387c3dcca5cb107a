import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const ROASTED = [0xf8d484, 0xeaa840, 0xcd741c, 0x94400e, 0x4e1c08];
const BRONZED = [0xfcdc8c, 0xeca43c, 0xc46418, 0x80300c, 0x441606];

/** A taper that loses the share `loss` of its width between two places along the piece. */
const narrowing =
  (loss, from, to, widest = 1.04) =>
  (along) =>
    widest - loss * ease(from, to, along);

const THIGH = { radiusX: 112, radiusY: 86, squareness: 2.6, taper: narrowing(0.25, -0.5, 1) };
const WING = { radiusX: 112, radiusY: 52, squareness: 2.6, taper: narrowing(0.45, -0.3, 1) };
const BREAST = { radiusX: 190, radiusY: 130, squareness: 2.3, taper: narrowing(0.4, -0.3, 1) };
const DRUMSTICK = { radiusX: 140, radiusY: 80, squareness: 2.5, wobble: 0.03, thinning: 0.5 };

function paintBone(brush, level) {
  const shaft = { x: 138, path: line({ length: 84 }), radius: (along) => 12 + 4 * along ** 3 };
  brush.tube({ ...shaft, level, lift: 18, gloss: 0.4, translucency: 0.4 }, (pixel) => {
    pixel.color = ramp([0x6e3414, 0xc89454, 0xeed6a6], pixel.along + noise(pixel, 20, 5) * 0.2);
  });
  for (const side of [-1, 1]) {
    const knuckle = { x: 178 + side * 2, y: side * 10, radiusX: 17, radiusY: 15, wobble: 0.06 };
    brush.blob({ ...knuckle, level, lift: 20, gloss: 0.5, translucency: 0.4 }, (pixel) => {
      const browning = 0.2 + clouds(pixel, 16) * 0.4 + pixel.radial ** 3 * 0.3;
      pixel.height = 15 * dome(pixel.radial);
      pixel.color = mix(0xf2dfb6, 0xa8642a, browning);
    });
  }
}

/** `skinEnd` is how far along the piece the skin reaches; `cleft` is the dip at a breastbone. */
function paintMeat(brush, piece) {
  const { skin, skinEnd = 2, thinning = 0.25, thickness = 36, cleft = 0, ...shape } = piece;
  brush.blob({ wobble: 0.05, ...shape, gloss: 0.8, translucency: 0.4 }, (pixel) => {
    const { along, across, radial } = pixel;
    const patch = clouds(pixel, 75);
    const crease = noiseAt(pixel.x / 85 + pixel.seed, pixel.y / 26 + noise(pixel, 60) * 0.5);
    const wrinkle = (1 - Math.abs(crease)) ** 2;
    const pastSkin = along * 0.8 + across * 0.2 + noise(pixel, 40) * 0.1 - skinEnd;
    const hasSkin = ease(0.04, 0, pastSkin);
    const grain = noise(pixel, 30, 4);
    const bulge = thickness * dome(radial) * (1 - thinning * ease(-0.3, 0.7, along));
    const body = 20 * bevel(pixel.inset, 14) + bulge - cleft * bell(pixel.y, 17) * dome(radial);
    const skinRelief = 4 + wrinkle * 2.2 * radial * radial - cells(pixel, 6).fromCenter * 0.55;
    pixel.height = body + patch * 3.5 + hasSkin * skinRelief + (1 - hasSkin) * grain * 0.8;
    const blisters = noise(pixel, 7) * 0.05 + ease(0.25, 0.8, clouds(pixel, 24)) * 0.2;
    const crisping =
      bell(distance(along + 0.2, across), 0.45) * 0.26 +
      ease(0.8, 1, radial) * 0.2 +
      bell(pastSkin, 0.06) * 0.35;
    const roasted = ramp(skin, 0.36 + patch * 0.26 + wrinkle * 0.14 * radial + blisters + crisping);
    pixel.color = mix(mix(0xe8bc84, 0x9a5424, 0.5 + grain * 0.3), roasted, hasSkin);
  });
}

function paintDrumstick(brush, { level, skin }) {
  paintBone(brush, level);
  const taper = narrowing(0.7, -0.35, 0.75, 1.05);
  paintMeat(brush, { ...DRUMSTICK, taper, level, skin, skinEnd: 0.64 });
}

const LEGS = ["chicken leg", "chicken drumstick", "chicken thigh"];

/** A roasted drumstick, joined to its thigh unless `thigh` is false. `skin` runs from pale to dark. */
export const chickenLeg = part({ depicts: LEGS }, (brush, { thigh = true, skin = ROASTED }) => {
  const level = brush.levelUnder({ radiusX: 150, radiusY: 80 }) - 4;
  if (!thigh) return paintDrumstick(brush, { level, skin });
  paintMeat(brush, { ...THIGH, x: -66, y: 14, angle: -0.95, level, skin });
  paintDrumstick(brush.at({ x: 46, y: -22, angle: 0.2, size: 0.86 }), { level, skin });
});

/** A drumette, or the `flat` joint that follows it. */
export const chickenWing = part({ depicts: ["chicken wing"] }, (brush, { flat, skin }) => {
  const level = brush.levelUnder({ radiusX: 90, radiusY: 45 });
  if (flat) paintMeat(brush, { ...WING, size: 0.85, thickness: 16, level, skin });
  else paintDrumstick(brush.at({ x: -15, size: 0.62 }), { level, skin });
});

/** Breast up, with its wings tucked in and its legs tied to the right. */
export const wholeChicken = part({ depicts: ["whole chicken"] }, (brush) => {
  const skin = BRONZED;
  const bird = { level: brush.levelUnder({ radius: 150, rest: 0.5 }), skin };
  const raised = (height) => bird.level + height * brush.frame.size;
  paintMeat(brush, { ...bird, ...BREAST, x: -24, wobble: 0.015, thickness: 64, cleft: 7 });
  for (const side of [-1, 1]) {
    const limb = (x, y, angle, size) => brush.at({ x, y: side * y, angle: side * angle, size });
    paintMeat(limb(-148, 150, 3.5, 0.56), { ...bird, ...WING });
    paintMeat(limb(-112, 128, 0.8, 0.6), { ...bird, ...WING, level: raised(34) });
    paintMeat(limb(44, 116, 0, 0.76), { ...bird, ...THIGH, level: raised(12) });
    paintDrumstick(limb(108, 76, -0.76, 0.9), { skin, level: raised(50 + side * 4) });
  }
  for (const x of [185, 191, 197]) {
    const twine = { x, angle: TURN / 4, path: line({ length: 40, bow: 3 }), radius: 2.6 };
    brush.tube({ ...twine, level: raised(86) }, 0xfaf2dc);
  }
});
