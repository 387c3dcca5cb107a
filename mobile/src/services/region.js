import { getLocales } from "expo-localization";

/** The region that the device is set to, such as "GB", or null. */
export const readRegion = () => getLocales()[0].regionCode;
