import { brown, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const APPLE_FLESH = [0xf1dfa4, 0xfbf1cc, 0xfffae4];
const APPLE_SKIN = [0xa8121e, 0xd42a28, 0xea6238, 0xf0c050];

function shadeCutFace(pixel, inset) {
  const core = distance(pixel.x / 40, pixel.y / 31);
  const pip = distance((pixel.x - 2) / 13, (Math.abs(pixel.y) - 12) / (6 + pixel.x * 0.2));
  const outlines = Math.max(bell(core - 1, 0.08), bell(pixel.y, 2));
  const flesh = mix(
    ramp(APPLE_FLESH, 0.95 - pixel.radial ** 3 * 0.7 + noise(pixel, 6) * 0.08),
    0xd4c878,
    outlines * 0.55,
  );
  const skin = ramp(APPLE_SKIN, 0.3 + clouds(pixel, 50) * 0.3);
  pixel.color = mix(mix(skin, flesh, ease(7, 9, inset)), 0x54280f, ease(1.05, 0.85, pip));
}

/** Cut side up, with its stem to the left. */
export const appleHalf = part({ depicts: ["apple"] }, (brush) => {
  const taper = (along) => 1 - 0.13 * along;
  const shape = { radiusX: 96, radiusY: 96, squareness: 2.25, taper };
  const level = brush.blob({ ...shape, gloss: 0.6, translucency: 0.8 }, (pixel) => {
    const inset = pixel.inset - bell(pixel.y, 19) * (pixel.x < 0 ? 24 : 14);
    pixel.opacity = inset;
    pixel.height = 24 + 14 * bevel(inset, 10);
    shadeCutFace(pixel, inset);
  });
  brush.tube(
    { x: -92, path: line({ length: 46, bow: 5 }), radius: 3.6, level, lift: 30 },
    0x6a4420,
  );
});

const HOLE = 23;
const SEED_BUTTER = tonesOf(0xc88c48);

/** A cored round of apple, spread thinly with seed butter. */
export const appleRing = part({ depicts: ["apple"], vary: 0.04 }, (brush, { skin = 0xcc2028 }) => {
  const shape = { radius: 130, wobble: 0.03, wobbleRate: 1.3 };
  const level = brush.blob({ ...shape, rest: 1, gloss: 0.5, translucency: 0.8 }, (pixel) => {
    pixel.opacity = distance(pixel.x, pixel.y) - HOLE;
    pixel.height = 5 + 8 * bevel(pixel.inset, 8);
    pixel.color = mix(
      mix(0xfff8dc, 0xf2ecb0, ease(26, 8, pixel.inset)),
      skin,
      ease(10, 8, pixel.inset),
    );
  });
  const outline = { radius: 96, wobble: 0.07, wobbleRate: 1.5 };
  brush.blob({ ...outline, level, lift: 13, gloss: 0.6, translucency: 0.7 }, (pixel) => {
    const fromHole = distance(pixel.x, pixel.y) - HOLE - 10 + noise(pixel, 30) * 3;
    const sweep = Math.sin(pixel.radial * 20 + pixel.bearing + noise(pixel, 60) * 2.5);
    pixel.opacity = fromHole;
    pixel.height = 1 + (4 + sweep * 1.1) * bevel(Math.min(pixel.inset, fromHole), 7);
    pixel.color = ramp(SEED_BUTTER, 0.6 + sweep * 0.12);
  });
});

const WEDGE_SKIN = 0xc82a28;
const WEDGE_FLESH = [0xfdf4d2, 0xf8e8b0, 0xeadc8e];

/** A cored wedge on its side, 170 long, with a broad band of red skin on its outer curve. */
export const appleWedge = part({ depicts: ["apple"], vary: 0.07 }, (brush, { browning = 0 }) => {
  const level = brush.levelUnder({ radiusX: 76, radiusY: 30, rest: 0.85 });
  const shape = { y: -38, radiusX: 88, radiusY: 74, wobble: 0.015, level, translucency: 0.75 };
  brush.blob(shape, (pixel) => {
    const fromCore = pixel.y - 8 - 13 * bell(pixel.x, 30);
    const peel = ease(13, 11, pixel.inset + Math.abs(pixel.along) * 6);
    pixel.opacity = fromCore;
    pixel.height = 4 + (4 + fromCore * 0.36) * bevel(pixel.inset, 12) + noise(pixel, 4) * 0.12;
    const tone = 0.15 + ease(0.55, 0.9, pixel.radial) * 0.5 + bell(fromCore, 7) * 0.5;
    pixel.color = ramp(WEDGE_FLESH, tone);
    brown(pixel, browning * (0.45 + clouds(pixel, 44, 26) * 0.5 + bell(fromCore, 9) * 0.4));
    const blush = mix(WEDGE_SKIN, 0xf0b040, ease(0.1, 1, noise(pixel, 40, 6)) * 0.45);
    pixel.color = mix(pixel.color, blush, peel);
    pixel.gloss = 0.5 + Math.max(peel, browning) * 0.4;
  });
});
