export default {
  layout: { name: "plate", crop: { x: 620, zoom: 1.1 }, mirror: true },
  surface: { name: "plaster", color: 0x3f7d58 },
  base: [{ food: "pool", of: "maple syrup", color: 0xc8781c, zone: { x: -0.3, y: 0.66, width: 0.5, height: 0.3, turn: 25 } }],
  pieces: [
    { food: "waffle", of: "plantain", nudge: { x: 62, y: 58 }, turn: -12, size: 1.1 },
    { food: "waffle", of: ["plantain", "maple syrup"], syrup: 175, nudge: { x: -42, y: -36 }, turn: 20, size: 1.15 },
  ],
  garnish: [{ food: "butter-pat", nudge: { x: -42, y: -40 }, turn: -10, size: 1.3 }],
  props: [
    { prop: "napkin", color: 0xf2cf5c, pattern: "windowpane" },
    { prop: "fork", metal: "steel" },
    { vessel: "pinch-bowl", nudge: { y: 30 } },
    { food: "broth", of: "maple syrup", in: "side", color: 0xb86414, beads: 0 },
  ],
};
