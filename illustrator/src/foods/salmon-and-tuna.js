import { paintDrapedStrip } from "../forms/draped-strip.js";
import { flakeAt } from "../forms/flaked-fish.js";
import { paintSeed } from "../forms/specks.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { part } from "../scene/part.js";
import { juices } from "./fats.js";

const ROASTED_FLESH = [0xfbb083, 0xf48c52, 0xde6c26, 0xa8480f, 0x62260a];

export const salmonFillet = part({ depicts: ["salmon fillet"] }, (brush) => {
  juices.draw(brush, {
    area: { outline: { radiusX: 235, radiusY: 108, corner: 40 } },
    color: 0xe8a848,
  });
  const outline = {
    radiusX: 205,
    radiusY: 80,
    squareness: 5.5,
    wobble: 0.025,
    ragged: 0.007,
    taper: (along) => 1 - 0.13 * along,
  };
  brush.blob({ ...outline, gloss: 0.72, translucency: 0.55 }, (pixel) => {
    const fromSeam = pixel.y - 12;
    const flake = (pixel.x + Math.sqrt(fromSeam * fromSeam + 90) * 0.8 + noise(pixel, 55) * 6) / 25;
    const fat = bell(fraction(flake) - 0.5, 0.12);
    const patch = clouds(pixel, 55);
    const body = (32 - pixel.along * 7) * bevel(pixel.inset, 26) + 8 * dome(pixel.across);
    pixel.height =
      body -
      fat * (1.7 + 1.6 * noise(pixel, 50)) -
      bell(fromSeam, 4) * 1.5 +
      noise(pixel, 9, 3) * 0.3 +
      patch * 1.6;
    const crust =
      ease(0.6, 1, pixel.radial) * (0.32 + noise(pixel, 44) * 0.25) +
      ease(0.1, 0.8, clouds(pixel, 17)) * 0.22;
    const flesh = ramp(
      ROASTED_FLESH,
      0.27 +
        patch * 0.24 +
        noise(pixel, 150) * 0.1 +
        crust +
        noiseAt(Math.round(flake), pixel.seed) * 0.07,
    );
    pixel.color = mix(
      flesh,
      0xffd9b8,
      fat * (0.36 + noise(pixel, 65) * 0.3) * ease(1, 0.8, pixel.radial),
    );
  });
});

const POACHED_FLESH = [0xee7448, 0xf89264, 0xfcb48c];

/** A poached piece that is starting to flake. */
export const salmonChunk = part({ depicts: ["salmon fillet"], vary: 0.12 }, (brush) => {
  const outline = { radiusX: 66, radiusY: 48, squareness: 4, wobble: 0.12 };
  brush.blob({ ...outline, rest: 0.6, gloss: 0.55, translucency: 0.7 }, (pixel) => {
    const { rise, gap } = flakeAt(pixel, 24);
    pixel.opacity = pixel.inset + rise * 4;
    pixel.height = 6 + 22 * bevel(pixel.inset, 14) + rise * 3;
    pixel.color = mix(ramp(POACHED_FLESH, 0.45 + clouds(pixel, 40) * 0.4), 0xffe2cc, gap * 0.8);
  });
});

const SMOKED_FLESH = [0xe04a2c, 0xf86c44, 0xfd8c62];

export const smokedSalmon = part({ depicts: ["smoked salmon"] }, (brush) => {
  const radius = (along) => 16 + 30 * dome(along * 2 - 1) + 3 * Math.sin(along * 19);
  paintDrapedStrip(brush, { length: 200, radius, folds: 2.4 }, (pixel, fold) => {
    const fat = bell(fraction((pixel.x * 0.6 - pixel.y + fold * 5) / 19) - 0.5, 0.1);
    const flesh = ramp(SMOKED_FLESH, 0.55 + fold * 0.25 + noise(pixel, 50) * 0.2);
    pixel.color = mix(flesh, 0xffd8c0, fat * 0.7);
  });
});

const CANNED_FLESH = [0xb88464, 0xe6c09c, 0xf8e6cc];

export const tunaFlake = part({ depicts: ["tuna"], vary: 0.22 }, (brush) => {
  const outline = { radiusX: 46, radiusY: 33, squareness: 4.5, wobble: 0.12, ragged: 0.045 };
  brush.blob({ ...outline, rest: 0.7, gloss: 0.45, translucency: 0.55 }, (pixel) => {
    const layer = ease(0, 0.3, Math.abs(noise(pixel, 150, 46)));
    const grain = noise(pixel, 44, 6);
    pixel.height = 9 + 6 * bevel(pixel.inset, 4) + layer * 3 + grain * 0.5 + pixel.across * 3;
    pixel.color = ramp(CANNED_FLESH, 0.3 + layer * 0.32 + grain * 0.14 + noise(pixel, 60) * 0.2);
  });
});

const FROM_THE_CRUST = [0x9a6430, 0xd8b898, 0xe2b0a0, 0xdc4a58, 0xc62440];
const SEEDS = [0xf8e8c0, 0xf0d498, 0xe0b468, 0x1e1a1a];
const SLICE = { radiusX: 120, radiusY: 56, corner: 22, rough: 3 };

/** A slice with a rare center and sesame along both seared faces. */
export const tunaSlice = part({ depicts: ["tuna steak"], vary: 0.04 }, (brush) => {
  const { random } = brush;
  brush.blob({ ...SLICE, rest: 0.95, gloss: 0.6, translucency: 0.6 }, (pixel) => {
    const grain = bell(fraction(distance(pixel.x + 170, pixel.y + 90) / 24) - 0.5, 0.09);
    const depth = (pixel.inset + noise(pixel, 22) * 2) / 27;
    pixel.height = 16 + 8 * bevel(pixel.inset, 6) - pixel.across * 9 - grain * 0.4;
    const sheen = (grain * 0.3 + clouds(pixel, 50) * 0.14) * ease(0.5, 1, depth);
    pixel.color = mix(ramp(FROM_THE_CRUST, depth), 0xf4909a, sheen);
  });
  for (let seed = 0; seed < 130; seed++) {
    const x = random.within(SLICE.radiusX - 6);
    const y = random.pick([-1, 1]) * (SLICE.radiusY - random.between(2, 8));
    const color = random.pick(SEEDS);
    paintSeed(brush.at({ x, y, angle: random.angle() }), { length: 12, width: 7, color });
  }
});
