const soup = { food: "broth", of: "coconut milk", color: 0xf8e8b8, fat: 0xf6cc48 };

export default {
  layout: { name: "pot", mirror: true, crop: { zoom: 1.14 } },
  surface: { name: "planks", color: 0x27405e },
  vessel: { color: 0x8cbcd4, lining: 0x8cbcd4 },
  base: [soup],
  pieces: [
    {
      place: "heap",
      count: 42,
      spread: 1.08,
      mix: [
        { food: "salmon-chunk", size: 1.1, share: 2 },
        { food: "chunk", of: "potatoes", color: 0xecc878, length: 74, width: 62, browning: 0, gloss: 0.4, share: 2 },
        { food: "round-slice", of: "carrot", color: 0xf68a1c, size: 0.85, rest: 0.5, share: 2 },
        { food: "ring", of: "leek", color: 0x94bc48, radius: 31, thickness: 17, share: 2 },
      ],
    },
    { ...soup, depth: 8 },
  ],
  garnish: [
    { food: "dill", count: 5, spread: 0.8 },
    { food: "chopped-herb", of: "dill", count: 130, size: 0.75 },
  ],
  props: [
    { prop: "napkin", color: 0xf3ecdd, pattern: "plain" },
    { food: "dill", in: "upper", turn: 50, size: 1.4, nudge: { x: -40, y: 30 } },
  ],
};
