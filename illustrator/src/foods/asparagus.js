import { paintStain } from "../forms/baking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const STALK = [0xc3cf78, 0x7fae32, 0x5a9426, 0x457c20];

function paintScale(brush, { tip, ...shape }) {
  const outline = { ...shape, taper: (along) => 0.8 - 0.5 * along, gloss: 0.5, translucency: 0.3 };
  brush.blob(outline, (pixel) => {
    pixel.height = 5 * dome(pixel.radial) + pixel.along * 2;
    pixel.color = mix(0x6fa22e, tip, pixel.along * 0.6 + 0.5);
  });
}

export const asparagus = part({ depicts: ["asparagus"] }, (brush, { length = 470 }) => {
  const { random } = brush;
  const path = line({
    length: length * random.between(0.94, 1.06),
    bow: random.within(length / 30),
    steps: 30,
  });
  const radius = random.between(11, 14);
  const levels = brush.tube(
    {
      path,
      radius: (along) => radius * (1 - 0.3 * along),
      stiffness: 60,
      gloss: 0.7,
      translucency: 0.35,
    },
    (pixel) => {
      pixel.height = pixel.height * 1.2 + noise(pixel, 30, 3) * 0.35;
      const char = ease(0.4, 0.9, clouds(pixel, 30, 14)) * 0.6;
      pixel.color = mix(
        ramp(STALK, pixel.along * 1.2 + noise(pixel, 50, 4) * 0.15),
        0x4a3a12,
        char,
      );
    },
  );
  for (let node = 5; node < 28; node += 4) {
    const y = path[node].y + (node % 8 > 3 ? 1 : -1) * radius * 0.45;
    paintScale(brush, {
      x: path[node].x,
      y,
      radiusX: 11,
      radiusY: 7,
      level: levels[node],
      lift: radius * 0.8,
      tip: 0x4d4a2c,
    });
  }
  const head = brush.at(path.at(-1));
  for (let scale = 0; scale < 16; scale++) {
    const towardTip = 1 - scale / 15;
    const side = (scale % 3) - 1;
    const frame = {
      x: towardTip * 50 - 18,
      y: side * 9 * (1 - towardTip ** 2 * 0.85),
      angle: side * 0.3 * (1 - towardTip),
    };
    paintScale(head, {
      ...frame,
      radiusX: 13,
      radiusY: 7.5,
      level: levels.at(-1),
      lift: (side ? 6 : 11) - towardTip * 2,
      tip: 0x3d4524,
    });
  }
});

const BAKED_SKIN = [0x86b838, 0x549426, 0x36701c];

/** A short length, cut on the slant and half sunk in what it was baked in. */
export const bakedAsparagus = part({ depicts: ["asparagus"], vary: 0.12 }, (brush) => {
  paintStain(brush, { radius: 44, color: 0xf4cc58 });
  const bounds = { radiusX: 52, radiusY: 15, corner: 1 };
  brush.blob({ ...bounds, rest: 0.5, gloss: 0.75, translucency: 0.4 }, (pixel) => {
    const fromCut = 42 - Math.abs(pixel.x + pixel.y * 0.6);
    pixel.opacity = fromCut;
    pixel.height = 13 * dome(pixel.across) * bevel(fromCut, 9);
    pixel.color = mix(
      ramp(BAKED_SKIN, 0.3 + pixel.across ** 2 * 0.5 + noise(pixel, 60, 5) * 0.2),
      0xd4e494,
      ease(9, 6, fromCut),
    );
  });
});
