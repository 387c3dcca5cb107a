import { File } from "expo-file-system";

export const openPickedFile = (asset) => new File(asset.uri);
