import { mix, ramp } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";

export const depicts = ["cucumber"];
export const defaults = { vary: 0.14 };

const SKIN = [0x184816, 0x2c6e20, 0x5c9c34];
const FLESH = [0x8cc44c, 0xbfe07c, 0xd8eca4, 0xbcdc88];

/** A slanted piece with skin along one side and a torn, seedy edge along the other. */
export function draw(brush) {
  const { random } = brush;
  const skinEdge = random.between(-0.6, 0.15);
  const slant = random.within(0.5);
  const outline = { radiusX: 70, radiusY: 40, corner: 6 };
  brush.blob({ ...outline, rest: 0.62, lift: -4, gloss: 0.85, translucency: 0.75 }, (pixel) => {
    const tear = clouds(pixel, 34, 22);
    const depth = pixel.across - skinEdge + tear * 0.1;
    const inset = Math.min(
      pixel.inset - ease(-0.4, 1, pixel.across) * (7 + tear * 11),
      52 - Math.abs(pixel.x + pixel.y * slant),
    );
    const ridge = noise(pixel, 110, 7);
    const seed = ease(0.36, 0.22, cells(pixel, 10, 17).fromCenter) * ease(0.55, 0.75, depth);
    const flesh = ease(-0.03, 0.05, depth);
    pixel.opacity = inset;
    pixel.height =
      20 +
      9 * bevel(inset, 7) -
      Math.abs(depth) ** 1.5 * 11 +
      flesh * (tear * 3 + seed) +
      ridge * 0.2;
    pixel.color = mix(
      ramp(SKIN, 0.45 + ridge * 0.35),
      mix(ramp(FLESH, depth * 1.1), 0xfafae0, seed),
      flesh,
    );
  });
}
