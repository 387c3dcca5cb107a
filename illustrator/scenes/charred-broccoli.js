export default {
  layout: { name: "platter", crop: { zoom: 1.1 }, mirror: true },
  surface: { name: "plaster", color: 0xc06a44 },
  pieces: [
    { food: "seared-broccoli", place: "ring", count: 13, spread: 1.2, size: 1.42, turn: 25, jitter: 22 },
    { food: "seared-broccoli", count: 8, zone: { width: 0.68, height: 0.5 }, size: 1.5, evenness: 30 },
    {
      food: "lemon-wedge",
      size: 1.45,
      at: [
        { x: -0.84, y: 0.2, turn: 70 },
        { x: 0.62, y: 0.62, turn: -40 },
      ],
    },
  ],
  garnish: [
    { food: "almond", sliced: true, count: 24, size: 0.68 },
    { food: "shred", of: "lemon", color: 0xfbd824, count: 44, length: 30, width: 5 },
    { food: "salt-flake", count: 30 },
  ],
  props: [
    { prop: "napkin", color: 0xf0e8d8, accent: 0xd8a828 },
    { food: "lemon-slice", in: "side", thickness: 30, size: 1.4, nudge: { x: 30 } },
  ],
};
