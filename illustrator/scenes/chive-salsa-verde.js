const salsa = {
  food: "herb-sauce",
  of: ["parsley", "olive oil"],
  colors: [0x143c0c, 0x246014, 0x3c7c1c, 0x98a424],
  oil: 0xc8b424,
  grain: 13,
  thickness: 9,
  puddles: 0.85,
};
const chives = { food: "ring", of: "chives", color: 0x58a82c, inner: 0xb4dc70, radius: 8, thickness: 5, evenness: 2 };
const spoonful = { in: "cutlery", zone: { y: -2.9, width: 0.74, height: 1.08 } };

export default {
  layout: { name: "small-bowl", crop: { zoom: 1.18 } },
  surface: { name: "tiles", color: 0xc8704a, tileWidth: 210 },
  vessel: { name: "cup", size: 1.1, handleTurn: -35 },
  base: [salsa],
  pieces: [
    { food: "chopped-herb", of: "parsley", count: 70, size: 1.4 },
    { ...chives, count: 80 },
  ],
  garnish: [{ food: "chopped-herb", of: "lemon", colors: [0xfcdc30, 0xffec70], size: 0.7, count: 90, spread: 0.7 }],
  props: [
    { prop: "spoon", metal: "steel" },
    { ...salsa, ...spoonful, thickness: 16 },
    { ...chives, ...spoonful, count: 5 },
    {
      food: "chive",
      in: "upper",
      count: 26,
      place: "fan",
      from: -97,
      to: -77,
      spread: 0.6,
      length: 400,
      size: 1.4,
      jitter: 14,
      nudge: { x: -15, y: 170 },
    },
    { food: "lemon-slice", in: "lower", thickness: 24, size: 1.4, nudge: { x: 80, y: 30 } },
    {
      food: "parsley",
      in: "side",
      at: [
        { x: -1.1, y: -0.55, turn: -120 },
        { x: 0.45, y: -0.1, turn: -50 },
      ],
      size: 1.9,
    },
  ],
};
