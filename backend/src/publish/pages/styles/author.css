main {
  --card-width: clamp(8.5rem, 22vw, 13rem);
}

header {
  display: grid;
  gap: 1rem;
  max-width: 38rem;
  margin-top: 1rem;
}

.kitchen {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
  align-items: center;
}

.kitchen img {
  flex: none;
  width: 5.25rem;
  height: 5.25rem;
  padding: 3px;
  border: 3px solid var(--kitchen, var(--accent));
  border-radius: 50%;
  object-fit: cover;
}

.kitchen p {
  color: var(--quiet);
  font-weight: 600;
}
