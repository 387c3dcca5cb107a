const pineNut = { food: "seed", of: "pine nuts", color: 0xecc884, length: 40, width: 20 };

export default {
  layout: { name: "small-bowl", crop: { zoom: 1.18 }, mirror: true },
  surface: { name: "planks", wood: "walnut" },
  vessel: { name: "open-jar", color: 0x547c24 },
  base: [
    {
      food: "herb-sauce",
      of: ["fresh basil", "pine nuts", "olive oil"],
      colors: [0x244c10, 0x3c6c14, 0x4c7c18, 0x548018, 0x5c881c, 0x648c20, 0xb4b860],
      oil: 0xa8ac20,
      grain: 7,
      thickness: 26,
    },
  ],
  garnish: [
    { ...pineNut, place: "arc", from: 0, to: 150, count: 13, spread: 0.8 },
    { food: "basil", nudge: { x: -20, y: -50 }, size: 1.3 },
  ],
  props: [
    { prop: "napkin", color: 0xf4eee0, accent: 0xb83c2c },
    { prop: "wooden-spoon", wood: "ash", nudge: { y: -20 } },
    { food: "basil", in: "upper", size: 1.5, turn: 60, nudge: { y: 60 } },
    { food: "basil", in: "side", size: 1.15, turn: -30 },
    { ...pineNut, in: "lower", count: 20, evenness: 3, nudge: { x: -20 } },
    { food: "garlic-clove", in: "lower", size: 1.6, turn: 40, nudge: { y: -190 } },
  ],
};
