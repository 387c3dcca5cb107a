const coins = { food: "round-slice", of: "carrots", color: 0xf47c14, core: 0xfca438, slant: 1.55, thickness: 13, rest: 0.75, size: 1.25 };

export default {
  layout: { name: "platter", crop: { zoom: 1.12 } },
  surface: { name: "linen", color: 0xe4dcc8 },
  vessel: { color: 0x3c6c94, rim: 0xe8e4d8 },
  pieces: [
    { ...coins, place: "heap", count: 56, spread: 1.14 },
    { ...coins, count: 16, spread: 0.7 },
  ],
  garnish: [
    { food: "chopped-herb", of: "dill", count: 150, size: 0.8 },
    { food: "dill", count: 5, spread: 0.7, size: 1.1 },
  ],
  props: [
    { food: "lemon-wedge", in: "side", size: 1.4, turn: -35, nudge: { x: -40 } },
    { food: "dill", in: "upper", size: 1.5, turn: -30, nudge: { x: 40, y: 20 } },
  ],
};
