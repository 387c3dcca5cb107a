export default {
  vessel: "platter",
  crops: { whole: {}, close: { zoom: 1.18 }, offset: { x: 670, y: 490, zoom: 1.16 } },
  areas: {
    dish: { x: 595, y: 440, radiusX: 565, radiusY: 360, turn: -17 },
    cloth: { x: 200, y: 190, radiusX: 250, radiusY: 380, turn: 55 },
    cutlery: { x: 760, y: 835, radius: 50, turn: 76 },
    side: { x: 1085, y: 765, radius: 100 },
    upper: { x: 130, y: 115, radiusX: 115, radiusY: 90 },
    lower: { x: 110, y: 830, radiusX: 95, radiusY: 55 },
  },
};
