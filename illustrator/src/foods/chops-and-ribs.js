import { SEARED_RED_MEAT, SEARED_WHITE_MEAT, shadeSeared } from "../forms/meat.js";
import { mix, ramp } from "../paint/color.js";
import { bell, bevel, dome, ease, TURN } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { line, trace } from "../paint/paths.js";
import { part } from "../scene/part.js";

const LAMB_BONE = [0xf6e4bc, 0xdcb47a, 0x9a5c28];

/** A thick little T-bone: the bar of the T on the left, the fat narrowing to a tail on the right. */
export const lambLoinChop = part({ depicts: ["lamb loin chop"], vary: 0.04 }, (brush) => {
  const taper = (along) => 1.05 - 0.56 * ease(-0.6, 1.1, along);
  const shape = { radiusX: 128, radiusY: 104, squareness: 2.9, taper, wobble: 0.06, rest: 0.75 };
  brush.blob(shape, (pixel) => {
    const { x, y } = pixel;
    const spine =
      Math.abs(y + 12 + x * 0.06) - (9 * ease(70, -20, x) - 2 + 16 * ease(-66, -112, x));
    const bar = Math.max(x + 106 - y * y * 0.002, Math.abs(y + 4) - 66);
    const fromBone = Math.min(spine, bar) + noise(pixel, 20) * 1.5;
    const bone = ease(1, -1, fromBone);
    const fromFat = pixel.inset - 12 - 12 * ease(0.2, 1, pixel.along) + noise(pixel, 44) * 5;
    const fat = ease(2, -2, fromFat);
    pixel.height =
      14 +
      26 * bevel(pixel.inset, 18) +
      7 * ease(0, 30, fromBone) * ease(0, 24, fromFat) -
      bell(fromFat, 3) * 2;
    shadeSeared(
      pixel,
      SEARED_RED_MEAT,
      0.3 + ease(4, 30, Math.min(fromFat, fromBone)) * 0.2 + bell(fromBone, 4) * 0.2,
    );
    pixel.color = mix(
      pixel.color,
      ramp(SEARED_WHITE_MEAT, 0.4 + clouds(pixel, 26) * 0.3 + ease(7, 0, pixel.inset) * 0.3),
      fat,
    );
    pixel.color = mix(
      pixel.color,
      ramp(LAMB_BONE, 0.3 + clouds(pixel, 18) * 0.35 + bell(fromBone, 3) * 0.4),
      bone,
    );
    pixel.height += 5 * ease(1, -6, fromBone);
  });
});

const PORK_BONE = [0xf8e8c8, 0xdcb074, 0x7c3c14];
const PORK_FAT = [0xf8dca0, 0xe4a44c, 0x9c4c16];

function paintRib(brush, level) {
  const path = trace(30, (share) => ({ x: share * 290 - 96, y: 92 - 70 * (share - 0.16) ** 2 }));
  const radius = (along) => 11 + 9 * ease(0.25, 0, along) + 3 * ease(0.85, 1, along);
  brush.tube({ path: path.slice(1, 26), radius: 29, level, lift: 6 }, (pixel) =>
    shadeSeared(pixel, SEARED_WHITE_MEAT, 0.72),
  );
  brush.tube({ path, radius, level, replace: true, gloss: 0.5, translucency: 0.4 }, (pixel) => {
    pixel.height = 32 + pixel.height * 0.45;
    pixel.color = ramp(PORK_BONE, 0.2 + clouds(pixel, 40, 18) * 0.3 + pixel.radial ** 3 * 0.75);
  });
}

/** A seared rib chop: a round eye of meat, a snipped rim of fat above it and the rib below. */
export const porkChop = part({ depicts: ["pork chop"] }, (brush) => {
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
    pixel.color = mix(pixel.color, ramp(PORK_FAT, crisping), ease(0, -4, fromFat));
  });
  paintRib(brush, level);
});

const BARBECUED = [0xe07830, 0xb8441a, 0x84240e, 0x50140a, 0x280c08];
const RIB_PITCH = 88;

/** A glazed length of so many `bones`, with its cut face to the right. */
export const ribRack = part({ depicts: ["rib"] }, (brush, { bones }) => {
  const radiusX = (bones * RIB_PITCH) / 2 + 10;
  const level = brush.levelUnder({ radiusX, radiusY: 150 });
  for (let bone = 0.5; bone < bones; bone++) {
    const path = line({ length: brush.random.between(355, 380), bow: -8 });
    const shape = { x: bone * RIB_PITCH - radiusX - 4, angle: TURN / 4, path, radius: 16 };
    brush.tube({ ...shape, y: 10, level, lift: 8 }, (pixel) => {
      const tone = 3.6 - Math.abs(pixel.along - 0.5) * 6.6 + noise(pixel, 14) * 0.15;
      pixel.color = ramp(PORK_BONE, tone);
    });
  }
  brush.blob({ radiusX, radiusY: 172, corner: 26, rough: 5, level }, (pixel) => {
    const fromLeft = pixel.x + radiusX + 10 * pixel.across ** 2;
    const rib = Math.sin((fromLeft / RIB_PITCH) * Math.PI) ** 2;
    const inset = Math.min(pixel.inset, 158 + 12 * rib - Math.abs(pixel.y));
    const cut = ease(0, 4, pixel.x - radiusX + 32 * dome(pixel.across * 1.1)) * ease(2, 6, inset);
    pixel.opacity = inset;
    pixel.height =
      14 + 18 * bevel(inset, 18) + 20 * dome(pixel.across) + Math.sqrt(rib + 0.05) * 13;
    shadeSeared(pixel, BARBECUED, 0.62 - rib * 0.26 + ease(22, 0, inset) * 0.2);
    pixel.color = mix(
      pixel.color,
      ramp([0xb46848, 0xe8b890], 0.5 + noise(pixel, 16, 7) * 0.5),
      cut,
    );
    pixel.gloss = 1 - cut * 0.5;
  });
});
