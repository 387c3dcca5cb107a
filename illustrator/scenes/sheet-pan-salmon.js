const fish = { x: -0.33, width: 0.66 };
const spears = { x: 0.68, y: 0.04, width: 0.3 };

export default {
  layout: "sheet-pan",
  surface: { name: "plaster", color: 0x5d7c92 },
  base: [
    { vessel: "parchment", turn: 1 },
    { food: "juices", of: "butter", zone: spears, color: 0xf0d888 },
  ],
  pieces: [
    { food: "asparagus", place: "row", count: 9, zone: spears, size: 1.1, jitter: 8 },
    { food: "salmon-fillet", place: "row", count: 3, zone: fish, size: 1.2, jitter: 9, nudge: { y: -30 } },
  ],
  garnish: [
    {
      food: "dill",
      size: 1.25,
      at: [
        { x: -0.77, y: -0.25, turn: -70 },
        { x: -0.33, y: 0.1, turn: -110 },
        { x: 0.11, y: -0.3, turn: -75 },
      ],
    },
    {
      food: "lemon-wedge",
      size: 1.15,
      at: [
        { x: -0.6, y: 0.86, turn: 10 },
        { x: 0.05, y: 0.85, turn: -15 },
        { x: 0.68, y: 0.3, turn: -35 },
      ],
    },
    { food: "chopped-herb", of: "lemon", colors: [0xfad428, 0xfce460], size: 0.55, count: 110, zone: { ...fish, height: 0.7 } },
    { food: "chopped-herb", of: "dill", count: 70, size: 0.7, zone: fish },
    { food: "black-pepper", count: 300 },
  ],
};
