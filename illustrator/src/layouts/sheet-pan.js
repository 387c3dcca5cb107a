export default {
  vessel: "sheet-pan",
  crops: { whole: {}, close: { zoom: 1.16 }, offset: { x: 770, y: 470, zoom: 0.94 } },
  areas: {
    dish: { x: 600, y: 450, radiusX: 570, radiusY: 400, turn: -3 },
    cloth: { x: 1170, y: 720, radiusX: 260, radiusY: 340, turn: 14 },
    cutlery: { x: 1290, y: 610, radius: 60, turn: 4 },
    side: { x: 1285, y: 170, radius: 100 },
    upper: { x: 1280, y: 160, radius: 95 },
    lower: { x: 1290, y: 820, radius: 85 },
  },
};
