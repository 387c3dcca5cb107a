const cabbage = [
  { food: "melted-slice", of: "sauerkraut", colors: [0x948438, 0xc8c06c, 0xece8b0], width: 20, size: 0.7, share: 2 },
  { food: "melted-slice", of: "green cabbage", colors: [0x787828, 0xb0b050, 0xdce098], layers: 2, width: 22, size: 0.75 },
];
const pork = {
  food: "simmered-meat",
  of: "pork shoulder",
  color: 0xb0703c,
  sauce: 0x6c3010,
  browning: 0.8,
  place: "ring",
  size: 1.1,
  jitter: 24,
  turn: 40,
};

export default {
  layout: { name: "pot", crop: { zoom: 1.16 } },
  surface: { name: "linen", color: 0xd9cdb8 },
  vessel: { color: 0x2c5a38, handleTurn: 14 },
  base: [{ food: "broth", of: "sauerkraut", color: 0x9a5620 }],
  pieces: [
    { count: 420, spread: 1.03, mix: cabbage },
    { ...pork, count: 7, spread: 1.1 },
    { ...pork, count: 3, spread: 0.42 },
    {
      count: 17,
      evenness: 20,
      spread: 0.95,
      mix: [
        { food: "plumped-fruit", of: "prunes", color: 0x3e1c26, wrinkles: 2, size: 0.8 },
        { food: "bacon", length: 64, width: 40 },
      ],
    },
    { food: "juices", of: "porcini", color: 0xf4d8ac, spread: 1.02 },
  ],
  garnish: [
    { food: "seed", of: "caraway seeds", color: 0x54341a, length: 15, width: 4.5, count: 70 },
    { food: "bay-leaf", place: "fan", count: 2, from: -110, to: 10, spread: 0.18 },
  ],
  props: [{ prop: "napkin", color: 0x8c2a2c, accent: 0xe9e0cd, pattern: "windowpane" }],
};
