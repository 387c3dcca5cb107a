export default {
  layout: { name: "plate", crop: { x: 610, zoom: 1.08 } },
  surface: { name: "plaster", color: 0xbcd4d0 },
  vessel: { name: "board", wood: "charred", turn: 24 },
  base: [
    { food: "rosti", spread: 0.92 },
    { prop: "wedge-cuts", spread: 0.94 },
  ],
  pieces: [
    { food: "smoked-salmon", place: "ring", count: 5, spread: 0.58, turn: 50, size: 1.25 },
    {
      food: "round-slice",
      of: "cucumber",
      color: 0xe0eeb4,
      core: 0xc4dc8c,
      skin: 0x2c7020,
      thickness: 4,
      place: "ring",
      count: 5,
      spread: 0.24,
      size: 1.1,
      jitter: 8,
    },
  ],
  garnish: [
    { food: "caper", count: 14, spread: 0.6 },
    { food: "dill", place: "ring", count: 3, from: -20, spread: 0.55 },
    { food: "black-pepper", count: 60, spread: 0.7 },
  ],
  props: [
    {
      food: "lemon-wedge",
      in: "side",
      size: 1.3,
      at: [
        { x: -0.3, y: 0.2, turn: 40 },
        { y: 1.6, turn: 100 },
      ],
    },
  ],
};
