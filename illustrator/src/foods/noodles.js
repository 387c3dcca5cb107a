import { tonesOf } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { arc, polar, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

/** A few long, limp strands of a vegetable that curve together. */
export const noodleSkein = part({ vary: 0.15 }, (brush, { color, strands = 7 }) => {
  const { random } = brush;
  for (let strand = 0; strand < strands; strand++) {
    const own = ramp(tonesOf(color), random.between(0.35, 0.7));
    const radius = 46 + strand * 11 + random.within(3);
    const from = random.between(-2.3, -1.5);
    const path = arc({ radiusX: radius * 1.3, radiusY: radius, from, to: from + 3.8, steps: 32 });
    brush.tube(
      { x: -40, path, radius: 6, stiffness: 3, lift: -1, gloss: 0.75, translucency: 0.9 },
      own,
    );
  }
});

function paintNoodle(brush, { radius, facing }, noodle) {
  const { colors, width, skinShare = 0, curl = 1, lift = -4.5, edge = 6 } = noodle;
  const { random } = brush;
  const sweep = random.between(2.4, 4.4) * curl;
  const seed = random.between(0, 99);
  const hasSkin = random.chance(skinShare);
  const flesh = random.pick(colors);
  const path = trace(44, (share) =>
    polar(facing + (share - 0.5) * sweep, radius * (1 + 0.17 * noiseAt(share * 2.4, seed))),
  );
  const strand = { path, radius: width / 2, stiffness: 3, lift };
  brush.tube({ ...strand, gloss: 0.7, translucency: 0.9 }, (pixel) => {
    pixel.height = 8 * bevel(pixel.inset, edge);
    pixel.color = mix(flesh, 0xf3f2c4, noise(pixel, 50, 6) * 0.4);
    if (!hasSkin) return;
    const underSkin = mix(pixel.color, 0x8dbb3a, ease(-0.6, 0.2, pixel.across));
    pixel.color = mix(underSkin, 0x2c6218, ease(0, 0.3, pixel.across + noise(pixel, 130) * 0.4));
  });
}

/** A nest of so many `strands` that fills its area. */
function paintNest(brush, { area, strands, ...noodle }) {
  const { random } = brush;
  const nestRadius = area.outline.radiusY;
  for (let strand = 0; strand < strands; strand++) {
    const outward = random.angle();
    const reach = nestRadius * random.between(0.15, 0.5) * (1.1 - (0.5 * strand) / strands);
    const loop = {
      radius: nestRadius * random.between(0.25, 0.52),
      facing: outward + random.within(1),
    };
    paintNoodle(brush.at(polar(outward, reach)), loop, noodle);
  }
}

const ZUCCHINI = { width: 15, skinShare: 0.45, colors: [0xdde59a, 0xcbdc7c, 0xe9ebb0, 0xb7d165] };
const SQUASH = { strands: 620, width: 8, curl: 0.45, colors: [0xf4b828, 0xf9cc3c, 0xfdde68] };
const PASTA = { width: 30, lift: -1, edge: 3, colors: [0xf8d474, 0xf4c860, 0xfade8c, 0xf4b458] };

export const zucchiniNoodles = part(
  { depicts: ["zucchini"], strands: 170, ...ZUCCHINI },
  paintNest,
);
export const squashStrands = part({ depicts: ["spaghetti squash"], ...SQUASH }, paintNest);
export const tagliatelle = part({ strands: 64, ...PASTA }, paintNest);
