import { line } from "../paint/paths.js";

export const depicts = ["dill"];

const GREENS = [0x2f7024, 0x44882c, 0x5c9e38];

function paintFrond(brush, { length, forks, level }) {
  const { random } = brush;
  const color = random.pick(GREENS);
  const path = line({ length, bow: random.within(length * 0.06), steps: 5 });
  brush.tube(
    { x: length / 2, path, radius: 1.2 + forks * 0.3, level, translucency: 0.4 },
    (pixel) => {
      pixel.color = color;
    },
  );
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

export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 60, radiusY: 36, rest: 0.95 }) + 1;
  paintFrond(brush.at({ x: -70 }), { length: 130, forks: 2, level });
}
