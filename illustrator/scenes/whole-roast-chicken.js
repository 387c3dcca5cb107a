export default {
  layout: { name: "baking-dish", crop: { zoom: 1.08 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x2c5078, rim: 0x203c5c, corner: 375, handles: true, turn: -14 },
  pieces: [{ food: "whole-chicken", size: 1.68, nudge: { x: -14 } }],
  garnish: [
    { food: "chopped-herb", of: "thyme", count: 50, size: 0.8, spread: 0.7 },
    { food: "black-pepper", count: 160, spread: 0.7 },
    {
      food: "lemon-wedge",
      size: 1.4,
      at: [
        { x: -0.84, y: -0.02, turn: 88 },
        { x: 0.74, y: 0.5, turn: -50 },
        { x: 0.74, y: -0.46, turn: -130 },
      ],
    },
    {
      food: "thyme",
      size: 1.3,
      at: [
        { x: -0.06, y: 0.84 },
        { x: -0.06, y: -0.84, turn: 180 },
      ],
    },
  ],
  props: [{ prop: "napkin", color: 0xc04830, pattern: "windowpane" }],
};
