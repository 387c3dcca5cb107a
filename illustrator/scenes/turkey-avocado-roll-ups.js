const rolls = { food: "turkey-roll-up", size: 1.48, place: "row", turn: 176, jitter: 6 };

export default {
  layout: { name: "baking-dish", crop: { zoom: 1.08 } },
  surface: { name: "plaster", color: 0x8cc4c8 },
  vessel: { name: "board", wood: "charred" },
  base: [
    { food: "avocado-half", size: 1.15, at: { x: 0.78, y: 0.36, turn: -50 } },
    { food: "lime-wedge", size: 1.5, at: { x: 0.62, y: 0.86, turn: -10 } },
  ],
  pieces: [
    { ...rolls, count: 4, zone: { y: -0.58, width: 0.92 } },
    { ...rolls, count: 3, zone: { x: -0.26, y: 0.36, width: 0.68 } },
  ],
  props: [{ prop: "napkin", color: 0xf6f1e7, accent: 0xe8802c, pattern: "dots" }],
};
