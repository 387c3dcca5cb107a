import { getRandomBytes } from "expo-crypto";
import { v4 as uuid } from "uuid";

// Not expo-crypto's randomUUID, which throws on a page served over plain http.
export const newId = () => uuid({ random: getRandomBytes(16) });
