const DOWNLOAD_GRACE_MS = 60_000;

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** Offers text to the browser's share sheet or, where it has none for this file, downloads it. */
export async function shareFile({ name, text, mimeType }) {
  const files = [new File([text], name, { type: mimeType })];
  if (!navigator.canShare?.({ files })) return download(files[0]);
  try {
    await navigator.share({ files });
  } catch (error) {
    const wasCanceled = error.name === "AbortError";
    if (!wasCanceled) download(files[0]);
  }
}
