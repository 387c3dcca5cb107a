import { LEAF_GREENS, paintLeaf } from "../forms/leaves.js";
import { line } from "../paint/paths.js";

export const depicts = ["spinach"];
export const defaults = { vary: 0.18 };

const GREENS = [LEAF_GREENS, [0x3a8020, 0x62aa36, 0xb0d66e], [0x24561a, 0x3a7c24, 0x7ab04a]];

export function draw(brush) {
  const colors = brush.random.pick(GREENS);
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
    (pixel) => {
      pixel.color = colors.at(-1);
    },
  );
}
