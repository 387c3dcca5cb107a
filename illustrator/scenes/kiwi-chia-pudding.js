export default {
  layout: { name: "upright-pair", crop: { x: 580, y: 495, zoom: 1.2 } },
  surface: { name: "wall", color: 0xe8a8a4, wood: "ash", horizon: 430 },
  vessel: { name: "jar", short: true, size: 1.03, nudge: { x: 25, y: -10 } },
  base: [{ food: "liquid", of: "kiwis", color: 0x70a820 }],
  pieces: [
    { food: "kiwi", diced: true, count: 60, zone: { y: -0.8, width: 1.1, height: 0.56 }, size: 1.1 },
    { food: "pudding", of: ["coconut milk", "chia seeds"], color: 0xf2ead8, share: 0.68, seeds: 0x2c2824 },
  ],
  garnish: [{ food: "pumpkin-seed", zone: "mouth", count: 5, spread: 0.6 }],
  props: [
    {
      food: "kiwi",
      in: "right",
      at: [
        { x: 0.2, y: -0.5 },
        { x: -0.35, y: -0.1, turn: 20 },
      ],
      size: 1.25,
    },
    { food: "kiwi", in: "left", at: { x: 0.25, y: -0.6, turn: -20 }, size: 1.12 },
    { food: "pumpkin-seed", in: "left", zone: "bottom-right", count: 4, size: 1.3 },
  ],
};
