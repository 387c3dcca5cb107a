import { METALS, shadeMetal, shadeWood, WOODS } from "../forms/materials.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, ease, TURN } from "../paint/curves.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** Paints a handle that points down the picture, and returns a brush and level for the head. */
function paintHandle(brush, metal) {
  const head = brush.at({ y: -160, angle: TURN / 4 });
  const level = Math.max(brush.levelUnder({ radiusX: 45, radiusY: 250, rest: 1 }) + 3, 10);
  head.tube(
    { x: 220, path: line({ length: 350 }), radius: (along) => 6.5 + 8.5 * along * along, level },
    (pixel) => {
      pixel.height = pixel.height * 0.5 + 3;
      shadeMetal(pixel, metal);
    },
  );
  return { head, level };
}

export const fork = part({ in: "cutlery" }, (brush, { metal = "brass" }) => {
  const { head, level } = paintHandle(brush, METALS[metal]);
  for (const y of [-24, -8, 8, 24]) {
    const strand = { x: -42, y, path: line({ length: 104 }), radius: (along) => 2.2 + 3.6 * along };
    head.tube({ ...strand, level, lift: 3 }, (pixel) => {
      pixel.height *= 0.5;
      shadeMetal(pixel, METALS[metal]);
    });
  }
  const taper = (along) => 1.16 - 0.75 * ease(-0.5, 1.1, along);
  head.blob({ x: 26, radiusX: 36, radiusY: 27, squareness: 3, taper, level, lift: 3 }, (pixel) => {
    pixel.height = 4 * bevel(pixel.inset, 6);
    shadeMetal(pixel, METALS[metal]);
  });
});

export const spoon = part({ in: "cutlery" }, (brush, { metal = "brass" }) => {
  const colors = METALS[metal];
  const { head, level } = paintHandle(brush, colors);
  const shape = { x: -14, radiusX: 70, radiusY: 48, taper: (along) => 1 + 0.12 * along, level };
  head.blob(shape, (pixel) => {
    pixel.height = 12 * pixel.radial ** 2 + 2 * bevel(pixel.inset, 3);
    shadeMetal(pixel, colors);
    pixel.color = mix(pixel.color, colors.at(-1), ease(4, 1, pixel.inset));
  });
});

export const knife = part({ in: "cutlery" }, (brush, { wood = "walnut" }) => {
  const level = brush.levelUnder({ radiusX: 30, radiusY: 250, rest: 1 }) + 3;
  const lengthwise = brush.at({ angle: TURN / 4 });
  // The blade is one quarter of this ellipse.
  const shape = { x: 40, y: -18, radiusX: 270, radiusY: 54, squareness: 2.6, level, gloss: 0.8 };
  lengthwise.blob(shape, (pixel) => {
    pixel.opacity = Math.min(pixel.y, -pixel.x);
    pixel.height = 1 + 3 * ease(0, 12, pixel.inset);
    const tone =
      0.6 + 0.15 * Math.sin(pixel.along * 6 + pixel.across) + ease(10, 7, pixel.inset) * 0.25;
    pixel.color = ramp(METALS.steel, tone);
  });
  lengthwise.blob({ x: 132, radiusX: 100, radiusY: 20, corner: 14, level, gloss: 0.4 }, (pixel) => {
    pixel.height = 4 + 10 * bevel(pixel.inset, 12);
    shadeWood(pixel, WOODS[wood]);
    const fromRivet = distance(Math.abs(pixel.x) - 48, pixel.y);
    pixel.color = mix(pixel.color, 0xe6cc8a, ease(5.5, 4.5, fromRivet));
  });
});

/** `color` is the lacquer on the thick ends. */
export const chopsticks = part({ in: "cutlery" }, (brush, { wood = "oak", color = 0x8e2418 }) => {
  const level = brush.levelUnder({ radiusX: 30, radiusY: 300, rest: 1 }) + 4;
  for (const side of [-1, 1]) {
    const stick = { x: side * 17, angle: TURN / 4 - side * 0.025, path: line({ length: 560 }) };
    brush.tube({ ...stick, radius: (along) => 4.5 + 5.5 * along, level, gloss: 0.6 }, (pixel) => {
      shadeWood(pixel, WOODS[wood]);
      if (pixel.along > 0.68) pixel.color = color;
    });
  }
});

/** A short, deep soup spoon with a blue line inside its lip. */
export const porcelainSpoon = part({ in: "cutlery" }, (brush) => {
  const level = brush.levelUnder({ radiusX: 60, radiusY: 190, rest: 1 }) + 3;
  const radius = (along) => 21 + 39 * ease(0.62, -0.05, along);
  const path = line({ length: 270, steps: 60 });
  brush.tube({ angle: TURN / 4, path, radius, level, gloss: 0.7, translucency: 0.3 }, (pixel) => {
    pixel.height = 3 + 13 * ease(36, 5, pixel.inset) + 5 * bevel(pixel.inset, 5);
    pixel.color = mix(0xf9f7f1, 0x2c5698, bell(pixel.inset - 8, 2.2));
  });
});
