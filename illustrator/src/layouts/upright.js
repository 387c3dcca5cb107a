// One jar, bottle or mug from the side. `side` holds a second, smaller vessel.
export default {
  vessel: "jar",
  crops: { whole: {}, close: { y: 440, zoom: 1.12 }, offset: { x: 700, zoom: 1.04 } },
  areas: {
    dish: { x: 580, y: 455, radiusX: 260, radiusY: 375 },
    side: { x: 1020, y: 590, radiusX: 140, radiusY: 220 },
    left: { x: 160, y: 720, radiusX: 145, radiusY: 150 },
    right: { x: 1020, y: 750, radiusX: 165, radiusY: 125 },
  },
};
