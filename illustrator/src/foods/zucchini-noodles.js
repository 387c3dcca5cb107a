import { mix } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise, noiseAt } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";

export const depicts = ["zucchini"];

const STRANDS = 170;
const FLESH = [0xdde59a, 0xcbdc7c, 0xe9ebb0, 0xb7d165];

function paintNoodle(brush, { radius, facing }) {
  const { random } = brush;
  const sweep = random.between(2.4, 4.4);
  const seed = random.between(0, 99);
  const hasSkin = random.chance(0.45);
  const flesh = random.pick(FLESH);
  const path = trace(44, (share) =>
    polar(facing + (share - 0.5) * sweep, radius * (1 + 0.17 * noiseAt(share * 2.4, seed))),
  );
  brush.tube(
    { path, radius: 7.5, stiffness: 3, lift: -4.5, gloss: 0.7, translucency: 0.9 },
    (pixel) => {
      pixel.height = 8 * bevel(pixel.inset, 6);
      pixel.color = mix(flesh, 0xf3f2c4, noise(pixel, 50, 6) * 0.4);
      if (!hasSkin) return;
      const underSkin = mix(pixel.color, 0x8dbb3a, ease(-0.6, 0.2, pixel.across));
      pixel.color = mix(underSkin, 0x2c6218, ease(0, 0.3, pixel.across + noise(pixel, 130) * 0.4));
    },
  );
}

/** A nest that fills its area. */
export function draw(brush, { area }) {
  const { random } = brush;
  const nestRadius = area.outline.radiusY;
  for (let strand = 0; strand < STRANDS; strand++) {
    const outward = random.angle();
    const center = polar(
      outward,
      nestRadius * random.between(0.15, 0.5) * (1.1 - (0.5 * strand) / STRANDS),
    );
    paintNoodle(brush.at(center), {
      radius: nestRadius * random.between(0.25, 0.52),
      facing: outward + random.within(1),
    });
  }
}
