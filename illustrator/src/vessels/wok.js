import { shadeIron, shadeWood, WOODS } from "../forms/materials.js";
import { paintLoopHandle } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { cells, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";

const HANDLE_TURN = 24;

export function draw(brush, { area }) {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const turned = towardHandle(brush, area, HANDLE_TURN);
  turned.tube(
    { x: radius + 45, path: line({ length: 70 }), radius: 27, level, lift: 40 },
    shadeIron,
  );
  turned.blob(
    { x: radius + 230, radiusX: 165, radiusY: 38, corner: 20, level, lift: 44, gloss: 0.4 },
    (pixel) => {
      pixel.height = 30 * dome(pixel.across) * bevel(pixel.inset, 6);
      shadeWood(pixel, WOODS.oak);
    },
  );
  paintLoopHandle(turned, { x: -radius - 8, level: level + 50, thickness: 16 }, shadeIron);
  brush.blob({ radius, level, replace: true, gloss: 0.6 }, (pixel) => {
    const spun = noiseAt(pixel.radial * 130, pixel.seed);
    const dent = cells(pixel, 34).fromCenter;
    pixel.height = 3 + 76 * pixel.radial ** 3 + 5 * bevel(pixel.inset, 5) + dent * dent * 1.2;
    pixel.color = mix(
      ramp([0x211e1e, 0x38322f, 0x4e5158], pixel.radial ** 2 + spun * 0.06),
      0x8a8d92,
      ease(8, 3, pixel.inset),
    );
  });
  return { radius: radius * 0.8, level: level + 42 };
}
