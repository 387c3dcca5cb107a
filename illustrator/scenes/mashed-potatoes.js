export default {
  layout: { name: "pot", crop: { zoom: 1.08 } },
  surface: { name: "linen", color: 0xa8bcd0 },
  vessel: { color: 0x28487c, lining: 0x28487c },
  base: [{ food: "mash", of: "potatoes", color: 0xf9e4a0, thickness: 56, sweeps: 3.6, gloss: 0.2 }],
  pieces: [
    { food: "pool", of: "butter", color: 0xf8bc28, spread: 0.3 },
    { food: "butter-pat", turn: -15, size: 1.5 },
  ],
  garnish: [{ food: "black-pepper", count: 150, size: 1.3, spread: 0.85 }],
  props: [{ prop: "napkin", color: 0xf6f0e2, accent: 0xc04830 }, { prop: "wooden-spoon" }],
};
