const parsnips = { food: "roasted-parsnip", place: "row", count: 7, size: 1.12, jitter: 36 };
const above = { x: -0.04, y: -0.62, width: 0.8 };
const below = { x: 0.04, y: 0.6, width: 0.8 };

export default {
  layout: { name: "sheet-pan", crop: { zoom: 1 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { name: "baking-dish", color: 0x2c5c48, rim: 0xf1ebde, corner: 110 },
  base: [
    { food: "pool", of: ["maple syrup", "mustard"], color: 0xd8962c, zone: { x: 0.3, y: -0.04, width: 0.62, height: 0.46, turn: -6 } },
  ],
  pieces: [
    ...[above, below].flatMap((zone) => [
      { ...parsnips, zone, turn: 62 },
      { ...parsnips, zone, turn: 228, count: 5 },
    ]),
    { food: "pork-tenderloin", size: 1.12, turn: -8, nudge: { x: 10 } },
  ],
  garnish: [
    { food: "chopped-herb", of: "thyme", count: 90, size: 0.8 },
    {
      food: "thyme",
      size: 1.3,
      at: [
        { x: -0.5, y: 0.1, turn: -35 },
        { x: 0.3, y: 0.55, turn: 190 },
        { x: 0, y: -0.6, turn: 15 },
      ],
    },
    { food: "black-pepper", count: 200 },
  ],
};
