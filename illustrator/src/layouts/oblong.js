export const bakingDish = {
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

/** Cookies, bars and other small bakes, on parchment or a cooling rack. */
export const batch = {
  vessel: "parchment",
  crops: { whole: { zoom: 1.05 }, close: { zoom: 1.3 }, offset: { x: 760, y: 480, zoom: 1.04 } },
  areas: {
    dish: { x: 600, y: 450, radiusX: 505, radiusY: 370, turn: 4 },
    cloth: { x: 1090, y: 690, radiusX: 250, radiusY: 330, turn: -16 },
    cutlery: { x: 1200, y: 620, radius: 60, turn: 8 },
    side: { x: 1230, y: 190, radius: 92 },
    upper: { x: 1220, y: 180, radius: 85 },
    lower: { x: 1130, y: 830, radius: 55 },
  },
};

export const board = {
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

export const platter = {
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

export const sheetPan = {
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
