export default {
  layout: { name: "baking-dish", crop: { zoom: 1.08 } },
  surface: { name: "marble" },
  vessel: { color: 0x2c3c50, rim: 0x1c2634, corner: 70, handles: true },
  pieces: [
    { food: "roast-potato", count: 26, size: 1.2, evenness: 90, spread: 0.92, seed: 3 },
    { food: "crumb", of: "potato", color: 0xd8942c, count: 40, spread: 0.9 },
  ],
  garnish: [
    {
      food: "rosemary",
      at: [
        { x: -0.35, y: -0.2, turn: -35 },
        { x: 0.4, y: 0.35, turn: 200 },
      ],
      size: 1.15,
    },
    { food: "chopped-herb", of: "rosemary", count: 80, size: 0.75 },
    { food: "salt-flake", count: 110, size: 1.1 },
    { food: "black-pepper", count: 110 },
  ],
  props: [{ prop: "napkin", color: 0x6c8c64, pattern: "gingham" }],
};
