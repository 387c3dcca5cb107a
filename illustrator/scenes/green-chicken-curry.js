const curry = { food: "broth", of: ["coconut milk", "cilantro"], color: 0xb8c470, fat: 0x5c8414 };

export default {
  layout: { name: "skillet", mirror: true, crop: { x: 600, zoom: 1.26 } },
  surface: { name: "plaster", color: 0xe8a898 },
  vessel: "wok",
  base: [curry],
  pieces: [
    {
      place: "heap",
      count: 30,
      spread: 1.06,
      mix: [
        { food: "simmered-meat", of: "chicken thighs", color: 0xfadcac, sauce: 0xbccc70, browning: 0.3, length: 130, width: 78 },
        { food: "zucchini-half-moon" },
      ],
    },
    { ...curry, depth: 11 },
    { food: "juices", of: "jalapeños", color: 0xfcf8c4 },
  ],
  garnish: [
    { food: "chopped-herb", of: "cilantro", count: 110, size: 0.6 },
    { food: "basil", size: 1.1 },
    { food: "leaf", of: "Thai basil", place: "ring", count: 3, from: -110, spread: 1.1, size: 0.75, turn: 50 },
    { food: "lime-wedge", at: { x: 0.66, y: 0.62, turn: -45 }, size: 1.25 },
  ],
  props: [{ food: "lime-wedge", in: "side", turn: 130, size: 1.25, nudge: { x: 85, y: 40 } }],
};
