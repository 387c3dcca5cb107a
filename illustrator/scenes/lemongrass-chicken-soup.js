const broth = { food: "broth", of: "chicken thighs", color: 0xd09830, fat: 0xf8d870 };

export default {
  layout: { name: "bowl", crop: { x: 590, zoom: 1.1 } },
  surface: { name: "planks", wood: "walnut" },
  vessel: { name: "painted-bowl", rim: 0x2c5698, accent: 0x2c5698, motif: "waves" },
  base: [broth],
  pieces: [
    {
      place: "ring",
      count: 12,
      spread: 1,
      jitter: 18,
      mix: [
        { food: "noodle-skein", of: "daikon", color: 0xfbf4de, share: 2 },
        { food: "noodle-skein", of: "carrot", color: 0xf8861c, strands: 3 },
      ],
    },
    { food: "noodle-skein", of: "daikon", color: 0xfbf4de, place: "ring", count: 3, spread: 0.3 },
    { ...broth, depth: 4 },
    { food: "noodle-skein", of: "carrot", color: 0xf8861c, strands: 2, zone: "left", spread: 0.6, count: 3 },
    {
      food: "pulled-meat",
      of: "chicken thighs",
      color: 0xe8c08c,
      zone: { x: 0.4, y: 0.1, width: 0.45, height: 0.62 },
      place: "heap",
      count: 15,
    },
  ],
  garnish: [
    { food: "lime-wedge", at: { x: -0.3, y: 0.62, turn: 25 }, size: 1.3 },
    { food: "scallion-ring", count: 24, size: 1.2 },
    { food: "cilantro", zone: "center", spread: 0.5, count: 5, size: 1.7, nudge: { x: -30, y: -60 } },
  ],
  props: [
    {
      food: "parsnip",
      of: "daikon",
      colors: [0xd0ccb4, 0xf0f0e4, 0xfcfcf6],
      in: "cutlery",
      turn: 88,
      size: 1.25,
      nudge: { x: -16, y: -50 },
    },
    {
      food: "lemongrass",
      in: "upper",
      at: [
        { x: 0.35, y: 0.5, turn: -62 },
        { x: 0.1, y: 0.2, turn: -56 },
      ],
    },
    { food: "star-anise", in: "lower", size: 1.1, nudge: { x: 20, y: -50 } },
  ],
};
