import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";

export const depicts = ["chicken leg", "chicken drumstick", "chicken thigh", "duck leg"];

const ROASTED = [0xf8d484, 0xeaa840, 0xcd741c, 0x94400e, 0x4e1c08];

function paintBone(brush, level) {
  brush.tube(
    {
      x: 138,
      path: line({ length: 84 }),
      radius: (along) => 12 + 4 * along ** 3,
      level,
      lift: 18,
      gloss: 0.4,
      translucency: 0.4,
    },
    (pixel) => {
      pixel.color = ramp([0x6e3414, 0xc89454, 0xeed6a6], pixel.along + noise(pixel, 20, 5) * 0.2);
    },
  );
  for (const side of [-1, 1]) {
    const knuckle = { x: 178 + side * 2, y: side * 10, radiusX: 17, radiusY: 15, wobble: 0.06 };
    brush.blob({ ...knuckle, level, lift: 20, gloss: 0.5, translucency: 0.4 }, (pixel) => {
      pixel.height = 15 * dome(pixel.radial);
      pixel.color = mix(
        0xf2dfb6,
        0xa8642a,
        0.2 + clouds(pixel, 16) * 0.4 + pixel.radial ** 3 * 0.3,
      );
    });
  }
}

/** `skinEnd` is how far along the piece the skin has shrunk back from the bone. */
function paintMeat(brush, { skin, skinEnd, thinning, ...shape }) {
  brush.blob({ ...shape, gloss: 0.8, translucency: 0.4 }, (pixel) => {
    const { along, across, radial } = pixel;
    const patch = clouds(pixel, 75);
    const wrinkle =
      (1 - Math.abs(noiseAt(pixel.x / 85 + pixel.seed, pixel.y / 26 + noise(pixel, 60) * 0.5))) **
      2;
    const pastSkin = along * 0.8 + across * 0.2 + noise(pixel, 40) * 0.1 - skinEnd;
    const hasSkin = ease(0.04, 0, pastSkin);
    const grain = noise(pixel, 30, 4);
    const body =
      20 * bevel(pixel.inset, 14) + 36 * dome(radial) * (1 - thinning * ease(-0.3, 0.7, along));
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

/** A roasted drumstick, joined to its thigh unless `thigh` is false. `skin` runs from pale to dark. */
export function draw(brush, { thigh = true, skin = ROASTED }) {
  const level = brush.levelUnder({ radiusX: 150, radiusY: 80 }) - 4;
  const drumstick = thigh ? brush.at({ x: 46, y: -22, angle: 0.2, size: 0.86 }) : brush;
  if (thigh) {
    const outline = {
      x: -66,
      y: 14,
      angle: -0.95,
      radiusX: 112,
      radiusY: 86,
      squareness: 2.6,
      wobble: 0.05,
    };
    paintMeat(brush, {
      ...outline,
      taper: (along) => 1.04 - 0.25 * ease(-0.5, 1, along),
      level,
      skin,
      skinEnd: 2,
      thinning: 0.25,
    });
  }
  paintBone(drumstick, level);
  const taper = (along) => 1.05 - 0.7 * ease(-0.35, 0.75, along);
  paintMeat(drumstick, {
    radiusX: 140,
    radiusY: 80,
    squareness: 2.5,
    wobble: 0.03,
    taper,
    level,
    skin,
    skinEnd: 0.64,
    thinning: 0.5,
  });
}
