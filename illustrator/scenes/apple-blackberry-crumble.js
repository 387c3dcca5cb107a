export default {
  layout: "baking-dish",
  surface: { name: "planks", color: 0x8fa88c },
  vessel: { color: 0xf8f3e8, rim: 0xf8f3e8, corner: 375, handles: true },
  base: [{ food: "puree", of: "blackberry", colors: [0x38081e, 0x68122e, 0x962444], ripple: 1, gloss: 1 }],
  pieces: [
    { food: "stewed-apple", count: 26, spread: 0.8 },
    {
      food: "crumble-clump",
      of: "almond flour",
      place: "heap",
      count: 110,
      zone: { x: -0.22, y: 0, width: 0.92, height: 1.16 },
      size: 1.1,
    },
    {
      food: "crumble-clump",
      of: "almond flour",
      place: "heap",
      count: 20,
      zone: { x: 0.5, y: -0.54, width: 0.44, height: 0.36, turn: 25 },
    },
    {
      food: "stewed-apple",
      size: 1.35,
      at: [
        { x: 0.62, y: 0.15, turn: -40 },
        { x: 0.5, y: 0.52, turn: -15 },
        { x: 0.76, y: 0.22, turn: -65 },
      ],
    },
  ],
  garnish: [
    { food: "crumb", of: "hazelnut", color: 0xa85c24, radius: 9, vary: 0.4, count: 44, zone: { x: -0.2, width: 0.6, height: 0.75 } },
    {
      food: "blackberry",
      size: 1.25,
      at: [
        { x: 0.52, y: 0.08, turn: 30 },
        { x: 0.6, y: 0.42, turn: 100 },
        { x: 0.3, y: 0.66 },
        { x: 0.82, y: -0.1, turn: 70 },
        { x: -0.5, y: -0.4, turn: 140 },
        { x: 0.12, y: -0.5, turn: 20 },
        { x: -0.12, y: 0.14, turn: 60 },
        { x: -0.62, y: 0.4 },
      ],
    },
  ],
  props: [{ prop: "napkin", color: 0xf3ecdd, accent: 0x6c2850 }],
};
