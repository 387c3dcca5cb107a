import { mix, tint } from "../paint/color.js";
import { bevel, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

export const butterPat = part({ depicts: ["butter", "ghee"] }, (brush) => {
  const shape = { radiusX: 44, radiusY: 39, squareness: 5, wobble: 0.03 };
  brush.blob({ ...shape, gloss: 0.7, translucency: 0.9 }, (pixel) => {
    pixel.height = 17 * bevel(pixel.inset, 9) + noise(pixel, 40, 9) * 0.4;
    pixel.color = mix(0xffeea6, 0xfbcf52, ease(0.7, 1, pixel.radial));
  });
});

export const oilDrop = part({ vary: 0.45 }, (brush, { color = 0xe8a010 }) => {
  const shape = { radiusX: 9, radiusY: 7.5, coat: true, wobble: 0.1, gloss: 1, translucency: 0.7 };
  brush.blob(shape, (pixel) => {
    pixel.height = 1.5 * bevel(pixel.inset, 4);
    pixel.color = tint(pixel.under, color, 0.7);
  });
});

/** A clear film of fat or pan juices over its area. It needs a pale vessel. */
export const juices = part({}, (brush, { area, color = 0xf6d490 }) => {
  const { radiusX, radiusY, corner } = area.outline;
  const shape = { radiusX, radiusY, squareness: corner === undefined ? 2 : 3.4 };
  brush.blob({ ...shape, coat: true, gloss: 0.7 }, (pixel) => {
    const inset = pixel.inset - 10 + clouds(pixel, 50) * 12;
    pixel.opacity = ease(0, 4, inset);
    pixel.height = ease(0, 6, inset) * 0.6;
    pixel.color = tint(
      pixel.under,
      color,
      0.45 + clouds(pixel, 25) * 0.2 + ease(5, 25, inset) * 0.4,
    );
  });
});
