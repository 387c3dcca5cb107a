export default {
  layout: { name: "skillet", crop: { x: 620, zoom: 1.12 } },
  surface: { name: "linen", color: 0x8fb8b0 },
  vessel: "wok",
  base: [{ food: "riced-cauliflower", color: 0xecd08c, browning: 0.55, spread: 1.06 }],
  pieces: [
    { food: "shred", of: "carrot", color: 0xf27c18, count: 80, length: 62, width: 11, spread: 1.05 },
    {
      mix: [
        { food: "ground-meat", of: "ground pork", color: 0xa8662e, size: 1.35, share: 3 },
        { food: "scrambled-egg", size: 0.62 },
      ],
      count: 52,
      spread: 1.05,
    },
  ],
  garnish: [{ food: "scallion-ring", count: 32, size: 1.2 }],
  props: [
    { food: "cauliflower-floret", in: "cutlery", size: 1.15, turn: -70, nudge: { y: 90 } },
    { vessel: "pinch-bowl", nudge: { x: -30, y: 20 } },
    { food: "scallion-ring", in: "side", place: "heap", count: 30 },
  ],
};
