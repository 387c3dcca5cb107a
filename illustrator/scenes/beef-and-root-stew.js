export default {
  layout: "pot",
  surface: { name: "planks", wood: "whitewashed" },
  vessel: { color: 0x1f5a78 },
  base: [{ food: "broth", of: "beef broth", color: 0x8a3e14, fat: 0xc8701e }],
  pieces: [
    {
      place: "heap",
      count: 52,
      spread: 1.16,
      mix: [
        { food: "chunk", of: "beef chuck", color: 0x84441e, length: 112, width: 90, fiber: 0.7, gloss: 0.62, browning: 0.85, share: 4 },
        { food: "round-slice", of: "carrot", color: 0xf28018, core: 0xfba63c, thickness: 16, size: 1.1, share: 2 },
        { food: "chunk", of: "parsnip", color: 0xf2dca4, width: 58 },
        { food: "chunk", of: "rutabaga", color: 0xf0bc54, length: 74 },
      ],
    },
    { food: "broth", of: "beef broth", color: 0x8a3e14, fat: 0xc8701e, depth: 11 },
  ],
  garnish: [
    {
      food: "thyme",
      at: [
        { x: 0.1, y: -0.12, turn: -35 },
        { x: -0.3, y: 0.35, turn: 160 },
      ],
      size: 1.25,
    },
    { food: "chopped-herb", of: "thyme", count: 70, size: 0.8 },
    { food: "black-pepper", count: 100 },
  ],
  props: [
    { prop: "napkin", color: 0xb9552e, accent: 0xf3ecdd },
    { prop: "wooden-spoon" },
    { food: "thyme", in: "upper", turn: -40, size: 1.2 },
  ],
};
