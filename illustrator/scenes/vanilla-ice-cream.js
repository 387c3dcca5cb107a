export default {
  layout: { name: "upright", crop: { x: 580, y: 470, zoom: 1.08 } },
  surface: { name: "wall", color: 0xd8788c, horizon: 600 },
  vessel: { name: "shallow-bowl", color: 0x3c8498, rim: 0xf0e8d8, size: 0.92 },
  pieces: [
    {
      food: "scoop",
      of: ["coconut milk", "vanilla extract"],
      colors: [0xd8b474, 0xf6e4b4, 0xfffae4],
      size: 1.4,
      at: [{ y: -3 }, { x: -0.46, y: -1.05, turn: -6 }, { x: 0.46, y: -0.95, turn: 7 }],
    },
  ],
};
