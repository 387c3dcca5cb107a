const QUIET_FRAMES = 4;
const MOST_FRAMES = 600;

async function inPage({ quietFrames, mostFrames }) {
  // A test's clock replaces requestAnimationFrame, which then drives the app's animations but says
  // nothing of the browser's own frames. A new ResizeObserver is called in the next of those.
  async function nextFrame() {
    await new Promise(requestAnimationFrame);
    const observer = await new Promise((resolve) => {
      new ResizeObserver((_, self) => resolve(self)).observe(document.body);
    });
    observer.disconnect();
  }
  // React builds what is deferred in slices, which change nothing on the page until the last one.
  // The browser runs a background task only once no other is waiting.
  const idleness = () => scheduler.postTask(() => {}, { priority: "background" });
  const isFinishing = ({ playState, effect }) =>
    playState === "running" && effect.getTiming().iterations !== Infinity;
  const isArriving = (image) => {
    const { top, right, bottom, left } = image.getBoundingClientRect();
    return !image.complete && bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
  };

  let quiet = 0;
  const stir = () => (quiet = 0);
  const changes = new MutationObserver(stir);
  changes.observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ["style", "class"],
  });
  addEventListener("scroll", stir, { capture: true });
  for (let frame = 0; quiet < quietFrames && frame < mostFrames; frame += 1) {
    quiet += 1;
    await nextFrame();
    await idleness();
    if (document.getAnimations().some(isFinishing) || [...document.images].some(isArriving)) stir();
  }
  changes.disconnect();
  removeEventListener("scroll", stir, { capture: true });
  if (quiet < quietFrames) throw new Error(`The page was still moving after ${mostFrames} frames.`);
}

/** Waits until nothing on the page is being built, moved, scrolled or faded in. */
export const untilStill = (page) =>
  page.evaluate(inPage, { quietFrames: QUIET_FRAMES, mostFrames: MOST_FRAMES });
