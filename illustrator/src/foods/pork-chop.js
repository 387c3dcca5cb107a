import { SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { trace } from "../paint/paths.js";

export const depicts = ["pork chop"];

const BONE = [0xf8e8c8, 0xdcb074, 0x7c3c14];
const FAT = [0xf8dca0, 0xe4a44c, 0x9c4c16];

function paintRib(brush, level) {
  const path = trace(30, (share) => ({ x: share * 290 - 96, y: 92 - 70 * (share - 0.16) ** 2 }));
  const radius = (along) => 11 + 9 * ease(0.25, 0, along) + 3 * ease(0.85, 1, along);
  brush.tube({ path: path.slice(1, 26), radius: 29, level, lift: 6 }, (pixel) =>
    shadeSeared(pixel, SEARED_WHITE_MEAT, 0.72),
  );
  brush.tube({ path, radius, level, replace: true, gloss: 0.5, translucency: 0.4 }, (pixel) => {
    pixel.height = 32 + pixel.height * 0.45;
    pixel.color = ramp(BONE, 0.2 + clouds(pixel, 40, 18) * 0.3 + pixel.radial ** 3 * 0.75);
  });
}

/** A seared rib chop: a round eye of meat, a snipped rim of fat above it and the rib below. */
export function draw(brush) {
  const level = brush.levelUnder({ radiusX: 160, radiusY: 110 });
  const taper = (along) => 1.05 - 0.62 * ease(-0.25, 1, along);
  const outline = { radiusX: 172, radiusY: 120, squareness: 2.4, taper, wobble: 0.03 };
  brush.blob({ ...outline, angle: 0.3, level }, (pixel) => {
    const fromFat = pixel.inset - 25 * ease(0.6, -0.2, pixel.across) + noise(pixel, 50) * 4;
    const snip = ease(0.98, 1, Math.cos(pixel.bearing * 7)) * ease(0, -14, fromFat);
    const seam = bell(fromFat, 4);
    const contact = ease(0, 30, fromFat) * (0.32 + clouds(pixel, 90, 50) * 0.2);
    pixel.height = 10 + 24 * bevel(pixel.inset, 16) + 5 * dome(pixel.radial) - seam * 3 - snip * 9;
    shadeSeared(pixel, SEARED_WHITE_MEAT, 0.38 + contact + seam * 0.3);
    const crisping = 0.3 + clouds(pixel, 24) * 0.35 + ease(9, 0, pixel.inset) * 0.55 + snip * 0.5;
    pixel.color = mix(pixel.color, ramp(FAT, crisping), ease(0, -4, fromFat));
  });
  paintRib(brush, level);
}
