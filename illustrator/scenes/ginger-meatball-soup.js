const broth = { food: "broth", of: "chicken broth", color: 0xd8a848 };

export default {
  layout: { name: "bowl", crop: { x: 630, zoom: 1.14 } },
  surface: { name: "plaster", color: 0xd8c8a8 },
  vessel: { color: 0x24282c, rim: 0xa84428 },
  base: [broth],
  pieces: [
    {
      count: 26,
      spread: 0.95,
      mix: [
        { food: "bok-choy-piece" },
        { food: "bok-choy-piece", stem: true },
        { food: "round-slice", of: "carrots", color: 0xf4801c, thickness: 6 },
      ],
    },
    { ...broth, depth: 9 },
    { food: "meatball", colors: [0xe8c898, 0xc8985c, 0xa06c38, 0x7c4c24], place: "heap", count: 8, spread: 0.88, size: 1.12 },
  ],
  garnish: [
    { food: "oil-drop", of: "sesame oil", count: 20 },
    { food: "chive", count: 40, size: 1.2 },
  ],
  props: [
    { prop: "porcelain-spoon", size: 1.1 },
    { food: "ginger", in: "side", turn: 40, nudge: { x: -20, y: 20 } },
  ],
};
