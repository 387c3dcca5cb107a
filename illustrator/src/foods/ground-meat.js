import { studs } from "../forms/baking.js";
import { brown, craggy, tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const defaults = { vary: 0.3 };

/** One browned crumble of a few morsels; a pan takes two or three hundred. */
export function draw(brush, { color }) {
  const { random } = brush;
  const colors = tonesOf(color);
  const level = brush.levelUnder({ radius: 20, rest: 0.5 });
  for (const morsel of studs(brush, { count: 4, radiusX: 18, radiusY: 13 })) {
    const tone = random.between(0.3, 0.85);
    const outline = craggy(random.between(8, 12));
    morsel.blob({ ...outline, level, gloss: 0.5, translucency: 0.35 }, (pixel) => {
      const grain = noise(pixel, 5);
      pixel.height = 3 + 9 * bevel(pixel.inset, 9) + grain * 0.8;
      pixel.color = ramp(colors, tone + grain * 0.18);
      brown(pixel, ease(0, 0.8, noise(pixel, 18)) * 0.7);
    });
  }
}
