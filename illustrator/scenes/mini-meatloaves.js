export default {
  layout: { name: "sheet-pan", crop: { zoom: 1.04 } },
  surface: { name: "plaster", color: 0x6c9c88 },
  base: [{ vessel: "parchment" }, { food: "juices", of: "ground beef", spread: 0.95 }],
  pieces: [
    {
      food: "meatloaf",
      of: "ketchup",
      glaze: [0x68140a, 0x9c2810, 0xc44c1c],
      size: 1.42,
      at: [
        { x: -0.48, y: -0.6, turn: -10 },
        { x: 0.48, y: -0.6, turn: 8 },
        { x: -0.48, y: 0.32, turn: 6 },
        { x: 0.48, y: 0.34, turn: -8 },
      ],
    },
  ],
  garnish: [{ food: "chopped-herb", of: "thyme", count: 90, size: 0.8 }],
};
