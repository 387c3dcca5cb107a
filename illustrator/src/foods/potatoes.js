import { brownEdges, tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { polar } from "../paint/paths.js";
import { part } from "../scene/part.js";

const SKIN = tonesOf(0xd6a458);

/** Half a small potato. Most lie with the cut side up. */
export const newPotato = part({ depicts: ["potato"], vary: 0.12 }, (brush, { browning = 0 }) => {
  const showsFlesh = brush.random.chance(0.7);
  brush.blob({ radiusX: 52, radiusY: 41, wobble: 0.04, gloss: 0.6, translucency: 0.6 }, (pixel) => {
    const freckle = ease(0.7, 0.95, noise(pixel, 6));
    pixel.height = 6 + 28 * dome(pixel.radial);
    pixel.color = ramp(SKIN, 0.55 + clouds(pixel, 36) * 0.3 - freckle * 0.6);
    if (showsFlesh) {
      const flesh = mix(0xfdeeae, 0xf6d878, pixel.radial + clouds(pixel, 24) * 0.3);
      pixel.height = 15 + 8 * bevel(pixel.inset, 6) + pixel.along * 5;
      pixel.color = mix(pixel.color, flesh, ease(3, 5, pixel.inset));
    }
    brownEdges(pixel, browning);
  });
});

const CRUST = [0xfcec9c, 0xf7cf54, 0xe09a2c, 0xb46418, 0x7a380e];

/** A large chunk whose three cut faces meet in frayed, deeply browned edges. */
export const roastPotato = part({ depicts: ["potato"], vary: 0.12 }, (brush) => {
  const { random } = brush;
  const peak = polar(random.angle(), random.between(8, 30));
  const facing = random.angle();
  const slopes = [0, 2.1, 4.2].map((angle) =>
    polar(facing + angle + random.within(0.4), random.between(0.25, 0.6)),
  );
  const slant = random.within(0.3);
  const tone = random.between(0.24, 0.46);
  const outline = {
    radiusX: 76,
    radiusY: 62,
    squareness: 2.9,
    wobble: 0.09,
    ragged: 0.018,
    taper: (along) => 1 + slant * along,
  };
  brush.blob({ ...outline, rest: 0.8, lift: -8, gloss: 0.55, translucency: 0.6 }, (pixel) => {
    const falls = slopes.map(({ x, y }) => x * (pixel.x - peak.x) + y * (pixel.y - peak.y));
    const [fall, nextFall] = falls.sort((low, high) => high - low);
    const edge = Math.max(bell(fall - nextFall, 8), ease(0.7, 1, pixel.radial));
    const crag = clouds(pixel, 17);
    pixel.height = 26 + 22 * bevel(pixel.inset, 18) - fall + crag * (0.45 + edge * 1.9);
    pixel.color = ramp(
      CRUST,
      tone + clouds(pixel, 70) * (0.2 + edge * 0.22) + edge * 0.32 + crag * (0.05 + edge * 0.16),
    );
  });
});

const BAKED = [0xfdf0c2, 0xf8dc8c, 0xe8ac46, 0xbc6c1e, 0x7a3a10];

/** A baked lid of mash over its area, forked in a herringbone, with one corner served. */
export const forkedPotato = part({ depicts: ["potato"] }, (brush, { area }) => {
  const { radiusX, radiusY } = area.outline;
  const shape = { ...area.outline, rough: 12, roughScale: 60 };
  brush.blob({ ...shape, level: area.level, gloss: 0.4, translucency: 0.85 }, (pixel) => {
    const lumps = clouds(pixel, 40);
    const fromServed =
      distance((pixel.x - radiusX * 0.68) * 0.85, pixel.y - radiusY * 0.66) -
      radiusY * 0.8 +
      clouds(pixel, 120) * 26;
    const inset = Math.min(pixel.inset, fromServed);
    const fromSeam = Math.abs(fraction((pixel.x + noise(pixel, 170) * 22) / 290) - 0.5) * 290;
    const tines = Math.sin((pixel.y + fromSeam * 0.7 + noise(pixel, 110) * 13 + lumps * 3) / 5.2);
    const ridge = tines * ease(8, 30, inset) * (0.8 + noise(pixel, 70) * 0.35);
    const swell = clouds(pixel, 170);
    pixel.opacity = inset;
    pixel.height = 10 + 28 * bevel(inset, 30) + ridge * 3.6 + swell * 7 + lumps * 1.6;
    const toast = ease(-0.3, 1, ridge) * (0.5 + swell * 0.45 + lumps * 0.25);
    pixel.color = ramp(
      BAKED,
      0.1 +
        (0.14 + toast + swell * 0.16 + ease(26, 0, pixel.inset) * 0.4) * ease(14, 40, fromServed),
    );
  });
});
