/** Writes to the device's own log. Nothing leaves the device. */
export const reportError = (error) => console.error(error);
