const broth = { food: "broth", of: "chicken legs", color: 0xe4ac38, fat: 0xfadc70 };

export default {
  layout: { name: "bowl", crop: { x: 610, zoom: 1.1 } },
  surface: { name: "planks", color: 0x88acd0 },
  vessel: { name: "dutch-oven", color: 0xf4ecdc, handleTurn: -35 },
  base: [broth],
  pieces: [
    {
      place: "heap",
      count: 46,
      spread: 1.08,
      mix: [
        { food: "pulled-meat", of: "chicken legs", color: 0xf2d8ac, size: 1.1 },
        { food: "round-slice", of: "carrots", color: 0xf47c18, rest: 0.6 },
        { food: "chunk", of: "parsnips", color: 0xf0cc78, size: 0.66, browning: 0.15 },
      ],
    },
    { ...broth, depth: 8 },
  ],
  garnish: [
    { food: "chopped-herb", of: "parsley", count: 90 },
    { food: "parsley", count: 3, size: 1.5, spread: 0.4 },
    { food: "black-pepper", count: 70 },
  ],
  props: [
    { prop: "napkin", color: 0xc84434, pattern: "gingham" },
    { prop: "spoon", metal: "steel", nudge: { y: 40 } },
  ],
};
