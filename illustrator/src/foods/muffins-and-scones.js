import { paintStain, shadeCrust } from "../forms/baking.js";
import { paintSlab, sliceOutline } from "../forms/slab.js";
import { paintFleck } from "../forms/specks.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noiseAt } from "../paint/noise.js";
import { polar } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { raspberry } from "./berries.js";
import { plumpedFruit } from "./cooked-fruit.js";

const LINER = [0xfffaf0, 0xf2dfb8, 0xd2a462];
const MUFFIN_BERRIES = [
  { x: -90, y: 16 },
  { x: -28, y: -54 },
  { x: 78, y: -20 },
  { x: 14, y: 48 },
];

function paintLiner(brush) {
  const bounds = { y: 100, radiusX: 150, radiusY: 100, corner: 1 };
  return brush.blob({ ...bounds, rest: 1, translucency: 0.5 }, (pixel) => {
    const around = pixel.x / (122 - pixel.y * 0.24);
    const pleat = Math.abs(Math.sin(Math.asin(Math.max(-1, Math.min(1, around))) * 15));
    pixel.opacity = Math.min((1 - Math.abs(around)) * 120, 58 + 40 * dome(around) - pixel.y);
    pixel.height = 6 + 24 * dome(around) + pleat * 3;
    pixel.color = ramp(LINER, 0.75 - pleat * 0.55 + pixel.across * 0.12);
  });
}

/** A muffin from the front: a domed top, of `colors` from pale to dark, over a pleated liner. */
export const muffin = part({}, (brush, { colors }) => {
  const top = brush.at({ y: -20 });
  const behind = top.levelUnder({ radiusX: 165, radiusY: 130, rest: 1 });
  const level = Math.max(behind, paintLiner(brush) + 32 * brush.frame.size);
  const cap = { angle: Math.PI / 2, radiusX: 118, radiusY: 160, wobble: 0.035, wobbleRate: 1.8 };
  const taper = (along) => 0.98 + 0.15 * along;
  top.blob({ ...cap, taper, level, gloss: 0.3, translucency: 0.6 }, (pixel) => {
    pixel.height = 4 + 10 * bevel(pixel.inset, 14) + 36 * dome(pixel.radial);
    const tone = 0.4 - pixel.along * 0.08 + ease(0.7, 1, pixel.radial) * 0.2;
    shadeCrust(pixel, { tone, cracks: 0.9, colors });
  });
});

export const raspberryMuffin = part({ depicts: ["raspberry"] }, (brush) => {
  const { random } = brush;
  muffin.draw(brush);
  for (const { x, y } of MUFFIN_BERRIES) {
    const spot = { x: x + random.within(18), y: y - 20 + random.within(16) };
    const berry = brush.at({ ...spot, size: random.between(0.75, 1) });
    paintStain(berry, { radius: 44, color: 0xa8244c });
    raspberry.draw(berry);
  }
});

const SCONE_LENGTH = 270;
const SCONE_SPAN = 0.78;
const SCONE_ROUNDING = 22;
const SCONE_BERRIES = [
  polar(0, 78),
  polar(0.14, 150),
  polar(-0.19, 178),
  polar(0.22, 232),
  polar(-0.06, 238),
];

function paintCranberry(brush) {
  paintStain(brush, { radius: 26, color: 0xc83050 });
  plumpedFruit.draw(brush.at({ size: 0.44 }), { color: 0xb4142c });
}

/** A craggy wedge with its tip at the origin. Its side shows toward the bottom, however it turns. */
export const cranberryScone = part({ depicts: ["cranberry"] }, (brush) => {
  const { random, frame } = brush;
  const wedge = sliceOutline({ radius: SCONE_LENGTH, toward: frame.angle, span: SCONE_SPAN });
  const middle = polar(frame.angle, SCONE_LENGTH * 0.56);
  const insetAt = (x, y) =>
    wedge(x + middle.x, y + middle.y) + SCONE_ROUNDING + 4 * noiseAt(x / 70 + frame.angle, y / 70);
  paintSlab(
    brush.at({ angle: -frame.angle }).at(middle),
    { insetAt, reach: 190, depth: 46, rest: 0.6 },
    {
      top(pixel) {
        pixel.height += (22 + clouds(pixel, 60) * 6) * bevel(pixel.inset, 34);
        shadeCrust(pixel, { tone: 0.34 + ease(36, 4, pixel.inset) * 0.1, cracks: 0.9 });
      },
      side: (pixel, share) =>
        shadeCrust(pixel, { tone: 0.44 + share * 0.14 + clouds(pixel, 20) * 0.2, cracks: 1 }),
    },
  );
  for (const { x, y } of SCONE_BERRIES) {
    const spot = { x: x + random.within(14), y: y + random.within(10) };
    paintCranberry(brush.at({ ...spot, angle: random.angle(), size: random.between(0.7, 1.15) }));
  }
  for (let fleck = 0; fleck < 26; fleck++) {
    const spot = polar(
      random.within(SCONE_SPAN / 2),
      SCONE_LENGTH * Math.sqrt(random.between(0, 0.95)),
    );
    paintFleck(brush.at({ ...spot, angle: random.angle() }), {
      radius: 5.5,
      colors: [0xf88a14, 0xf47810],
    });
  }
});
