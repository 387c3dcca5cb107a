import { brown } from "../forms/cooking.js";
import { mix } from "../paint/color.js";
import { bevel, distance } from "../paint/curves.js";
import { noiseAt } from "../paint/noise.js";
import { sunflower } from "../paint/paths.js";

export const depicts = ["cauliflower"];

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
  brush.blob(
    { ...outline, level, lift: random.between(0, 5), gloss: 0.35, translucency: 1 },
    (pixel) => {
      pixel.height = 5 * bevel(pixel.inset, 6) + pixel.along;
      pixel.color = own;
      brown(pixel, toast);
    },
  );
}

/** A fluffy mound that fills its area. */
export function draw(brush, { area, color = 0xf8efd2, browning = 0.2 }) {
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
}
