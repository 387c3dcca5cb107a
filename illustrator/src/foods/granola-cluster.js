import { BAKED_GOLD, paintShard, studs } from "../forms/baking.js";
import { craggy } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel } from "../paint/curves.js";
import { cells } from "../paint/noise.js";
import { draw as drawAlmond } from "./almond.js";
import { draw as drawPumpkinSeed } from "./pumpkin-seed.js";

export const defaults = { vary: 0.25, of: ["pecan", "almond", "pumpkin seed"] };

/** Chopped nuts and seeds, baked together in syrup. */
export function draw(brush) {
  brush.blob({ ...craggy(47), rest: 0.7, gloss: 0.55, translucency: 0.6 }, (pixel) => {
    const { fromCenter, shade } = cells(pixel, 13);
    pixel.height = 8 + 16 * bevel(pixel.inset, 18) - fromCenter * 5;
    pixel.color = ramp(BAKED_GOLD, 0.34 + shade * 0.34 + fromCenter * 0.16);
  });
  const [seed, ...others] = studs(brush, { count: 8, radiusX: 42, radiusY: 32 });
  others.forEach((stud, index) => {
    if (index % 3 === 1) drawAlmond(stud.at({ size: 0.62 }), { sliced: true });
    else paintShard(stud, { radius: 8, colors: BAKED_GOLD.slice(1) });
  });
  drawPumpkinSeed(seed);
}
