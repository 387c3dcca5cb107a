export default {
  layout: { name: "baking-dish", crop: { zoom: 1.08 } },
  surface: { name: "plaster", color: 0x8cc4c8 },
  vessel: { name: "board", wood: "charred" },
  base: [
    { food: "avocado-half", size: 1.15, at: { x: 0.84, y: 0.66, turn: -50 } },
    { food: "lime-wedge", size: 1.5, at: { x: 0.36, y: 0.84, turn: -10 } },
  ],
  pieces: [
    {
      food: "turkey-roll-up",
      size: 1.48,
      place: "row",
      count: 4,
      zone: { x: -0.08, y: -0.2, width: 0.84, turn: -10 },
      turn: 176,
      jitter: 6,
    },
  ],
  props: [{ prop: "napkin", color: 0xf6f1e7, accent: 0xe8802c, pattern: "dots" }],
};
