import { paintLeaflet, paintStem } from "../forms/leaves.js";

export const depicts = ["rosemary"];

const NEEDLES = [0x35602a, 0x4b7a35, 0x678f48];

export function draw(brush) {
  const { random } = brush;
  for (const node of paintStem(brush, {
    length: 190,
    nodes: 22,
    radius: 2.3,
    color: 0x6b5a2a,
  }).slice(3)) {
    for (const side of [-1, 1].filter(() => random.chance(0.8))) {
      paintLeaflet(brush, {
        node,
        angle: side * random.between(0.3, 0.85),
        radiusX: random.between(14, 21),
        radiusY: 3.2,
        color: random.pick(NEEDLES),
      });
    }
  }
}
