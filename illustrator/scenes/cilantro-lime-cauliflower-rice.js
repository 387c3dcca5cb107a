export default {
  layout: { name: "bowl", crop: { x: 630, zoom: 1.1 }, mirror: true },
  surface: { name: "tiles", color: 0xe88c6c },
  vessel: { color: 0x24509c },
  base: [{ food: "riced-cauliflower", spread: 0.92 }],
  garnish: [
    { food: "chopped-herb", of: "cilantro", count: 170, size: 1.3, evenness: 2 },
    { food: "shred", of: "lime", color: 0x86bc30, count: 40, length: 26, width: 5, spread: 0.9 },
    {
      food: "lime-wedge",
      size: 1.8,
      at: [
        { x: 0.66, y: 0.16, turn: -60 },
        { x: 0.36, y: 0.62, turn: -15 },
      ],
    },
    { food: "cilantro", count: 5, spread: 0.5, size: 1.9, evenness: 20, nudge: { x: -40, y: -40 } },
  ],
  props: [
    {
      food: "cauliflower-floret",
      in: "cutlery",
      size: 1.3,
      at: [
        { y: -1.6, turn: -110 },
        { x: 0.5, y: 1.9, turn: -40 },
      ],
    },
    { food: "lime-slice", in: "side", thickness: 30, size: 1.6 },
  ],
};
