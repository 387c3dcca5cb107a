/** Hands an error that no code expected to the reporter that the store was made with. */
export const reportError = (error) => (dispatch, getState, services) => services.reportError(error);
