export default {
  layout: { name: "skillet", mirror: true, crop: { x: 610, zoom: 1.12 } },
  surface: { name: "plaster", color: 0x68b0a4 },
  base: [{ food: "broth", of: "maple syrup", color: 0xa85414, fat: 0xe8a038, beads: 0.6 }],
  pieces: [
    { food: "split-banana", zone: { turn: -24 }, size: 1.3, at: [{ y: -0.6, size: 0.86 }, { y: -0.2 }, { y: 0.2 }, { y: 0.6, size: 0.9 }] },
  ],
  garnish: [
    { food: "dusting", of: "cinnamon", color: 0x7c3814, density: 0.16 },
    { food: "salt-flake", count: 30, spread: 0.8 },
  ],
  props: [
    { prop: "napkin", color: 0xf6eed8, accent: 0xe0a428 },
    { food: "lime-wedge", in: "side", size: 1.6, turn: 130, nudge: { x: 30, y: 30 } },
  ],
};
