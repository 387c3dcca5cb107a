export default {
  layout: "batch",
  surface: { name: "plaster", color: 0xd9a89a },
  base: [{ food: "crumb", of: "cocoa powder", color: 0x4a2412, count: 90, spread: 1.2, evenness: 1 }],
  pieces: [{ food: "brownie", place: "grid", count: 6, columns: 3, size: 1.04, spread: 0.97, jitter: 22, seed: 2 }],
  garnish: [{ food: "salt-flake", count: 80, spread: 0.95 }],
};
