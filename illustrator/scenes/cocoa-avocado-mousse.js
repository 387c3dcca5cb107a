export default {
  layout: { name: "trio", crop: { x: 585, zoom: 1.06 } },
  surface: { name: "marble", color: 0xf4e4dc, veins: 0xc8a098 },
  vessel: { name: "open-jar", color: 0x6c4434 },
  base: [{ food: "whipped-swirl", of: ["cocoa powder", "avocados"], color: 0x603420 }],
  garnish: [
    { food: "crumb", of: "cacao nibs", color: 0x341a10, radius: 7, place: "arc", from: -70, to: 160, count: 30 },
    {
      food: "raspberry",
      at: [
        { x: 0.56, y: -0.04 },
        { x: 0, y: 0.58 },
        { x: 0.42, y: 0.42 },
      ],
      size: 1.45,
    },
  ],
  props: [
    { prop: "napkin", color: 0xb83c58, pattern: "plain" },
    { prop: "spoon", size: 0.85, nudge: { x: -15, y: 30 } },
    { food: "raspberry", in: "upper", count: 3, size: 1.3 },
  ],
};
