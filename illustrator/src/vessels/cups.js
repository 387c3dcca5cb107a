import { CREAM_GLAZE, paintDish, paintPan } from "../forms/pottery.js";
import { standingLevel, towardHandle } from "../forms/table.js";
import { mix } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { part } from "../scene/part.js";

const CUP_WALL = { depth: 56, lip: 9, foot: 40 };

/** A cup from above, on a saucer when given that `saucer`'s color. */
export const cup = part({}, (brush, { area, saucer, handleTurn = 35 }) => {
  if (saucer !== undefined)
    paintDish(brush, { area, color: saucer, rim: saucer, depth: 16, flat: 0.7 });
  const radius = area.outline.radiusY * (saucer === undefined ? 0.88 : 0.74);
  const level = standingLevel(brush);
  const handle = {
    x: radius * 1.16,
    radiusX: radius * 0.28,
    radiusY: radius * 0.12,
    squareness: 3.5,
  };
  const shape = { ...handle, level, lift: 34, gloss: 0.7 };
  towardHandle(brush, area, handleTurn).blob(shape, (pixel) => {
    pixel.height = 14 * bevel(pixel.inset, 16) + 8 * dome(pixel.along);
    pixel.color = CREAM_GLAZE.color;
  });
  paintPan(brush, { radius, level, wall: CUP_WALL }, (pixel) => {
    pixel.color = CREAM_GLAZE.color;
  });
  return { radius: radius - 26, level: level + 42 };
});

const RAMEKIN_WALL = { depth: 40, lip: 9, foot: 36 };
const RAMEKIN_GLAZE = 0xf7f3ea;
const RAMEKIN_RIBS = 56;

export const ramekin = part({}, (brush, { area }) => {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  brush.blob({ radius, level, lift: 26, gloss: 0.6 }, (pixel) => {
    const inset = pixel.inset - 2 + 2 * Math.cos(pixel.bearing * RAMEKIN_RIBS);
    pixel.opacity = inset;
    pixel.height = 10 * bevel(inset, 12);
    pixel.color = RAMEKIN_GLAZE;
  });
  paintPan(brush, { radius: radius - 11, level, wall: RAMEKIN_WALL }, (pixel) => {
    pixel.color = RAMEKIN_GLAZE;
  });
  return { radius: radius - 35, level: level + 34 };
});

const JAR_WALL = { depth: 36, lip: 8, foot: 32 };

/** A glass jar from above, with its contents showing through the shoulder in `color`. */
export const openJar = part({}, (brush, { area, color = 0xcfe0dc }) => {
  const radius = area.outline.radiusY;
  const level = standingLevel(brush);
  const glint = (pixel) => ease(0.75, 1, Math.cos(2 * pixel.bearing - 1.9));
  brush.blob({ radius, level, gloss: 1, translucency: 0.8 }, (pixel) => {
    pixel.height = 8 + 28 * bevel(pixel.inset, 34);
    pixel.color = mix(color, 0xe6f1ee, 0.2 + ease(11, 5, pixel.inset) * 0.55 + glint(pixel) * 0.2);
  });
  paintPan(brush, { radius: radius * 0.88, level: level + 14, wall: JAR_WALL }, (pixel) => {
    pixel.color = mix(
      color,
      0xf4faf8,
      0.62 + 0.2 * Math.cos(pixel.inset / 1.7) + glint(pixel) * 0.25,
    );
    pixel.gloss = 1;
  });
  return { radius: radius * 0.88 - 21, level: level + 46 };
});

const PAPER_RADIUS = 152;
const PAPER_PLEATS = 26;

/** A pleated case for one sweet. */
export const paperCup = part({}, (brush) => {
  const level = brush.blob({ radius: PAPER_RADIUS, translucency: 0.4 }, (pixel) => {
    const pleat = Math.cos(pixel.bearing * PAPER_PLEATS);
    pixel.opacity = pixel.inset - 4 - 4 * pleat;
    pixel.height = 3 + ease(0.6, 1.1, pixel.radial) * (22 + 4 * pleat);
    pixel.color = 0xfffaf0;
  });
  return { radius: PAPER_RADIUS * 0.75, level: level + 3 };
});
