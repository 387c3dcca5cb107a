const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** "30 sec", "60 min", "1 h 15 min", and "7 days" for a ferment. */
export function secondsText(seconds) {
  if (seconds >= 2 * DAY) return `${Math.round(seconds / DAY)} days`;
  const hours = seconds > HOUR ? Math.floor(seconds / HOUR) : 0;
  const parts = Object.entries({
    h: hours,
    min: Math.floor((seconds - hours * HOUR) / MINUTE),
    sec: seconds % MINUTE,
  }).filter(([, count]) => count > 0);
  return parts.map(([unit, count]) => `${count} ${unit}`).join(" ") || "0 min";
}
