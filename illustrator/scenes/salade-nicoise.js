const group = (x, y, width = 0.34) => ({ place: "heap", zone: { x, y, width, height: 0.56 } });

export default {
  layout: { name: "platter", crop: { zoom: 1.08 } },
  surface: { name: "tiles", color: 0x4a84bc },
  vessel: { rim: 0xe0b030 },
  base: [
    { food: "lettuce-cup", place: "ring", count: 14, zone: { width: 1.34, height: 1.14 }, size: 0.66, jitter: 8 },
    { food: "lettuce-cup", place: "row", count: 4, spread: 0.7, size: 0.8 },
  ],
  pieces: [
    { food: "new-potato", ...group(-0.64, 0.02), count: 9, size: 1.25 },
    { food: "tomato-wedge", ...group(0.66, -0.02), place: "grid", count: 8, columns: 2, spread: 0.74, turn: 25, jitter: 14, size: 1.25 },
    { food: "radish-slice", ...group(-0.24, -0.56, 0.24), count: 8, size: 1.2, spread: 0.9 },
    { food: "olive", ...group(0.24, -0.6), count: 11, spread: 0.68, size: 1.15 },
    { food: "tuna-flake", ...group(0, -0.05), place: "scatter", count: 20, spread: 0.88, size: 1.1 },
    { food: "boiled-egg", place: "row", count: 5, zone: { y: 0.62, width: 0.56 }, turn: 15, jitter: 12, size: 1.4 },
  ],
  garnish: [
    { food: "anchovy", place: "row", count: 2, zone: { y: 0.52, width: 0.67 }, turn: 52, size: 1.05 },
    {
      food: "olive",
      at: [
        { x: -0.6, y: 0.55 },
        { x: 0.66, y: 0.62, turn: 70 },
        { x: -0.36, y: 0.1, turn: 140 },
      ],
    },
    { food: "oil-drop", of: "olive oil", color: 0xf4d860, count: 36 },
  ],
  props: [{ food: "lemon-slice", in: "side", thickness: 30, size: 1.3, nudge: { x: -30 } }],
};
