export default {
  layout: { name: "board", crop: { x: 590, y: 445, zoom: 1.12 } },
  surface: { name: "plaster", color: 0xa8d4c4 },
  vessel: { wood: "walnut" },
  pieces: [
    {
      food: "raspberry-muffin",
      turn: 7,
      at: [
        { x: 0.66, y: -0.42 },
        { x: 0.02, y: -0.7 },
        { x: -0.62, y: -0.68 },
        { x: 0.36, y: 0.42, size: 1.15 },
        { x: -0.42, y: 0.26, size: 1.15 },
      ],
    },
  ],
  garnish: [
    {
      food: "raspberry",
      size: 1.15,
      at: [
        { x: 0.84, y: 0.72 },
        { x: -0.08, y: 0.92 },
        { x: -0.9, y: 0.4 },
      ],
    },
  ],
  props: [
    { prop: "napkin", color: 0xfaf4ea, accent: 0xe0607c, pattern: "gingham" },
    { food: "raspberry", in: "lower", place: "row", count: 2, jitter: 14, size: 1.15, nudge: { y: -20 } },
  ],
};
