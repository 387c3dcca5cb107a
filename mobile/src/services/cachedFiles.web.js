/** A browser shares and picks files from memory, so none is left to remove. */
export async function deleteCachedFiles() {}
