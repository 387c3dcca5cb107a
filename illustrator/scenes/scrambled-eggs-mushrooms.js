export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "tiles", color: 0xe8eae4, grout: 0xb8bcb8 },
  vessel: { color: 0x33444c, rim: 0x9a7c58 },
  base: [
    { food: "scrambled-egg", place: "heap", count: 24, spread: 0.98, size: 1.15 },
    { food: "scrambled-egg", count: 26, evenness: 20, spread: 0.9, size: 0.7 },
  ],
  pieces: [
    {
      food: "mushroom-slice",
      browning: 0.85,
      size: 1.5,
      at: [
        { x: 0.2, y: -0.52, turn: -60 },
        { x: 0.54, y: -0.3, turn: -20 },
        { x: 0.62, y: 0.12, turn: 30 },
        { x: 0.42, y: 0.5, turn: 70 },
        { x: 0.02, y: 0.58, turn: 140 },
        { x: -0.14, y: 0.2, turn: 200 },
        { x: 0.08, y: -0.16, turn: -120 },
        { x: 0.27, y: 0.15, turn: -40 },
      ],
    },
  ],
  garnish: [
    { food: "chive", count: 40, size: 1.25, spread: 0.85 },
    { food: "black-pepper", count: 70, spread: 0.85 },
    { food: "thyme", at: { x: 0.4, y: 0.1, turn: -60 } },
  ],
  props: [{ prop: "napkin", color: 0xc8683c, pattern: "plain" }, { prop: "fork" }],
};
