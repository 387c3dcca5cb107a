export default {
  layout: { name: "bowl", crop: { x: 620, zoom: 1.1 } },
  surface: { name: "tiles", color: 0xf0dc9c },
  vessel: { color: 0x8c5630, rim: 0x6c3c20 },
  base: [
    { food: "lettuce-cup", place: "ring", count: 9, spread: 1.14, size: 0.72, jitter: 14 },
    { food: "lettuce-cup", count: 8, spread: 0.62, size: 0.62 },
  ],
  pieces: [
    {
      mix: [
        { food: "cucumber-slice", size: 1.25 },
        { food: "radish-slice", size: 1.1 },
      ],
      count: 22,
      spread: 0.95,
      evenness: 16,
    },
  ],
  garnish: [
    { food: "chive", count: 50, size: 1.2 },
    { food: "black-pepper", count: 60 },
  ],
  props: [
    { prop: "wooden-spoon", wood: "ash" },
    {
      food: "radish",
      in: "side",
      size: 1.3,
      at: [
        { x: -0.4, turn: 30 },
        { x: 0.2, y: 0.8, turn: -50 },
      ],
    },
  ],
};
