const switchel = { food: "liquid", of: ["fresh ginger", "maple syrup"], colors: [0xb87c24, 0xdcac50, 0xf0d898] };

export default {
  layout: "upright",
  surface: { name: "wall", color: 0x6ca4d0, wood: "charred", horizon: 580 },
  vessel: { name: "pitcher", nudge: { x: -70, y: -10 } },
  base: [switchel, { vessel: "glass", in: "side", size: 1.08, nudge: { x: -85, y: -20 } }, { ...switchel, in: "side" }],
  pieces: [
    {
      food: "lemon-slice",
      at: [
        { x: -0.4, y: 0.4 },
        { x: 0.42, y: 0.05 },
        { x: -0.15, y: -0.5 },
      ],
      size: 1.5,
    },
    { prop: "ice-cube", in: "side", count: 8, evenness: 20, nudge: { y: -35 } },
    { ...switchel, opacity: 0.2 },
  ],
  garnish: [{ food: "lemon-slice", in: "side", zone: "mouth", at: { x: 0.8 }, size: 1.35 }],
  props: [{ food: "ginger", in: "left", size: 1.6, turn: 8, nudge: { x: 70, y: 40 } }],
};
