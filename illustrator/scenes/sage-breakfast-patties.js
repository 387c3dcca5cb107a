const patty = { food: "sausage-patty", size: 1.14 };

export default {
  layout: { name: "skillet", crop: { x: 600, zoom: 1.1 } },
  surface: { name: "planks", color: 0xa8c8d8 },
  pieces: [
    {
      ...patty,
      at: [
        { x: -0.02, y: -0.66, turn: 4 },
        { x: -0.56, y: -0.24, turn: -10 },
        { x: 0.55, y: -0.26, turn: 10 },
        { x: -0.4, y: 0.4, turn: -4 },
      ],
    },
    {
      ...patty,
      cut: true,
      at: [
        { x: 0.46, y: 0.32, turn: -6 },
        { x: 0.22, y: 0.69, turn: -18 },
      ],
    },
  ],
  garnish: [
    { food: "sage-leaf", place: "fan", count: 3, from: -190, to: -10, spread: 0.16, size: 1.3, jitter: 8 },
    { food: "black-pepper", count: 120 },
  ],
  props: [
    { prop: "napkin", color: 0xe8b830, pattern: "gingham" },
    { prop: "fork", metal: "steel" },
    { food: "sage-leaf", in: "lower", count: 2, size: 1.3, nudge: { x: 40, y: -40 } },
  ],
};
