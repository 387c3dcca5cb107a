const soup = { food: "broth", of: "coconut milk", color: 0xf6e0b0, fat: 0xf09428, beads: 0.45 };

export default {
  layout: { name: "bowl", mirror: true, crop: { x: 640, zoom: 1.18 } },
  surface: { name: "plaster", color: 0xa4c088 },
  vessel: { color: 0x2a5c8c, rim: 0xe8e0cc },
  base: [soup],
  pieces: [
    { food: "mushroom-slice", place: "ring", count: 9, spread: 1.25, size: 1.25, jitter: 22, turn: 40, browning: 0.35 },
    { food: "shrimp", place: "ring", count: 5, spread: 0.76, size: 1.2, jitter: 16, turn: 70 },
    { food: "mushroom-slice", size: 1.2, turn: -60, browning: 0.35 },
    { ...soup, depth: 10 },
  ],
  garnish: [
    { food: "cilantro", count: 7, size: 1.55 },
    { food: "chopped-herb", of: "cilantro", count: 30 },
  ],
  props: [
    { prop: "porcelain-spoon", nudge: { x: 10, y: -10 }, turn: 4 },
    {
      food: "thai-chili",
      in: "side",
      size: 1.1,
      at: [
        { x: 0.55, y: -0.1, turn: -30 },
        { x: 0.6, y: 0.5, turn: -48 },
      ],
    },
  ],
};
