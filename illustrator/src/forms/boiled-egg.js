export const EGG_OUTLINE = {
  radiusX: 68,
  radiusY: 50,
  taper: (along) => 1 - 0.13 * along,
  rest: 0.9,
  gloss: 0.55,
  translucency: 0.8,
};
export const EGG_WHITE = 0xfffcf4;
export const YOLK = [0xf5a814, 0xfbc432, 0xfedd6c];
