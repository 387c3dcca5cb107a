import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { polar, trace } from "../paint/paths.js";

export const depicts = ["broccoli"];
export const defaults = { vary: 0.12 };

const BUDS = [0x1a4a16, 0x357c22, 0x74ae38];
const STALK = [0x78b03c, 0xb4d46c, 0xdcea9c];
const CHAR = 0.85;
const BRANCHES = [-0.95, 0.95, -0.48, 0.48, 0];

function paintBuds(brush, { level, ...spot }) {
  brush.blob(
    { ...spot, level, wobble: 0.1, wobbleRate: 1.6, ragged: 0.04, gloss: 0.3, translucency: 0.35 },
    (pixel) => {
      const { fromCenter, shade } = cells(pixel, 5);
      const tuft = cells(pixel, 17).fromCenter;
      pixel.height = 8 + 17 * dome(pixel.radial) - fromCenter * 1.8 - tuft * 4;
      pixel.color = ramp(BUDS, 0.86 - fromCenter * 0.4 - tuft * 0.4 + shade * 0.2);
      pixel.color = mix(
        pixel.color,
        0x3a220c,
        CHAR * ease(-0.08, 0.5, clouds(pixel, 46) + shade * 0.3 - tuft * 0.4),
      );
    },
  );
}

function shadeStalk(pixel) {
  pixel.height = 15 + 8 * bevel(pixel.inset, 6);
  pixel.color = ramp(
    STALK,
    0.85 - pixel.radial ** 2 * 0.5 - pixel.along * 0.35 + noise(pixel, 40, 4) * 0.1,
  );
  brown(pixel, CHAR * ease(-0.35, 0.75, clouds(pixel, 60, 34)) * ease(1.25, 0.6, pixel.radial));
}

/** A floret halved through its stem, so that it looks like a tree. */
export function draw(brush) {
  const { random } = brush;
  const level = brush.levelUnder({ radiusX: 75, radiusY: 55, rest: 0.72 });
  for (const angle of [...BRANCHES, -1.3, 1.3]) {
    const spot = polar(angle + random.within(0.08), random.between(54, 64));
    paintBuds(brush, { ...spot, radius: random.between(29, 35) - Math.abs(angle) * 6, level });
  }
  for (const angle of BRANCHES) {
    const tip = polar(angle * 1.15, 46);
    const path = trace(16, (share) => ({
      x: -68 + (tip.x + 68) * share,
      y: tip.y * share ** 3 + angle * 7,
    }));
    brush.tube(
      { path, radius: (along) => 13 - along * 7, level, gloss: 0.6, translucency: 0.6 },
      (pixel) => {
        pixel.opacity = pixel.x + 2;
        shadeStalk(pixel);
      },
    );
    paintBuds(brush, { ...polar(angle * 1.15, 57), radius: 18, level: level + 8 });
  }
}
