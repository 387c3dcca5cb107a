const broth = { food: "broth", of: "beets", color: 0x880824, fat: 0xe8562a };

export default {
  layout: { name: "bowl", mirror: true, crop: { x: 610, zoom: 1.12 } },
  surface: { name: "plaster", color: 0xe8c45c },
  vessel: { name: "painted-bowl", rim: 0x2a2626, accent: 0xb41c28, motif: "diamonds" },
  base: [broth],
  pieces: [
    {
      count: 250,
      spread: 1.02,
      mix: [
        { food: "baton", of: "beets", color: 0x8c0828, length: 78, width: 17, share: 4 },
        { food: "melted-slice", of: "green cabbage", colors: [0x901028, 0xb42840, 0xcc4854], width: 34, size: 0.7 },
        { food: "baton", of: "carrot", color: 0xe8541c, length: 60, width: 12 },
      ],
    },
    { ...broth, depth: 8 },
    {
      food: "simmered-meat",
      of: "beef shank",
      color: 0x80382c,
      sauce: 0x8c1424,
      browning: 0.3,
      length: 124,
      width: 78,
      place: "ring",
      count: 7,
      spread: 0.84,
      jitter: 26,
      turn: 40,
    },
  ],
  garnish: [
    { food: "chopped-herb", of: "dill", count: 110, size: 0.85 },
    { food: "dill", place: "ring", count: 3, spread: 0.14, size: 1.05 },
  ],
  props: [
    { prop: "napkin", color: 0x35609c, accent: 0xf6f1e7 },
    { prop: "spoon", metal: "steel" },
    { food: "dill", in: "lower", turn: -60, size: 1.5, nudge: { x: -20 } },
  ],
};
