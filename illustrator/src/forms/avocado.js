/** From the pit outward. */
export const AVOCADO_FLESH = [0xf0e88c, 0xdfe070, 0xb4cf4c, 0x5f9e2c];
