import { METALS, shadeWood, WOODS } from "../forms/materials.js";
import { shrink, standingLevel, towardHandle } from "../forms/table.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease, fraction } from "../paint/curves.js";
import { cells, clouds } from "../paint/noise.js";
import { part } from "../scene/part.js";

/** A cutting board; round in a layout whose dish is round. */
export const board = part({}, (brush, { area, wood = "cherry" }) => {
  const { radiusX, radiusY } = area.outline;
  const outline = { radiusX, radiusY, corner: radiusX === radiusY ? undefined : 50 };
  const level = standingLevel(brush) + 5;
  const shade = (pixel) => {
    pixel.height = 8 * bevel(pixel.inset, 8);
    shadeWood(pixel, WOODS[wood]);
  };
  towardHandle(brush, area, 0).blob(
    { x: radiusX + 60, radiusX: 130, radiusY: 52, corner: 48, level, lift: -1 },
    shade,
  );
  brush.blob({ ...outline, level }, shade);
  return { ...shrink(outline, 36), level: level + 8 };
});

const PITCH = 46;

const fromWire = (position) => Math.abs(fraction(position / PITCH) - 0.5) * PITCH;

export const coolingRack = part({}, (brush, { area }) => {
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
});

/** A crumpled sheet: the vessel of a batch, or the first of `base` to line a pan or board. */
export const parchment = part({}, (brush, { area, color = 0xf3e7cf }) => {
  const outline = { ...area.outline, corner: 3 };
  brush.blob({ ...outline, rough: 3, rest: 1, replace: true }, (pixel) => {
    pixel.height = 2 + cells(pixel, 130, 100).fromBorder * 4 + Math.abs(clouds(pixel, 60)) * 1.3;
    pixel.color = mix(
      color,
      0xc99552,
      ease(40, -10, pixel.inset) * 0.4 + ease(0.2, 0.9, clouds(pixel, 130)) * 0.22,
    );
  });
  return { ...shrink(outline, 24), level: brush.levelAt() + 3 };
});
