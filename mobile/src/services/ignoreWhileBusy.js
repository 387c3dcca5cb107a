/** Wraps an async function so that a call made before the last has ended just gives null. */
export function ignoreWhileBusy(task) {
  let isBusy = false;
  return async (...args) => {
    if (isBusy) return null;
    isBusy = true;
    try {
      return await task(...args);
    } finally {
      isBusy = false;
    }
  };
}
