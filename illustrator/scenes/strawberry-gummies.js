const star = { food: "gummy-star", of: ["strawberries", "gelatin"], colors: [0xac0c24, 0xdc2034, 0xfc6860], size: 1.34 };

export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "plaster", color: 0xa8d8c4 },
  vessel: { color: 0xfcf8f2, rim: 0xf0a0a8 },
  pieces: [
    { ...star, place: "ring", count: 9, spread: 1.3, turn: 12, jitter: 8 },
    { ...star, place: "ring", count: 3, from: -60, spread: 0.52, turn: 20 },
  ],
  props: [
    { prop: "napkin", color: 0xf4b0b4, pattern: "dots" },
    {
      food: "strawberry",
      in: "cutlery",
      at: [
        { y: -1.9, x: 0.3, turn: 70 },
        { y: 2, x: -0.4, turn: 150 },
      ],
      size: 1.55,
    },
    { food: "strawberry-slice", in: "upper", nudge: { x: 45, y: 5 }, turn: 120, size: 1.4 },
  ],
};
