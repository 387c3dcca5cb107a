import { paintLeaf, paintStem } from "../forms/leaves.js";

export const depicts = ["watercress"];

const GREENS = [0x24601a, 0x3a8426, 0x62a238];

export function draw(brush) {
  const nodes = paintStem(brush, { length: 130, nodes: 8, radius: 3, color: 0xb4d276 });
  const leaves = [3, 6].flatMap((index) =>
    [-1.15, 1.15].map((angle) => ({ ...nodes[index], angle, size: 0.3 + index * 0.025 })),
  );
  for (const frame of [...leaves, { ...nodes.at(-1), size: 0.62 }]) {
    paintLeaf(brush.at(frame).at({ x: 50 }), { breadth: 0.88, point: -0.15, colors: GREENS });
  }
}
