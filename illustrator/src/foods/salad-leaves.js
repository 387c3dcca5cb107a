import { LEAF_GREENS, paintLeaf, paintStem } from "../forms/leaves.js";
import { mix, ramp } from "../paint/color.js";
import { bell, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A long leaf, cut almost to the midrib into lobes that lean toward its tip. */
export const arugula = part({ depicts: ["arugula"], vary: 0.16 }, (brush) => {
  const { random } = brush;
  const bend = random.within(20);
  const tone = random.between(0.12, 0.62);
  const shape = { radiusX: 104, radiusY: 46, corner: 1, rest: 0.8, gloss: 0.45, translucency: 0.5 };
  brush.blob(shape, (pixel) => {
    const fromMidrib = Math.abs(pixel.y - bend * (pixel.along ** 2 - 0.3));
    const reach = pixel.x - fromMidrib * 0.55;
    const lobe = Math.abs(Math.sin(reach / 10.5));
    const lobes = (8 + 26 * lobe ** 1.5) * ease(-85, -10, reach) * ease(36, 30, reach);
    const halfWidth = Math.max(lobes, 24 * dome((pixel.x - 66) / 37), pixel.x < 60 ? 3.4 : 0);
    pixel.opacity = halfWidth - fromMidrib;
    pixel.height = 4 + Math.sqrt(fromMidrib) * 0.9 + 4 * dome(pixel.along) + noise(pixel, 36) * 1.5;
    pixel.color = ramp(
      LEAF_GREENS,
      tone + bell(fromMidrib, 2.4) * 0.6 + ease(0.97, 1, lobe) * 0.14,
    );
  });
});

const BUTTER_LETTUCE = [0xf0f6c4, 0xc2e070, 0x84c23c, 0x4f9c28];

/** A cupped leaf, 340 long, with its stem end on the left. `colors` run from rib to edge. */
export const lettuceCup = part(
  { depicts: ["lettuce", "romaine heart"], vary: 0.05 },
  (brush, look) => {
    const { colors = BUTTER_LETTUCE, frill = 1, width = 280 } = look;
    const taper = (along) => 1.04 - 0.36 * ease(0.2, -1.1, along);
    const outline = { radiusX: 176, radiusY: width / 2, taper, wobble: 0.05, wobbleRate: 1.8 };
    brush.blob({ ...outline, rest: 0.8, gloss: 0.5, translucency: 0.7 }, (pixel) => {
      const { radial, along } = pixel;
      const ruffle =
        Math.sin(pixel.bearing * 15 + noise(pixel, 60) * 3.4) * ease(0.6, 1, radial) * frill;
      const fromRib = Math.abs(pixel.y + noise(pixel, 170) * 7);
      const rib = bell(fromRib, 2 + 17 * ease(0.9, -1.1, along)) * ease(0.95, 0.4, along);
      const fromVein = Math.abs(
        Math.sin((pixel.x - 10 * Math.sqrt(fromRib) + noise(pixel, 50) * 8) / 15),
      );
      const vein = ease(0.26, 0, fromVein) * ease(1, 0.6, radial);
      const pucker = cells(pixel, 22).fromCenter;
      pixel.opacity = pixel.inset - 4 * frill + ruffle * 4;
      pixel.height =
        5 +
        28 * ease(0.4, 0.98, radial) +
        ruffle * 5 +
        rib * 4 +
        fromVein * 1.5 -
        pucker * pucker * 2;
      const tone = 0.26 + radial * radial * 0.42 + along * 0.2 + clouds(pixel, 70) * 0.1;
      const green = ramp(colors, tone);
      pixel.color = mix(green, colors[0], Math.max(rib * 0.9, vein * 0.45));
    });
  },
);

const SPINACH_GREENS = [
  LEAF_GREENS,
  [0x3a8020, 0x62aa36, 0xb0d66e],
  [0x24561a, 0x3a7c24, 0x7ab04a],
];

export const spinachLeaf = part({ depicts: ["spinach"], vary: 0.18 }, (brush) => {
  const colors = brush.random.pick(SPINACH_GREENS);
  const level = paintLeaf(brush.at({ size: 1.55 }), {
    breadth: 0.68,
    point: 0.05,
    rest: 0.6,
    colors,
  });
  brush.tube(
    {
      x: -96,
      path: line({ length: 46, bow: brush.random.within(6), steps: 6 }),
      radius: 4,
      level,
      lift: 4,
      translucency: 0.6,
    },
    colors.at(-1),
  );
});

const CRESS_GREENS = [0x24601a, 0x3a8426, 0x62a238];

export const watercress = part({ depicts: ["watercress"] }, (brush) => {
  const nodes = paintStem(brush, { length: 130, nodes: 8, radius: 3, color: 0xb4d276 });
  const leaves = [3, 6].flatMap((index) =>
    [-1.15, 1.15].map((angle) => ({ ...nodes[index], angle, size: 0.3 + index * 0.025 })),
  );
  for (const frame of [...leaves, { ...nodes.at(-1), size: 0.62 }]) {
    paintLeaf(brush.at(frame).at({ x: 50 }), { breadth: 0.88, point: -0.15, colors: CRESS_GREENS });
  }
});
