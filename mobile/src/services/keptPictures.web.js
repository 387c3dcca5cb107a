// The service worker keeps each picture that loads, answers for its address, and drops the oldest.
import { Image } from "expo-image";

export const sourceOf = (url) => url;

/** Resolves to whether the picture is now on the device. */
export const keepPicture = (url) => Image.prefetch(url);

export async function dropPicturesExcept() {}
