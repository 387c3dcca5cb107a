export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "marble" },
  vessel: { color: 0x6c9cc4, rim: 0xf4ecdc },
  pieces: [
    {
      food: "crepe",
      of: "cassava flour",
      size: 1.12,
      at: [
        { x: 0.44, y: -0.38, turn: -42 },
        { x: 0.08, y: -0.14, turn: -50 },
        { x: -0.28, y: 0.1, turn: -58 },
      ],
    },
  ],
  garnish: [
    { food: "drizzle", of: "maple syrup", color: 0xb86414, zone: { x: 0.1, y: -0.15, width: 0.56, height: 0.3, turn: -38 } },
    { food: "strawberry-slice", size: 1.25, place: "heap", count: 7, zone: { x: 0.4, y: 0.5, width: 0.5, height: 0.4 } },
    { food: "lemon-wedge", size: 1.3, at: { x: -0.14, y: 0.78, turn: 10 } },
  ],
  props: [
    { prop: "napkin", color: 0xe88c94 },
    { prop: "fork" },
    { food: "strawberry", in: "side", size: 1.5, turn: 130, nudge: { x: -40, y: 20 } },
  ],
};
