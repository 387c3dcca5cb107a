export default {
  vessel: "bowl",
  crops: {
    whole: {},
    close: { x: 570, y: 480, zoom: 1.15 },
    offset: { x: 510, y: 520, zoom: 1.28 },
  },
  areas: {
    dish: [
      { x: 420, y: 525, radius: 345 },
      { x: 965, y: 235, radius: 255 },
    ],
    cloth: { x: 880, y: 780, radiusX: 250, radiusY: 380, turn: 68 },
    cutlery: { x: 890, y: 730, radius: 60, turn: 32 },
    side: { x: 1085, y: 755, radius: 90 },
    upper: { x: 190, y: 105, radiusX: 160, radiusY: 75 },
    lower: { x: 80, y: 820, radius: 60 },
  },
};
