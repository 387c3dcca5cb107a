header,
.columns,
.method {
  display: grid;
  gap: 1.75rem 2.25rem;
  align-content: start;
}

header {
  row-gap: 1rem;
  align-items: center;
}

header .picture {
  aspect-ratio: 3 / 2;
  border-radius: 1.25rem;
}

/* An empty plate should not push the recipe as far down as a picture does. */
header .placeholder {
  --icon-size: 48px;
  aspect-ratio: 2 / 1;
}

@media (min-width: 45rem) {
  header,
  .columns {
    grid-template-columns: 44% 1fr;
  }

  header .placeholder {
    aspect-ratio: 3 / 2;
  }
}

.overview {
  display: grid;
  gap: 0.5rem;
}

.overview a {
  margin: -0.8rem 0;
  padding: 0.8rem 0;
  font-weight: 700;
}

.eyebrow {
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

b {
  color: var(--text);
}

small,
.small {
  color: var(--quiet);
  font-size: 0.8125rem;
}

.facts,
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 0.375rem;
}

.facts {
  column-gap: 0.75rem;
  color: var(--quiet);
  font-size: 0.9375rem;
}

.badges li {
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
}

.badges .swap {
  background: var(--secondary-tint);
  color: var(--secondary);
}

.steps ol {
  display: grid;
  gap: 1rem;
}

.steps li {
  display: flex;
  gap: 0.75rem;
  align-items: baseline;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: none;
  width: 2em;
  border-radius: 50%;
  background: var(--accent-fill);
  color: var(--on-accent-fill);
  font-size: 0.9375rem;
  font-weight: 700;
  line-height: 2;
  text-align: center;
}

.tips div,
.lines li,
.caution {
  padding: 0.625rem 0.875rem;
}

.tips div + div,
.lines li + li {
  border-top: 1px solid var(--hairline);
}

.tips dt,
.nutrition dd {
  font-weight: 700;
}

.tips dd,
.nutrition dt {
  color: var(--quiet);
  font-size: 0.875rem;
}

.nutrition dl {
  display: grid;
  grid-template-columns: repeat(3, auto);
  gap: 0.75rem 0.25rem;
  padding: 0.875rem;
}

.sides {
  --card-width: 100%;
}

.sides a {
  display: grid;
  grid-template-columns: 5.5rem 1fr;
}

.sides .picture {
  grid-row: span 2;
  height: 100%;
}

.address {
  display: none;
}
