// Browse's first order: in season, doable, and varied in course and kitchen.
import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";
import { dailyLuck } from "../dailyLuck";

const SEASON_MERIT = { peak: 1, any: 0, out: -8 };
const COURSE_MERIT = { main: 1, drink: -1, condiment: -2 };
const TIME_MERIT = [
  { upToMinutes: 45, merit: 0 },
  { upToMinutes: 75, merit: -0.7 },
  { upToMinutes: 120, merit: -2.5 },
  { upToMinutes: 300, merit: -4 },
  { upToMinutes: Infinity, merit: -6 },
];
const LUCK = 2.5;

// What it costs to share a course, or a kitchen, with each of the last few cards, nearest first.
const REPEAT_COSTS = [2, 1.2, 0.6, 0.6, 0.6];
const LOOK_AHEAD = 24;
// Few scroll further, and this is worked out at every start.
const VARIED_CARDS = 150;

function seasonMerit({ seasons }, season) {
  if (seasons.includes(season)) return SEASON_MERIT.peak;
  return seasons.includes(ANY_SEASON) ? SEASON_MERIT.any : SEASON_MERIT.out;
}

const meritOf = (summary, season, today) =>
  seasonMerit(summary, season) +
  (COURSE_MERIT[summary.courses[0]] ?? 0) +
  TIME_MERIT.find(({ upToMinutes }) => summary.totalMin <= upToMinutes).merit +
  LUCK * dailyLuck(summary.id, today);

const repeatCost = ({ courses, authorId }, before) =>
  before.reduce(
    (cost, other, back) =>
      cost +
      REPEAT_COSTS[back] * ((other.courses[0] === courses[0]) + (other.authorId === authorId)),
    0,
  );

export function goodNow(summaries, season, today) {
  const waiting = summaries
    .map((summary) => ({ summary, merit: meritOf(summary, season, today) }))
    .sort((a, b) => b.merit - a.merit);
  const placed = [];
  while (waiting.length > 0 && placed.length < VARIED_CARDS) {
    const before = placed.slice(-REPEAT_COSTS.length).reverse();
    const worths = waiting
      .slice(0, LOOK_AHEAD)
      .map(({ summary, merit }) => merit - repeatCost(summary, before));
    const [best] = waiting.splice(worths.indexOf(Math.max(...worths)), 1);
    placed.push(best.summary);
  }
  return [...placed, ...waiting.map(({ summary }) => summary)];
}
