export default {
  layout: { name: "bowl", crop: { x: 620, zoom: 1.12 } },
  surface: { name: "planks", color: 0x2c7c80 },
  vessel: { name: "painted-bowl", rim: 0xd89c28, accent: 0xb8401c, motif: "teeth" },
  base: [{ food: "sauce", of: "crushed tomatoes", colors: [0x5c1408, 0x94280e, 0xb84418] }],
  pieces: [
    {
      mix: [
        { food: "ground-meat", of: "ground beef", color: 0x843418, share: 6 },
        { food: "chunk", of: "sweet potatoes", color: 0xfc8c24, browning: 0.45, size: 0.8 },
        { food: "dice", of: "red bell pepper", color: 0xd02c14, size: 0.7 },
      ],
      count: 210,
    },
    { food: "juices", of: "ground ancho chili", color: 0xf4b488, spread: 1.02 },
  ],
  garnish: [
    { food: "dice", of: "avocado", color: 0xc8dc64, skin: 0x78ac34, place: "heap", count: 11, spread: 0.36, size: 1.35 },
    { food: "cilantro", count: 4, spread: 0.5, size: 1.5 },
    { food: "chopped-herb", of: "cilantro", count: 40 },
  ],
  props: [
    { prop: "napkin", color: 0xe8b030, accent: 0xb8401c },
    { prop: "spoon", metal: "steel" },
  ],
};
