export default {
  layout: "trio",
  surface: { name: "tiles", color: 0xf2eee2, grout: 0x8cb0d4 },
  vessel: { name: "bowl", color: 0x1f4fa4, rim: 0xf2eee2, size: 1.04 },
  base: [{ food: "puree", of: "tomatoes", colors: [0xdc4a1c, 0xf0682e, 0xf88c4c], ripple: 2 }],
  garnish: [
    { food: "pool", of: "olive oil", color: 0xdcb028, place: "ring", count: 13, spread: 1.15, jitter: 18, size: 0.05, vary: 0.5 },
    {
      place: "heap",
      count: 30,
      spread: 0.5,
      mix: [
        { food: "dice", of: "cucumber", color: 0xbcdc84, size: 0.8 },
        { food: "dice", of: "green bell pepper", color: 0x4c9c28, skin: 0x2c7420, size: 0.72 },
      ],
    },
  ],
  props: [
    {
      food: "whole-tomato",
      in: "upper",
      at: [
        { x: -1.3, y: 0.2, size: 1.1 },
        { x: -0.1, y: -0.15, turn: 30, size: 0.95 },
      ],
    },
    { prop: "spoon", metal: "steel", nudge: { y: 50 } },
  ],
};
