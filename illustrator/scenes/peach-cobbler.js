export default {
  layout: { name: "baking-dish", mirror: true, crop: { zoom: 1.06 } },
  surface: { name: "linen", color: 0xb4c8e0 },
  vessel: { rim: 0x386098, corner: 90, handles: true },
  base: [
    { food: "puree", of: "peaches", color: 0xdc7c1c, gloss: 1, ripple: 1 },
    { food: "stewed-peach", count: 120, size: 1.25, spread: 0.98, evenness: 12 },
  ],
  pieces: [{ food: "cobbler-mound", of: "cassava flour", place: "grid", count: 6, columns: 3, spread: 0.92, size: 1.14, jitter: 26 }],
  garnish: [{ food: "dusting", of: "cinnamon", color: 0x8c4418, density: 0.14 }],
  props: [{ prop: "napkin", color: 0xf6f0e2, accent: 0xe88c48 }],
};
