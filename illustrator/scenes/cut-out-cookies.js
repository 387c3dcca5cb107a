const cookie = { food: "cut-out-cookie", of: "cassava flour", size: 2.3 };
const glazed = { ...cookie, of: "coconut butter", glazed: true };

export default {
  layout: { name: "batch", crop: { zoom: 1.08 } },
  surface: { name: "plaster", color: 0xa82c38 },
  vessel: "cooling-rack",
  pieces: [
    {
      ...glazed,
      at: [
        { x: -0.68, y: -0.48, turn: 10 },
        { x: 0.68, y: -0.5, turn: 40 },
      ],
    },
    { ...cookie, heart: true, at: { y: -0.5, turn: -10 } },
    { ...cookie, at: { y: 0.46, turn: 20 } },
    {
      ...glazed,
      heart: true,
      at: [
        { x: -0.68, y: 0.5, turn: -18 },
        { x: 0.68, y: 0.48, turn: 12 },
      ],
    },
  ],
};
