import { brown, tonesOf } from "../forms/cooking.js";
import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";
import { part } from "../scene/part.js";

const ACORN_SKIN = [0x12260f, 0x24481a, 0x4c7428];
const ACORN_FLESH = [0xe8880e, 0xf8aa1a, 0xfdc63c];
const ACORN_RIBS = 12;
const ACORN_OUTLINE = {
  radiusX: 235,
  radiusY: 205,
  taper: (along) => 1 - 0.14 * along - 0.3 * ease(0.3, 1.05, along),
  wobble: 0.012,
};

/** 1 on the crest of a rib, 0 in the furrow beside it. */
const ribAt = (pixel) => Math.abs(Math.cos((pixel.bearing * ACORN_RIBS) / 2));

function shadeSkin(pixel) {
  const rib = ribAt(pixel);
  const inset = pixel.inset - 13 * (1 - rib);
  pixel.opacity = inset;
  pixel.height = 22 + 30 * bevel(inset, 28);
  const tone = 0.15 + rib * 0.5 + clouds(pixel, 30) * 0.2 + ease(0.7, 1, noise(pixel, 4)) * 0.4;
  pixel.color = ramp(ACORN_SKIN, tone);
}

function shadeFlesh(pixel) {
  const inset = pixel.inset - 17 - 9 * (1 - ribAt(pixel));
  const fiber = noiseAt(pixel.bearing * 16 + pixel.seed, pixel.radial * 4);
  const patch = clouds(pixel, 64);
  pixel.opacity = inset;
  pixel.height = 52 + 6 * bevel(inset, 10) - 22 * ease(48, 90, inset) + fiber * 0.35 + patch * 1.6;
  pixel.color = mix(
    ramp(ACORN_FLESH, 0.85 - inset / 85 + fiber * 0.1),
    0xcfc648,
    ease(7, 0, inset),
  );
  brown(pixel, bell(inset - 15, 14) * ease(-0.65, 0.65, patch + fiber * 0.2) * 0.78);
}

/** Halved through the stem and roasted, with a hollow 150 in radius for a filling. */
export const acornSquashHalf = part({ depicts: ["acorn squash"] }, (brush) => {
  const level = brush.levelAt();
  const stem = { x: -238, radiusX: 30, radiusY: 19, corner: 6, rough: 2 };
  brush.blob({ ...stem, level, translucency: 0.2 }, (pixel) => {
    const grain = noise(pixel, 50, 6);
    pixel.height = 26 + 14 * dome(pixel.across) + grain * 1.5;
    pixel.color = ramp(tonesOf(0x86743c), 0.5 + grain * 0.5);
  });
  brush.blob({ ...ACORN_OUTLINE, level, gloss: 0.6, translucency: 0.2 }, shadeSkin);
  brush.blob(
    { ...ACORN_OUTLINE, level, replace: true, gloss: 0.75, translucency: 0.7 },
    shadeFlesh,
  );
});

const DELICATA_FLESH = [0xe8880e, 0xf9ae20, 0xfdcc4c];
const DELICATA_HOLLOW = 55;

/** A glazed half-moon, with a green stripe in each furrow of its scalloped skin. */
export const delicataSlice = part({ depicts: ["delicata squash"], vary: 0.08 }, (brush) => {
  const level = brush.levelUnder({ radiusX: 95, radiusY: 50, rest: 0.82 });
  const shape = { y: -48, radius: 104, wobble: 0.02, level, gloss: 0.9, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    const rib = Math.abs(Math.sin(pixel.bearing * 6));
    const fromSkin = pixel.inset - 6 * (1 - rib);
    const inset = Math.min(
      fromSkin,
      distance(pixel.x, pixel.y) - DELICATA_HOLLOW + noise(pixel, 24) * 2,
      pixel.y + 4,
    );
    const patch = clouds(pixel, 48);
    const skin = mix(0xf8dc84, 0x2c5a1a, ease(0.88, 0.7, rib));
    pixel.opacity = inset;
    pixel.height = 8 + 10 * bevel(inset, 8) + patch * 1.3 + pixel.along * 3;
    pixel.color = ramp(DELICATA_FLESH, 0.9 - fromSkin / 60 + noise(pixel, 6) * 0.08);
    brown(pixel, ease(-0.3, 0.75, patch) * ease(3, 12, inset) * 0.66);
    pixel.color = mix(pixel.color, skin, ease(9, 6.5, fromSkin));
  });
});

const HOLLOW_TO_RIND = [0xd88818, 0xeeae2c, 0xfad860, 0xfce88c, 0xfbefb0];

/** Cut crosswise, with its seeds still in. */
export const spaghettiSquashHalf = part({ depicts: ["spaghetti squash"] }, (brush) => {
  const { random } = brush;
  brush.blob({ radius: 128, wobble: 0.015, rest: 0.9, gloss: 0.5, translucency: 0.7 }, (pixel) => {
    const strand = noiseAt(pixel.radial * 26, Math.abs(pixel.bearing) * 1.5 + pixel.seed);
    pixel.height =
      14 + 10 * bevel(pixel.inset, 8) + 16 * ease(0.42, 0.58, pixel.radial) + strand * 0.5;
    pixel.color = mix(
      ramp(HOLLOW_TO_RIND, pixel.radial * 0.9 + strand * 0.13),
      0xf0bc1c,
      ease(10, 7, pixel.inset),
    );
  });
  for (const spot of sunflower(13, 50)) {
    const angle = bearingOf(spot.x, spot.y) + random.within(0.5);
    paintSeed(brush.at({ ...spot, angle }), { length: 28, width: 16, color: 0xf6e8c0 });
  }
});
