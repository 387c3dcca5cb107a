import { paintStain, shadeCrust } from "../forms/baking.js";
import { paintSlab, sliceOutline } from "../forms/slab.js";
import { paintFleck } from "../forms/specks.js";
import { ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise, noiseAt } from "../paint/noise.js";
import { polar } from "../paint/paths.js";

export const depicts = ["cranberry"];

const LENGTH = 270;
const SPAN = 0.78;
const ROUNDING = 22;
const BERRIES = [
  polar(0, 78),
  polar(0.14, 150),
  polar(-0.19, 178),
  polar(0.22, 232),
  polar(-0.06, 238),
];

function paintBerry(brush) {
  paintStain(brush, { radius: 26, color: 0xc83050 });
  brush.blob({ radiusX: 20, radiusY: 17, wobble: 0.07, gloss: 0.9, translucency: 0.7 }, (pixel) => {
    pixel.height = 1 + 8 * dome(pixel.radial) + noise(pixel, 30, 16);
    pixel.color = ramp([0xc41830, 0x740a20], pixel.radial ** 2);
  });
}

/** A craggy wedge with its tip at the origin. Its side shows toward the bottom, however it turns. */
export function draw(brush) {
  const { random, frame } = brush;
  const wedge = sliceOutline({ radius: LENGTH, toward: frame.angle, span: SPAN });
  const middle = polar(frame.angle, LENGTH * 0.56);
  const insetAt = (x, y) =>
    wedge(x + middle.x, y + middle.y) + ROUNDING + 4 * noiseAt(x / 70 + frame.angle, y / 70);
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
  for (const { x, y } of BERRIES) {
    const spot = { x: x + random.within(14), y: y + random.within(10) };
    paintBerry(brush.at({ ...spot, angle: random.angle(), size: random.between(0.7, 1.15) }));
  }
  for (let fleck = 0; fleck < 26; fleck++) {
    const spot = polar(random.within(SPAN / 2), LENGTH * Math.sqrt(random.between(0, 0.95)));
    paintFleck(brush.at({ ...spot, angle: random.angle() }), {
      radius: 5.5,
      colors: [0xf88a14, 0xf47810],
    });
  }
}
