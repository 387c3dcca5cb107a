import { METALS, shadeMetal, shadeWood, WOODS } from "../forms/materials.js";
import { TURN } from "../paint/curves.js";
import { line, trace } from "../paint/paths.js";

export const defaults = { in: "cutlery" };

export function draw(brush) {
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
}
