import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise, noiseAt } from "../paint/noise.js";
import { polar, sunflower, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

const BUDS = [0x1a4a16, 0x357c22, 0x74ae38];
const STALK = [0x78b03c, 0xb4d46c, 0xdcea9c];
const BRANCHES = [-0.95, 0.95, -0.48, 0.48, 0];

function paintBuds(brush, { level, char, ...spot }) {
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
        char * ease(-0.08, 0.5, clouds(pixel, 46) + shade * 0.3 - tuft * 0.4),
      );
    },
  );
}

function shadeStalk(pixel, char) {
  pixel.height = 15 + 8 * bevel(pixel.inset, 6);
  const tone = 0.85 - pixel.radial ** 2 * 0.5 - pixel.along * 0.35 + noise(pixel, 40, 4) * 0.1;
  pixel.color = ramp(STALK, tone);
  brown(pixel, char * ease(-0.35, 0.75, clouds(pixel, 60, 34)) * ease(1.25, 0.6, pixel.radial));
}

/** A floret halved through its stem, so that it looks like a tree. */
export const searedBroccoli = part({ depicts: ["broccoli"], vary: 0.12 }, (brush, look) => {
  const { random } = brush;
  const { char = 0.85 } = look;
  const level = brush.levelUnder({ radiusX: 75, radiusY: 55, rest: 0.72 });
  for (const angle of [...BRANCHES, -1.3, 1.3]) {
    const spot = polar(angle + random.within(0.08), random.between(54, 64));
    paintBuds(brush, {
      ...spot,
      radius: random.between(29, 35) - Math.abs(angle) * 6,
      level,
      char,
    });
  }
  for (const angle of BRANCHES) {
    const tip = polar(angle * 1.15, 46);
    const path = trace(16, (share) => ({
      x: -68 + (tip.x + 68) * share,
      y: tip.y * share ** 3 + angle * 7,
    }));
    const strand = { path, radius: (along) => 13 - along * 7 };
    brush.tube({ ...strand, level, gloss: 0.6, translucency: 0.6 }, (pixel) => {
      pixel.opacity = pixel.x + 2;
      shadeStalk(pixel, char);
    });
    paintBuds(brush, { ...polar(angle * 1.15, 57), radius: 18, level: level + 8, char });
  }
});

const CURD = [0xe0cc98, 0xf8f0d4, 0xfffcee];

export const cauliflowerFloret = part({ depicts: ["cauliflower"], vary: 0.1 }, (brush) => {
  const level = brush.levelUnder({ radius: 56 });
  for (const angle of [-1, 1, -0.35, 0.35]) {
    const tip = polar(angle, 40);
    const path = trace(10, (share) => ({
      x: (tip.x + 48) * share - 48,
      y: tip.y * share ** 2 + angle * 5,
    }));
    brush.tube({ path, radius: 10, level, lift: 6, translucency: 0.7 }, (pixel) => {
      pixel.color = mix(0xdce8b0, 0xf8f6dc, pixel.along);
    });
    const shape = { ...tip, radius: 31, wobble: 0.09, wobbleRate: 2, level, translucency: 0.7 };
    brush.blob(shape, (pixel) => {
      const { fromCenter } = cells(pixel, 15);
      pixel.height = 14 + 20 * dome(pixel.radial) - fromCenter ** 2 * 6 + noise(pixel, 4) * 0.3;
      pixel.color = ramp(CURD, 1 - fromCenter * 0.8);
    });
  }
});

const AREA_PER_GRAIN = 34;

function paintGrain(brush, { level, color, browning }) {
  const { random } = brush;
  const own = mix(color, 0xfffdf2, random.between(0, 0.5));
  const toast = browning * random.between(0, 1) ** 5;
  const outline = {
    radiusX: random.between(7, 13),
    radiusY: random.between(6, 9),
    squareness: 2.8,
    wobble: 0.2,
  };
  const shape = { ...outline, level, lift: random.between(0, 5), gloss: 0.35, translucency: 1 };
  brush.blob(shape, (pixel) => {
    pixel.height = 5 * bevel(pixel.inset, 6) + pixel.along;
    pixel.color = own;
    brown(pixel, toast);
  });
}

/** A fluffy mound that fills its area. */
export const ricedCauliflower = part(
  { depicts: ["cauliflower", "cauliflower rice"] },
  (brush, look) => {
    const { area, color = 0xf8efd2, browning = 0.2 } = look;
    const { random } = brush;
    const radius = area.outline.radiusY;
    const moundAt = ({ x, y }) =>
      55 * (1 - (distance(x, y) / radius) ** 2) + noiseAt(x / 80, y / 80) * 7;
    brush.blob({ radius: radius * 0.95, level: area.level, translucency: 1 }, (pixel) => {
      pixel.height = moundAt(pixel);
      pixel.color = color;
    });
    for (const { x, y } of sunflower(Math.round(radius ** 2 / AREA_PER_GRAIN), radius)) {
      const reach = 1 + noiseAt(x / 90, y / 90) * 0.03;
      const spot = {
        x: x * reach + random.within(7),
        y: y * reach + random.within(7),
        angle: random.angle(),
      };
      paintGrain(brush.at(spot), { level: area.level + moundAt(spot), color, browning });
    }
  },
);
