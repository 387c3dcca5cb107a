import { ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { noise } from "../paint/noise.js";

export const depicts = ["bok choy"];
export const defaults = { vary: 0.12 };

function paintLeaf(brush) {
  brush.blob(
    {
      radiusX: 74,
      radiusY: 52,
      wobble: 0.16,
      wobbleRate: 1.5,
      rest: 0.65,
      gloss: 0.8,
      translucency: 0.4,
    },
    (pixel) => {
      const fromVein = Math.abs(Math.sin((pixel.x - Math.abs(pixel.y) * 1.1) / 12));
      const rib = bell(pixel.y, 7 - pixel.along * 5.5);
      pixel.height = 7 + 8 * dome(pixel.radial) + noise(pixel, 44) * 5 + fromVein * 1.6 + rib * 3;
      pixel.color = ramp(
        [0x16501a, 0x2c7c24, 0x7cb850, 0xe0f0bc],
        0.24 + noise(pixel, 40) * 0.14 + Math.max(rib * 0.75, ease(0.24, 0, fromVein) * 0.3),
      );
    },
  );
}

function paintStem(brush) {
  brush.blob(
    {
      radiusX: 46,
      radiusY: 36,
      squareness: 6,
      taper: (along) => 1 - 0.2 * along,
      gloss: 0.85,
      translucency: 0.85,
    },
    (pixel) => {
      const fiber = noise(pixel, 120, 6);
      pixel.height = 6 + (10 + 9 * pixel.across ** 2) * bevel(pixel.inset, 7) + fiber * 0.5;
      pixel.color = ramp([0xf4f6d8, 0xd4e8a0, 0x86bc50], 0.42 + pixel.along * 0.38 + fiber * 0.12);
    },
  );
}

/** A wilted piece of leaf, or a crisp piece of `stem`. */
export const draw = (brush, { stem = false }) => (stem ? paintStem(brush) : paintLeaf(brush));
