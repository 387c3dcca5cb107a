const chicken = {
  food: "simmered-meat",
  of: "chicken thighs",
  color: 0xf8b458,
  sauce: 0xdc5c1c,
  browning: 0.92,
  place: "ring",
  size: 1.12,
  jitter: 20,
};

export default {
  layout: { name: "pot", crop: { zoom: 1.1 } },
  surface: { name: "linen", color: 0x3c2c5c },
  vessel: "karahi",
  base: [
    { food: "puree", of: ["crushed tomatoes", "cashews"], colors: [0xb43c10, 0xd85c20, 0xec8038], ripple: 4 },
    { food: "swirl", of: "ghee", color: 0xfcc060, spread: 1.12 },
  ],
  pieces: [
    { ...chicken, count: 9, spread: 1.1, turn: 35 },
    { ...chicken, count: 4, spread: 0.44, turn: -20 },
    { food: "juices", of: "crushed tomatoes", color: 0xffd8a8 },
  ],
  garnish: [{ food: "dusting", of: "paprika", color: 0xa82810, density: 0.16 }],
  props: [
    { vessel: "pinch-bowl", color: 0x1f6a70, nudge: { x: 880, y: 10 } },
    { food: "cashew", in: "side", place: "heap", count: 7 },
    { food: "cashew", in: "lower", count: 4, size: 1.15, nudge: { x: 20, y: -30 } },
  ],
};
