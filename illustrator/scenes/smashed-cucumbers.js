export default {
  layout: { name: "bowl", crop: { x: 630, zoom: 1.15 } },
  surface: { name: "plaster", color: 0xa8302a },
  vessel: { name: "painted-bowl", color: 0xf6f3ec, rim: 0x2c4c8c, accent: 0x2c4c8c, motif: "waves" },
  base: [{ food: "pool", of: "coconut aminos", color: 0xa85c1c, spread: 0.84 }],
  pieces: [{ food: "smashed-cucumber", place: "heap", count: 34, spread: 1.1, size: 1.35 }],
  garnish: [
    { food: "crumb", of: "garlic", color: 0xf8ecc4, radius: 5, count: 40, spread: 0.8 },
    { food: "cilantro", count: 5, spread: 0.6, size: 1.5 },
    { food: "pepper-flake", count: 130, size: 1.4 },
    { food: "sesame-seed", count: 110, spread: 0.9 },
  ],
  props: [
    { prop: "chopsticks", color: 0x22262c },
    { food: "garlic-clove", in: "side", count: 2, size: 1.4, spread: 0.7, nudge: { y: 40 } },
  ],
};
