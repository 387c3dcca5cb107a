import { tonesOf } from "../forms/cooking.js";
import { flakeAt } from "../forms/flaked-fish.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const FILLET_FLESH = [0xfffaec, 0xe6c890];

/** A crusted fillet, white along its sides and dark between its flakes. `crust` runs pale to dark. */
function paintCrustedFillet(brush, { crust }) {
  const taper = (along) => 1.04 - 0.62 * ease(-0.5, 1.1, along);
  const outline = { radiusX: 235, radiusY: 108, squareness: 3.8, wobble: 0.04, taper };
  brush.blob({ ...outline, rest: 0.9, gloss: 0.5, translucency: 0.6 }, (pixel) => {
    const { rise, gap } = flakeAt(pixel, 42);
    const inset = pixel.inset + rise * 3;
    const grit = noise(pixel, 4);
    const seam = bell(pixel.y, 5);
    const parted = ease(0.4, 0.75, gap * ease(-0.8, 0.2, noise(pixel, 150)));
    const crusted = ease(4, 11, inset - pixel.across * 6 + grit * 3 + noise(pixel, 22) * 3);
    const char = ease(8, 42, inset) * 0.52 + clouds(pixel, 60) * 0.26 - seam * 0.2;
    pixel.opacity = inset;
    pixel.height =
      22 * bevel(inset, 16) + 5 * dome(pixel.across) + rise * 4 - seam * 2 + grit * 0.3 * crusted;
    pixel.color = mix(
      ramp(FILLET_FLESH, gap * 0.5),
      ramp(crust, 0.24 + char + grit * 0.14 + rise * 0.25 + parted * 0.25),
      crusted,
    );
  });
}

export const blackenedFillet = part(
  { depicts: ["snapper"], crust: [0xf0b460, 0xcc6420, 0x8a3412, 0x44200e, 0x20130c] },
  paintCrustedFillet,
);
export const soleFillet = part(
  { depicts: ["sole"], crust: [0xfff4d4, 0xfce4a4, 0xf4c468, 0xdc9838, 0xa85c1c] },
  paintCrustedFillet,
);

const COD_FLESH = [0xfffdf6, 0xf8eedc, 0xe8cb98, 0xc8903e];

/** A thick, steamed piece, stained at its foot by the sauce that it stands in. */
export const codFillet = part({ depicts: ["cod"] }, (brush) => {
  const outline = { radiusX: 160, radiusY: 96, squareness: 4, wobble: 0.05 };
  brush.blob({ ...outline, gloss: 0.6, translucency: 0.85 }, (pixel) => {
    const { rise, gap } = flakeAt(pixel, 40);
    const inset = pixel.inset + rise * 3;
    pixel.opacity = inset;
    pixel.height = 34 * bevel(inset, 26) + 10 * dome(pixel.across) + rise * 5;
    pixel.color = ramp(
      COD_FLESH,
      0.2 +
        gap * 0.42 +
        clouds(pixel, 70) * 0.26 +
        noise(pixel, 14, 3) * 0.05 +
        ease(22, 0, inset) * 0.5,
    );
  });
});

export const anchovy = part({ depicts: ["anchovy"], vary: 0.08 }, (brush) => {
  const path = line({ length: 140, bow: brush.random.within(7) });
  const radius = (along) => 4 + 13 * dome(along * 1.3 - 0.3);
  const level = brush.levelUnder({ radiusX: 70, radiusY: 18, rest: 1 });
  brush.tube({ path, radius, level, lift: 2, gloss: 0.9, translucency: 0.4 }, (pixel) => {
    const tone = 0.6 + noise(pixel, 40, 6) * 0.2 - bell(pixel.y, 1.6) * 0.6;
    const flesh = ramp(tonesOf(0xa87450), tone);
    pixel.opacity = pixel.x + pixel.y * 0.4;
    pixel.height = 3 + 3 * bevel(pixel.inset, 5);
    pixel.color = mix(
      flesh,
      mix(0xd8dcdc, 0x5c6874, pixel.across),
      ease(-0.1, 0.15, pixel.across + noise(pixel, 40) * 0.15),
    );
  });
});
