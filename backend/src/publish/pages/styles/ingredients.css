.heading {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  align-items: baseline;
  justify-content: space-between;
}

.heading .segments {
  margin-top: -0.5rem;
}

.segments {
  display: none;
  flex-wrap: wrap;
  border-radius: 1.375rem;
  background: var(--accent-tint);
}

@supports selector(:has(*)) {
  @media screen {
    .segments:not([hidden]) {
      display: flex;
    }
  }
}

.segments label {
  position: relative;
  flex: auto;
  padding: 0.1875rem;
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: 1.375rem;
  appearance: none;
  cursor: pointer;
}

.segments span {
  display: block;
  min-width: 3.25rem;
  padding: 0.5rem 0.625rem;
  border-radius: 1.25rem;
  color: var(--quiet);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.375rem;
  text-align: center;
}

.segments :checked + span {
  outline: 1px solid var(--outline);
  background: var(--raised);
  color: var(--text);
}

h3.eyebrow {
  margin-top: 0.5rem;
}

.lines li {
  display: flex;
  gap: 0.5rem;
}

.lines small,
.contains {
  display: block;
}

.amount {
  flex: none;
  width: min-content;
  min-width: 5.25rem;
}

.amount b {
  white-space: nowrap;
}

.food small {
  color: var(--secondary);
}

.note {
  color: var(--quiet);
  font-size: 0.875rem;
}

summary {
  margin: -0.625rem 0;
  padding: 0.8125rem 0;
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
  cursor: pointer;
}

details p {
  padding: 0.25rem 0.625rem;
  border-left: 2px solid var(--hairline);
  font-size: 0.875rem;
}

.food details small {
  color: var(--quiet);
}

details em {
  color: var(--warning);
  font-style: normal;
}

.caution {
  border-radius: 0.875rem;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.875rem;
}
