const stew = { food: "broth", of: ["coconut milk", "ground turmeric"], color: 0xf0b828, fat: 0xe88c10 };

export default {
  layout: { name: "pot", crop: { zoom: 1.12 } },
  surface: { name: "plaster", color: 0xc8708c },
  vessel: { color: 0x24505c, handleTurn: 16 },
  base: [stew],
  pieces: [
    {
      place: "heap",
      count: 36,
      spread: 1.1,
      mix: [
        { food: "simmered-meat", of: "chicken thighs", color: 0xf8d490, sauce: 0xe8ac24, browning: 0.65 },
        { food: "round-slice", of: "carrots", color: 0xf27818, thickness: 16, size: 1.1 },
        { food: "chunk", of: "parsnips", color: 0xf8e4a4, width: 58 },
      ],
    },
    { ...stew, depth: 11 },
  ],
  garnish: [
    { food: "cilantro", count: 7, size: 1.5, spread: 0.8 },
    { food: "chopped-herb", of: "cilantro", count: 60 },
  ],
  props: [{ food: "ginger", in: "lower", turn: 30, nudge: { x: 20, y: -40 } }],
};
