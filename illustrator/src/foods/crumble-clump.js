import { BAKED_GOLD, studs } from "../forms/baking.js";
import { craggy } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { dome } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";

export const defaults = { vary: 0.35 };

/** A knot of buttery crumbs, brownest on its peaks. */
export function draw(brush) {
  const level = brush.levelUnder({ radius: 36, rest: 0.45 });
  const tone = brush.random.between(0.05, 0.45);
  for (const crumb of studs(brush, { count: 12, radius: 32 })) {
    const radius = brush.random.between(6, 18);
    crumb.blob({ ...craggy(radius), level, translucency: 0.7 }, (pixel) => {
      const crag = clouds(pixel, 17);
      pixel.height = 3 + radius * 0.8 * dome(pixel.radial) + crag * 2 + noise(pixel, 4) * 0.4;
      pixel.color = ramp(BAKED_GOLD, tone + pixel.height / 75 + crag * 0.1);
    });
  }
}
