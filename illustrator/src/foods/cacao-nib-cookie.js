import { paintShard, shadeCrust, studs } from "../forms/baking.js";
import { bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["cacao nibs"];
export const defaults = { vary: 0.04 };

const NIB = [0x22100a, 0x3e1e12, 0x64361e];

/** A chewy cookie, wrinkled where it sank as it cooled. */
export function draw(brush) {
  const outline = { radius: 150, wobble: 0.035, wobbleRate: 1.2, ragged: 0.006 };
  brush.blob({ ...outline, rest: 1, gloss: 0.25, translucency: 0.5 }, (pixel) => {
    const { radial } = pixel;
    const wrinkle = Math.sin(radial * 20 + noise(pixel, 90) * 3) * ease(0.3, 0.7, radial);
    pixel.height = 5 + 16 * bevel(pixel.inset, 20) + 7 * dome(radial) + wrinkle * 1.4;
    shadeCrust(pixel, { tone: 0.47 + ease(0.6, 1, radial) * 0.24 + wrinkle * 0.03, cracks: 0.9 });
  });
  for (const nib of studs(brush, { count: 26, radius: 122 }))
    paintShard(nib, { radius: brush.random.between(5, 11), colors: NIB });
}
