import {
  paintLeaf,
  paintLeaflets,
  paintLobedLeaf,
  paintRosette,
  paintStem,
} from "../forms/leaves.js";
import { paintFleck } from "../forms/specks.js";
import { dome } from "../paint/curves.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const SAGE = { breadth: 0.36, colors: [0x47663c, 0x74945e, 0xb4c79c] };
const BAY = { breadth: 0.4, point: 0.5, gloss: 0.3, colors: [0x4e5a26, 0x78843c, 0xb4b670] };
const MINT = { toothed: true, gloss: 0.3, colors: [0x2f7a26, 0x58aa3c, 0xa2d46c] };
const PARSLEY = { lobeRadius: 5, colors: [0x2a701c, 0x4a9a2a, 0x8cc650] };
const CILANTRO = { lobeRadius: 6.2, colors: [0x348020, 0x58a832, 0x9cd05c] };
const CHOPPED = { radius: 6.5, thickness: 2.5, colors: [0x2f6e1c, 0x4a9128, 0x63a532] };

export const leaf = part({ vary: 0.18 }, paintLeaf);
export const sageLeaf = part({ depicts: ["sage"], ...SAGE }, paintLeaf);
export const basil = part({ depicts: ["fresh basil", "Thai basil"] }, paintRosette);
export const parsley = part({ depicts: ["parsley"], ...PARSLEY }, paintLobedLeaf);
export const cilantro = part({ depicts: ["cilantro"], ...CILANTRO }, paintLobedLeaf);
export const choppedHerb = part({ evenness: 1, ...CHOPPED }, paintFleck);
export const bayLeaf = part({ depicts: ["bay leaf"] }, (brush) =>
  paintLeaf(brush.at({ size: 1.4 }), BAY),
);
export const mint = part({ depicts: ["fresh mint"] }, (brush) =>
  paintRosette(brush.at({ size: 0.8 }), MINT),
);

const CHIVE_GREENS = [0x2f7a20, 0x47962a, 0x66ae38];

/** A snipped piece or, given a `length`, a whole blade. */
export const chive = part({ depicts: ["chives"], evenness: 2 }, (brush, look) => {
  const { length = brush.random.between(14, 26) } = look;
  const color = brush.random.pick(CHIVE_GREENS);
  const shape = { radiusX: length / 2, radiusY: 3.6, corner: 1 };
  brush.blob({ ...shape, rest: 0.9, gloss: 0.5, translucency: 0.4 }, (pixel) => {
    pixel.height = 1.5 + 3.5 * dome(pixel.across);
    pixel.color = color;
  });
});

const DILL_GREENS = [0x2f7024, 0x44882c, 0x5c9e38];

function paintFrond(brush, { length, forks, level }) {
  const { random } = brush;
  const color = random.pick(DILL_GREENS);
  const path = line({ length, bow: random.within(length * 0.06), steps: 5 });
  brush.tube({ x: length / 2, path, radius: 1.2 + forks * 0.3, level, translucency: 0.4 }, color);
  if (forks === 0) return;
  for (const share of [0.3, 0.55, 0.78]) {
    for (const side of [-1, 1]) {
      const fork = brush.at({
        x: length * (share + random.within(0.05)),
        angle: side * random.between(0.4, 0.7),
      });
      paintFrond(fork, { length: length * (0.68 - share * 0.42), forks: forks - 1, level });
    }
  }
}

export const dill = part({ depicts: ["dill"] }, (brush) => {
  const level = brush.levelUnder({ radiusX: 60, radiusY: 36, rest: 0.95 }) + 1;
  paintFrond(brush.at({ x: -70 }), { length: 130, forks: 2, level });
});

export const fennelFrond = part({ depicts: ["fennel"] }, dill.draw);

const NEEDLE = { lean: [0.3, 0.85], reach: [14, 21], radiusY: 3.2 };
const ROSEMARY_GREENS = [0x35602a, 0x4b7a35, 0x678f48];

export const rosemary = part({ depicts: ["rosemary"] }, (brush) => {
  const nodes = paintStem(brush, { length: 190, nodes: 22, radius: 2.3, color: 0x6b5a2a });
  for (const node of nodes.slice(3)) {
    const sides = [-1, 1].filter(() => brush.random.chance(0.8));
    paintLeaflets(brush, { ...NEEDLE, node, sides, colors: ROSEMARY_GREENS });
  }
});

const THYME_LEAF = { lean: [0.5, 1.2], reach: [6, 9], colors: [0x44702c, 0x5a8a38, 0x7aa24c] };
const THYME_BRANCHES = [
  { length: 180 },
  { length: 100, x: 4, y: -25, angle: -0.5 },
  { length: 84, x: 24, y: 22, angle: 0.5 },
];

export const thyme = part({ depicts: ["thyme"] }, (brush) => {
  for (const { length, ...frame } of THYME_BRANCHES) {
    const branch = brush.at(frame);
    const stem = { length, nodes: Math.round(length / 17), radius: 1.6, color: 0x6e5430 };
    for (const node of paintStem(branch, stem).slice(2))
      paintLeaflets(branch, { ...THYME_LEAF, node, sides: [-1, 1], radiusY: 4 });
  }
});
