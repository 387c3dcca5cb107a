export default {
  vessel: "baking-dish",
  crops: { whole: { zoom: 1.04 }, close: { zoom: 1.22 }, offset: { x: 760, y: 460, zoom: 0.98 } },
  areas: {
    dish: { x: 602, y: 450, radiusX: 515, radiusY: 375, turn: 4.5 },
    cloth: { x: 170, y: 680, radiusX: 250, radiusY: 330, turn: -23 },
    cutlery: { x: 1265, y: 600, radius: 60, turn: 7 },
    side: { x: 1260, y: 150, radius: 95 },
    upper: { x: 1250, y: 150, radius: 95 },
    lower: { x: 1170, y: 850, radius: 65 },
  },
};
