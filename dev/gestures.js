import { untilStored } from "./browserStorage.js";
import { untilStill } from "./stillness.js";

const STEPS = 12;

const nextFrame = (page) => page.evaluate(() => new Promise(requestAnimationFrame));

async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: (point) => send("touchStart", point),
    move: (point) => send("touchMove", point),
    up: () => send("touchEnd"),
  };
}

function mouse(page) {
  const move = ({ x, y }) => page.mouse.move(x, y);
  return {
    down: (point) => move(point).then(() => page.mouse.down()),
    move,
    up: () => page.mouse.up(),
  };
}

export const POINTERS = { touch: finger, mouse };

/** Drags from the middle of `target` by `right` and `down`, a step to a frame. */
export async function drag(target, pointerName, { right = 0, down = 0 }) {
  const page = target.page();
  const pointer = await POINTERS[pointerName](page);
  await untilStill(page);
  await target.hover({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const pointAt = (part) => ({ x: x + width / 2 + right * part, y: y + height / 2 + down * part });

  await pointer.down(pointAt(0));
  for (let step = 1; step <= STEPS; step += 1) {
    await nextFrame(page);
    await pointer.move(pointAt(step / STEPS));
  }
  await untilStill(page);
  await pointer.up();
}

export const swipeLeft = (row, pointerName) => drag(row, pointerName, { right: -150 });

const TAP_GAP_MS = 280;
const TICK_MS = 40;

/**
 * Taps the middle of each target, where it is now, 280 ms apart. The page's clock is turned by
 * hand, so that a busy machine cannot stretch the gap.
 */
export async function tapQuickly(...targets) {
  const page = targets[0].page();
  await untilStill(page);
  await targets[0].tap({ trial: true });
  const boxes = await Promise.all(targets.map((target) => target.boundingBox()));

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const { x, y, width, height } of boxes) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    for (let passed = 0; passed < TAP_GAP_MS; passed += TICK_MS) {
      await untilStored(page);
      await page.clock.runFor(TICK_MS);
    }
  }
  await page.clock.resume();
}

export const doubleTap = (target) => tapQuickly(target, target);
