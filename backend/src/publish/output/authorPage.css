:root {
  color-scheme: light dark;
  --page: #f8f9fa;
  --card: #ffffff;
  --text: #2e2e2e;
  --quiet: #656d75;
  --green: #4f7d00;
  --tint: #f1f8e9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f0f0f;
    --card: #1c1c1e;
    --text: #f2f2f7;
    --quiet: #9a9aa0;
    --green: #a5d66a;
    --tint: #1b2d0f;
  }
}

* {
  margin: 0;
  padding: 0;
}

body {
  max-width: 60rem;
  margin: auto;
  padding: 2.5rem 1.25rem;
  background: var(--page);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  gap: 0.5rem;
  max-width: 38rem;
  margin-bottom: 2rem;
}

.brand {
  color: var(--green);
  font-weight: 700;
}

.kitchen {
  display: flex;
  gap: 1rem;
  align-items: center;
  margin: 0.5rem 0;
}

.kitchen img {
  flex: none;
  width: 4.5rem;
  height: 4.5rem;
  padding: 3px;
  border: 3px solid var(--kitchen, var(--green));
  border-radius: 50%;
  object-fit: cover;
}

.kitchen p {
  color: var(--quiet);
  font-weight: 600;
}

h1 {
  font-size: clamp(1.5rem, 7vw, 2.25rem);
  line-height: 1.15;
}

h2 {
  margin-bottom: 0.75rem;
  font-size: 1.125rem;
}

ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(8rem, 22vw, 13rem), 1fr));
  gap: 0.75rem;
  list-style: none;
}

li {
  overflow: hidden;
  border-radius: 1rem;
  background: var(--card);
}

.picture {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
  background: var(--tint);
}

h3 {
  margin: 0.625rem 0.75rem 0.125rem;
  font-size: clamp(0.875rem, 4vw, 1rem);
  line-height: 1.25;
}

li p {
  margin: 0 0.75rem 0.75rem;
  color: var(--quiet);
  font-size: 0.875rem;
  text-transform: capitalize;
}
