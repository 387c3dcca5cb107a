const SLAW = [
  { food: "shaved-fennel", share: 2, size: 1.15 },
  { food: "apple-matchstick", share: 4, size: 1.08 },
  { food: "celery-crescent", share: 2, size: 1.2 },
];

export default {
  layout: { name: "bowl", crop: { x: 640, zoom: 1.1 } },
  surface: { name: "linen", color: 0xecc66c },
  vessel: { color: 0x1f3f5c, rim: 0x4c7090 },
  base: [
    { food: "pool", of: "Dijon mustard", color: 0xd8dc8c, spread: 0.82 },
    { food: "shaved-fennel", place: "ring", count: 40, spread: 1.36, size: 1.15, turn: -68, jitter: 14 },
    { food: "shaved-fennel", place: "heap", count: 100, spread: 0.96, size: 1.15 },
  ],
  pieces: [
    { mix: SLAW, place: "heap", count: 76, spread: 1.1, seed: 2 },
    { mix: SLAW, count: 18, spread: 0.78, evenness: 20 },
  ],
  garnish: [
    { food: "fennel-frond", place: "ring", count: 5, spread: 0.98, size: 0.8, turn: 50, jitter: 34 },
    { food: "fennel-frond", size: 1.3, turn: -50 },
    { food: "black-pepper", count: 110, spread: 0.9 },
  ],
  props: [
    { food: "fennel-bulb", in: "table", at: { x: 0.74, y: 0.64, turn: -78 }, size: 1.15 },
    { food: "apple-half", in: "table", at: { x: 0.72, y: -0.6, turn: 115 }, size: 1.1 },
  ],
};
