import { METALS, shadeMetal, shadeWood, WOODS } from "../forms/materials.js";
import { deepen, mix } from "../paint/color.js";
import { bevel, dome, ease, TURN } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { line, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

export const woodenSpoon = part({ in: "cutlery" }, (brush, { wood = "oak" }) => {
  const level = brush.levelUnder({ radiusX: 50, radiusY: 280, rest: 1 }) + 3;
  const head = brush.at({ y: -170, angle: TURN / 4 });
  head.tube(
    {
      x: 280,
      path: line({ length: 420 }),
      radius: (along) => 13 + 8 * ease(0.15, 0, along) + 3 * along,
      level,
    },
    (pixel) => {
      pixel.height *= 0.7;
      shadeWood(pixel, WOODS[wood]);
    },
  );
  const shape = { radiusX: 82, radiusY: 56, taper: (along) => 1 - 0.12 * along };
  head.blob({ ...shape, level, replace: true, gloss: 0.3 }, (pixel) => {
    pixel.height = 9 * ease(0.1, 0.85, pixel.radial) + 6 * bevel(pixel.inset, 6);
    shadeWood(pixel, WOODS[wood]);
  });
});

export const whisk = part({ in: "cutlery" }, (brush) => {
  const level = brush.levelUnder({ radiusX: 60, radiusY: 260, rest: 1 }) + 3;
  for (const spread of [98, 74, 46, 16]) {
    const path = trace(72, (share) => {
      const reach = Math.sin(share * Math.PI);
      return {
        x: Math.cos(share * Math.PI) * (8 + spread * 2.3 * reach ** 3),
        y: 40 - 300 * reach,
      };
    });
    brush.tube({ path, radius: 3.4, level, lift: (98 - spread) / 8 }, (pixel) =>
      shadeMetal(pixel, METALS.steel),
    );
  }
  const handle = {
    y: 140,
    angle: TURN / 4,
    path: line({ length: 200 }),
    radius: (along) => 16 + 6 * along,
  };
  brush.tube({ ...handle, level, lift: 4 }, (pixel) =>
    pixel.along < 0.15 ? shadeMetal(pixel, METALS.steel) : shadeWood(pixel, WOODS.oak),
  );
});

export const honeyDipper = part({ in: "cutlery" }, (brush) => {
  const level = brush.levelUnder({ radiusX: 35, radiusY: 210, rest: 1 }) + 3;
  const head = brush.at({ y: -140, angle: TURN / 4 });
  head.tube(
    {
      x: 190,
      path: line({ length: 300 }),
      radius: (along) => 8 + 6 * ease(0.8, 1, along),
      level,
      lift: 6,
    },
    (pixel) => shadeWood(pixel, WOODS.oak),
  );
  const ridge = (along) => ease(-0.6, 0.2, Math.cos(along * 16));
  head.blob(
    {
      radiusX: 56,
      radiusY: 38,
      squareness: 2.8,
      taper: (along) => 0.75 + 0.25 * ridge(along),
      level,
      gloss: 0.6,
    },
    (pixel) => {
      pixel.height = (20 + 9 * ridge(pixel.along)) * dome(pixel.radial);
      shadeWood(pixel, WOODS.oak);
    },
  );
});

/** Its bristles point up the picture, dipped in a sauce of some `color`. */
export const bastingBrush = part({ in: "cutlery" }, (brush, { color }) => {
  const level = brush.levelUnder({ radiusX: 50, radiusY: 240, rest: 1 }) + 3;
  const upward = brush.at({ angle: -TURN / 4 });
  const taper = (along) => 0.45 + 0.6 * ease(0.3, 0.8, along);
  upward.blob({ x: -90, radiusX: 180, radiusY: 44, squareness: 6, taper, level }, (pixel) => {
    pixel.height = 10 + 10 * bevel(pixel.inset, 16);
    if (pixel.along > 0.72) shadeMetal(pixel, METALS.steel);
    else shadeWood(pixel, WOODS.oak);
  });
  for (let bristle = 0; bristle < 70; bristle++) {
    const side = brush.random.within(1);
    const lie = { x: 146, y: side * 46, angle: side * 0.16, path: line({ length: 118 }) };
    upward.tube({ ...lie, radius: 3.4, level, lift: 4 + bristle / 9, gloss: 0.9 }, (pixel) => {
      pixel.color = mix(0xf4e0b0, color, ease(0.25, 0.5, pixel.along + noise(pixel, 60) * 0.12));
    });
  }
});

const CUTS = 3;

/** The grooves that a knife leaves in cutting its area into six wedges. */
export const wedgeCuts = part({}, (brush, { area }) => {
  const path = line({ length: 2 * area.outline.radiusY - 12, bow: 3 });
  for (let cut = 0; cut < CUTS; cut++) {
    const groove = { path, radius: 5, angle: (cut * Math.PI) / CUTS };
    brush.tube({ ...groove, coat: true, translucency: 0.7 }, (pixel) => {
      pixel.height = -16 * dome(pixel.radial);
      pixel.color = deepen(pixel.under, 1 - pixel.radial);
    });
  }
});
