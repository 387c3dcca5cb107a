// Three single servings: ramekins, mugs or small plates.
export default {
  vessel: "ramekin",
  crops: {
    whole: {},
    close: { x: 560, y: 460, zoom: 1.18 },
    offset: { x: 510, y: 440, zoom: 1.36 },
  },
  areas: {
    dish: [
      { x: 370, y: 490, radius: 275 },
      { x: 820, y: 225, radius: 215 },
      { x: 850, y: 685, radius: 215 },
    ],
    cloth: { x: 260, y: 720, radiusX: 260, radiusY: 380, turn: -62 },
    cutlery: { x: 1125, y: 560, radius: 50, turn: 2 },
    side: { x: 130, y: 130, radius: 95 },
    upper: { x: 400, y: 110, radiusX: 160, radiusY: 70 },
    lower: { x: 480, y: 830, radiusX: 140, radiusY: 48 },
  },
};
