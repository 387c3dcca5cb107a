const slant = { turn: -9 };
const bellies = [-0.42, 0.42].map((y) => ({ x: 0.16, y: y + 0.22, width: 0.42, ...slant }));

export default {
  layout: { name: "baking-dish", crop: { zoom: 1.06 } },
  surface: { name: "planks", wood: "oak" },
  vessel: { name: "sheet-pan", color: 0x2a4a6a },
  pieces: [
    { food: "new-potato", count: 62, spread: 1.08, evenness: 20, browning: 0.5, size: 1.1 },
    ...bellies.map((zone) => ({ food: "lemon-slice", zone, place: "row", count: 4, size: 1.1 })),
    { food: "whole-trout", zone: slant, place: "column", count: 2, spread: 0.84, size: 1.22, nudge: { x: 45 } },
  ],
  garnish: [
    ...bellies.map((zone) => ({
      food: "dill",
      zone,
      at: [
        { x: -1, turn: 160 },
        { x: 0.5, y: 0.04, turn: 40 },
      ],
      size: 1.25,
    })),
    { food: "caper", count: 22, size: 0.85 },
    { food: "chopped-herb", of: "dill", count: 110, size: 0.8 },
  ],
};
