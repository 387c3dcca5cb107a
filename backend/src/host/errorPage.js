// What someone who followed a shared link is shown. It needs no published file, which may be missing too.
const NOT_FOUND = [
  "No recipe here",
  "The link may be cut short. Ask for it again, or search in the app.",
];
const FAILED = ["This page can't be shown", "Try again in a moment."];

export function errorPage(status) {
  const [title, advice] = status === 404 ? NOT_FOUND : FAILED;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title} · Arrowroot</title>
<main style="max-width: 28rem; margin: 20vh auto; padding: 0 1.5rem; font: 1rem/1.5 system-ui, sans-serif">
<strong>Arrowroot</strong>
<h1 style="margin: 0">${title}</h1>
<p>${advice}</p>
</main>
`;
}
