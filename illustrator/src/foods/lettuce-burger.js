import { SEARED_RED_MEAT, shadeMince } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bearingOf, bell, bevel, dome, ease } from "../paint/curves.js";
import { cells, noise } from "../paint/noise.js";
import { arc } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { lettuceCup } from "./salad-leaves.js";
import { roundSlice, softenedOnion } from "./slices-and-rings.js";

const ICEBERG = [0xf0f8d4, 0xc4e484, 0x8cca4a, 0x58a630];
const TOMATO = { color: 0xf04c2c, skin: 0xd42414, slant: 1.46, thickness: 5, rest: 1 };
const PICKLE = { color: 0xb0b048, core: 0xd4cc78, skin: 0x40601a, slant: 1.35, thickness: 6 };

function paintPatty(brush) {
  const outline = {
    radiusX: 236,
    radiusY: 128,
    squareness: 2.15,
    wobble: 0.03,
    wobbleRate: 2.6,
    ragged: 0.016,
  };
  brush.blob({ ...outline, rest: 0.95 }, (pixel) => {
    pixel.height = 4 + 16 * bevel(pixel.inset, 22);
    shadeMince(pixel, SEARED_RED_MEAT, 0.42 + ease(20, 0, pixel.inset) * 0.3);
  });
}

function paintFoldedLeaf(brush) {
  const shape = { radiusX: 238, radiusY: 132, wobble: 0.04, wobbleRate: 2 };
  brush.blob({ ...shape, rest: 0.95, gloss: 0.6, translucency: 0.7 }, (pixel) => {
    const fan = bearingOf(pixel.y + 170, pixel.x) + noise(pixel, 70) * 0.06;
    const ruffle =
      Math.sin(pixel.bearing * 19 + noise(pixel, 60) * 3) * ease(0.65, 1, pixel.radial);
    const fromVein = Math.abs(Math.sin(fan * 9));
    const vein =
      Math.max(ease(0.3, 0, fromVein) * 0.5, bell(fan, 0.09)) * ease(1, 0.2, pixel.across);
    pixel.opacity = pixel.inset - 5 + ruffle * 5;
    pixel.height =
      12 +
      44 * dome(pixel.radial) +
      ruffle * 5 +
      fromVein * 2 -
      cells(pixel, 24).fromCenter ** 2 * 2.4;
    pixel.color = mix(
      ramp(ICEBERG, 0.42 + pixel.across * 0.22 + pixel.radial ** 3 * 0.2),
      ICEBERG[0],
      vein,
    );
  });
}

/** A double burger in its leaves, seen from the front and a little above, so each layer shows. */
export const lettuceBurger = part(
  { depicts: ["ground beef"], of: ["lettuce", "tomato", "pickles", "onion"] },
  (brush) => {
    const { random } = brush;
    for (const angle of [-0.1, 3.24, 0.75, 2.4, 1.57]) {
      lettuceCup.draw(
        brush.at({ x: Math.cos(angle) * 150, y: 50 + Math.sin(angle) * 70, angle, size: 0.92 }),
        { colors: ICEBERG, frill: 1.4 },
      );
    }
    for (const x of [-104, 104])
      roundSlice.draw(brush.at({ x, y: 124, angle: -x / 420, size: 2.3 }), TOMATO);
    for (const x of [-170, 170, -50, 50])
      roundSlice.draw(brush.at({ x, y: 152 - (x * x) / 640, angle: -x / 400, size: 1.1 }), PICKLE);
    paintPatty(brush.at({ y: 20, angle: 0.02 }));
    for (const spot of arc({ radiusX: 180, radiusY: 104, from: 0.2, to: 2.94, steps: 13 })) {
      softenedOnion.draw(
        brush.at({
          x: spot.x,
          y: spot.y - 40,
          angle: random.within(0.7) - spot.x / 300,
          size: 0.85,
        }),
      );
    }
    paintPatty(brush.at({ y: -72, angle: -0.03 }));
    paintFoldedLeaf(brush.at({ y: -152 }));
  },
);
