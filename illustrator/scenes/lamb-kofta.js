const kofta = { food: "kofta", place: "column", count: 3, size: 1.2, jitter: 7 };
const cucumber = { food: "cucumber-slice", place: "row", count: 5, size: 1.4, jitter: 8 };

export default {
  layout: { name: "plate", crop: "close" },
  surface: { name: "plaster", color: 0xc8683e },
  vessel: { color: 0x1e6c74, rim: 0xdcc48c },
  base: [{ food: "mash", of: "tahini", color: 0xf0e0bc, thickness: 10, gloss: 0.7, spread: 0.97 }],
  pieces: [
    { ...cucumber, zone: { x: 0.4, y: 0.74, width: 0.48, turn: -30 } },
    { ...cucumber, zone: { x: -0.4, y: -0.74, width: 0.48, turn: -30 } },
    { ...kofta, zone: { x: -0.38, y: 0.2, height: 0.62, turn: -30 } },
    { ...kofta, zone: { x: 0.38, y: -0.2, height: 0.62, turn: -30 } },
  ],
  garnish: [
    { food: "chopped-herb", of: "parsley", count: 110, size: 1.1 },
    { food: "parsley", place: "column", count: 3, size: 1.6, zone: { height: 0.5, turn: -30 }, jitter: 20 },
  ],
  props: [
    { food: "lemon-wedge", in: "cutlery", size: 1.5, turn: -60, nudge: { x: -20, y: 150 } },
    { vessel: "pinch-bowl" },
    { food: "puree", of: "tahini", in: "side", color: 0xe8d4a8 },
  ],
};
