const halves = [
  { x: -0.64, y: 0.04, turn: -100 },
  { y: -0.04, turn: 85 },
  { x: 0.64, y: 0.04, turn: -78 },
];
const hollows = halves.map(({ x, y }) => ({ x, y: y * 4.5, width: 0.24, height: 0.5 }));
const salad = [
  { food: "tuna-flake", size: 0.8, share: 3 },
  { food: "dice", of: "cucumbers", color: 0xd4e8a0, skin: 0x2c6a24, size: 0.85 },
];

export default {
  layout: { name: "board", mirror: true, crop: { x: 590, zoom: 1.1 } },
  surface: { name: "plaster", color: 0xe8947c },
  vessel: { wood: "whitewashed" },
  base: [{ food: "avocado-half", pitted: true, size: 1.9, at: halves }],
  pieces: hollows.map((zone) => ({ mix: salad, place: "heap", count: 24, zone })),
  garnish: hollows.flatMap((zone) => [
    { food: "caper", count: 5, zone, spread: 0.8 },
    { food: "scallion-ring", count: 6, zone },
    { food: "black-pepper", count: 36, zone, spread: 1.3 },
  ]),
  props: [{ food: "lemon-wedge", in: "lower", size: 1.5, turn: 15 }],
};
