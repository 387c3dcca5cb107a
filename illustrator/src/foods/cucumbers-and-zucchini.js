import { paintDrapedStrip } from "../forms/draped-strip.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";
import { roundSlice } from "./slices-and-rings.js";

export const cucumberSlice = part({ depicts: ["cucumber"], vary: 0.12 }, (brush) =>
  roundSlice.draw(brush, { color: 0xdcecb0, core: 0xc2dc8c, skin: 0x2c6a24, thickness: 8 }),
);

const RIBBON_FLESH = [0xeef5cc, 0xdcecac, 0xa6d066];

export const cucumberRibbon = part({ depicts: ["cucumber"], vary: 0.12 }, (brush) => {
  paintDrapedStrip(brush, { length: 230, radius: 30, folds: 1.8 }, (pixel) => {
    const flesh = ramp(RIBBON_FLESH, Math.abs(pixel.across) + noise(pixel, 60, 4) * 0.14);
    pixel.color = mix(flesh, 0x2c7020, ease(0.78, 0.86, Math.abs(pixel.across)));
  });
});

const CUCUMBER_SKIN = [0x184816, 0x2c6e20, 0x5c9c34];
const CUCUMBER_FLESH = [0x8cc44c, 0xbfe07c, 0xd8eca4, 0xbcdc88];

/** A slanted piece with skin along one side and a torn, seedy edge along the other. */
export const smashedCucumber = part({ depicts: ["cucumber"], vary: 0.14 }, (brush) => {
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
      ramp(CUCUMBER_SKIN, 0.45 + ridge * 0.35),
      mix(ramp(CUCUMBER_FLESH, depth * 1.1), 0xfafae0, seed),
      flesh,
    );
  });
});

const ZUCCHINI_FLESH = [0xe4e6a4, 0xf2f0bc, 0xeaeeb0, 0x94be48];

export const zucchiniHalfMoon = part({ depicts: ["zucchini"], vary: 0.1 }, (brush) => {
  brush.blob({ x: -24, radius: 56, wobble: 0.02, gloss: 0.7, translucency: 0.7 }, (pixel) => {
    const inset = Math.min(pixel.inset, pixel.x);
    const seed = bell(pixel.radial - 0.4, 0.09) * ease(0.3, 0.9, Math.cos(pixel.bearing * 11));
    pixel.opacity = inset;
    pixel.height = 8 + 10 * bevel(inset, 5);
    const flesh = mix(ramp(ZUCCHINI_FLESH, pixel.radial), 0xbcc070, seed);
    pixel.color = mix(flesh, 0x215a1a, ease(9, 6, pixel.inset));
  });
});
