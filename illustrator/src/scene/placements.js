// A placement gives spots in shares of an area's radii, each with the direction that suits it.
import { distance, radians, TURN } from "../paint/curves.js";
import { polar, sunflower } from "../paint/paths.js";
import { choose, pointIn } from "./areas.js";

const CANDIDATES = 6;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** The center of each of `count` equal cells between -1 and 1. */
const cellCenter = (index, count) => (2 * index + 1) / count - 1;

/** Random spots without clumps: each is the loneliest of a few candidates. */
function spaced({ count, evenness = CANDIDATES }, area, propose) {
  const spots = [];
  const room = (spot) =>
    spots.reduce(
      (least, other) =>
        Math.min(
          least,
          distance((spot.x - other.x) * area.radiusX, (spot.y - other.y) * area.radiusY),
        ),
      Infinity,
    );
  while (spots.length < count) {
    const candidates = times(evenness, propose);
    const rooms = candidates.map(room);
    spots.push(candidates[rooms.indexOf(Math.max(...rooms))]);
  }
  return spots;
}

const PLACEMENTS = {
  center: () => [{ angle: 0 }],

  scatter: (settings, area, random) =>
    spaced(settings, area, () =>
      area.corner === undefined
        ? polar(random.angle(), 0.85 * Math.sqrt(random.between(0, 1)))
        : { x: random.within(0.88), y: random.within(0.85) },
    ),

  heap: ({ count }, area, random) =>
    sunflower(count, 0.75).map(({ x, y }) => ({
      x: x + random.within(0.25 / Math.sqrt(count)),
      y: y + random.within(0.25 / Math.sqrt(count)),
    })),

  ring: ({ count, from = -80 }) =>
    times(count, (index) => {
      const angle = radians(from) + (index / count) * TURN;
      return { ...polar(angle, 0.6), angle };
    }),

  arc: ({ from = -55, to = 70, band = 0.16, ...settings }, area, random) =>
    spaced(settings, area, () =>
      polar(radians(random.between(from, to)), 0.55 + random.within(band)),
    ),

  row: ({ count }) => times(count, (index) => ({ x: cellCenter(index, count), angle: -TURN / 4 })),

  column: ({ count }) => times(count, (index) => ({ y: cellCenter(index, count), angle: 0 })),

  grid: ({ count, columns = Math.ceil(Math.sqrt(count)) }) =>
    times(count, (index) => ({
      x: cellCenter(index % columns, columns),
      y: cellCenter(Math.floor(index / columns), Math.ceil(count / columns)),
      angle: 0,
    })),

  fan: ({ count, from = -135, to = -45 }) =>
    times(count, (index) => {
      const angle = radians(from + ((to - from) * (index + 0.5)) / count);
      const spoke = polar(angle, 1);
      const middle = polar(radians((from + to) / 2), 0.9);
      return { x: spoke.x - middle.x, y: spoke.y - middle.y, angle };
    }),
};

function listedSpots(at) {
  return [at].flat().map(({ turn, ...spot }) => ({ ...spot, angle: radians(turn ?? 0) }));
}

/** The frame on the stage of each piece of a layer. */
export function place(settings, area, random) {
  const { at, count = 1, turn = 0, jitter = 0 } = settings;
  const name = settings.place ?? (count > 1 ? "scatter" : "center");
  const spots = at
    ? listedSpots(at)
    : choose(PLACEMENTS, name, "placement")({ ...settings, count }, area, random);
  return spots.map((spot) => {
    const { x, y } = pointIn(area, spot);
    return {
      x: x + random.within(jitter),
      y: y + random.within(jitter),
      angle:
        area.angle + (spot.angle ?? random.angle()) + radians(turn + random.within(jitter / 3)),
      size: spot.size ?? 1,
    };
  });
}

/** The member of a mix for each frame: of those owed a turn, the one farthest from its own kind. */
export function deal(members, frames) {
  if (members.length === 1) return frames.map(() => members[0]);
  const hands = members.map((member) => ({ member, share: member.settings.share ?? 1, held: [] }));
  const totalShare = hands.reduce((total, hand) => total + hand.share, 0);
  return frames.map((frame, index) => {
    const owed = hands.filter(({ share, held }) => held.length <= (index * share) / totalShare + 1);
    const rooms = owed.map(
      ({ share, held }) =>
        Math.sqrt(share) * Math.min(...held.map(({ x, y }) => distance(x - frame.x, y - frame.y))),
    );
    const hand = owed[rooms.indexOf(Math.max(...rooms))];
    hand.held.push(frame);
    return hand.member;
  });
}
