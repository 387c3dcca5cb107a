const shrimp = { food: "shrimp", place: "ring", size: 1.2, jitter: 14, browning: 0.5 };

export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "tiles", color: 0x3f74b0 },
  vessel: { rim: 0xc0562c },
  base: [
    { food: "juices", of: "butter", color: 0xffc838 },
    { food: "arugula", place: "heap", count: 90, spread: 1.12 },
  ],
  pieces: [
    { ...shrimp, count: 8, spread: 1.08, turn: 20 },
    { ...shrimp, count: 3, spread: 0.4, turn: -40 },
    { food: "juices", of: ["butter", "smoked paprika"], color: 0xffe8b0, spread: 0.95 },
  ],
  garnish: [
    {
      food: "round-slice",
      of: "garlic",
      color: 0xfaeab8,
      core: 0xecd488,
      skin: 0xe8bc60,
      thickness: 3,
      size: 0.42,
      count: 20,
      spread: 0.9,
    },
    { food: "chopped-herb", of: "parsley", count: 80, spread: 0.9 },
    { food: "pepper-flake", count: 70, spread: 0.9 },
    {
      food: "lemon-wedge",
      size: 1.3,
      at: [
        { x: 0.88, y: 0.44, turn: -60 },
        { x: -0.78, y: -0.56, turn: 130 },
      ],
    },
  ],
  props: [{ prop: "fork", metal: "steel" }],
};
