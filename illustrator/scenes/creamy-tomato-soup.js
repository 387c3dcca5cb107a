export default {
  layout: { name: "two-bowls", mirror: true, crop: { x: 540, y: 470, zoom: 1.2 } },
  surface: { name: "linen", color: 0xa9c8e0 },
  vessel: { name: "cup", saucer: 0xf4c84a, handleTurn: 125, size: 1.02 },
  base: [
    { food: "puree", of: "crushed tomatoes", colors: [0xb42c10, 0xd4481e, 0xe86c38], ripple: 2 },
    { food: "swirl", of: "coconut milk", spread: 0.72 },
  ],
  garnish: [{ food: "basil", at: { x: 0.36, y: -0.3 }, size: 0.9 }],
  props: [
    { prop: "napkin", color: 0xf8f3e8, accent: 0xd8482a, pattern: "dots" },
    { prop: "spoon", metal: "steel", nudge: { x: 60, y: 20 }, turn: -8, size: 0.85 },
  ],
};
