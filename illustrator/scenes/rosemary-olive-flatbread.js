export default {
  layout: { name: "board", crop: { x: 595, y: 465, zoom: 1.1 }, mirror: true },
  surface: { name: "tiles", color: 0x6f9cc4 },
  vessel: { wood: "walnut" },
  pieces: [{ food: "olive-flatbread", size: 1.08 }],
  garnish: [
    {
      food: "rosemary",
      size: 0.95,
      at: [
        { x: -0.5, y: -0.25, turn: -40 },
        { x: -0.25, y: 0.4, turn: 20 },
        { x: 0.18, y: -0.1, turn: -80 },
      ],
    },
    { food: "seed", of: "rosemary", color: 0x3c6428, length: 38, width: 7, place: "heap", count: 55, jitter: 30, spread: 1.05 },
    { food: "salt-flake", count: 50, spread: 0.7 },
  ],
  props: [
    { vessel: "pinch-bowl" },
    { food: "broth", of: "olive oil", in: "side", color: 0xc8b02c, beads: 0 },
    { food: "rosemary", in: "cutlery", turn: 90, size: 1.4 },
  ],
};
