const spread = [
  { x: 0.58, y: 0.68 },
  { x: 0.58, y: -0.04 },
];

export default {
  layout: { name: "board", crop: { x: 590, zoom: 1.14 } },
  surface: { name: "linen", color: 0x8498b0 },
  vessel: { wood: "charred" },
  base: [
    { vessel: "ramekin", as: "ramekin", zone: { x: -0.3, height: 1.06 } },
    { food: "liver-pate", in: "ramekin" },
  ],
  pieces: [
    {
      food: "apple-wedge",
      place: "column",
      count: 5,
      zone: { x: 0.58, y: -0.04, height: 0.92, turn: 180 },
      turn: 195,
      size: 1.7,
      jitter: 14,
    },
  ],
  garnish: [
    { food: "liver-pate", smear: true, turn: 12, at: spread },
    { food: "thyme", size: 0.55, turn: -10, at: spread },
    { food: "thyme", in: "ramekin", size: 1.25, at: { x: -0.4, y: -0.42, turn: -42 } },
    { food: "black-pepper", in: "ramekin", count: 60, size: 1.4 },
  ],
  props: [
    { prop: "knife", wood: "oak", in: "ramekin", at: { x: -0.3, y: 0.72, turn: 52 } },
    { food: "unpeeled-onion", in: "upper", size: 0.66, turn: -10, nudge: { x: -30, y: 16 } },
    { food: "garlic-clove", in: "lower", count: 2, nudge: { x: -60, y: -20 } },
  ],
};
