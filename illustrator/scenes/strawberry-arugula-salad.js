export default {
  layout: { name: "bowl", crop: { x: 640, zoom: 1.12 }, mirror: true },
  surface: { name: "planks", color: 0xeab4b0 },
  vessel: { color: 0xfaf6ee },
  base: [{ food: "arugula", place: "heap", count: 110, spread: 0.98, size: 1.15 }],
  pieces: [
    { mix: [{ food: "strawberry-slice", size: 1.25, share: 2 }, { food: "radish-slice" }], count: 22, spread: 0.92, evenness: 16 },
    { food: "arugula", count: 4, spread: 0.7, size: 0.85 },
  ],
  garnish: [
    { food: "pumpkin-seed", count: 36, spread: 0.9 },
    { food: "black-pepper", count: 60 },
  ],
  props: [
    { prop: "napkin", color: 0xf6f0e4, accent: 0xd04858, pattern: "windowpane" },
    { vessel: "pinch-bowl", nudge: { y: 30 } },
    { food: "puree", of: "strawberry", color: 0xee6468, in: "side" },
    {
      food: "strawberry",
      in: "cutlery",
      size: 1.3,
      at: [
        { y: -0.4, turn: 50 },
        { x: 0.5, y: 2.2, turn: 160 },
      ],
    },
  ],
};
