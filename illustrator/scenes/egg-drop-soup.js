export default {
  layout: { name: "bowl", crop: { x: 630, zoom: 1.12 } },
  surface: { name: "plaster", color: 0xb0342a },
  vessel: { rim: 0x2c5698 },
  base: [{ food: "broth", of: "chicken bone broth", color: 0xd89824, beads: 0.2 }],
  pieces: [{ food: "egg-ribbons", spread: 1.06 }],
  garnish: [
    { food: "oil-drop", of: "sesame oil", count: 20 },
    { food: "scallion-ring", count: 14, size: 1.4, evenness: 8 },
    { food: "scallion-ring", count: 7, evenness: 8, spread: 0.3, size: 1.55 },
  ],
  props: [{ prop: "porcelain-spoon", size: 1.15, nudge: { x: 10 } }],
};
