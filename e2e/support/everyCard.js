import { expect } from "@playwright/test";
import { untilStill } from "../../dev/stillness.js";

/** Names the cards in view and the stretches of the list that show nothing, then scrolls on. */
function readAndScrollOn(cards) {
  const above = (element, matches) =>
    matches(getComputedStyle(element)) ? element : above(element.parentElement, matches);
  const list = above(cards[0], ({ overflowY }) => overflowY === "auto");
  const grid = above(cards[0], ({ position }) => position === "absolute").parentElement;
  const [view, whole] = [list, grid].map((element) => element.getBoundingClientRect());
  const end = Math.min(view.bottom, whole.bottom);
  const cells = [...grid.children]
    .filter((cell) => cell.textContent)
    .map((cell) => cell.getBoundingClientRect())
    .filter(({ top }) => top < end)
    .sort((a, b) => a.top - b.top);

  const blanks = [];
  let drawnTo = Math.max(view.top, whole.top);
  for (const { top, bottom } of [...cells, { top: end, bottom: end }]) {
    if (top > drawnTo + 2) blanks.push(`${top - drawnTo} px at ${list.scrollTop + drawnTo}`);
    drawnTo = Math.max(drawnTo, bottom);
  }
  const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
  list.scrollTop += list.clientHeight;
  return { drawn: cards.map(({ ariaLabel }) => ariaLabel), blanks, isAtEnd };
}

/**
 * The spoken name of every card. Only those near the screen exist, so it pages to the end, once,
 * and fails on a row that is left blank.
 */
export async function everyCard(cards) {
  const names = new Set();
  await cards.first().waitFor();
  for (;;) {
    await untilStill(cards.page());
    const { drawn, blanks, isAtEnd } = await cards.getByRole("button").evaluateAll(readAndScrollOn);
    expect(blanks, "blank rows").toEqual([]);
    drawn.forEach((name) => names.add(name));
    if (isAtEnd) return [...names];
  }
}
