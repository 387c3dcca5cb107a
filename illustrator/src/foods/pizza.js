import { shadeCrust } from "../forms/baking.js";
import { paintSlab, sliceOutline } from "../forms/slab.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, dome, ease, TURN } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { polar } from "../paint/paths.js";
import { part } from "../scene/part.js";
import { mushroomSlice } from "./mushrooms.js";
import { blisteredPepperStrip } from "./peppers.js";
import { ring } from "./slices-and-rings.js";

const RADIUS = 370;
const RIM = 50;
const SLICES = 6;
const SPAN = TURN / SLICES;
const TOMATO = [0x9c1c0a, 0xcc3412, 0xe85a1e, 0xf4a04c];

const PEPPER = { size: 0.56, colors: [0xe8980c, 0xfcc420, 0xffe060] };
const MUSHROOM = { size: 0.72, browning: 0.4 };
const OLIVE = { radius: 17, thickness: 11, color: 0x241820, inner: 0x4c3440 };
// Each piece lies at a bearing from the middle of its slice, and a reach from the tip.
const TOPPINGS = [
  { food: blisteredPepperStrip, bearings: [0.2, -0.1], reaches: [190, 250], ...PEPPER },
  { food: mushroomSlice, bearings: [0.06, -0.26, 0.27], reaches: [108, 200, 266], ...MUSHROOM },
  { food: ring, bearings: [0, -0.38, 0.02], reaches: [170, 286, 286], ...OLIVE },
];

function shadeTop(pixel) {
  const fromRim = RADIUS - distance(pixel.x, pixel.y);
  const swell = clouds(pixel, 56);
  const puff = dome((2 * fromRim) / (RIM + 10) - 1);
  const sauced = ease(RIM - 3, RIM + 3, fromRim + swell * 10);
  const tone = 0.36 + swell * 0.24 + noise(pixel, 9) * 0.07 + ease(RIM + 18, RIM, fromRim) * 0.2;
  pixel.height += puff * (20 + swell * 4) + 3 * bevel(pixel.inset, 5);
  shadeCrust(pixel, { tone: 0.14 + puff * (0.26 + ease(0.1, 0.7, swell) * 0.4) });
  pixel.color = mix(pixel.color, ramp(TOMATO, tone), sauced);
  pixel.gloss = 0.25 + sauced * 0.4;
}

const shadeSide = (pixel, share) => shadeCrust(pixel, { tone: 0.15 + share * 0.4 });

/** Six slices with no cheese. The first, which points right, has been pulled away. */
export const pizza = part({ of: ["tomato purée", "bell pepper", "mushroom", "olive"] }, (brush) => {
  const { random } = brush;
  for (let index = 0; index < SLICES; index++) {
    const toward = index * SPAN;
    const slice = brush.at(polar(toward, index === 0 ? 74 : 5));
    const insetAt = sliceOutline({ radius: RADIUS, toward, span: SPAN });
    const slab = { insetAt, reach: RADIUS + 2, depth: 16, level: brush.levelAt() };
    paintSlab(slice, slab, { top: shadeTop, side: shadeSide });
    for (const { food, bearings, reaches, size, ...look } of TOPPINGS) {
      for (const [piece, bearing] of bearings.entries()) {
        const spot = polar(toward + bearing * (-1) ** index, reaches[piece] + random.within(14));
        food.draw(slice.at({ ...spot, size, angle: random.angle() }), look);
      }
    }
  }
});
