export default {
  layout: { name: "two-bowls", crop: "close" },
  surface: { name: "linen", color: 0x9c5434 },
  vessel: { color: 0x2c4440, rim: 0xb89c6c },
  base: [
    { food: "puree", of: "parsnips", color: 0xf0d8a0 },
    { food: "swirl", of: "olive oil", color: 0xd8b030, spread: 0.85 },
  ],
  garnish: [
    { food: "round-slice", of: "parsnips", color: 0xe8b458, core: 0xc8802c, skin: 0x8c4818, place: "heap", count: 7, spread: 0.42 },
    { food: "thyme", at: { x: 0.3, y: 0.3, turn: -50 } },
    { food: "black-pepper", count: 70 },
  ],
  props: [
    { prop: "napkin", accent: 0x2c4440 },
    { food: "parsnip", in: "cutlery", turn: -70, nudge: { x: 40, y: -30 } },
  ],
};
