const shred = { food: "shred", of: "coleslaw mix", length: 150, width: 15 };
const slaw = [
  { ...shred, color: 0xf4f2cc, share: 4 },
  { ...shred, color: 0xdcecac, edge: 0xa8d070, share: 3 },
  { ...shred, color: 0xf8942c, width: 11, share: 2 },
];

export default {
  layout: { name: "bowl", mirror: true, crop: { x: 620, zoom: 1.12 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0xb8342c, rim: 0xf2e8d8 },
  base: [{ food: "pool", of: "mayonnaise", color: 0xf4ecc8, spread: 0.9 }],
  pieces: [{ mix: slaw, place: "heap", count: 560, spread: 1.14 }],
  garnish: [
    { food: "scallion-ring", count: 20, size: 1.2, spread: 0.8 },
    { food: "black-pepper", count: 90, spread: 0.9 },
  ],
  props: [
    { prop: "napkin", color: 0x4c7c54, pattern: "gingham" },
    { prop: "fork", metal: "steel" },
  ],
};
