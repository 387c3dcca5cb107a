export default {
  vessel: "dutch-oven",
  crops: { whole: { zoom: 1.04 }, close: { zoom: 1.22 }, offset: { x: 690, y: 400, zoom: 1.2 } },
  areas: {
    dish: { x: 600, y: 450, radius: 400 },
    cloth: { x: 190, y: 660, radiusX: 260, radiusY: 340, turn: -20 },
    cutlery: { x: 1065, y: 700, radius: 60, turn: 16 },
    side: { x: 135, y: 135, radius: 92 },
    upper: { x: 140, y: 140, radius: 100 },
    lower: { x: 160, y: 800, radiusX: 110, radiusY: 65 },
  },
};
