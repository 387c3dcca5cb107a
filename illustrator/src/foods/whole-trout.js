import { brown } from "../forms/cooking.js";
import { mix, ramp } from "../paint/color.js";
import { bell, distance, dome, ease } from "../paint/curves.js";
import { cells, clouds, noise } from "../paint/noise.js";
import { line } from "../paint/paths.js";
import { part } from "../scene/part.js";

const LENGTH = 600;
const BACK_TO_BELLY = [0x4a5236, 0x737a50, 0xa8a888, 0xe09c8c, 0xd8d6cc, 0xf0ece0, 0xf6eeda];
const SLASHES = [225, 300, 375];
const FINS = [
  { x: -285, angle: 2.8, size: 1.25 },
  { x: -285, angle: -2.8, size: 1.25 },
  { x: 50, y: -58, angle: -2.65, size: 1.1 },
  { x: -130, y: 40, angle: 2.5, size: 0.75 },
];

function paintFin(brush, level) {
  const outline = { x: 42, radiusX: 50, radiusY: 27, squareness: 3.4 };
  const taper = (along) => 0.8 + 0.42 * along;
  brush.blob({ ...outline, taper, level, gloss: 0.4, translucency: 0.5 }, (pixel) => {
    const ray = Math.sin(pixel.across * 15);
    pixel.height = 5 + ray * 0.5;
    pixel.color = ramp([0x9a9468, 0x8e6c38, 0x553618], 0.45 + pixel.along * 0.35 + ray * 0.12);
  });
}

function shadeBody(pixel) {
  const pastGill = pixel.x - 500 + dome(pixel.across) * 34;
  const { fromCenter, shade } = cells(pixel, 15);
  const spot =
    ease(0.26, 0.16, fromCenter + shade * 0.08) *
    ease(0.45, 0, pixel.across) *
    ease(5, -5, pastGill);
  const scales = Math.sin((pixel.x + pixel.y) / 1.6) * Math.sin((pixel.x - pixel.y) / 1.6);
  const mouth = bell(pixel.y - 3 - (LENGTH - pixel.x) * 0.22, 1.8) * ease(548, 560, pixel.x);
  const crease = Math.max(bell(pastGill, 2.6), mouth);
  pixel.height = 5 + pixel.height * 0.5 + scales * 0.05 - crease * 2 + noise(pixel, 30) * 0.5;
  const tone = 0.5 + pixel.across * 0.5 + noise(pixel, 40) * 0.04 + scales * 0.02;
  pixel.color = ramp(BACK_TO_BELLY, tone);
  brown(pixel, ease(-0.5, 0.8, clouds(pixel, 90, 50)) * 0.45);
  pixel.color = mix(pixel.color, 0x2e281c, Math.max(spot * 0.85, crease * 0.7));

  const fromSlash = Math.min(...SLASHES.map((x) => Math.abs(pixel.x - x + pixel.y * 0.4)));
  const slash = 10 * (1 - (pixel.across / 0.68) ** 2) - fromSlash;
  brown(pixel, bell(slash + 2, 4) * 0.55);
  pixel.height -= ease(0, 6, slash) * 3;
  pixel.color = mix(pixel.color, 0xfdd2b0, ease(0, 2, slash));
}

/** A baked fish on its side with three slashes, head to the right, about 720 long. */
export const wholeTrout = part({ depicts: ["trout"] }, (brush) => {
  const level = brush.levelUnder({ radiusX: LENGTH * 0.65, radiusY: 70, rest: 1 }) + 12;
  for (const fin of FINS) paintFin(brush.at(fin), level);
  const radius = (along) =>
    along < 0.58 ? 22 + 56 * ease(-0.06, 0.58, along) : 78 - 65 * ((along - 0.58) / 0.42) ** 2.8;
  const path = line({ length: LENGTH, steps: 200 });
  brush.tube({ path, radius, level, gloss: 0.7, translucency: 0.35 }, shadeBody);
  const gillFin = brush.at({ x: 165, y: 26, angle: 2.85, size: 0.6 });
  paintFin(gillFin, gillFin.levelAt());
  brush.blob({ x: 248, y: -13, radius: 9, coat: true, gloss: 0.8 }, (pixel) => {
    pixel.height = 3 * dome(pixel.radial);
    pixel.color = mix(0x3e382c, 0xc8b47c, ease(5, 6.5, distance(pixel.x, pixel.y)));
  });
});
