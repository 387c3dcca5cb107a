export default {
  layout: { name: "plate", crop: { x: 610, zoom: 1.06 } },
  surface: "marble",
  vessel: { name: "board", wood: "charred" },
  pieces: [
    { food: "cranberry-scone", of: "orange", size: 1.06, place: "ring", count: 5, from: -105, spread: 0.31, turn: 30, nudge: { y: -12 } },
  ],
  props: [
    { prop: "napkin", color: 0xa82432, accent: 0xf6eee0 },
    { food: "orange-slice", in: "cutlery", size: 1.3, at: [{ y: -0.6 }, { x: -0.4, y: 1.7 }] },
    { vessel: "pinch-bowl" },
    { food: "cranberry", in: "side", place: "heap", count: 14 },
    { food: "cranberry", in: "upper", count: 3 },
  ],
};
