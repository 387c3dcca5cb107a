import { brown, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";

export const depicts = ["acorn squash"];

const SKIN = [0x12260f, 0x24481a, 0x4c7428];
const FLESH = [0xe8880e, 0xf8aa1a, 0xfdc63c];
const RIBS = 12;
const OUTLINE = {
  radiusX: 235,
  radiusY: 205,
  taper: (along) => 1 - 0.14 * along - 0.3 * ease(0.3, 1.05, along),
  wobble: 0.012,
};

/** 1 on the crest of a rib, 0 in the furrow beside it. */
const ribAt = (pixel) => Math.abs(Math.cos((pixel.bearing * RIBS) / 2));

function shadeSkin(pixel) {
  const rib = ribAt(pixel);
  const inset = pixel.inset - 13 * (1 - rib);
  pixel.opacity = inset;
  pixel.height = 22 + 30 * bevel(inset, 28);
  pixel.color = ramp(
    SKIN,
    0.15 + rib * 0.5 + clouds(pixel, 30) * 0.2 + ease(0.7, 1, noise(pixel, 4)) * 0.4,
  );
}

function shadeFlesh(pixel) {
  const inset = pixel.inset - 17 - 9 * (1 - ribAt(pixel));
  const fiber = noiseAt(pixel.bearing * 16 + pixel.seed, pixel.radial * 4);
  const patch = clouds(pixel, 64);
  pixel.opacity = inset;
  pixel.height = 52 + 6 * bevel(inset, 10) - 22 * ease(48, 90, inset) + fiber * 0.35 + patch * 1.6;
  pixel.color = mix(ramp(FLESH, 0.85 - inset / 85 + fiber * 0.1), 0xcfc648, ease(7, 0, inset));
  brown(pixel, bell(inset - 15, 14) * ease(-0.65, 0.65, patch + fiber * 0.2) * 0.78);
}

/** Halved through the stem and roasted, with a hollow 150 in radius for a filling. */
export function draw(brush) {
  const level = brush.levelAt();
  const stem = { x: -238, radiusX: 30, radiusY: 19, corner: 6, rough: 2 };
  brush.blob({ ...stem, level, translucency: 0.2 }, (pixel) => {
    const grain = noise(pixel, 50, 6);
    pixel.height = 26 + 14 * dome(pixel.across) + grain * 1.5;
    pixel.color = ramp(tonesOf(0x86743c), 0.5 + grain * 0.5);
  });
  brush.blob({ ...OUTLINE, level, gloss: 0.6, translucency: 0.2 }, shadeSkin);
  brush.blob({ ...OUTLINE, level, replace: true, gloss: 0.75, translucency: 0.7 }, shadeFlesh);
}
