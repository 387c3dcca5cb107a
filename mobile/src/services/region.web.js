/** expo-localization would first load the browser's number formats, which holds up a first launch. */
export const readRegion = () =>
  /-([a-z]{2})\b/i.exec(navigator.language)?.[1].toUpperCase() ?? null;
