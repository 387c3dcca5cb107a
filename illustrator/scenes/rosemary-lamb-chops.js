export default {
  layout: { name: "plate", crop: "close", mirror: true },
  surface: { name: "linen", color: 0x8fa888 },
  base: [
    { food: "juices", of: "lamb loin chops", spread: 0.8 },
    { food: "arugula", place: "arc", from: 0, to: 360, count: 46, spread: 1.3, size: 1.1 },
  ],
  pieces: [
    {
      food: "lamb-loin-chop",
      size: 1.32,
      at: [
        { x: -0.38, y: -0.34, turn: 70 },
        { x: 0.4, y: -0.32, turn: -50 },
        { x: -0.14, y: 0.42, turn: 20 },
      ],
    },
    {
      food: "radish",
      halved: true,
      browning: 0.3,
      size: 1.1,
      at: [
        { x: 0.5, y: 0.34, turn: 20 },
        { x: 0.36, y: 0.74, turn: 140 },
        { x: -0.76, y: 0.28, turn: 70 },
        { x: 0.04, y: -0.84 },
        { x: 0.84, y: 0.04, turn: -60 },
      ],
    },
    {
      food: "radish",
      at: [
        { x: 0.68, y: 0.54, turn: -50 },
        { x: -0.56, y: 0.68, turn: 200 },
        { x: 0.24, y: 0.18, turn: 240 },
      ],
    },
  ],
  garnish: [
    { food: "chopped-herb", of: "rosemary", count: 80, size: 0.7, spread: 0.8 },
    { food: "rosemary", size: 1.4, at: { x: 0, y: -0.12, turn: -70 } },
    { food: "mint", at: { x: 0.02, y: 0.84 }, size: 0.8 },
    { food: "salt-flake", count: 30, spread: 0.7 },
  ],
  props: [{ prop: "knife" }, { food: "rosemary", in: "side", size: 1.3, turn: 40 }],
};
