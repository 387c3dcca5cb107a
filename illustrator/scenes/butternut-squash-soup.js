export default {
  layout: "bowl",
  surface: { name: "plaster", color: 0x46666a },
  base: [
    { food: "puree", of: "butternut squash", colors: [0xd4700e, 0xec941c, 0xf6ae34] },
    { food: "swirl", of: "coconut milk", spread: 0.86 },
  ],
  garnish: [
    { food: "oil-drop", of: "butter", count: 20 },
    { food: "pumpkin-seed", place: "arc", count: 28, size: 1.5, from: -30 },
    { food: "black-pepper", count: 80 },
    { food: "sage-leaf", place: "fan", count: 3, from: -150, to: 10, zone: "top-right", spread: 0.36, size: 1.25 },
  ],
  props: [
    { prop: "napkin", accent: 0xa8643a },
    { prop: "spoon" },
    { vessel: "pinch-bowl" },
    { food: "pumpkin-seed", in: "side", place: "heap", count: 50, size: 1.15 },
    { food: "pumpkin-seed", in: "upper", count: 7, size: 1.2 },
    { food: "sage-leaf", in: "lower", place: "fan", count: 2, from: -160, to: 0, spread: 0.65, size: 1.2 },
  ],
};
