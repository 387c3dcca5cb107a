import { mix, ramp } from "../paint/color.js";
import { bell, bevel, distance, dome, ease } from "../paint/curves.js";
import { clouds, noise } from "../paint/noise.js";
import { part } from "../scene/part.js";

const CUSTARD = [0xffefb8, 0xfad884, 0xe4a444];
const CARAMEL = [0xeaa232, 0xc06812, 0x7e3408];
const TOP_RADIUS = 185;
const FLARE = 42;
const DEPTH = 150;
const TILT = 0.7;
const MERGE = 12;
const RUNS = [
  { x: -120, width: 10, length: 60 },
  { x: -34, width: 15, length: 160 },
  { x: 52, width: 11, length: 72 },
  { x: 132, width: 12, length: 160 },
];

function shadePool(pixel) {
  pixel.height = 6 * bevel(pixel.inset, 14) + noise(pixel, 110) * 2 * ease(0, 30, pixel.inset);
  pixel.color = ramp(CARAMEL, ease(0, 90, pixel.inset) * 0.55 + 0.15 + clouds(pixel, 150) * 0.12);
}

/** How far down the sloping side a point lies, from 0 to 1, found by halving. */
function shareDown({ x, y }) {
  let share = 0.5;
  for (let step = 0.5; step > 0.0002; step /= 2) {
    const radius = TOP_RADIUS + FLARE * share;
    const isBelow = Math.abs(x) > radius || y > DEPTH * share + TILT * radius * dome(x / radius);
    share += isBelow ? step : -step;
  }
  return share;
}

/** How far inside the sauce a point of the side lies. The runs flow smoothly out of the top. */
function sauceInset(x, y) {
  let total = Math.exp((10 - y) / MERGE);
  for (const run of RUNS)
    total += Math.exp((run.width - distance(x - run.x, Math.max(0, y - run.length))) / MERGE);
  return MERGE * Math.log(total);
}

function shadeSide(pixel) {
  const share = shareDown(pixel);
  pixel.opacity =
    share < -0.05 ? 0 : Math.min((1 - share) * DEPTH, (pixel.y - DEPTH * share + 12) / 3);
  if (pixel.opacity <= 0) return;
  const around = pixel.x / (TOP_RADIUS + FLARE * share);
  const sauce = ease(0, 3, sauceInset(around * TOP_RADIUS, share * DEPTH));
  pixel.height = 8 + 38 * (1 - share) + 22 * dome(around) * ease(-0.2, 0.6, share) + sauce * 3;
  pixel.color = mix(
    ramp(CUSTARD, 0.25 + ease(0.45, 0, share) * 0.6 + around * 0.2 + noise(pixel, 8, 60) * 0.04),
    ramp(CARAMEL, 0.4 - bell(share - 0.5, 0.35) * 0.25),
    sauce * 0.92,
  );
}

function shadeTop(pixel) {
  const glint = bell(pixel.radial - 0.76, 0.06) * bell(pixel.bearing + 2.2, 0.45);
  pixel.height = 8 * bevel(pixel.inset, 16) + noise(pixel, 120) * 1.5;
  const tone =
    0.52 + ease(0, 50, pixel.inset) * 0.3 + pixel.along * 0.14 + clouds(pixel, 130) * 0.1;
  pixel.color = mix(ramp(CARAMEL, tone), 0xfff4dc, glint * 0.75);
}

/** A custard turned out under its sauce, tipped back to show its side. */
export const flan = part({ depicts: ["egg"], of: "maple syrup" }, (brush) => {
  const wet = { gloss: 1, translucency: 0.85 };
  const pool = { y: 28, radiusX: 305, radiusY: 285, wobble: 0.04, wobbleRate: 0.6 };
  brush.blob({ ...pool, ...wet, coat: true }, shadePool);
  const level = brush.levelUnder({ radius: 230, rest: 1 });
  const top = brush.at({ y: -95 });
  top.blob({ ...wet, radiusX: 235, radiusY: 320, corner: 1, level }, shadeSide);
  top.blob(
    { ...wet, radiusX: TOP_RADIUS + 2, radiusY: TOP_RADIUS * TILT + 2, level, lift: 54 },
    shadeTop,
  );
});
