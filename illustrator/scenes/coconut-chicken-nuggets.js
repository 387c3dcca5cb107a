const nuggets = { food: "coconut-nugget", place: "ring", size: 1.2 };

export default {
  layout: { name: "plate", crop: { x: 590, zoom: 1.15 }, mirror: true },
  surface: { name: "plaster", color: 0xf6d660 },
  vessel: { color: 0x3c8cc8, rim: 0xf6f1e7 },
  pieces: [
    { ...nuggets, count: 10, spread: 1.26, jitter: 12, turn: 42 },
    { ...nuggets, count: 3, spread: 0.45, from: -40, turn: 75 },
  ],
  props: [
    { prop: "napkin", color: 0xe86a50, pattern: "dots" },
    { prop: "fork", metal: "steel", size: 0.85, nudge: { x: 14 } },
  ],
};
