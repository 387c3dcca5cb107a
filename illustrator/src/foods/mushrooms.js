import { brownEdges } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bevel, distance, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const FLESH = [0xd2b488, 0xecdab8, 0xf8eed8];

/** A slice through cap and stem, about 100 wide. */
export const mushroomSlice = part(
  { depicts: ["mushroom", "porcini"], vary: 0.14 },
  (brush, look) => {
    const { browning = 0, colors = FLESH } = look;
    const level = brush.levelUnder({ radius: 42, rest: 0.8 });
    const finish = { level, wobble: 0.04, gloss: 0.6, translucency: 0.55 };
    const shadeFlesh = (pixel) => {
      pixel.height = 4 + 7 * bevel(pixel.inset, 5);
      pixel.color = ramp(colors, 0.6 + noise(pixel, 30, 6) * 0.25);
      brownEdges(pixel, browning);
    };
    const cap = { x: 12, radiusX: 30, radiusY: 48, squareness: 2.4 };
    brush.blob({ ...cap, ...finish, taper: (along) => 1 - 0.2 * along }, (pixel) => {
      shadeFlesh(pixel);
      const gills = ease(15, 9, distance(pixel.x + 17, (Math.abs(pixel.y) - 24) * 0.9));
      const skin = ease(7, 3, pixel.inset);
      pixel.height -= gills * 3;
      pixel.color = mix(mix(pixel.color, 0x8c5a32, skin), 0x4e3020, gills);
    });
    const stem = { x: -17, radiusX: 29, radiusY: 14, squareness: 4 };
    brush.blob({ ...stem, ...finish, lift: 0.5 }, (pixel) => {
      shadeFlesh(pixel);
      pixel.opacity = ease(0.9, 0.3, pixel.along);
    });
  },
);
