const roots = [
  { food: "chunk", of: "carrots", color: 0xf07818, length: 100, browning: 0.15 },
  { food: "chunk", of: "daikon", color: 0xf0d898, browning: 0.3 },
];

export default {
  layout: { name: "bowl", crop: { x: 620, zoom: 1.14 } },
  surface: { name: "slate", color: 0x2c3438 },
  vessel: { color: 0xa8ccb8, rim: 0x4f8672 },
  base: [{ food: "broth", of: "fish sauce", color: 0xd09038, fat: 0xe8a840 }],
  pieces: [
    { mix: roots, place: "ring", count: 15, spread: 1.32, turn: 60, jitter: 14 },
    {
      food: "braised-beef",
      of: "short ribs",
      length: 200,
      width: 150,
      depth: 58,
      bone: true,
      size: 1.3,
      at: [
        { x: -0.14, y: -0.48, turn: -20 },
        { x: 0.12, y: 0.28, turn: -6 },
      ],
    },
  ],
  garnish: [
    {
      food: "star-anise",
      size: 1.25,
      at: [
        { x: -0.58, y: 0.14 },
        { x: 0.56, y: -0.1 },
      ],
    },
    { food: "scallion-ring", count: 16, size: 1.2, evenness: 14 },
  ],
  props: [
    { prop: "chopsticks", wood: "ash" },
    { food: "star-anise", in: "side", size: 1.4, nudge: { x: -30 } },
  ],
};
