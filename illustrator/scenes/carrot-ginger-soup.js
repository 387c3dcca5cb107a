export default {
  layout: { name: "small-bowl", mirror: true, crop: { x: 490, zoom: 1.24 } },
  surface: { name: "linen", color: 0xc4d2b0 },
  vessel: { color: 0x26282c, size: 1.08 },
  base: [{ food: "puree", of: "carrot", colors: [0xe0600c, 0xf67e16, 0xfc9a30], ripple: 2 }],
  garnish: [
    { food: "cream-heart", of: "coconut milk", place: "ring", count: 9, turn: 95, spread: 1.08, size: 1.05 },
    { food: "scallion-ring", count: 17, evenness: 8, spread: 0.36, size: 1.45 },
  ],
  props: [
    {
      food: "roasted-carrot",
      in: "table",
      browning: 0,
      size: 1.5,
      at: [
        { x: 0.72, y: 0.28, turn: 100 },
        { x: 0.87, y: 0.36, turn: 96 },
      ],
    },
    { food: "ginger", in: "upper", turn: 30, nudge: { x: 40, y: 20 }, size: 0.9 },
  ],
};
