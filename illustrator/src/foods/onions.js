import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { ring } from "./slices-and-rings.js";

const PAPERY_SKIN = [0xa0521a, 0xd88e38, 0xf2c474];

/** A whole bulb on its side, with its papery neck to the right. */
export const unpeeledOnion = part({ depicts: ["yellow onion", "shallot"] }, (brush) => {
  const outline = { radiusX: 112, radiusY: 86, corner: 1 };
  brush.blob({ ...outline, rest: 0.9, gloss: 0.5, translucency: 0.5 }, (pixel) => {
    const girth = Math.max(
      80 * dome((pixel.x + 20) / 76),
      pixel.x > 0 ? 5 + 70 * bell(pixel.x, 58) : 0,
    );
    const meridian = pixel.y / (girth + 0.01);
    const vein = noiseAt(meridian * 8 + pixel.seed, pixel.along * 0.4);
    pixel.opacity = girth - Math.abs(pixel.y);
    pixel.height = 4 + girth * 0.55 * dome(meridian) + vein * 0.35;
    const skin = ramp(PAPERY_SKIN, 0.55 + vein * 0.25 + clouds(pixel, 70) * 0.2);
    pixel.color = mix(skin, PAPERY_SKIN[0], ease(40, 110, pixel.x) * 0.7);
  });
});

/** Cut across, to show its rings. */
export const redOnionHalf = part({ depicts: ["red onion"] }, (brush) => {
  brush.blob({ radius: 95, wobble: 0.025, gloss: 0.6, translucency: 0.7 }, (pixel) => {
    const layer = fraction(pixel.radial * 6 + noise(pixel, 60) * 0.14);
    pixel.height = 8 + 22 * bevel(pixel.inset, 10) - ease(0.8, 1, layer);
    pixel.color = mix(
      mix(0xfaf0f4, 0x9c3078, ease(0.45, 0.9, layer) * (0.4 + pixel.radial * 0.7)),
      0x681848,
      ease(11, 7, pixel.inset),
    );
  });
});

/** A roasted wedge. `color` is the outside of each layer: red unless given. */
export const onionWedge = part({ depicts: ["onion", "shallot"] }, (brush, { color = 0x86244f }) => {
  const level = brush.levelUnder({ radiusX: 50, radiusY: 26 }) + 6;
  for (let layer = 0; layer < 5; layer++) {
    const path = line({ length: 112 - layer * 11, bow: 44 - layer * 10, steps: 20 });
    const strand = { y: -18, path, radius: (along) => 2 + 5.5 * Math.sin(along * Math.PI) };
    brush.tube({ ...strand, level, gloss: 0.8, translucency: 0.6 }, (pixel) => {
      const flesh = mix(0xf2d8c6, color, ease(-0.7, 0.5, pixel.across) * (1 - layer * 0.12));
      pixel.color = mix(flesh, 0x40140f, ease(0.3, 0.58, Math.abs(pixel.along - 0.5)));
    });
  }
});

const PINKS = [0x98104c, 0xe0407c, 0xf88cac, 0xfcb4c8, 0xfcc8d4];
const LAYER_WIDTH = 17;

/** A ring of one or two layers, stained pink from its purple edge inward. */
export const pickledOnionRing = part({ depicts: ["red onion"] }, (brush) => {
  const { random } = brush;
  const radiusX = random.between(62, 108);
  const width = LAYER_WIDTH * random.pick([1, 1, 2]);
  const outline = { radiusX, radiusY: radiusX * random.between(0.72, 0.95), wobble: 0.04 };
  brush.blob({ ...outline, rest: 0.92, gloss: 0.85, translucency: 1 }, (pixel) => {
    const depth = fraction(Math.max(0, pixel.inset) / LAYER_WIDTH);
    pixel.opacity = width - 1 - pixel.inset;
    pixel.height = 2 + 3 * bevel((0.5 - Math.abs(depth - 0.5)) * LAYER_WIDTH, 4) + pixel.along * 2;
    pixel.color = ramp(PINKS, depth + noiseAt(pixel.bearing * 30, pixel.seed) * 0.05);
  });
});

export const scallionRing = part(
  { depicts: ["scallion", "scallion greens"], vary: 0.2, evenness: 2 },
  (brush) => {
    const color = brush.random.pick([0x3a8a24, 0x58a630, 0x86c044]);
    ring.draw(brush, { radius: 13, thickness: 6.5, color, inner: 0xc4e08a });
  },
);

const LAYERS = [0xf8f0b0, 0xd4d870, 0x94ac38];

/** A soft round, set flush in what it was baked in. */
export const bakedLeek = part({ depicts: ["leek"], vary: 0.22 }, (brush) => {
  brush.blob({ radius: 36, wobble: 0.04, coat: true, gloss: 0.7, translucency: 0.8 }, (pixel) => {
    const layer = Math.sin(pixel.radial * 18 + noise(pixel, 40) * 2);
    pixel.opacity = ease(0, 3, pixel.inset);
    pixel.height = (4 - layer * 0.7) * bevel(pixel.inset, 6);
    pixel.color = ramp(LAYERS, pixel.radial * 0.7 + layer * 0.25);
  });
});
