export default {
  layout: { name: "bowl", crop: { x: 650, zoom: 1.12 } },
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x5c3450 },
  base: [{ food: "mash", of: "parsnip", color: 0xf7e8bc, thickness: 60, sweeps: 3.2, spread: 0.92 }],
  pieces: [
    { food: "pool", of: "butter", color: 0xf9cc40, spread: 0.3 },
    { food: "butter-pat", turn: 20, size: 1.15 },
  ],
  garnish: [
    { food: "chive", count: 70, spread: 0.85, size: 1.3 },
    { food: "black-pepper", count: 110, spread: 0.85 },
  ],
  props: [
    { prop: "napkin", color: 0x6c8a5c, pattern: "plain" },
    {
      food: "parsnip",
      in: "cutlery",
      at: [
        { x: -0.4, y: -0.3, turn: 90 },
        { x: 0.9, y: -2.6, turn: 78, size: 0.9 },
      ],
    },
  ],
};
