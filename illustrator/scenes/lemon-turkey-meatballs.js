const meatballs = { food: "meatball", colors: [0xf8dca0, 0xe8ac54, 0xc47828, 0x8c4414, 0x54240c], place: "ring", size: 1.25, jitter: 12 };

export default {
  layout: { name: "skillet", mirror: true, crop: { x: 610, zoom: 1.1 } },
  surface: { name: "tiles", color: 0xb4d0c4 },
  base: [
    { food: "puree", of: "chicken broth", color: 0xf0d484, gloss: 0.9 },
    { food: "wilted-spinach", count: 24 },
  ],
  pieces: [
    { ...meatballs, count: 9, spread: 1.12 },
    { ...meatballs, count: 3, spread: 0.42 },
  ],
  garnish: [
    {
      food: "lemon-slice",
      at: [
        { x: 0.36, y: -0.22 },
        { x: -0.36, y: -0.2 },
        { x: 0.02, y: 0.44 },
      ],
      size: 0.9,
    },
    { food: "dill", count: 4, size: 0.85 },
    { food: "chopped-herb", of: "dill", count: 90, size: 0.7 },
  ],
  props: [{ prop: "napkin", color: 0xf0c838, pattern: "windowpane" }],
};
