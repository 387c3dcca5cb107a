const top = { x: -15, y: -72 };

export default {
  layout: "plate",
  surface: { name: "plaster", color: 0xa9c6d2 },
  base: [
    { food: "pancake-stack", of: ["cassava flour", "egg"], nudge: top },
    { food: "poured-syrup", nudge: top },
  ],
  garnish: [
    { food: "butter-pat", nudge: top, turn: 23 },
    { food: "burst-blueberry", place: "arc", count: 15, from: 130, to: 350, band: 0.2, spread: 0.62, nudge: top, size: 1.3 },
    { food: "burst-blueberry", place: "arc", count: 4, from: -25, to: 10, band: 0.04, spread: 1.68, size: 1.25 },
    { food: "burst-blueberry", place: "arc", count: 4, from: 130, to: 155, band: 0.04, spread: 1.68, size: 1.25 },
  ],
  props: [
    { prop: "napkin", color: 0xf5efe2, accent: 0xd8a838 },
    { prop: "fork" },
    { vessel: "pinch-bowl" },
    { food: "blueberry", in: "side", place: "heap", count: 14, size: 1.15 },
    { food: "blueberry", in: "lower", count: 2, size: 1.2 },
    { food: "blueberry", in: "upper", size: 1.2 },
  ],
};
