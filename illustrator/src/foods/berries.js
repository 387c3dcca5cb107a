import { paintStain } from "../forms/baking.js";
import { paintLeaf } from "../forms/leaves.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease, fraction } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";
import { part } from "../scene/part.js";

const BLUEBERRY_SKIN = [0x23244e, 0x3e4c86, 0x7b8fc0];

export const blueberry = part({ depicts: ["blueberry"], vary: 0.11, evenness: 20 }, (brush) => {
  const crown = { x: brush.random.within(0.3), y: brush.random.within(0.3) };
  const shape = { radiusX: 21.5, radiusY: 20.6, rest: 0.5, gloss: 0.5, translucency: 0.1 };
  brush.blob(shape, (pixel) => {
    const x = pixel.along - crown.x;
    const y = pixel.across - crown.y;
    const fromCrown = distance(x, y) / (1 + 0.16 * Math.cos(5 * Math.atan2(y, x)));
    pixel.height =
      7.5 +
      19 * dome(pixel.radial) +
      bell(fromCrown - 0.27, 0.07) * 1.3 -
      ease(0.25, 0.12, fromCrown) * 2.4;
    pixel.color = mix(
      ramp(BLUEBERRY_SKIN, 0.52 + clouds(pixel, 15) * 0.3 - pixel.radial ** 4 * 0.25),
      0x17122c,
      ease(0.26, 0.17, fromCrown),
    );
  });
});

/** A cooked berry in its own juice. */
export const burstBlueberry = part({ depicts: ["blueberry"], ...blueberry.defaults }, (brush) => {
  paintStain(brush, { radius: 31, color: 0x54204e });
  blueberry.draw(brush);
});

export const cranberry = part({ depicts: ["cranberry"], vary: 0.12 }, (brush) => {
  const ripeness = brush.random.between(0, 0.5);
  brush.blob({ radiusX: 24, radiusY: 21, gloss: 1, translucency: 0.6 }, (pixel) => {
    const eye = ease(4, 2, distance(pixel.x - 14, pixel.y));
    pixel.height = 3 + 20 * dome(pixel.radial) - eye;
    pixel.color = mix(ramp([0xe02838, 0x860a22], ripeness + pixel.radial ** 2 / 2), 0x3a0c10, eye);
  });
});

const RASPBERRY = { colors: [0xee3a58, 0xb80f36], radius: 7, plumpness: 6, gloss: 0.75 };
const BLACKBERRY = { colors: [0x56204a, 0x200a22], radius: 8.5, plumpness: 7, gloss: 0.95 };

function paintDrupelet(brush, { colors, plumpness, ...shape }) {
  brush.blob({ translucency: 0.8, ...shape }, (pixel) => {
    pixel.height = plumpness * dome(pixel.radial);
    pixel.color = ramp(colors, pixel.radial ** 2);
  });
}

export const blackberry = part({ depicts: ["blackberry"], vary: 0.1 }, (brush) => {
  const level = brush.levelUnder({ radius: 30 });
  for (const { x, y } of sunflower(30)) {
    const lift = 2 + 18 * dome(distance(x, y));
    paintDrupelet(brush, { ...BLACKBERRY, x: x * 33, y: y * 25, level, lift, translucency: 0.5 });
  }
});

export const raspberry = part({ depicts: ["raspberry"], radius: 27 }, (brush, { radius }) => {
  const level = brush.levelUnder({ radius });
  for (const point of sunflower(45)) {
    // Drupelets crowd toward the outline, as they do on a ball seen from above.
    const flat = distance(point.x, point.y);
    const radial = Math.sin(flat * 1.45);
    const center = { x: (point.x / flat) * radial * radius, y: (point.y / flat) * radial * radius };
    paintDrupelet(brush, { ...RASPBERRY, ...center, level, lift: 4 + radius * dome(radial) });
  }
});

export const tornRaspberry = part({ depicts: ["raspberry"], vary: 0.15 }, (brush) => {
  const piece = brush.at({ angle: brush.random.angle() });
  const level = piece.levelUnder({ radius: 16 });
  sunflower(13, 16).forEach(({ x, y }, index) => {
    const center = { x: x * 1.2, y: y * 0.7 + (x * x) / 30 + brush.random.within(2) };
    paintDrupelet(piece, { ...RASPBERRY, ...center, level, lift: 2 + index * 0.5 });
  });
});

const onSphere = (share) => Math.asin(Math.max(-1, Math.min(1, share)));

export const strawberry = part({ depicts: ["strawberry"] }, (brush) => {
  for (let sepal = -2; sepal <= 2; sepal++) {
    paintLeaf(brush.at({ x: -38, angle: Math.PI + sepal * 0.55 }).at({ x: 18, size: 0.42 }), {
      breadth: 0.35,
    });
  }
  const outline = {
    radiusX: 50,
    radiusY: 42,
    squareness: 2.3,
    taper: (along) => 0.92 - 0.3 * along,
  };
  brush.blob({ ...outline, gloss: 0.9, translucency: 0.6 }, (pixel) => {
    const row = onSphere(pixel.along * 0.95) * 4.4;
    const column = onSphere(pixel.across * 0.9) * 3 + Math.floor(row) * 0.5;
    const fromSeed = distance((fraction(row) - 0.5) * 0.8, (fraction(column) - 0.5) * 1.3);
    pixel.height = 6 + 32 * dome(pixel.radial) - 1.3 * ease(0.45, 0, fromSeed);
    pixel.color = mix(
      mix(0xdc1622, 0xf4683c, ease(-0.55, -1.1, pixel.along)),
      0xf7d36a,
      ease(0.17, 0.09, fromSeed),
    );
  });
});

const SLICE_OUTLINE = {
  radiusX: 50,
  radiusY: 42,
  squareness: 2.2,
  taper: (along) => 0.9 - 0.34 * along,
};

/** A lengthwise slice, with pale rays around its heart. */
export const strawberrySlice = part({ depicts: ["strawberry"], vary: 0.1 }, (brush) => {
  const shape = { ...SLICE_OUTLINE, wobble: 0.03, rest: 0.95, gloss: 0.85, translucency: 0.8 };
  brush.blob(shape, (pixel) => {
    const heart = bell(distance((pixel.along + 0.25) / 0.7, pixel.across / 0.3) - 0.8, 0.4);
    const ray =
      ease(0.6, 1, Math.cos(pixel.bearing * 15 + noise(pixel, 20))) *
      bell(pixel.radial - 0.55, 0.25);
    pixel.height = 2 + 5 * bevel(pixel.inset, 5) + pixel.along * 1.5;
    pixel.color = mix(
      ramp([0xfa8c80, 0xf86c60, 0xf03c38, 0xcc1020], pixel.radial),
      0xffe6da,
      Math.max(heart * 0.8, ray * 0.5),
    );
  });
});
