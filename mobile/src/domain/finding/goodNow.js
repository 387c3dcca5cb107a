// Browse's first order: in season, doable, and varied in course and kitchen.
import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";
import { dailyJitter } from "../dailyJitter";

const SEASON_SCORES = { peak: 1, any: 0, out: -8 };
const COURSE_SCORES = { main: 1, drink: -1, condiment: -2 };
const TIME_SCORES = [
  { upToMinutes: 45, score: 0 },
  { upToMinutes: 75, score: -0.7 },
  { upToMinutes: 120, score: -2.5 },
  { upToMinutes: 300, score: -4 },
  { upToMinutes: Infinity, score: -6 },
];
const JITTER = 2.5;

// What it costs to share a course, or a kitchen, with each of the last few cards, nearest first.
const REPEAT_COSTS = [2, 1.2, 0.6, 0.6, 0.6];
const LOOK_AHEAD = 24;
// Few scroll further, and this is worked out at every start.
const VARIED_CARDS = 150;

function seasonMerit({ seasons }, season) {
  if (seasons.includes(season)) return SEASON_SCORES.peak;
  return seasons.includes(ANY_SEASON) ? SEASON_SCORES.any : SEASON_SCORES.out;
}

const scoreOf = (summary, season, today) =>
  seasonMerit(summary, season) +
  (COURSE_SCORES[summary.courses[0]] ?? 0) +
  TIME_SCORES.find(({ upToMinutes }) => summary.totalMin <= upToMinutes).score +
  JITTER * dailyJitter(summary.id, today);

const repeatCost = ({ courses, authorId }, before) =>
  before.reduce(
    (cost, other, back) =>
      cost +
      REPEAT_COSTS[back] * ((other.courses[0] === courses[0]) + (other.authorId === authorId)),
    0,
  );

export function goodNow(summaries, season, today) {
  const waiting = summaries
    .map((summary) => ({ summary, score: scoreOf(summary, season, today) }))
    .sort((a, b) => b.score - a.score);
  const placed = [];
  while (waiting.length > 0 && placed.length < VARIED_CARDS) {
    const before = placed.slice(-REPEAT_COSTS.length).reverse();
    const netScores = waiting
      .slice(0, LOOK_AHEAD)
      .map(({ summary, score }) => score - repeatCost(summary, before));
    const [best] = waiting.splice(netScores.indexOf(Math.max(...netScores)), 1);
    placed.push(best.summary);
  }
  return [...placed, ...waiting.map(({ summary }) => summary)];
}
