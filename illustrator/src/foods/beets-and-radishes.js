import { brown } from "../forms/cooking.js";
import { paintLeaf } from "../forms/leaves.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { roundSlice } from "./slices-and-rings.js";

const BEET_FLESH = [0x4a0620, 0x840e38, 0xb82456];

export const beetWedge = part({ depicts: ["beet"], vary: 0.1 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 66, radiusY: 32, rest: 0.8 });
  const shape = { y: -28, radiusX: 74, radiusY: 64, wobble: 0.03 };
  brush.blob({ ...shape, level, gloss: 0.9, translucency: 0.5 }, (pixel) => {
    const inset = Math.min(pixel.inset, pixel.y + 14 * dome(pixel.along) - 4);
    const ring = Math.sin(pixel.radial * 26 + noise(pixel, 36) * 1.5);
    pixel.opacity = inset;
    pixel.height =
      22 +
      9 * bevel(inset, 8) -
      distance(pixel.y - 10, 4) * 0.16 -
      pixel.along ** 2 * 3 +
      ring * 0.15;
    pixel.color = ramp(BEET_FLESH, 0.7 + ring * 0.17 - pixel.radial ** 4 * 0.45);
  });
});

const BEET_SKIN = [0x480c28, 0x7c1840, 0xa83860];

/** A scrubbed root with its tail, and its leaves to the right. */
export const wholeBeet = part({ depicts: ["beet"] }, (brush) => {
  const level = brush.levelUnder({ radius: 70 });
  for (const angle of [-0.36, 0.34, 0]) {
    const shoot = brush.at({ x: 55, angle });
    paintLeaf(shoot.at({ x: 190, size: 1.55 }), { breadth: 0.55, rest: 0.6 });
    shoot.tube({ x: 125, path: line({ length: 250 }), radius: (along) => 7 - 6 * along }, 0xb82454);
  }
  const tail = {
    x: -100,
    path: line({ length: 100, bow: 8 }),
    radius: (along) => 1.5 + 20 * along ** 3,
  };
  brush.tube({ ...tail, level }, BEET_SKIN[1]);
  brush.blob({ radius: 74, wobble: 0.03, level, gloss: 0.45, translucency: 0.5 }, (pixel) => {
    const wrinkle = noiseAt((pixel.x + 22 * dome(pixel.across)) / 4, pixel.y / 50);
    pixel.height = 8 + 42 * dome(pixel.radial) + wrinkle * 0.35;
    const tone = 0.55 - pixel.along * 0.2 + clouds(pixel, 40) * 0.2 + wrinkle * 0.15;
    pixel.color = ramp(BEET_SKIN, tone);
  });
});

const RADISH_SKIN = [0xa8163e, 0xd82c56, 0xf06c88];
const RADISH_FLESH = 0xfdf1ec;

/** A whole radish with its tail or, when `halved`, one that lies cut side up. */
export const radish = part({ depicts: ["radish"], vary: 0.12 }, (brush, look) => {
  const { halved = false, browning = 0 } = look;
  const taper = (along) => 1.02 - 0.3 * ease(0.3, 1.1, along);
  const shape = { radiusX: 47, radiusY: 40, taper, wobble: 0.03, gloss: 0.8, translucency: 0.65 };
  const level = brush.blob(shape, (pixel) => {
    const skin = ramp(RADISH_SKIN, 0.5 + noise(pixel, 50, 12) * 0.25);
    if (halved) {
      pixel.height = 12 + 12 * bevel(pixel.inset, 8) + pixel.across * 3;
      pixel.color = mix(RADISH_FLESH, RADISH_SKIN[2], pixel.radial ** 4 * 0.6);
      brown(pixel, browning * ease(0.95, 0.1, pixel.radial + clouds(pixel, 22) * 0.5));
      pixel.color = mix(pixel.color, skin, ease(8, 6, pixel.inset - pixel.across * 3));
    } else {
      pixel.height = 6 + 32 * dome(pixel.radial);
      pixel.color = mix(skin, RADISH_FLESH, ease(0.55, 1.05, pixel.along));
    }
  });
  const ends = [
    {
      x: 58,
      path: line({ length: 28, bow: 3 }),
      radius: (along) => 5 - 4 * along,
      color: 0xf6d2d2,
    },
    { x: -52, path: line({ length: 14 }), radius: 7, color: 0x8cb84a },
  ];
  for (const { color, ...end } of ends) {
    brush.tube({ ...end, level, lift: 10, translucency: 0.6 }, color);
  }
});

export const radishSlice = part({ depicts: ["radish"], vary: 0.14 }, (brush) =>
  roundSlice.draw(brush, {
    color: 0xfdf6f2,
    core: 0xf3e4e4,
    skin: 0xd42a52,
    thickness: 7,
    rest: 1,
  }),
);
