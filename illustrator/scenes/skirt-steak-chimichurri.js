const spoonfuls = [
  { x: -0.64, y: 0.12, turn: -24 },
  { x: -0.22, y: -0.04, turn: 14 },
  { x: 0.2, y: 0.02, turn: -20 },
].map((spot) => ({ ...spot, width: 0.24, height: 0.19 }));
const parsley = { food: "chopped-herb", of: "parsley", colors: [0x24561a, 0x357420, 0x54962c] };

export default {
  layout: { name: "board", crop: { x: 590, zoom: 1.12 } },
  surface: "slate",
  vessel: { wood: "ash" },
  pieces: [{ food: "steak-slice", place: "row", count: 8, zone: { x: -0.2, width: 0.72, turn: 180 }, turn: 188, size: 1.48, jitter: 7 }],
  garnish: [
    ...spoonfuls.flatMap((zone) => [
      { food: "pool", of: "olive oil", color: 0x748c1c, zone },
      { ...parsley, count: 150, zone, spread: 1.25 },
      { food: "pepper-flake", count: 14, zone, size: 1.3 },
    ]),
    { ...parsley, count: 50 },
    { food: "salt-flake", count: 40, spread: 0.8 },
  ],
  props: [
    { vessel: "pinch-bowl", nudge: { x: -72, y: -260 }, spread: 1.5 },
    { food: "puree", of: "olive oil", in: "side", color: 0x6c921c },
    { ...parsley, in: "side", count: 330, spread: 1.1 },
    { food: "pepper-flake", in: "side", count: 24, size: 1.3 },
    { food: "parsley", count: 3, size: 1.9, zone: { x: 0.8, y: -0.55, width: 0.16, height: 0.3 } },
  ],
};
