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

export const PLACE = { locale: "en-US", timezoneId: "America/New_York" };

/** The browser's clock runs on from here: a Wednesday morning in winter. */
export const START_TIME = "2027-01-13T10:00:00-05:00";

/** Sets the text size as the browser's own settings do. */
export async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.enable");
  await session.send("Page.setFontSizes", { fontSizes: { standard: (16 * percent) / 100 } });
}
