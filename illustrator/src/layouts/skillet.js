export default {
  vessel: "skillet",
  crops: {
    whole: { x: 610, zoom: 1.05 },
    close: { x: 620, zoom: 1.22 },
    offset: { x: 690, y: 490, zoom: 1.2 },
  },
  areas: {
    dish: { x: 560, y: 445, radius: 410 },
    cloth: { x: 960, y: 720, radiusX: 300, radiusY: 260, turn: 29 },
    cutlery: { x: 1075, y: 310, radius: 60, turn: -10 },
    side: { x: 1070, y: 145, radius: 90 },
    upper: { x: 125, y: 100, radius: 70 },
    lower: { x: 130, y: 770, radius: 90 },
  },
};
