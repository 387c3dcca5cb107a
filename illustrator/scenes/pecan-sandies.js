export default {
  layout: { name: "platter", crop: { zoom: 1.08 } },
  surface: { name: "linen", color: 0xe2d6c2 },
  vessel: { color: 0x24503e, rim: 0xc8a45c },
  pieces: [
    {
      food: "pecan-sandie",
      turn: 17,
      size: 1.08,
      at: [
        { x: 0.52, y: -0.45 },
        { x: 0, y: -0.62 },
        { x: -0.52, y: -0.48 },
        { x: 0.72, y: 0.14 },
        { x: -0.72, y: 0.16 },
        { x: 0.3, y: 0.5 },
        { x: -0.26, y: 0.52 },
        { x: 0.22, y: -0.12 },
        { x: -0.2, y: -0.06 },
      ],
    },
  ],
  props: [
    { food: "pecan", in: "upper", count: 3, size: 1.4 },
    { vessel: "pinch-bowl" },
    { food: "pecan", in: "side", place: "heap", count: 7, size: 1.1, spread: 0.8 },
    { food: "pecan", in: "cutlery", size: 1.4, turn: 70 },
  ],
};
