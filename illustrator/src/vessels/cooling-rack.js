import { METALS } from "../forms/materials.js";
import { shrink, standingLevel } from "../forms/table.js";
import { ramp } from "../paint/color.js";
import { dome, fraction } from "../paint/curves.js";

const PITCH = 46;

const fromWire = (position) => Math.abs(fraction(position / PITCH) - 0.5) * PITCH;

export function draw(brush, { area }) {
  const outline = { ...area.outline, corner: 36 };
  const level = standingLevel(brush) + 2;
  brush.blob({ ...outline, level, gloss: 0.9 }, (pixel) => {
    const offCenter =
      pixel.inset < 12
        ? Math.abs(pixel.inset - 6) / 6
        : Math.min(fromWire(pixel.x), fromWire(pixel.y)) / 3;
    pixel.opacity = (1 - offCenter) * 4;
    pixel.height = 4 * dome(offCenter);
    pixel.color = ramp(METALS.steel, 0.6 - offCenter * 0.35);
  });
  // Pieces would otherwise settle on the table, between the wires.
  return { ...shrink(outline, 24), level: level + 4, support: level + 4 };
}
