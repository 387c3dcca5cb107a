:root {
  color-scheme: light dark;
  --page: #f8f9fa;
  --card: #ffffff;
  --raised: #ffffff;
  --text: #2e2e2e;
  --quiet: #656d75;
  --accent: #4f7d00;
  --accent-tint: #f1f8e9;
  --accent-fill: #8bc34a;
  --on-accent-fill: #17240a;
  --secondary: #7b4626;
  --secondary-tint: #f5ede8;
  --warning: #8f5a00;
  --warning-tint: #fdf3dc;
  --hairline: #e9ecef;
  --outline: #8e9195;
  --card-shadow: 0 3px 12px rgba(79, 125, 0, 0.08);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0f0f0f;
    --card: #1c1c1e;
    --raised: #38452d;
    --text: #f2f2f7;
    --quiet: #9a9aa0;
    --accent: #a5d66a;
    --accent-tint: #1b2d0f;
    --secondary: #d4a07a;
    --secondary-tint: #281e14;
    --warning: #ffd60a;
    --warning-tint: #2e2708;
    --hairline: #2c2c2e;
    --outline: #676769;
    --card-shadow: 0 0 0 1px rgba(255, 255, 255, 0.03);
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  max-width: 62rem;
  margin: auto;
  padding: 0 1rem 2.5rem;
  background: var(--page);
  color: var(--text);
  font-family: "Figtree Variable", system-ui, sans-serif;
  line-height: 1.45;
  overflow-wrap: break-word;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: center;
  justify-content: space-between;
  padding: 0.75rem 0;
}

main {
  display: grid;
  gap: 1.75rem;
}

section {
  display: grid;
  gap: 0.625rem;
  align-content: start;
}

h1 {
  font-size: clamp(1.625rem, 4vw, 2.375rem);
  font-weight: 800;
  line-height: 1.15;
}

h2,
.brand {
  font-size: 1.25rem;
  font-weight: 800;
}

li {
  list-style: "";
}

a,
.brand span {
  color: var(--accent);
}

a:active {
  opacity: 0.7;
}

.button {
  padding: 0.6875rem 1rem;
  border-radius: 0.875rem;
  background: var(--accent-fill);
  color: var(--on-accent-fill);
  font-weight: 700;
  text-decoration: none;
}

.card {
  border-radius: 1rem;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.picture {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
  background: var(--secondary-tint);
}

.placeholder {
  display: grid;
  place-items: center;
  container-type: size;
}

/* Sized by the frame's shorter side, since a long title can make it taller than wide. */
.plate {
  display: grid;
  place-items: center;
  width: 66cqmin;
  aspect-ratio: 1;
  border: 3px solid var(--hairline);
  border-radius: 50%;
  background: var(--card);
}

.plate svg {
  width: min(50%, var(--icon-size, 32px));
  fill: none;
  stroke: var(--outline);
  stroke-width: 2.3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--card-width, 8.5rem), 1fr));
  gap: 0.75rem;
}

.cards a {
  display: block;
  height: 100%;
  overflow: hidden;
  text-decoration: none;
}

.cards h3 {
  margin: 0.625rem 0.75rem 0.125rem;
  color: var(--secondary);
  font-size: 0.9375rem;
  line-height: 1.3;
}

.cards p {
  margin: 0 0.75rem 0.75rem;
  color: var(--quiet);
  font-size: 0.8125rem;
}

.notice {
  margin-top: 18vh;
  text-align: center;
}

@media print {
  nav {
    display: none;
  }
}
