export default {
  layout: { name: "plate", crop: { x: 650, zoom: 1.14 } },
  surface: { name: "planks", wood: "oak" },
  vessel: { color: 0xdceaf0, rim: 0x2c4c80 },
  pieces: [
    {
      food: "sausage-patty",
      size: 1.26,
      at: [
        { x: 0.5, y: -0.36, turn: 230 },
        { x: -0.04, y: -0.58, turn: 195 },
        { x: -0.54, y: -0.22, turn: 140 },
        { x: -0.46, y: 0.38, turn: 80 },
        { x: 0.1, y: 0.5, turn: 15 },
      ],
    },
  ],
  garnish: [
    { food: "seed", of: "fennel seeds", color: 0xc0b060, length: 17, width: 6, count: 40, evenness: 2 },
    {
      food: "sage-leaf",
      place: "fan",
      count: 4,
      from: -250,
      to: -70,
      zone: { x: 0.52, y: 0.2, width: 0.25, height: 0.25 },
      size: 1.7,
      jitter: 8,
    },
    { food: "sage-leaf", size: 1.2, at: [{ x: -0.5, y: -0.3, turn: -50 }] },
    { food: "black-pepper", count: 120 },
  ],
  props: [
    { prop: "napkin", color: 0xe8b830, pattern: "gingham" },
    { prop: "fork", metal: "steel" },
  ],
};
