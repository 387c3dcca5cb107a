export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "planks", wood: "ash" },
  vessel: { color: 0x8ca8cc, rim: 0x4c6894 },
  pieces: [{ food: "rolled-omelet", turn: -28, size: 1.05 }],
  garnish: [
    { food: "chive", count: 34, size: 1.3, zone: { width: 0.62, height: 0.5, turn: -28 } },
    { food: "black-pepper", count: 60, spread: 0.8 },
    {
      food: "chive",
      length: 330,
      at: [
        { x: 0.32, y: 0.74, turn: -22 },
        { x: 0.34, y: 0.74, turn: -33 },
      ],
    },
  ],
  props: [
    { prop: "napkin", color: 0xf8f4ea, accent: 0x5c9444 },
    { prop: "fork", metal: "steel" },
  ],
};
