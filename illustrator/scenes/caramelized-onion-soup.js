const broth = { food: "broth", of: "beef broth", color: 0x7c340a, fat: 0xdc9428 };
const onions = { food: "melted-slice", of: "yellow onion", colors: [0x4c1a06, 0xc87420, 0xfcd078], width: 26, radius: 64, size: 1.05 };

export default {
  layout: "two-bowls",
  surface: { name: "slate", color: 0x38424c },
  vessel: { name: "dutch-oven", color: 0xf0e4c8, handleTurn: 42 },
  base: [broth],
  pieces: [
    { ...onions, only: 0, count: 120, spread: 0.93, evenness: 14 },
    { ...onions, only: 1, count: 80, spread: 0.94, size: 0.88, evenness: 14 },
    { ...broth, depth: 15 },
  ],
  garnish: [
    { food: "thyme", turn: -35, size: 1.45 },
    { food: "chopped-herb", of: "thyme", count: 26, size: 0.8 },
    { food: "black-pepper", count: 60 },
  ],
  props: [
    { prop: "napkin", color: 0xb03a30, pattern: "gingham" },
    { food: "unpeeled-onion", in: "side", turn: -35, size: 1.35, nudge: { x: -90, y: -20 } },
    { food: "thyme", in: "upper", turn: -15, size: 1.2, nudge: { x: 160 } },
  ],
};
