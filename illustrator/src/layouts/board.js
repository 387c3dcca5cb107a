export default {
  vessel: "board",
  crops: {
    whole: { x: 600, y: 455, zoom: 1.04 },
    close: { x: 585, zoom: 1.2 },
    offset: { x: 700, y: 470, zoom: 1.05 },
  },
  areas: {
    dish: { x: 585, y: 440, radiusX: 530, radiusY: 315, turn: -7 },
    cloth: { x: 200, y: 720, radiusX: 330, radiusY: 250, turn: 17 },
    cutlery: { x: 690, y: 815, radius: 50, turn: -96 },
    side: { x: 1065, y: 800, radius: 88 },
    upper: { x: 200, y: 100, radiusX: 130, radiusY: 45 },
    lower: { x: 1000, y: 795, radiusX: 130, radiusY: 55 },
  },
};
