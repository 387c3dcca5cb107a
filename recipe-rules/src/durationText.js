const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "30 sec", "2 min", "1 hr 15 min", "5 days". */
export function durationText(seconds) {
  if (seconds >= 2 * DAY && seconds % DAY === 0) return `${seconds / DAY} days`;
  return [
    [Math.floor(seconds / HOUR), "hr"],
    [Math.floor((seconds % HOUR) / MINUTE), "min"],
    [seconds % MINUTE, "sec"],
  ]
    .filter(([count]) => count > 0)
    .map((part) => part.join(" "))
    .join(" ");
}
