export default {
  layout: { name: "two-bowls", mirror: true },
  surface: { name: "planks", wood: "ash" },
  vessel: { color: 0x34495e },
  base: [
    { food: "puree", of: "watercress", colors: [0x62882a, 0x8cb040, 0xb0c85c] },
    { food: "swirl", of: "leek", color: 0xd6e296, spread: 0.85 },
  ],
  garnish: [
    { food: "oil-drop", of: "butter", count: 18, color: 0xf0d020 },
    {
      food: "watercress",
      at: [
        { x: 0.3, y: -0.22, turn: -110 },
        { x: 0.28, y: 0.3, turn: 150 },
      ],
      size: 1.1,
    },
    { food: "black-pepper", count: 90 },
  ],
  props: [
    { prop: "napkin", color: 0xf3ecdd, accent: 0x34495e, pattern: "windowpane" },
    { prop: "spoon" },
    { food: "lemon-wedge", in: "side", turn: 40, size: 1.2 },
    { food: "watercress", in: "upper", turn: 205, size: 1.2 },
  ],
};
