export const openPickedFile = (asset) => asset.file;
