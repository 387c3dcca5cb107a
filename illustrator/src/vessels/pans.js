import { METALS, shadeIron, shadeMetal, shadeWood, WOODS } from "../forms/materials.js";
import { paintLoopHandle, paintPan } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { deepen, mix, ramp } from "../paint/color.js";
import { bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, noiseAt } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const SKILLET_WALL = { depth: 46, lip: 8, foot: 46 };

export const skillet = part({}, (brush, { area, handleTurn = 24 }) => {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const turned = towardHandle(brush, area, handleTurn);
  const taper = (along) => 0.88 + 0.2 * along + 0.7 * ease(-0.45, -1, along);
  const shape = { x: radius + 165, radiusX: 185, radiusY: 50, squareness: 3.2, taper };
  turned.blob({ ...shape, level, lift: 28 }, (pixel) => {
    const fromHole = distance((pixel.x - 128) / 1.5, pixel.y) - 17;
    pixel.opacity = fromHole;
    pixel.height = 12 * bevel(Math.min(pixel.inset, fromHole), 14);
    shadeIron(pixel);
  });
  paintLoopHandle(turned, { x: -radius - 8, level: level + 14 }, shadeIron);
  paintPan(brush, { radius, level, wall: SKILLET_WALL }, shadeIron);
  return { radius: radius - 28, level: level + 31 };
});

const POT_WALL = { depth: 62, lip: 12, foot: 62 };

export const dutchOven = part({}, (brush, look) => {
  const { area, color = 0xb8401f, lining = 0xf1e6cf, handleTurn = -18 } = look;
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  for (const side of [-1, 1]) {
    const handle = {
      x: side * (radius + 6),
      level: level + 48,
      reach: 78,
      span: 118,
      thickness: 34,
    };
    paintLoopHandle(towardHandle(brush, area, handleTurn), handle, (pixel) => {
      pixel.color = color;
    });
  }
  paintPan(brush, { radius, level, wall: POT_WALL }, (pixel) => {
    const enamel = mix(
      lining,
      deepen(color, ease(12, 0, pixel.inset) * 0.4),
      ease(23, 21, pixel.inset),
    );
    pixel.color = mix(enamel, 0x2c2624, ease(3.6, 2.4, Math.abs(pixel.inset - 22)));
  });
  return { radius: radius - 42, level: level + 42 };
});

const KARAHI_WALL = { depth: 60, lip: 7, foot: 110 };

/** A serving pan of hammered copper, lined with steel, with two brass handles. */
export const karahi = part({}, (brush, { area }) => {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const handle = { x: radius + 14, level: level + 50, reach: 84, span: 92, thickness: 20 };
  for (const turn of [20, 200]) {
    paintLoopHandle(towardHandle(brush, area, turn), handle, (pixel) =>
      shadeMetal(pixel, METALS.brass),
    );
  }
  paintPan(brush, { radius, level, wall: KARAHI_WALL }, (pixel) => {
    const dent = cells(pixel, 20).fromCenter ** 2 * ease(10, 16, pixel.inset);
    const gleam = Math.sin(pixel.bearing * 4 + 1) * 0.2 + ease(14, 6, pixel.inset) * 0.22;
    pixel.height += dent * 2.4;
    pixel.color = mix(
      ramp(METALS.copper, 0.3 + gleam),
      ramp(METALS.steel, 0.55 + gleam + dent * 0.3),
      ease(17, 19, pixel.inset),
    );
  });
  return { radius: radius - 56, level: level + 40 };
});

const WOK_HANDLE_TURN = 24;

export const wok = part({}, (brush, { area }) => {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const turned = towardHandle(brush, area, WOK_HANDLE_TURN);
  turned.tube(
    { x: radius + 45, path: line({ length: 70 }), radius: 27, level, lift: 40 },
    shadeIron,
  );
  const shape = { x: radius + 230, radiusX: 165, radiusY: 38, corner: 20 };
  turned.blob({ ...shape, level, lift: 44, gloss: 0.4 }, (pixel) => {
    pixel.height = 30 * dome(pixel.across) * bevel(pixel.inset, 6);
    shadeWood(pixel, WOODS.oak);
  });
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
});
