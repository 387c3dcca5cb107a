export const svgElement = (tag) => tag;
