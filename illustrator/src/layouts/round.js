export const bowl = {
  vessel: "bowl",
  crops: {
    whole: { x: 610, zoom: 1.06 },
    close: { x: 630, zoom: 1.24 },
    offset: { x: 700, y: 410, zoom: 1.22 },
  },
  areas: {
    dish: { x: 560, y: 450, radius: 400 },
    cloth: { x: 1030, y: 600, radiusX: 250, radiusY: 330, turn: 14 },
    cutlery: { x: 1040, y: 600, radius: 60, turn: 8 },
    side: { x: 1050, y: 150, radius: 100 },
    upper: { x: 110, y: 160, radiusX: 75, radiusY: 125 },
    lower: { x: 135, y: 760, radius: 95 },
  },
};

/** A sauce or dip in a small bowl or open jar, with room around it for what went in. */
export const smallBowl = {
  vessel: "bowl",
  crops: {
    whole: { zoom: 1.1 },
    close: { x: 590, zoom: 1.32 },
    offset: { x: 680, y: 430, zoom: 1.26 },
  },
  areas: {
    dish: { x: 570, y: 450, radius: 310 },
    cloth: { x: 760, y: 680, radiusX: 260, radiusY: 380, turn: 62 },
    cutlery: { x: 965, y: 620, radius: 60, turn: 18 },
    side: { x: 985, y: 200, radius: 115 },
    upper: { x: 195, y: 190, radius: 135 },
    lower: { x: 190, y: 700, radius: 135 },
  },
};

export const twoBowls = {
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

/** Three single servings: ramekins, mugs or small plates. */
export const trio = {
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

export const plate = {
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

export const pot = {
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

export const skillet = {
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
