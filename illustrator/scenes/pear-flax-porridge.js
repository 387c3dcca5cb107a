export default {
  layout: { name: "bowl", mirror: true },
  surface: { name: "linen", color: 0xcfd4c0 },
  vessel: { color: 0x5c4868, rim: 0xcbb89c },
  base: [{ food: "porridge", of: ["ground flaxseed", "coconut milk"] }],
  pieces: [
    { food: "pear-wedge", place: "fan", count: 5, from: -160, to: -40, spread: 0.62, turn: 180, nudge: { x: -15, y: -65 }, size: 1.1 },
  ],
  garnish: [
    { food: "dusting", of: "ground cardamom", color: 0x94703c, zone: "bottom", density: 0.3 },
    { food: "crumb", of: "shredded coconut", color: 0xe4b468, place: "arc", from: 40, to: 160, count: 170, evenness: 1 },
  ],
  props: [
    { prop: "napkin", color: 0xf4eee0, accent: 0x8c7c98, pattern: "windowpane" },
    { prop: "spoon", nudge: { x: -20, y: 70 } },
    { food: "pear", in: "side", turn: -60, nudge: { x: 0, y: 50 }, size: 1.15 },
  ],
};
