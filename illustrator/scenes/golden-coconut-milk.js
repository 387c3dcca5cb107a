export default {
  layout: "upright",
  surface: { name: "wall", color: 0x3c3c68, wood: "whitewashed", horizon: 560 },
  vessel: { name: "mug", nudge: { x: -20, y: 10 } },
  base: [
    { food: "liquid", of: ["coconut milk", "ground turmeric"], colors: [0xe0a428, 0xf0c450, 0xf4cc5c] },
    { food: "froth", of: "coconut milk", color: 0xfff0b8 },
  ],
  garnish: [{ food: "black-pepper", zone: "mouth", spread: 0.5, place: "heap", jitter: 8, count: 26 }, { prop: "steam" }],
  props: [
    { food: "ginger", in: "right", size: 1.45, turn: 170, nudge: { x: -20, y: 10 } },
    { vessel: "shallow-bowl", in: "left", size: 0.66, color: 0x4c7c94, nudge: { x: -5, y: -50 } },
    { food: "powder-heap", of: "ground turmeric", in: "left", color: 0xf09810, zone: { y: -0.35, height: 1.35 } },
  ],
};
