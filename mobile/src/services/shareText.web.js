import { shareFile } from "./shareFile";

/** Offers plain text to the browser's share sheet or, where it has none, as a file called `name`. */
export async function shareText({ name, text }) {
  const asFile = () => shareFile({ name, text, mimeType: "text/plain" });
  if (!navigator.share) return asFile();
  return navigator.share({ text }).catch((error) => error.name === "AbortError" || asFile());
}
