export default {
  layout: { name: "platter", crop: "close", mirror: true },
  surface: { name: "tiles", color: 0xdce6e8 },
  vessel: { color: 0x243c5c, rim: 0xd8d0bc },
  base: [{ food: "pool", of: ["lemons", "butter"], color: 0xf6d87c, spread: 0.93 }],
  pieces: [{ food: "cutlet", of: "chicken breasts", place: "row", count: 3, zone: { width: 0.84 }, size: 1.2, turn: 14, jitter: 12 }],
  garnish: [
    {
      food: "lemon-wedge",
      size: 1.5,
      at: [
        { x: 0.88, y: 0.1, turn: -65 },
        { x: 0.2, y: 0.78 },
        { x: -0.84, y: -0.26, turn: 115 },
      ],
    },
    { food: "caper", count: 38, spread: 0.78, size: 1.15, evenness: 2 },
    { food: "chopped-herb", of: "parsley", count: 130, spread: 0.9 },
    { food: "parsley", count: 3, size: 1.6, spread: 0.5 },
  ],
};
