// The service worker keeps each picture that loads, answers for its address, and drops the oldest.

export const sourceOf = (url) => url;

// A page that is served over plain http has no caches.
async function listKept() {
  const requests = await (await window.caches?.open("pictures"))?.keys();
  return new Set(requests?.map(({ url }) => url));
}

const load = (src) =>
  new Promise((resolve) => {
    Object.assign(new Image(), { onload: () => resolve(true), onerror: () => resolve(false), src });
  });

// Listed once, or every start would load each card's picture again only to find it there.
let keptAtStart;

/** Resolves to whether the picture is now on the device. */
export async function keepPicture(url) {
  keptAtStart ??= listKept().catch(() => new Set());
  return (await keptAtStart).has(url) || load(url);
}

export async function dropPicturesExcept() {}
