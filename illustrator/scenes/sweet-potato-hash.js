const SWEET_POTATO = { food: "dice", of: "sweet potato", color: 0xfa9626, skin: 0x9c4428, browning: 0.7, size: 1.45 };

export default {
  layout: { name: "skillet", crop: { x: 630, y: 460, zoom: 1.1 } },
  surface: { name: "tiles", color: 0xc4d8e4 },
  base: [{ ...SWEET_POTATO, place: "heap", count: 150, spread: 1.24 }],
  pieces: [
    {
      mix: [
        { ...SWEET_POTATO, share: 2 },
        { food: "curly-kale", size: 0.92 },
        { food: "bacon", length: 92, width: 46 },
        { food: "dice", of: "red onion", color: 0xb8688c, skin: 0x70204c, browning: 0.2, size: 0.72 },
      ],
      count: 80,
      spread: 1.02,
    },
  ],
  garnish: [
    { food: "thyme", turn: -30 },
    { food: "black-pepper", count: 120 },
  ],
  props: [{ prop: "napkin", color: 0x2c4468, pattern: "windowpane" }, { prop: "wooden-spoon" }],
};
