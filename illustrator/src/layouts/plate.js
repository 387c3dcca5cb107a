export default {
  vessel: "plate",
  crops: {
    whole: { x: 610, y: 452, zoom: 1.03 },
    close: { x: 620, zoom: 1.15 },
    offset: { x: 690, y: 430, zoom: 1.26 },
  },
  areas: {
    dish: { x: 560, y: 452, radius: 422 },
    cloth: { x: 1065, y: 590, radiusX: 250, radiusY: 370, turn: 11 },
    cutlery: { x: 1065, y: 575, radius: 60, turn: 6 },
    side: { x: 1070, y: 140, radius: 110 },
    upper: { x: 130, y: 130, radius: 80 },
    lower: { x: 130, y: 780, radius: 80 },
  },
};
