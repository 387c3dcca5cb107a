const EGGS = [
  { x: -0.77, y: 0, turn: -100 },
  { x: 0.77, y: 0, turn: 80 },
  ...[-0.41, 0, 0.41].map((x) => ({ x, y: -0.46, turn: x * 30 - 90 })),
  ...[-0.41, 0, 0.41].map((x) => ({ x, y: 0.46, turn: 90 - x * 30 })),
];
const YOLKS = EGGS.map(({ x, y }) => ({ x, y: y * 0.9, width: 0.13, height: 0.2 }));

export default {
  layout: { name: "platter", crop: { zoom: 1.1 }, mirror: true },
  surface: { name: "linen", color: 0xf0e2c4 },
  vessel: { color: 0x4c9c88, rim: 0x2c6c5c },
  pieces: [{ food: "deviled-egg", at: EGGS, size: 1.84 }],
  garnish: [
    ...YOLKS.flatMap((zone) => [
      { food: "dusting", of: "smoked paprika", color: 0xc4340e, density: 0.5, zone },
      { food: "crumb", of: "smoked paprika", color: 0xc0300e, radius: 1.7, count: 110, evenness: 1, zone },
      { food: "chive", count: 4, zone, spread: 0.7, size: 1.15 },
    ]),
    { food: "chive", count: 24, size: 1.15 },
  ],
  props: [{ prop: "napkin", color: 0xe89078, pattern: "gingham" }],
};
