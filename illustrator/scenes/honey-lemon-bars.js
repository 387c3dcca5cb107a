export default {
  layout: { name: "batch", crop: { x: 660, zoom: 1 } },
  surface: { name: "plaster", color: 0x35588c },
  vessel: { color: 0xfaf6ee },
  pieces: [
    {
      food: "lemon-bar",
      size: 1.17,
      at: [
        { x: -0.66, y: -0.56 },
        { x: 0, y: -0.6 },
        { x: 0.66, y: -0.58 },
        { x: -0.66, y: 0.38 },
        { x: 0, y: 0.32 },
        { x: 0.66, y: 0.38 },
      ],
    },
  ],
  garnish: [
    {
      food: "lemon-slice",
      size: 1.25,
      at: [
        { x: -0.66, y: -0.56 },
        { x: 0.66, y: -0.58 },
        { x: 0, y: 0.32 },
      ],
    },
    { food: "crumb", of: "almond flour", count: 30, zone: { y: 0.95, height: 0.08 } },
  ],
  props: [
    { prop: "honey-dipper", nudge: { x: -25 } },
    { food: "lemon-wedge", in: "upper", nudge: { x: -30 }, size: 1.3, turn: 60 },
  ],
};
