import { paintLeaflet, paintStem } from "../forms/leaves.js";

export const depicts = ["thyme"];

const LEAVES = [0x44702c, 0x5a8a38, 0x7aa24c];
const BRANCHES = [
  { length: 180 },
  { length: 100, x: 4, y: -25, angle: -0.5 },
  { length: 84, x: 24, y: 22, angle: 0.5 },
];

export function draw(brush) {
  const { random } = brush;
  for (const { length, ...frame } of BRANCHES) {
    const branch = brush.at(frame);
    for (const node of paintStem(branch, {
      length,
      nodes: Math.round(length / 17),
      radius: 1.6,
      color: 0x6e5430,
    }).slice(2)) {
      for (const side of [-1, 1]) {
        paintLeaflet(branch, {
          node,
          angle: side * random.between(0.5, 1.2),
          radiusX: random.between(6, 9),
          radiusY: 4,
          color: random.pick(LEAVES),
        });
      }
    }
  }
}
