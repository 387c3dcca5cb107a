const dressing = { of: ["coconut milk", "avocado oil"], color: 0xfcf8e8 };
const herbs = { food: "chopped-herb", of: ["parsley", "fresh dill"], size: 0.7, vary: 0.5 };

export default {
  layout: "upright",
  surface: { name: "wall", color: 0x2f5a48, wood: "ash", horizon: 580 },
  vessel: { short: true, fill: 0.97, size: 1.05, nudge: { y: 20 } },
  base: [{ food: "liquid", ...dressing, specks: 0x4c8430 }],
  pieces: [
    { ...herbs, count: 190, spread: 1.3 },
    { food: "black-pepper", count: 90, spread: 1.2 },
  ],
  garnish: [
    { food: "pouring-spoonful", ...dressing, zone: "mouth", drop: 180, size: 1.15 },
    { ...herbs, zone: "mouth", count: 16, spread: 0.42, nudge: { x: 68, y: -220 } },
    { food: "chive", zone: "mouth", count: 22, size: 1.2, spread: 0.9 },
  ],
  props: [
    {
      food: "chive",
      in: "right",
      count: 16,
      place: "fan",
      from: -34,
      to: -10,
      length: 250,
      size: 1.4,
      jitter: 12,
      nudge: { x: -10, y: 40 },
    },
    { food: "lemon-wedge", in: "right", size: 1.6, nudge: { x: -20, y: -90 } },
    { food: "dill", in: "left", place: "fan", count: 3, spread: 0.5, size: 1.9, nudge: { x: 20 } },
  ],
};
