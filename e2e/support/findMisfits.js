/**
 * Runs in the page. Names what `root` has no room for: words that are
 * cut off, split, out of their box or on top of something, and controls that cannot be reached.
 */
export function findMisfits(root) {
  const SLACK = 1.5;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest("[inert]"),
    );
  const lineage = (element) => (element ? [element, ...lineage(element.parentElement)] : []);
  const boxOf = (element) => element.getBoundingClientRect();
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;
  const isWider = (inner, outer) =>
    inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
  const isTaller = (inner, outer) =>
    inner.top < outer.top - SLACK || inner.bottom > outer.bottom + SLACK;

  /** A box for each line of the letters, less the air that the font leaves above and below. */
  function inkOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => {
        return { left, right, top: top + height / 5, bottom: bottom - height / 5 };
      });
  }

  const texts = shown("*:not(textarea, option)").flatMap((element) => {
    const words = [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].map(({ 0: word, index }) =>
          inkOf(node, index, index + word.length),
        ),
      );
    if (words.length === 0) return [];
    // A preview may end in an ellipsis, where a tap leads to the whole.
    const isPreview =
      element.matches("button *, :has(+ [aria-expanded=false])") &&
      getComputedStyle(element).overflow !== "visible";
    const fits = (ink) => !isWider(ink, boxOf(element)) && !isTaller(ink, boxOf(element));
    return [{ element, words, inks: isPreview ? words.flat().filter(fits) : words.flat() }];
  });

  /** Whether it leaves a painted or clipping box in a direction that no scrolling brings back. */
  function escapes({ element, inks }) {
    const scrolled = { x: false, y: false };
    // A badge is pinned to the edge of what it counts.
    let isPinned = false;
    return lineage(element).some((holder) => {
      const { overflowX, overflowY, backgroundColor, position } = getComputedStyle(holder);
      scrolled.x ||= overflowX === "auto" && overflowY === "hidden";
      scrolled.y ||= overflowY === "auto";
      const isGround = backgroundColor !== "rgba(0, 0, 0, 0)" && !isPinned;
      isPinned ||= position === "absolute";
      if (overflowX === "visible" && !isGround) return false;
      const box = boxOf(holder);
      return inks.some(
        (ink) => (!scrolled.x && isWider(ink, box)) || (!scrolled.y && isTaller(ink, box)),
      );
    });
  }

  // What scrolls may pass under what floats, so only things that move together are compared.
  const floats = (element) =>
    scrolls(element) ||
    element.role === "status" ||
    getComputedStyle(element).position === "sticky";
  const marks = [...texts, ...shown("svg").map((icon) => ({ element: icon, inks: [boxOf(icon)] }))]
    .filter(({ element }) => element.tagName !== "svg" || boxOf(element).width <= 32)
    .map((mark) => ({ ...mark, layer: lineage(mark.element).find(floats) }));
  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  const overlaps = (mark, index) =>
    index < texts.length &&
    marks
      .slice(index + 1)
      .some(
        ({ layer, inks }) =>
          layer === mark.layer && inks.some((a) => mark.inks.some((b) => cross(a, b))),
      );

  /** Scrolls to it and back within one frame, so that the app sees nothing of it. */
  function isOutOfReach(control) {
    const places = lineage(control)
      .filter(scrolls)
      .map((list) => ({ list, left: list.scrollLeft, top: list.scrollTop }));
    const middleOf = (element) => {
      const { x, y, width, height } = boxOf(element);
      return [x + width / 2, y + height / 2];
    };
    for (const { list } of places) {
      const [[x, y], [listX, listY]] = [middleOf(control), middleOf(list)];
      if (getComputedStyle(list).overflowY === "auto") list.scrollTop += y - listY;
      else list.scrollLeft += x - listX;
    }
    const isPassing = (element) =>
      element.closest("[role=status], [data-testid=tap-shield]")?.contains(control) === false;
    const hit = document.elementsFromPoint(...middleOf(control)).find((each) => !isPassing(each));
    for (const { list, left, top } of places)
      Object.assign(list, { scrollLeft: left, scrollTop: top });
    return !control.contains(hit);
  }

  const controls = shown("button, a, input, textarea, select, [role][tabindex='0']").filter(
    (control) =>
      control.ariaDisabled !== "true" && !["none", "presentation"].includes(control.role),
  );
  const report = (fault, found) => found.map((each) => `${fault}: ${nameOf(each.element ?? each)}`);
  const inStrip = (element) =>
    lineage(element).some((each) => getComputedStyle(each).overflow === "auto hidden");
  const sticksOut = (element) =>
    isWider(boxOf(element), { left: 0, right: innerWidth }) && !inStrip(element);
  return [
    ...(document.documentElement.scrollWidth > innerWidth ? ["wider than the window"] : []),
    ...report("past the side", shown("[dir], [role], input, textarea, select").filter(sticksOut)),
    ...report("out of its box", texts.filter(escapes)),
    ...report(
      "split mid-word",
      texts.filter(({ words }) =>
        words.some((ink) => ink.length > 1 && ink[1].top > ink[0].bottom),
      ),
    ),
    ...report("overlapping", marks.filter(overlaps)),
    ...report("out of reach", controls.filter(isOutOfReach)),
  ];
}
