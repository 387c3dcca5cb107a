import which from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");

/** Playwright's launch options for the Chromium that is installed here. */
export const CHROMIUM = { executablePath, args: ["--disable-gpu", "--disable-quic"] };

export const PHONE = { width: 390, height: 844 };
