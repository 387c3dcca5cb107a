import { brown, tonesOf } from "../forms/cooking.js";
import { SEARED_RED_MEAT, shadeSeared } from "../forms/meat.js";
import { boxOutline, paintSlab } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A craggy piece, seared on its high points, with `sauce` clinging to its foot and hollows. */
export const simmeredMeat = part({ vary: 0.13 }, (brush, look) => {
  const { color, sauce, browning = 0, length = 124, width = 96 } = look;
  const colors = tonesOf(color);
  const slant = brush.random.within(0.3);
  const outline = { radiusX: length / 2, radiusY: width / 2, squareness: 3.2, wobble: 0.13 };
  const taper = (along) => 1 + slant * along;
  const shape = { ...outline, taper, ragged: 0.015, rest: 0.45, gloss: 0.55, translucency: 0.55 };
  brush.blob(shape, (pixel) => {
    const crag = 0.5 - cells(pixel, 58, 40, noise(pixel, 40) * 0.15).fromCenter;
    const fiber = noise(pixel, 38, 6);
    const mound = 0.6 * bevel(pixel.inset, 16) + 0.4 * dome(pixel.radial);
    pixel.height = width * 0.36 * mound + crag * 9 + fiber * 0.6;
    pixel.color = ramp(colors, 0.55 + fiber * 0.25 + crag * 0.3);
    brown(pixel, browning * ease(-0.25, 0.65, crag + clouds(pixel, 26) * 0.6 + fiber * 0.12));
    const cling = ease(0.62, 1.05, pixel.radial + clouds(pixel, 44) * 0.3 - crag * 0.3);
    pixel.color = mix(pixel.color, sauce, cling * 0.8);
  });
});

/** A piece of poached meat, torn along its grain and frayed at the ends. */
export const pulledMeat = part({ vary: 0.2 }, (brush, { color }) => {
  const colors = tonesOf(color);
  const outline = { radiusX: 84, radiusY: 28, wobble: 0.24, wobbleRate: 1.3 };
  brush.blob({ ...outline, gloss: 0.45, translucency: 0.6 }, (pixel) => {
    const fiber = noise(pixel, 70, 11);
    pixel.opacity = 64 + fiber * 22 - Math.abs(pixel.x);
    pixel.height =
      4 + 13 * bevel(pixel.inset, 12) * dome(pixel.along) + fiber * 1.4 + noise(pixel, 34) * 2.5;
    pixel.color = ramp(colors, 0.55 + fiber * 0.35);
  });
});

const BROILED = [0xf0cc9a, 0xd8984e, 0xac5a1e, 0x70300e, 0x38160a];
const STRANDS = 9;

/** A torn piece of pork: a bundle of strands, with crisp, dark tips. */
export const carnitas = part({ depicts: ["pork shoulder"], vary: 0.2 }, (brush) => {
  const { random } = brush;
  const level = brush.levelUnder({ radiusX: 60, radiusY: 40, rest: 0.55 });
  const crisping = random.between(0.12, 0.6);
  for (let strand = 0; strand < STRANDS; strand++) {
    const side = (strand / (STRANDS - 1)) * 2 - 1;
    const frame = { x: random.within(20), y: side * 32, angle: side * 0.1 + random.within(0.22) };
    const path = line({ length: random.between(60, 115), bow: random.within(7), steps: 8 });
    const radius = (along) => 5 + 7 * dome(along * 2 - 1);
    const sear = crisping + random.within(0.12);
    brush.tube({ ...frame, path, radius, level, lift: 20 * dome(side * 0.95) }, (pixel) => {
      const tip = (pixel.along * 2 - 1) ** 2;
      const fiber = noise(pixel, 50, 4);
      pixel.height = pixel.height * 0.7 + 8 * (1 - tip) + fiber * 0.7;
      shadeSeared(pixel, BROILED, sear + tip * 0.4 + noise(pixel, 30) * 0.14 + fiber * 0.1);
    });
  }
});

/** A thick block, seared on top and falling into fibers down its side. A short rib has a `bone`. */
export const braisedBeef = part({ vary: 0.04 }, (brush, { length, width, depth, bone = false }) => {
  const [radiusX, radiusY] = [length / 2, width / 2];
  if (bone) {
    const shape = { y: depth * 0.5, radiusX: radiusX + 62, radiusY: 25, corner: 12, rough: 2 };
    brush.blob({ ...shape, lift: 8, gloss: 0.5, translucency: 0.4 }, (pixel) => {
      pixel.height = 9 * bevel(pixel.inset, 12);
      pixel.color = mix(0xf8e8c8, 0xa8642a, ease(12, -4, pixel.inset) + clouds(pixel, 24) * 0.3);
    });
  }
  const top = (pixel) => {
    const grain = Math.abs(noise(pixel, 46, 190));
    pixel.height += (16 + 4 * Math.sqrt(grain)) * bevel(pixel.inset, 30);
    shadeSeared(pixel, SEARED_RED_MEAT, 0.58 - grain * 0.22);
  };
  const side = (pixel, share) => {
    const fiber = noise(pixel, 14, 46) * 0.5 + noise(pixel, 44, 90) * 0.6;
    pixel.height += fiber * 2 + 10 * dome(share * 2 - 1);
    shadeSeared(pixel, SEARED_RED_MEAT, 0.6 - bell(share - 0.5, 0.4) * 0.3 - fiber * 0.14);
  };
  const insetAt = boxOutline({ radiusX, radiusY, corner: width * (bone ? 0.2 : 0.42), rough: 4 });
  paintSlab(brush, { insetAt, reach: radiusX + 10, depth }, { top, side });
});
