export default {
  layout: { name: "bowl", crop: { x: 560, zoom: 1.12 } },
  surface: { name: "linen", color: 0x7c2434 },
  pieces: [
    {
      mix: [
        { food: "pecan", size: 1.7 },
        { food: "almond", size: 1.7 },
        { food: "cashew", size: 1.6, browning: 0.55 },
      ],
      place: "heap",
      count: 66,
      spread: 1.2,
    },
    {
      mix: [
        { food: "pecan", size: 1.75 },
        { food: "almond", size: 1.7 },
        { food: "cashew", size: 1.7, share: 2 },
      ],
      count: 24,
      spread: 0.95,
      evenness: 20,
    },
  ],
  garnish: [
    { food: "seed", of: "rosemary", color: 0x3c6428, length: 18, width: 6, count: 90, evenness: 2, spread: 0.95 },
    { food: "salt-flake", count: 70, spread: 0.9 },
    { food: "rosemary", size: 1.7, at: { x: 0.2, y: 0.1, turn: -50 } },
  ],
  props: [
    { food: "rosemary", in: "cutlery", size: 1.7, turn: -80, nudge: { x: -25, y: 60 } },
    {
      mix: [
        { food: "cashew", size: 1.5 },
        { food: "almond", size: 1.5 },
      ],
      in: "upper",
      count: 2,
    },
  ],
};
