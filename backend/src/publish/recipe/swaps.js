import { flagLabel, obstaclesToFlags } from "./flags.js";

const isDairy = ({ food }) => food.classes.includes("dairy");

export const isSwappable = (lines) =>
  lines.some(isDairy) && lines.filter(isDairy).every(({ swap }) => swap);

/** The lines as they stand with the swap on. */
export const swapLines = (lines) => lines.map(({ swap, ...line }) => ({ ...line, ...swap }));

export function checkSwaps(lines, facts) {
  const asWritten = obstaclesToFlags(lines, facts);
  const swapped = Object.entries(obstaclesToFlags(swapLines(lines), facts));
  for (const line of lines.filter(({ swap }) => swap)) {
    const { food, swap, place } = line;
    if (!isDairy(line)) place.report(`Only butter or ghee takes a swap. Remove ${food.name}'s.`);
    if (isDairy(swap)) place.report(`The swap, ${swap.food.name}, is dairy too. Choose another.`);
    if ((line.qty === null) !== (swap.qty === null)) {
      place.report("A line and its swap must both have an amount, or neither.");
    }
    for (const [flag, obstacles] of swapped) {
      const obstacle = obstacles.find((each) => each.food === swap.food);
      if (!obstacle || asWritten[flag].length > 0) continue;
      place.report(
        `The recipe is ${flagLabel(flag)}, but not with ${obstacle.reason}. Choose another swap.`,
      );
    }
  }
}
