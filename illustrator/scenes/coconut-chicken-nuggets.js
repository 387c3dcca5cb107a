export default {
  layout: { name: "baking-dish", crop: { zoom: 1.04 } },
  surface: { name: "plaster", color: 0xf6d660 },
  vessel: { color: 0xa82420, rim: 0xf6f1e7, corner: 300 },
  pieces: [
    { food: "coconut-nugget", place: "ring", count: 10, size: 1.35, spread: 1.2, jitter: 10, turn: 60 },
    {
      food: "coconut-nugget",
      size: 1.35,
      at: [
        { x: -0.34, y: -0.1, turn: -50 },
        { x: 0.3, y: 0.28, turn: 20 },
      ],
    },
    {
      food: "coconut-nugget",
      broken: true,
      size: 1.65,
      at: [
        { x: -0.14, y: 0.2, turn: 40 },
        { x: 0.2, y: -0.3, turn: 110 },
      ],
    },
  ],
  props: [{ prop: "napkin", color: 0x3c8cc8, pattern: "dots" }],
};
