export default {
  layout: { name: "platter", crop: { zoom: 1.14 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x6ca8b8, rim: 0xf0ece0 },
  base: [{ food: "pool", of: "honey", color: 0xe8a428, spread: 0.6 }],
  pieces: [
    {
      food: "grilled-peach",
      of: "honey",
      size: 1.3,
      at: [
        { x: -0.29, y: -0.52, turn: 10 },
        { x: 0.29, y: -0.52, turn: 80 },
        { x: -0.7, y: 0.05, turn: -25 },
        { x: 0.72, y: 0, turn: 20 },
        { x: -0.22, y: 0.42, turn: 70 },
        { x: 0.32, y: 0.5, turn: -5 },
      ],
    },
  ],
  garnish: [
    { food: "pistachio", count: 46, size: 1.1, evenness: 2 },
    {
      food: "mint",
      at: [
        { x: 0.03, y: -0.05, turn: 20 },
        { x: -0.62, y: 0.55, turn: 70, size: 0.75 },
        { x: 0.62, y: -0.5, turn: 50, size: 0.75 },
      ],
    },
  ],
  props: [{ prop: "honey-dipper", nudge: { x: 180, y: -55 }, turn: -12 }],
};
