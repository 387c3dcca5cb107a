const biscuit = { food: "biscuit", of: "almond flour", size: 1.22 };

export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "planks", wood: "oak" },
  vessel: { color: 0x9c3430, rim: 0xe8e0cc },
  pieces: [
    {
      ...biscuit,
      at: [
        { x: -0.22, y: -0.72 },
        { x: 0.54, y: -0.46, turn: 5 },
        { x: -0.56, y: -0.08, turn: -5 },
      ],
    },
    { ...biscuit, split: true, at: { x: 0.5, y: 0.3 } },
    { ...biscuit, at: { x: -0.16, y: 0.46 } },
  ],
  garnish: [{ food: "butter-pat", at: { x: 0.54, y: 0.28, turn: 20 }, size: 1.1 }],
  props: [{ prop: "napkin", color: 0xe8b838, pattern: "gingham" }, { prop: "knife" }],
};
