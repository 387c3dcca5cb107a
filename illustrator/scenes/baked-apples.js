export default {
  layout: { name: "plate", crop: { x: 600, zoom: 1.1 } },
  surface: { name: "planks", color: 0x56704c },
  vessel: "pie-dish",
  base: [{ food: "broth", of: "maple syrup", color: 0xc87820, beads: 0.2 }],
  pieces: [
    {
      food: "baked-apple",
      size: 1.1,
      at: [
        { x: -0.36, y: -0.48, turn: -10 },
        { x: 0.48, y: -0.34, turn: 12 },
        { x: -0.48, y: 0.36, turn: -14 },
        { x: 0.36, y: 0.48, turn: 6 },
      ],
    },
  ],
  garnish: [{ food: "shred", of: "orange zest", color: 0xf8901c, length: 32, width: 5, count: 24 }],
  props: [{ prop: "napkin", accent: 0xa82c28 }, { prop: "spoon" }],
};
