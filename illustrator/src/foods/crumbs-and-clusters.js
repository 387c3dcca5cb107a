import { BAKED_GOLD, paintShard, studs } from "../forms/baking.js";
import { craggy, tonesOf } from "../forms/cooking.js";
import { ramp } from "../paint/color.js";
import { bevel, dome } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";
import { almond, pumpkinSeed } from "./nuts-and-seeds.js";

/** A crumb, or a fine bit of something chopped. */
export const crumb = part({}, (brush, look) => {
  const { color = 0xdcac64, radius = 2 + brush.random.between(0, 1) ** 3 * 7 } = look;
  const own = ramp(tonesOf(color), brush.random.between(0.3, 0.8));
  const shape = { radiusX: radius * 1.2, radiusY: radius, wobble: 0.3 };
  brush.blob({ ...shape, rest: 0.5, translucency: 0.7 }, (pixel) => {
    pixel.height = 1 + radius * 0.8 * dome(pixel.radial) + noise(pixel, 4) * 0.6;
    pixel.color = own;
  });
});

/** A knot of buttery crumbs, brownest on its peaks. */
export const crumbleClump = part({ vary: 0.35 }, (brush) => {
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
});

/** Chopped nuts and seeds, baked together in syrup. */
export const granolaCluster = part(
  { vary: 0.25, of: ["pecan", "almond", "pumpkin seed"] },
  (brush) => {
    brush.blob({ ...craggy(47), rest: 0.7, gloss: 0.55, translucency: 0.6 }, (pixel) => {
      const { fromCenter, shade } = cells(pixel, 13);
      pixel.height = 8 + 16 * bevel(pixel.inset, 18) - fromCenter * 5;
      pixel.color = ramp(BAKED_GOLD, 0.34 + shade * 0.34 + fromCenter * 0.16);
    });
    const [seed, ...others] = studs(brush, { count: 8, radiusX: 42, radiusY: 32 });
    others.forEach((stud, index) => {
      if (index % 3 === 1) almond.draw(stud.at({ size: 0.62 }), { sliced: true });
      else paintShard(stud, { radius: 8, colors: BAKED_GOLD.slice(1) });
    });
    pumpkinSeed.draw(seed);
  },
);
